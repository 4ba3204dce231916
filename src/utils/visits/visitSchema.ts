import { array, object, string, type Schema } from 'yup';
import { MAX_LIST_ITEMS } from '../../data/limits';
import type { Day } from '../../types/records';
import { parseAcuity } from '../acuity';
import { parseDay, parseTime, type Calendar } from '../dateEntry';
import { dayRule, lineRule, parsedRule, textRule, TOO_MANY } from '../fieldRules';
import { refuse } from '../parsed';
import { parsePressure } from '../pressure';
import { perEye } from '../readings';
import { checkNextReview } from './reviews';
import type { VisitValues } from './visitValues';

const rowsRule = (cell: Schema): Schema => array(object(perEye(() => cell)));

export const visitSchema = (calendar: Calendar, dob: Day, atHome: boolean): Schema =>
  object({
    date: dayRule(atHome ? 'Date' : 'Visit date', calendar, { dob, today: calendar.today }),
    time: parsedRule(parseTime, atHome ? 'Enter the time' : undefined),
    VA: rowsRule(parsedRule<VisitValues>((text, form) => parseAcuity(text, form.notation))),
    IOP: rowsRule(parsedRule(parsePressure)),
    complaint: textRule(),
    symptoms: array(
      object({
        name: lineRule(),
        eye: string().required('Choose the eye'),
        severity: string().required('Choose a severity'),
      }),
    ).max(MAX_LIST_ITEMS, TOO_MANY),
    otherSymptom: parsedRule(() => refuse('Tap + to add this symptom with its eye and severity')),
    anteriorSegment: textRule(),
    fundus: textRule(),
    assessment: textRule(),
    plan: textRule(),
    nextReview: parsedRule<Partial<VisitValues>>((text, form) => {
      const review = parseDay(text, calendar);
      const date = parseDay(form.date ?? '', calendar);
      return review.ok && date.ok ? checkNextReview(review.value, date.value) : review;
    }),
  });
