import type { Day, Eye, FullVisit, Procedure, Visit } from '../../types/records';
import { daysBetween, formatDay, shiftDay } from '../calendar';
import { bestAcuity, meanPressure } from '../readings';
import { isInjection } from './procedures';
import { nearestFirst } from './visitChoice';

export type OpLink = 'preVisitId' | 'postVisitId';
export type OpLinks = Pick<Procedure, OpLink>;
type Operation = Pick<Procedure, 'date' | 'eye' | 'type'>;

/** Wide enough for a cataract waiting list before, and for a last post-op check after. */
const NEAR_DAYS = 183;
/** A visit that is not marked as post-op says less about the outcome, so it must be nearer. */
const NEAR_REVIEW_DAYS = 92;
const USUAL_OUTCOME_DAYS = 28;
const LOWERS_PRESSURE = /trab|\bslt\b|shunt|\btube\b|migs|stent|iridotomy|cyclo|glaucoma/i;

export const isOnSide = (link: OpLink, visit: Pick<Visit, 'date'>, date: Day): boolean =>
  link === 'preVisitId' ? visit.date <= date : visit.date >= date;

/** What is wrong with each link: they must be two visits, with pre-op ≤ procedure ≤ post-op. */
export function linkProblems(
  date: Day,
  links: Partial<OpLinks>,
  visits: readonly Visit[],
): Partial<Record<OpLink, string>> {
  const [pre, post] = [links.preVisitId, links.postVisitId].map(id => visits.find(visit => visit.id === id));
  const problems: Partial<Record<OpLink, string>> = {};
  if (pre && !isOnSide('preVisitId', pre, date)) {
    problems.preVisitId = `The pre-op visit (${formatDay(pre.date)}) cannot be after the procedure`;
  }
  if (post && !isOnSide('postVisitId', post, date)) {
    problems.postVisitId = `The post-op visit (${formatDay(post.date)}) cannot be before the procedure`;
  } else if (post && post.id === pre?.id) {
    problems.postVisitId = 'Pre-op and post-op must be two different visits';
  }
  return problems;
}

const measures = (visit: FullVisit, eye: Eye): boolean => visit.measurements.some(reading => reading.eye === eye);

/** Which of an audit's two figures a visit can give for an eye. */
export const figuresAt = ({ measurements }: FullVisit, eye: Eye): ('acuity' | 'IOP')[] => [
  ...(bestAcuity(measurements, eye) ? ['acuity' as const] : []),
  ...(meanPressure(measurements, eye) === null ? [] : ['IOP' as const]),
];

const showsResult = (visit: FullVisit, { eye, type }: Operation): boolean =>
  figuresAt(visit, eye).includes(LOWERS_PRESSURE.test(type) ? 'IOP' : 'acuity');

/** On the day itself, only its type tells whether a visit came after. */
const follows = (visit: Visit, { date }: Operation): boolean =>
  visit.date === date ? visit.type === 'postop' : visit.date > date;

/**
 * Whether a visit plausibly shows the eye just before or after this operation: it is near, is not about the other eye
 * alone, and no other operation on the eye lies between. A course of injections does not cut surgery off from its visits.
 */
function fits(visit: FullVisit, operation: Operation, others: readonly Operation[]): boolean {
  const isAfter = follows(visit, operation);
  const reachDays = isAfter && visit.type !== 'postop' ? NEAR_REVIEW_DAYS : NEAR_DAYS;
  const liesBetween = (other: Operation): boolean =>
    other.eye === operation.eye &&
    (isAfter ? other.date > operation.date : other.date < operation.date) &&
    follows(visit, other) === isAfter &&
    (isInjection(operation) || !isInjection(other));
  return (
    Math.abs(daysBetween(operation.date, visit.date)) <= reachDays &&
    (measures(visit, operation.eye) || !visit.measurements.length) &&
    !others.some(liesBetween)
  );
}

/**
 * Pre-op is the last visit before. Post-op is the last post-op visit, or failing that the visit nearest four weeks on,
 * so that day-one vision does not stand as the outcome. Visits that measured what the operation is for come first.
 * `visits` are the patient's, oldest first.
 */
export function suggestLinks(
  operation: Operation,
  visits: readonly FullVisit[],
  others: readonly Operation[],
): OpLinks {
  const fitting = visits.filter(visit => visit.type !== 'home' && fits(visit, operation, others));
  function candidates(isAfter: boolean): FullVisit[] {
    const side = fitting.filter(visit => follows(visit, operation) === isAfter);
    const measured = side.filter(visit => measures(visit, operation.eye));
    const telling = measured.filter(
      visit => showsResult(visit, operation) || (!isAfter && visit.date === operation.date),
    );
    return [telling, measured].find(some => some.length) ?? side;
  }
  const after = candidates(true);
  const post =
    after.filter(visit => visit.type === 'postop').at(-1) ??
    nearestFirst(after, shiftDay(operation.date, { days: USUAL_OUTCOME_DAYS }))[0];
  return { preVisitId: candidates(false).at(-1)?.id ?? null, postVisitId: post?.id ?? null };
}

export interface PostOpOffer {
  procedure: Procedure;
  visit: FullVisit;
  /** The earlier visit that is its post-op link now. */
  replaces: FullVisit | null;
}

/** The procedures for which a post-op visit could stand as the outcome, latest first. `procedures` are oldest first. */
export function postOpOffers(
  visit: FullVisit,
  procedures: readonly Procedure[],
  visits: readonly FullVisit[],
): PostOpOffer[] {
  if (visit.type !== 'postop') return [];
  return procedures
    .filter(one => one.preVisitId !== visit.id && follows(visit, one) && fits(visit, one, procedures))
    .map(procedure => ({ procedure, visit, replaces: visits.find(({ id }) => id === procedure.postVisitId) ?? null }))
    .filter(
      ({ procedure: { eye }, replaces }) =>
        !replaces || (replaces.date < visit.date && (measures(visit, eye) || !measures(replaces, eye))),
    )
    .reverse();
}
