import { INTRAVITREAL_DRUGS } from '../../data/drugs';
import { EYE_NAMES } from '../../data/labels';
import { EYES, type Day, type Eye, type PerEye, type Procedure } from '../../types/records';
import { formatDay, formatFromToday, formatGap } from '../calendar';
import { perEye } from '../readings';
import { counted, dotted, sameText } from '../text';

/** Intervals between injections are prescribed in weeks. */
const LONGEST_INTERVAL_WEEKS = 26;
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
        const gap = before && formatGap(before.date, date, LONGEST_INTERVAL_WEEKS);
        return [id, dotted(`Injection ${index + 1}`, gap && `${gap} after the one before`)];
      }),
    ),
  );
