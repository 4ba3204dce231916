import { mixed, string, type Schema, type StringSchema } from 'yup';
import { MAX_LINE_CHARS, MAX_LIST_ITEMS, MAX_TEXT_CHARS } from '../data/limits';
import { checkDay, parseDay, type Calendar, type DayBounds } from './dateEntry';
import type { Parsed } from './parsed';
import type { Tags } from './tags';
import { formatCount } from './text';

// The pieces that every form's yup schema is built from.

export const TOO_MANY = `Too many: the limit is ${MAX_LIST_ITEMS}`;
const tooLong = (chars: number): string => `Too long: the limit is ${formatCount(chars)} characters`;
const atMost = (chars: number): StringSchema => string().max(chars, tooLong(chars));

export const lineRule = (): StringSchema => atMost(MAX_LINE_CHARS);
export const textRule = (): StringSchema => atMost(MAX_TEXT_CHARS);
export const requiredLineRule = (whenBlank: string): StringSchema => lineRule().trim().required(whenBlank);

export const tagsRule = (): Schema =>
  mixed<Partial<Tags>>()
    .test('count', TOO_MANY, tags => (tags?.chosen?.length ?? 0) <= MAX_LIST_ITEMS)
    .test('length', tooLong(MAX_LINE_CHARS), tags =>
      [tags?.typed ?? '', ...(tags?.chosen ?? [])].every(tag => tag.length <= MAX_LINE_CHARS),
    );

/** Text that a parser must accept. It may be blank unless `whenBlank` is given. */
export function parsedRule<Values>(
  parse: (text: string, form: Values) => Parsed<unknown>,
  whenBlank?: string,
): StringSchema {
  return lineRule().test((text, context) => {
    if (!text?.trim()) return !whenBlank || context.createError({ message: whenBlank });
    if (text.length > MAX_LINE_CHARS) return true;
    // Formik hands the whole form to yup as the context, with blank strings turned to undefined.
    const parsed = parse(text, context.options.context as Values);
    return parsed.ok || context.createError({ message: () => parsed.reason });
  });
}

/** A typed date within bounds. `what` is the field's label. */
export function dayRule(what: string, calendar: Calendar, bounds: DayBounds & { optional?: boolean }): StringSchema {
  return parsedRule(
    text => {
      const day = parseDay(text, calendar);
      return day.ok ? checkDay(day.value, what, bounds) : day;
    },
    bounds.optional ? undefined : `Enter the ${what.toLowerCase()}`,
  );
}
