import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { RecordCard } from '../../components/RecordCard';
import type { Target } from '../../types/records';
import type { TimelineEntry } from '../../types/views';
import { formatDay } from '../../utils/calendar';
import { describePressure } from '../../utils/pressure';
import { DrawingCard } from '../drawings/DrawingCard';
import { MedicationCard } from '../medications/MedicationCard';
import { NoteCard } from '../notes/NoteCard';
import { ProcedureCard } from '../procedures/ProcedureCard';
import { VisitCard } from './VisitCard';

export const TimelineRow = memo(function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  switch (entry.kind) {
    case 'visit':
      return <VisitCard visit={entry.record} />;
    case 'target':
      return <TargetCard target={entry.record} />;
    case 'medication':
      return <MedicationCard medication={entry.record} />;
    case 'procedure':
      return <ProcedureCard procedure={entry.record} />;
    case 'drawing':
      return <DrawingCard drawing={entry.record} />;
    case 'annotation':
      return <NoteCard note={entry.record} />;
  }
});

function TargetCard({ target }: { target: Target }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <RecordCard
      icon="locate-outline"
      title={`Target IOP ${describePressure(target.value)}`}
      eye={target.eye}
      detail={formatDay(target.date)}
      onPress={() => navigate('TargetForm', { patientId: target.patientId, recordId: target.id })}
    />
  );
}
