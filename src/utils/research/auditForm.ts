import type { AuditFilter } from '../../types/audit';
import type { Day, DayRange } from '../../types/records';
import { shiftDay } from '../calendar';
import type { Calendar } from '../dateEntry';
import { rangeSchema, typedRange, type RangeValues } from '../rangeForm';

export interface AuditValues extends RangeValues {
  /** Empty for every type. */
  type: string;
}

export const lastTwelveMonths = (today: Day): DayRange => ({
  from: shiftDay(today, { years: -1, days: 1 }),
  to: today,
});

/** The periods that are one tap away, by name. `since` is the day of the first procedure. */
export function usualPeriods(today: Day, since: Day): Record<string, DayRange> {
  const month = `${today.slice(0, 7)}-01`;
  const year = `${today.slice(0, 4)}-01-01`;
  return {
    'Last 12 months': lastTwelveMonths(today),
    'All time': { from: since, to: today },
    'This month': { from: month, to: today },
    'Last month': { from: shiftDay(month, { months: -1 }), to: shiftDay(month, { days: -1 }) },
    'This year': { from: year, to: today },
    'Last year': { from: shiftDay(year, { years: -1 }), to: shiftDay(year, { days: -1 }) },
  };
}

/** Null while the dates do not make a period. Formik's own verdict comes a render later than its values. */
export const filterOf = (values: AuditValues, calendar: Calendar): AuditFilter | null =>
  rangeSchema(calendar).isValidSync(values, { context: values })
    ? { ...typedRange(values, calendar), type: values.type || null }
    : null;

/** A period that ran up to an earlier "today", as it stands now. Any other period stays as it is. */
export function carriedForward(period: DayRange, then: Day, today: Day): DayRange {
  if (period.to !== then) return period;
  const [name = ''] =
    Object.entries(usualPeriods(then, '')).find(([, { from, to }]) => from === period.from && to === then) ?? [];
  return usualPeriods(today, '')[name] ?? { from: period.from, to: today };
}
