import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, RoundButton } from '../../components/Button';
import { IconCircle } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { RowGroup } from '../../components/RowGroup';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { useClearReview } from '../../hooks/visits/useReviews';
import type { OpenReview } from '../../types/views';
import { formatDay } from '../../utils/calendar';
import { personLabel } from '../../utils/person';
import { dotted } from '../../utils/text';
import { describeDue } from '../../utils/visits/reviews';

const SHOWN_AT_FIRST = 5;

export function ComingUp({ reviews }: { reviews: OpenReview[] }): ReactElement {
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  return (
    <RowGroup title="Coming up">
      {reviews.slice(0, count).map(review => (
        <ReviewRow key={review.patientId + review.due} review={review} />
      ))}
      {reviews.length > count && (
        <Button compact kind="quiet" label={`Show ${reviews.length - count} more`} onPress={() => setCount(Infinity)} />
      )}
    </RowGroup>
  );
}

function ReviewRow({ review }: { review: OpenReview }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const clear = useClearReview();
  const overdue = review.due < today;
  return (
    <Row gap={0} style={styles.row}>
      <Tappable onPress={() => navigate('Patient', { patientId: review.patientId })} style={styles.review}>
        <IconCircle name={overdue ? 'alarm-outline' : 'calendar-outline'} mood={overdue ? 'alert' : 'accent'} />
        <Column fill gap={0}>
          <Text variant="strong">{personLabel(review)}</Text>
          <Text variant="caption" tone={overdue ? 'alert' : 'quiet'}>
            {dotted(formatDay(review.due), describeDue(review.due, today))}
          </Text>
        </Column>
      </Tappable>
      <RoundButton
        kind="quiet"
        icon="checkmark-circle-outline"
        label={`Clear review for ${review.name}`}
        onPress={() => clear(review)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 6 },
  review: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 14, paddingVertical: 8 },
});
