import { object, string, type Schema } from 'yup';
import { EYES, type Day, type Side, type Target } from '../types/records';
import { formatDay } from './calendar';
import { parseDay, type Calendar } from './dateEntry';
import { dayRule, parsedRule } from './fieldRules';
import { valueOf } from './parsed';
import { formatPressure, parsePressure } from './pressure';

export interface TargetValues {
  eye: Side | null;
  value: string;
  date: string;
}

/** A new target starts without an eye or a value: both come from the doctor, never from the app. */
export const targetValues = (stored: Target | null, today: Day): TargetValues => ({
  eye: stored?.eye ?? null,
  value: stored ? formatPressure(stored.value) : '',
  date: formatDay(stored?.date ?? today),
});

export const targetSchema = (calendar: Calendar, dob: Day): Schema =>
  object({
    eye: string().required('Choose the eye'),
    value: parsedRule(parsePressure, 'Enter the target IOP'),
    date: dayRule('Target date', calendar, { dob, today: calendar.today }),
  });

/** One target for each eye that was chosen. */
export const typedTargets = (values: TargetValues, calendar: Calendar): Omit<Target, 'id' | 'patientId'>[] =>
  EYES.filter(eye => values.eye === eye || values.eye === 'OU').map(eye => ({
    eye,
    value: valueOf(parsePressure(values.value)),
    date: valueOf(parseDay(values.date, calendar)),
  }));
