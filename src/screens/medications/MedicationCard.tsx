import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import type { Medication } from '../../types/records';
import { describePeriod, describeRegimen, statusOf } from '../../utils/treatment/medications';
import { StopSheet } from './StopSheet';

export function MedicationCard({ medication }: { medication: Medication }): ReactElement {
  const { id, patientId, name } = medication;
  const { navigate } = useNavigation();
  const today = useToday();
  const [stopping, setStopping] = useState(false);
  // The card's own label names the eye.
  const regimen = describeRegimen({ ...medication, eye: 'none' });
  const change = (): void => navigate('MedicationForm', { patientId, changeOf: id });
  const stop = (): void => setStopping(true);
  return (
    <>
      <RecordCard
        icon={medication.route === 'oral' ? 'medical-outline' : 'water-outline'}
        title={name}
        eye={medication.eye}
        detail={describePeriod(medication, today)}
        onPress={() => navigate('MedicationForm', { patientId, recordId: id })}
        actions={
          statusOf(medication, today) === 'current' && (
            <>
              <Button
                compact
                kind="quiet"
                icon="swap-horizontal"
                label="Change"
                spoken={`Change ${name}`}
                onPress={change}
              />
              <Button
                compact
                kind="quiet"
                icon="stop-circle-outline"
                label="Stop"
                spoken={`Stop ${name}`}
                onPress={stop}
              />
            </>
          )
        }
      >
        {regimen ? <Text>{regimen}</Text> : null}
        <Fact label="Notes" text={medication.notes} lines={4} />
      </RecordCard>
      {stopping && <StopSheet medication={medication} onClose={() => setStopping(false)} />}
    </>
  );
}
