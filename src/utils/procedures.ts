import { INTRAVITREAL_DRUGS } from '../data/drugs';
import { EYE_NAMES } from '../data/labels';
import { EYES, type Day, type Eye, type PerEye, type Procedure } from '../types/records';
import { formatDay, formatFromToday, formatGap } from './calendar';
import { perEye } from './readings';
import { counted, dotted, fold, sameText } from './text';

const DRUG_NAMES = INTRAVITREAL_DRUGS.flatMap(drug => [drug.generic, ...drug.brands]).join('|');
// Anchored, because neither "Sub-Tenon's injection" nor "Vitrectomy with intravitreal gas" is part of a course.
const INJECTION_WORDS = new RegExp(
  String.raw`^(?:eye )?injections?$|^(?:repeat |injection\W+(?:of )?)?(?:intra-? ?vitreal|anti-? ?vegf|iv[ti]\b|${DRUG_NAMES})`,
  'i',
);

/** Whether it is an intravitreal injection, under the list's name or as people type it: "IVT", "Eylea injection". */
export const isInjection = ({ type }: Pick<Procedure, 'type'>): boolean => INJECTION_WORDS.test(type.trim());

/** "Intravitreal injection: Aflibercept (Eylea)", or the type alone. */
export const procedureTitle = ({ type, drug }: Pick<Procedure, 'type' | 'drug'>): string =>
  drug ? `${type}: ${drug}` : type;

/** "Trabeculectomy, right eye, 3 Apr 2024". */
export const describeProcedure = (procedure: Procedure): string =>
  `${procedureTitle(procedure)}, ${EYE_NAMES[procedure.eye].toLowerCase()}, ${formatDay(procedure.date)}`;

/** The same thing done to one eye twice in a day is most likely one procedure, entered twice. */
export const findRepeat = (procedure: Procedure, others: readonly Procedure[]): Procedure | undefined =>
  others.find(
    ({ date, eye, type }) => date === procedure.date && eye === procedure.eye && sameText(type, procedure.type),
  );

const courseOf = (procedures: readonly Procedure[], eye: Eye): Procedure[] =>
  procedures.filter(one => one.eye === eye && isInjection(one)).sort((a, b) => a.date.localeCompare(b.date));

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
    const course = courseOf(procedures, eye);
    const [first] = course;
    const last = course.at(-1);
    if (!first || !last) return null;
    return { count: course.length, first: first.date, last: last.date, lastDrug: last.drug, lastId: last.id };
  });

/** "12 injections, last 6 weeks ago". */
export const describeInjections = ({ count, last }: InjectionSummary, today: Day): string =>
  `${counted(count, 'injection')}, ${count > 1 ? 'last ' : ''}${formatFromToday(last, today)}`;

/** Each injection's place in its eye's course, by id: "Injection 12 · 6 weeks after the one before". */
export const placesInCourse = (procedures: readonly Procedure[]): Map<string, string> =>
  new Map(
    EYES.flatMap(eye =>
      courseOf(procedures, eye).map(({ id, date }, index, course): [string, string] => {
        const before = course[index - 1];
        return [id, dotted(`Injection ${index + 1}`, before && `${formatGap(before.date, date)} after the one before`)];
      }),
    ),
  );

const DENIALS = /^(?:no|none|nil|nill|nothing|without|zero|0|na|nad|uneventful|uncomplicated|routine)$/;
const FILLERS =
  /^(?:complications?|comps?|issues?|problems?|adverse|events?|(?:intra|post|peri)?(?:op|operative(?:ly)?)?|known|noted?|recorded|reported|seen|observed|significant|surgery|procedure|case|of|to|report|date|so|far|yet|at|all)$/;

function saysNone(entry: string): boolean {
  const words = fold(entry)
    .replace(/\bn ?[/.] ?a\b|\bnot (?:applicable|recorded|known)/, 'na')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  const rest = words.filter(word => !DENIALS.test(word));
  return !words.length || (rest.length < words.length && rest.every(word => FILLERS.test(word)));
}

/** Drops "None", "nil", "N/A" and their kind. "No red reflex" names a finding, so it stays. */
export const realComplications = (list: readonly string[]): string[] => list.filter(entry => !saysNone(entry));
