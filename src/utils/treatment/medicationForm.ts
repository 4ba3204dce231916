import { object, string, type Schema } from 'yup';
import type { Day, Medication, Route, Side } from '../../types/records';
import { formatDay } from '../calendar';
import { checkDay, parseDay, type Calendar } from '../dateEntry';
import { lineRule, parsedRule, requiredLineRule, textRule } from '../fieldRules';
import { valueOf, type Parsed } from '../parsed';
import { tidy } from '../text';
import { checkStop, stopOnChange } from './medications';

export interface MedicationValues {
  name: string;
  route: Route;
  eye: Side | null;
  dose: string;
  frequency: string;
  start: string;
  stop: string;
  notes: string;
}

export const medicationValues = (from: Partial<Medication>, today: Day): MedicationValues => ({
  name: from.name ?? '',
  route: from.route ?? 'ocular',
  eye: from.eye && from.eye !== 'none' ? from.eye : null,
  dose: from.dose ?? '',
  frequency: from.frequency ?? '',
  start: formatDay(from.start ?? today),
  stop: from.stop ? formatDay(from.stop) : '',
  notes: from.notes ?? '',
});

/** A planned stop carries over, so that changing a short course does not make it endless. */
export const changedValues = (replaced: Medication, today: Day): MedicationValues =>
  medicationValues({ ...replaced, start: today, notes: '' }, today);

function parseStop(text: string, startText: string, calendar: Calendar): Parsed<Day> {
  const stop = parseDay(text, calendar);
  const start = parseDay(startText, calendar);
  return stop.ok && start.ok ? checkStop(stop.value, start.value) : stop;
}

/** `replaced` is the medicine that this one takes over from. */
export const medicationSchema = (calendar: Calendar, dob: Day, replaced?: Medication): Schema =>
  object({
    name: requiredLineRule('Enter the name of the drug'),
    eye: string()
      .nullable()
      .when('route', { is: 'ocular', then: eye => eye.required('Choose which eye') }),
    dose: lineRule(),
    frequency: lineRule(),
    start: parsedRule(text => {
      const start = parseDay(text, calendar);
      if (!start.ok) return start;
      return replaced ? stopOnChange(replaced, start.value) : checkDay(start.value, 'Start date', { dob });
    }, 'Enter the start date'),
    stop: parsedRule<Partial<MedicationValues>>((text, form) => parseStop(text, form.start ?? '', calendar)),
    notes: textRule(),
  });

export const stopSchema = (calendar: Calendar, start: Day): Schema =>
  object({ stop: parsedRule(text => parseStop(text, start, calendar), 'Enter the stop date') });

export function medicationFields(
  values: MedicationValues,
  calendar: Calendar,
  stored: Medication | null,
): Omit<Medication, 'id' | 'patientId'> {
  const name = tidy(values.name);
  return {
    name,
    rxcui: stored?.name === name ? stored.rxcui : null,
    route: values.route,
    eye: (values.route === 'ocular' && values.eye) || 'none',
    dose: tidy(values.dose),
    frequency: tidy(values.frequency),
    start: valueOf(parseDay(values.start, calendar)),
    stop: values.stop.trim() ? valueOf(parseDay(values.stop, calendar)) : null,
    notes: values.notes.trim(),
  };
}
