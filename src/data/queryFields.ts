import type { QueryField, QueryOperator } from '../types/records';

export const MAX_CONDITIONS = 20;

export const QUERY_FIELD_NAMES: Record<QueryField, string> = {
  diagnosis: 'Diagnosis',
  iop: 'IOP',
  va: 'Acuity',
  procedure: 'Procedure',
  medication: 'Medication',
  risk: 'Risk factor',
  age: 'Age',
  date: 'Date',
};

type OperatorNames = Partial<Record<QueryOperator, string>>;

const ON_LISTS: OperatorNames = { contains: 'contains', eq: '=', ne: '≠' };
const ON_NUMBERS: OperatorNames = { gt: '>', lt: '<', between: 'between', eq: '=', ne: '≠' };

/** The operators that each field takes, the usual one first. Snellen and logMAR run opposite ways, so acuity has words. */
export const OPERATOR_NAMES: Record<QueryField, OperatorNames> = {
  diagnosis: ON_LISTS,
  age: ON_NUMBERS,
  iop: ON_NUMBERS,
  va: { ...ON_NUMBERS, gt: 'worse than', lt: 'better than' },
  procedure: ON_LISTS,
  medication: ON_LISTS,
  date: { between: 'between', gt: 'after', lt: 'before', eq: '=', ne: '≠' },
  risk: ON_LISTS,
};
