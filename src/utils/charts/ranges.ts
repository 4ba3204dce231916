import type { Day, DayRange } from '../../types/records';
import { shiftDay } from '../calendar';

export const RANGE_PRESETS = {
  all: { label: 'All', spoken: 'All', span: null },
  quarter: { label: '3M', spoken: '3M, last 3 months', span: { months: -3 } },
  year: { label: '1Y', spoken: '1Y, last year', span: { years: -1 } },
  fiveYears: { label: '5Y', spoken: '5Y, last 5 years', span: { years: -5 } },
};

export type RangePreset = keyof typeof RANGE_PRESETS;
export type RangeChoice = RangePreset | DayRange;

/** The days that a choice covers. Null is all of them. */
export function rangeOf(choice: RangeChoice, today: Day): DayRange | null {
  if (typeof choice !== 'string') return choice;
  const { span } = RANGE_PRESETS[choice];
  return span && { from: shiftDay(today, span), to: today };
}
