import { MAX_LINE_CHARS } from '../../data/limits';
import { MAX_CONDITIONS, OPERATOR_NAMES, QUERY_FIELD_NAMES } from '../../data/queryFields';
import type { Criterion, Query } from '../../types/query';
import type { Day, Notation, QueryField } from '../../types/records';
import { parseAcuity } from '../acuity';
import { spellOutAcuity } from '../acuityDisplay';
import { parseDay, type Calendar } from '../dateEntry';
import { parseNumber, plainTyping } from '../numbers';
import { accept, Refusal, refuse, valueOf, type Parsed } from '../parsed';
import { parsePressure } from '../pressure';
import { fold, tidy } from '../text';

const MAX_AGE_YEARS = 150;

/** `value` is compared with the records. `text` is kept, and reads back as the same value on any phone. */
export interface Operand {
  value: string | number;
  text: string;
}

function parseAge(text: string): Parsed<number> {
  const years = parseNumber(plainTyping(text).replace(/(?:years?|yrs?|y)(?: old)?$/, ''));
  return years !== null && Number.isInteger(years) && years >= 0 && years <= MAX_AGE_YEARS
    ? accept(years)
    : refuse(`Age must be a whole number of years from 0 to ${MAX_AGE_YEARS}`);
}

function parseWords(text: string): Parsed<Operand> {
  const value = fold(text);
  if (!value) return refuse('Enter a word to look for');
  return text.length > MAX_LINE_CHARS ? refuse('Too long to look for') : accept({ value, text: tidy(text) });
}

const asItself = (parsed: Parsed<string | number>): Parsed<Operand> =>
  parsed.ok ? accept({ value: parsed.value, text: String(parsed.value) }) : parsed;

/** Reads a condition's value with the parser that the forms use for that field. */
export function parseOperand(field: QueryField, text: string, calendar: Calendar, notation: Notation): Parsed<Operand> {
  if (field === 'age') return asItself(parseAge(text));
  if (field === 'iop') return asItself(parsePressure(text));
  if (field === 'date') return asItself(parseDay(text, calendar));
  if (field !== 'va') return parseWords(text);
  const acuity = parseAcuity(text, notation);
  return acuity.ok ? accept({ value: acuity.value.value, text: spellOutAcuity(acuity.value) }) : acuity;
}

/** Refuses a query with any condition that cannot be read, since dropping it would change the answer. */
export function criteriaOf({ conditions }: Query, today: Day): Criterion[] {
  if (!conditions.length || conditions.length > MAX_CONDITIONS) {
    throw new Refusal(`A query needs from 1 to ${MAX_CONDITIONS} conditions`);
  }
  return conditions.map(({ field, op, value, upper = '' }) => {
    if (!OPERATOR_NAMES[field][op]) throw new Refusal(`${QUERY_FIELD_NAMES[field]} cannot be compared in that way`);
    // With the year first and under 6/x, the parsers refuse "3/4/2024" and "0.5" rather than guess.
    const read = (text: string): Operand['value'] =>
      valueOf(parseOperand(field, text, { today, order: 'YMD' }, 'metric')).value;
    const one = read(value);
    const other = op === 'between' ? read(upper) : one;
    return { field, op, text: value, low: one < other ? one : other, high: one < other ? other : one };
  });
}
