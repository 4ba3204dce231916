import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { useAddPatient, usePatientList } from '../../hooks/usePatients';
import { BackupReminder } from '../backup/BackupReminder';
import { NoMatches, PeopleFrame } from './PeopleFrame';
import { PatientRow } from './PatientRow';

export function PatientListScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const list = usePatientList(search);
  const addPatient = useAddPatient();
  const empty = search.trim() ? (
    <NoMatches />
  ) : (
    <EmptyState icon="people-outline" title="No patients yet" message="Add a patient, then log their first visit.">
      <Button label="Add your first patient" icon="add" onPress={addPatient} />
    </EmptyState>
  );
  return (
    <PeopleFrame search={search} onSearch={setSearch} searchHint="Name, ID or diagnosis">
      <Loaded from={list}>
        {patients => (
          <CardList
            data={patients}
            renderItem={({ item }) => <PatientRow patient={item} />}
            onEndReached={list.loadMore}
            ListHeaderComponent={BackupReminder}
            ListEmptyComponent={empty}
          />
        )}
      </Loaded>
    </PeopleFrame>
  );
}
