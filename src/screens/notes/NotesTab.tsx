import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { useShownPatient } from '../../context/shownPatient';
import { usePatientRecords } from '../../hooks/usePatientRecords';
import { RecordList } from '../common/RecordList';
import { NoteCard } from './NoteCard';

export function NotesTab(): ReactElement {
  const { navigate } = useNavigation();
  const patientId = useShownPatient().id;
  return (
    <Loaded from={usePatientRecords('annotation', patientId)}>
      {notes => (
        <RecordList
          items={[...notes].reverse()}
          add={{ label: 'Add note', onPress: () => navigate('NoteForm', { patientId }) }}
          empty={{
            icon: 'reader-outline',
            title: 'No notes yet',
            message: 'Keep scan and field test results here, or anything else to remember.',
          }}
        >
          {note => <NoteCard note={note} />}
        </RecordList>
      )}
    </Loaded>
  );
}
