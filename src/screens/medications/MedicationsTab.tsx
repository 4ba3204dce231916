import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { useShownPatient } from '../../context/shownPatient';
import { usePatientRecords } from '../../hooks/usePatientRecords';
import { useToday } from '../../hooks/useToday';
import type { Day, Medication } from '../../types/records';
import { splitMedications, type MedicationStatus } from '../../utils/treatment/medications';
import { RecordList } from '../common/RecordList';
import { MedicationCard } from './MedicationCard';

const HEADINGS: { id: MedicationStatus; heading: string }[] = [
  { id: 'current', heading: 'Current' },
  { id: 'upcoming', heading: 'Not started yet' },
  { id: 'past', heading: 'Past' },
];

function withHeadings(medications: Medication[], today: Day): (Medication | (typeof HEADINGS)[number])[] {
  const groups = splitMedications(medications, today);
  return HEADINGS.flatMap(heading => (groups[heading.id].length ? [heading, ...groups[heading.id]] : []));
}

export function MedicationsTab(): ReactElement {
  const { navigate } = useNavigation();
  const patientId = useShownPatient().id;
  const today = useToday();
  return (
    <Loaded from={usePatientRecords('medication', patientId)}>
      {medications => (
        <RecordList
          items={withHeadings(medications, today)}
          add={{ label: 'Add medication', onPress: () => navigate('MedicationForm', { patientId }) }}
          empty={{
            icon: 'water-outline',
            title: 'No medications yet',
            message: 'Add drops and tablets, past ones too, to see them on the graphs.',
          }}
        >
          {item => ('heading' in item ? <Section title={item.heading} /> : <MedicationCard medication={item} />)}
        </RecordList>
      )}
    </Loaded>
  );
}
