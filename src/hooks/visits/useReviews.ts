import { useServices } from '../../context/services';
import { clearReview, listOpenReviews } from '../../services/records/reviews';
import { ask, attempt } from '../../stores/prompts';
import type { Loadable } from '../../types/loadable';
import type { Visit, VisitInput } from '../../types/records';
import type { OpenReview } from '../../types/views';
import { formatDay } from '../../utils/calendar';
import { personLabel } from '../../utils/person';
import { reviewsInDoubt } from '../../utils/visits/reviews';
import { useRead, useWrite } from '../useRecords';

const NOT_CLEARED = 'The review was not cleared';

export const useOpenReviews = (): Loadable<OpenReview[]> => useRead(['reviews'], db => listOpenReviews(db));

export function useClearReview(): (review: OpenReview) => void {
  const clear = useWrite(clearReview);
  return review =>
    void attempt(NOT_CLEARED, async () => {
      const message = `${personLabel(review)}, due ${formatDay(review.due)}. The visit that asked for it keeps the date.`;
      if (await ask({ title: 'Take this review off the list?', message, yes: 'Clear' })) await clear(review);
    });
}

/** After a new visit, asks whether a review that is still ahead has taken place early. */
export function useEarlyReviewQuestion(): (
  saved: VisitInput,
  others: Pick<Visit, 'id' | 'date'>[],
) => Promise<unknown> {
  const { db } = useServices();
  const clear = useWrite(clearReview);
  return (saved, others) =>
    attempt(NOT_CLEARED, async () => {
      const { patientId } = saved;
      for (const { due, visitDate } of reviewsInDoubt(await listOpenReviews(db, patientId), saved, others)) {
        const done = await ask({
          title: `Clear the review due ${formatDay(due)}?`,
          message: `If the visit on ${formatDay(visitDate)} took its place, it can leave Coming up.`,
          yes: 'Clear it',
          no: 'Keep it',
        });
        if (done) await clear({ patientId, due });
      }
    });
}
