import type { Day, PerEye, Procedure } from '../types/records';
import { formatFromToday } from './calendar';
import { perEye } from './readings';
import { counted, fold } from './text';

// An injection elsewhere, such as sub-Tenon's or into a lid, is not part of an intravitreal course.
const INJECTION_WORDS = /intra-? ?vitreal|anti-? ?vegf|^iv[ti]\b|^(?:eye )?injection$/;

/** Whether it is an intravitreal injection, under the list's name or as people type it. */
export const isInjection = ({ type }: Pick<Procedure, 'type'>): boolean =>
  INJECTION_WORDS.test(type.trim().toLowerCase());

/** "Intravitreal injection: Aflibercept (Eylea)", or the type alone. */
export const procedureTitle = ({ type, drug }: Pick<Procedure, 'type' | 'drug'>): string =>
  drug ? `${type}: ${drug}` : type;

export interface InjectionSummary {
  count: number;
  first: Day;
  last: Day;
  /** Empty when the last injection's drug was not recorded. */
  lastDrug: string;
  lastId: string;
}

/** Null for an eye that has had none. */
export const summariseInjections = (procedures: readonly Procedure[]): PerEye<InjectionSummary | null> =>
  perEye(eye => {
    const course = procedures.filter(one => one.eye === eye && isInjection(one));
    const [first] = course.sort((a, b) => a.date.localeCompare(b.date));
    const last = course.at(-1);
    if (!first || !last) return null;
    return { count: course.length, first: first.date, last: last.date, lastDrug: last.drug, lastId: last.id };
  });

/** "12 injections, last 6 weeks ago". */
export const describeInjections = ({ count, last }: InjectionSummary, today: Day): string =>
  `${counted(count, 'injection')}, ${count > 1 ? 'last ' : ''}${formatFromToday(last, today)}`;

const DENIALS = /^(?:no|none|nil|nill|nothing|not|without|zero|0|na|nad|uneventful|uncomplicated|routine)$/;
const FILLERS =
  /^(?:complications?|comps?|issues?|problems?|adverse|events?|(?:intra|post|peri)?(?:op|operative(?:ly)?)?|known|noted?|recorded|reported|seen|observed|applicable|significant|surgery|procedure|case|of|to|report|date|so|far|yet|at|all)$/;

function saysNone(entry: string): boolean {
  const words = fold(entry)
    .replace(/\bn ?[/.] ?a\b/, 'na')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  const rest = words.filter(word => !DENIALS.test(word));
  return !words.length || (rest.length < words.length && rest.every(word => FILLERS.test(word)));
}

/** Drops "None", "nil", "N/A" and their kind. "No red reflex" names a finding, so it stays. */
export const realComplications = (list: readonly string[]): string[] => list.filter(entry => !saysNone(entry));
