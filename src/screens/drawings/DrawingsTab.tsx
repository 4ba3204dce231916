import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { useShownPatient } from '../../context/shownPatient';
import { usePatientRecords } from '../../hooks/usePatientRecords';
import { RecordList } from '../common/RecordList';
import { DrawingCard } from './DrawingCard';

const EMPTY = {
  icon: 'brush-outline',
  title: 'No drawings yet',
  message: 'Sketch a finding on a diagram of the front or back of the eye.',
} as const;

export function DrawingsTab(): ReactElement {
  const { navigate } = useNavigation();
  const patientId = useShownPatient().id;
  const add = { label: 'Add drawing', onPress: () => navigate('DrawingEditor', { patientId }) };
  return (
    <Loaded from={usePatientRecords('drawing', patientId)}>
      {drawings => (
        <RecordList items={[...drawings].reverse()} add={add} empty={EMPTY}>
          {drawing => <DrawingCard drawing={drawing} />}
        </RecordList>
      )}
    </Loaded>
  );
}
