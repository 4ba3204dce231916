import type { Day, Visit } from '../../types/records';
import type { OpenReview } from '../../types/views';
import { formatFromToday, formatGap } from '../calendar';
import { accept, refuse, type Parsed } from '../parsed';

type DatedVisit = Pick<Visit, 'id' | 'date'>;

export const checkNextReview = (nextReview: Day, visitDate: Day): Parsed<Day> =>
  nextReview < visitDate ? refuse('Next review cannot be before the visit') : accept(nextReview);

/** "in 3 weeks", "today" or "5 days overdue". */
export const describeDue = (due: Day, today: Day): string =>
  due < today ? `${formatGap(due, today)} overdue` : formatFromToday(due, today);

/**
 * The reviews that a new visit puts in doubt, each with the day of the visit that may have been it, come early.
 * Letters are entered in any order, so the new visit may be that one, or the one that asked for the review.
 */
export function reviewsInDoubt(
  open: readonly Pick<OpenReview, 'due' | 'askedOn'>[],
  saved: DatedVisit & Pick<Visit, 'nextReview'>,
  clinicVisits: readonly DatedVisit[],
): { due: Day; visitDate: Day }[] {
  const lastVisit = clinicVisits.reduce((last, visit) => (visit.date > last ? visit.date : last), saved.date);
  return open.flatMap(({ due, askedOn }) => {
    const visitDate = due === saved.nextReview && askedOn === saved.date ? lastVisit : saved.date;
    return visitDate > askedOn ? { due, visitDate } : [];
  });
}
