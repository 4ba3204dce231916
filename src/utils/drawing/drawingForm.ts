import { object, string, type Schema } from 'yup';
import type { Day, Drawing, Eye } from '../../types/records';
import { formatDay } from '../calendar';
import type { Calendar } from '../dateEntry';
import { dayRule } from '../fieldRules';

export const DRAWING_DATE = 'Drawing date';

export interface DrawingValues extends Pick<Drawing, 'template' | 'visitId'> {
  eye: Eye | null;
  date: string;
  /** Stands in for the strokes, which the form would otherwise copy and compare at every change. */
  ink: 'none' | 'stored' | 'changed';
}

/** A new drawing has no eye, so that the wrong one is never saved by default. */
export const drawingValues = (stored: Drawing | null, today: Day): DrawingValues => ({
  template: stored?.template ?? 'anterior',
  eye: stored?.eye ?? null,
  date: formatDay(stored?.date ?? today),
  visitId: stored?.visitId ?? null,
  ink: stored?.strokes.length ? 'stored' : 'none',
});

export const drawingSchema = (calendar: Calendar, dob: Day): Schema =>
  object({
    eye: string().required('Choose the eye'),
    date: dayRule(DRAWING_DATE, calendar, { dob, today: calendar.today }),
    ink: string().notOneOf(['none'], 'Draw something first'),
  });
