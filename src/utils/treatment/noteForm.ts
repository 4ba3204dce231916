import { object, type Schema } from 'yup';
import type { Annotation, Day } from '../../types/records';
import { formatDay } from '../calendar';
import { parseDay, type Calendar } from '../dateEntry';
import { dayRule, textRule } from '../fieldRules';
import { valueOf } from '../parsed';

/** In the form, the date is as typed. */
export type NoteValues = Omit<Annotation, 'id' | 'patientId'>;

export const noteValues = (note: Annotation | null, today: Day): NoteValues => ({
  category: note?.category ?? 'general',
  text: note?.text ?? '',
  date: formatDay(note?.date ?? today),
  visitId: note?.visitId ?? null,
});

export const noteSchema = (calendar: Calendar, dob: Day): Schema =>
  object({
    text: textRule().trim().required('Write the note'),
    date: dayRule('Note date', calendar, { dob, today: calendar.today }),
  });

export const noteFields = (values: NoteValues, calendar: Calendar): NoteValues => ({
  ...values,
  text: values.text.trim(),
  date: valueOf(parseDay(values.date, calendar)),
});
