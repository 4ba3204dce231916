import { object, type Schema } from 'yup';
import type { DayRange } from '../types/records';
import { formatDay } from './calendar';
import { parseDay, type Calendar } from './dateEntry';
import { dayRule, parsedRule } from './fieldRules';
import { refuse, valueOf } from './parsed';

/** Both dates as typed. */
export type RangeValues = Record<keyof DayRange, string>;

export const rangeValues = ({ from, to }: DayRange): RangeValues => ({ from: formatDay(from), to: formatDay(to) });

export const rangeSchema = (calendar: Calendar): Schema =>
  object({
    from: dayRule('First day', calendar, {}),
    to: parsedRule<Partial<RangeValues>>((text, form) => {
      const [from, to] = [parseDay(form.from ?? '', calendar), parseDay(text, calendar)];
      return from.ok && to.ok && to.value < from.value ? refuse('The last day cannot be before the first') : to;
    }, 'Enter the last day'),
  });

export const typedRange = ({ from, to }: RangeValues, calendar: Calendar): DayRange => ({
  from: valueOf(parseDay(from, calendar)),
  to: valueOf(parseDay(to, calendar)),
});
