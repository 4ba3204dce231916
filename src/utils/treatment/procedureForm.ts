import { mixed, object, string, type Schema } from 'yup';
import { INTRAVITREAL_DRUGS } from '../../data/drugs';
import { ANAESTHESIA, COMPLICATIONS, PROCEDURE_TYPES } from '../../data/terms';
import type { Day, Eye, FullVisit, Procedure, SurgeonRole } from '../../types/records';
import { formatDay } from '../calendar';
import { parseDay, type Calendar } from '../dateEntry';
import { dayRule, lineRule, requiredLineRule, tagsRule, textRule } from '../fieldRules';
import { Refusal, valueOf } from '../parsed';
import { listOfTags, tagsOf, type Tags } from '../tags';
import { spelledAsIn } from '../text';
import { brandedName } from './drugNames';
import { linkProblems, suggestLinks, type OpLink, type OpLinks } from './opLinks';
import { isInjection } from './procedures';

/** The value of a link that the user has not chosen, which follows the date and eye. */
export const SUGGESTED = 'suggested';
export const INJECTED_DRUGS = INTRAVITREAL_DRUGS.map(({ generic, brands }) => brandedName(generic, brands[0]));
const NO_EYE = 'Choose which eye';

export interface ProcedureValues extends OpLinks {
  date: string;
  eye: Eye | null;
  type: string;
  drug: string;
  role: SurgeonRole | null;
  anaesthesia: string;
  complications: Tags;
  outcome: string;
}

/** The rest of the patient's record, oldest first. */
export interface Surroundings {
  visits: readonly FullVisit[];
  others: readonly Procedure[];
}

export const procedureValues = (from: Partial<Procedure>, today: Day): ProcedureValues => ({
  date: formatDay(from.date ?? today),
  eye: from.eye ?? null,
  type: from.type ?? '',
  drug: from.drug ?? '',
  role: from.role ?? null,
  anaesthesia: from.anaesthesia ?? '',
  complications: tagsOf(from.complications ?? []),
  outcome: from.outcome ?? '',
  preVisitId: from.preVisitId === undefined ? SUGGESTED : from.preVisitId,
  postVisitId: from.postVisitId === undefined ? SUGGESTED : from.postVisitId,
});

/** "Same again" repeats what was done, and nothing of how it went. */
export const repeatedValues = ({ eye, type, drug, role, anaesthesia }: Procedure, today: Day): ProcedureValues =>
  procedureValues({ eye, type, drug, role, anaesthesia }, today);

/** The links that the form shows and saves: the user's choices, and suggestions for the rest. */
export function linksOf(values: Partial<ProcedureValues>, calendar: Calendar, around: Surroundings): OpLinks {
  const { eye, type = '' } = values;
  const date = parseDay(values.date ?? '', calendar);
  const suggested = date.ok && eye ? suggestLinks({ date: date.value, eye, type }, around.visits, around.others) : null;
  function settle(link: OpLink, other: OpLink): string | null {
    if (values[link] !== SUGGESTED) return values[link] ?? null;
    return suggested && suggested[link] !== values[other] ? suggested[link] : null;
  }
  return { preVisitId: settle('preVisitId', 'postVisitId'), postVisitId: settle('postVisitId', 'preVisitId') };
}

const linkRule = (link: OpLink, calendar: Calendar, visits: readonly FullVisit[]): Schema =>
  mixed()
    .nullable()
    .test((_id, { parent, createError }) => {
      const form: Partial<ProcedureValues> = parent;
      const date = parseDay(form.date ?? '', calendar);
      const message = date.ok && linkProblems(date.value, form, visits)[link];
      return !message || createError({ message });
    });

export const procedureSchema = (calendar: Calendar, dob: Day, visits: readonly FullVisit[]): Schema =>
  object({
    date: dayRule('Procedure date', calendar, { dob, today: calendar.today }),
    eye: string().required(NO_EYE),
    type: requiredLineRule('Choose or type the procedure'),
    drug: string().when('type', { is: (type = '') => isInjection({ type }), then: lineRule }),
    anaesthesia: lineRule(),
    complications: tagsRule(),
    outcome: textRule(),
    preVisitId: linkRule('preVisitId', calendar, visits),
    postVisitId: linkRule('postVisitId', calendar, visits),
  });

export function procedureFields(
  values: ProcedureValues,
  calendar: Calendar,
  around: Surroundings,
): Omit<Procedure, 'id' | 'patientId'> {
  if (!values.eye) throw new Refusal(NO_EYE);
  return {
    date: valueOf(parseDay(values.date, calendar)),
    eye: values.eye,
    type: spelledAsIn(PROCEDURE_TYPES, values.type),
    drug: isInjection(values) ? spelledAsIn(INJECTED_DRUGS, values.drug) : '',
    role: values.role,
    anaesthesia: spelledAsIn(ANAESTHESIA, values.anaesthesia),
    complications: listOfTags(values.complications, COMPLICATIONS),
    outcome: values.outcome.trim(),
    ...linksOf(values, calendar, around),
  };
}
