import { array, lazy, object, type Schema } from 'yup';
import { OPERATOR_NAMES } from '../../data/queryFields';
import type { Query } from '../../types/query';
import type { Notation, QueryCondition, QueryField, QueryOperator } from '../../types/records';
import { formatDay, isDay } from '../calendar';
import type { Calendar } from '../dateEntry';
import { parsedRule } from '../fieldRules';
import { valueOf } from '../parsed';
import { parseOperand } from './conditions';

/** A condition as it is being typed. */
export interface ConditionValues extends Required<QueryCondition> {
  /** What a bare number means as an acuity. */
  notation: Notation;
}

export interface QueryValues {
  logic: Query['logic'];
  conditions: ConditionValues[];
}

export const blankCondition = (field: QueryField, notation: Notation): ConditionValues => ({
  field,
  op: Object.keys(OPERATOR_NAMES[field])[0] as QueryOperator,
  value: '',
  upper: '',
  notation,
});

export function querySchema(calendar: Calendar): Schema {
  const condition = lazy(({ field, op, notation }: ConditionValues) => {
    const rule = (whenBlank: string): Schema =>
      parsedRule(text => parseOperand(field, text, calendar, notation), whenBlank);
    return object({
      value: rule('Enter a value to finish this condition'),
      ...(op === 'between' && { upper: rule('Enter the other end of the range') }),
    });
  });
  return object({ conditions: array(condition) });
}

/** The query that valid values stand for. */
export const queryOf = ({ logic, conditions }: QueryValues, calendar: Calendar): Query => ({
  logic,
  conditions: conditions.map(({ field, op, value, upper, notation }) => {
    const kept = (text: string): string => valueOf(parseOperand(field, text, calendar, notation)).text;
    return { field, op, value: kept(value), ...(op === 'between' && { upper: kept(upper) }) };
  }),
});

/** A kept value as it is shown, and as it can be typed again. */
export const showOperand = (field: QueryField, text: string): string =>
  field === 'date' && isDay(text) ? formatDay(text) : text;

export const queryValues = ({ logic, conditions }: Query, notation: Notation): QueryValues => ({
  logic,
  conditions: conditions.map(({ field, op, value, upper = '' }) => ({
    field,
    op,
    value: showOperand(field, value),
    upper: showOperand(field, upper),
    notation,
  })),
});
