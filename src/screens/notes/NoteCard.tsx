import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { NOTE_CATEGORY_NAMES } from '../../data/labels';
import type { Annotation } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { dotted } from '../../utils/text';

export function NoteCard({ note }: { note: Annotation }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <RecordCard
      icon={note.category === 'investigation' ? 'flask-outline' : 'reader-outline'}
      title={`${NOTE_CATEGORY_NAMES[note.category]} note`}
      detail={dotted(formatDay(note.date), note.visitId && 'Linked to a visit')}
      onPress={() => navigate('NoteForm', { patientId: note.patientId, recordId: note.id })}
    >
      <Text numberOfLines={12}>{note.text}</Text>
    </RecordCard>
  );
}
