import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../components/drawing/Thumbnail';
import { RecordCard } from '../../components/RecordCard';
import { useDrawingPreview } from '../../hooks/drawings/useDrawingPreview';
import type { Drawing } from '../../types/records';
import { formatDay } from '../../utils/calendar';
import { drawingTitle } from '../../utils/drawing/templates';

export function DrawingCard({ drawing }: { drawing: Drawing }): ReactElement {
  const { navigate } = useNavigation();
  const preview = useDrawingPreview(drawing);
  return (
    <RecordCard
      icon="brush-outline"
      title={drawingTitle(drawing.template)}
      detail={formatDay(drawing.date)}
      eye={drawing.eye}
      onPress={() => navigate('DrawingEditor', { patientId: drawing.patientId, recordId: drawing.id })}
    >
      <Thumbnail drawing={drawing} uri={preview.error ? null : preview.data} />
    </RecordCard>
  );
}
