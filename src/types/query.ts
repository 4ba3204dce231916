import type {
  Measurement,
  Medication,
  Patient,
  Procedure,
  QueryField,
  QueryOperator,
  SavedQuery,
  Visit,
} from './records';

/** Its values mean the same on every phone: dates are ISO, and acuities name their notation. */
export type Query = Pick<SavedQuery, 'logic' | 'conditions'>;

/** A condition whose values are as the records hold them: folded text, a day, years, mmHg or logMAR. */
export interface Criterion {
  field: QueryField;
  op: QueryOperator;
  low: string | number;
  /** The same as `low`, except under "between". */
  high: string | number;
  /** The value as the user wrote it. */
  text: string;
}

export type MatchedVisit = Pick<Visit, 'id' | 'date' | 'time' | 'type'>;
export type MatchedProcedure = Pick<Procedure, 'date' | 'eye' | 'type' | 'drug' | 'preVisitId' | 'postVisitId'>;

/** One eye at one visit, with that eye's procedures if the query named any. */
export interface MatchedReadings {
  kind: 'readings';
  visit: MatchedVisit;
  readings: Measurement[];
  procedures: MatchedProcedure[];
}

/** What made a patient match. */
export type Evidence =
  | { kind: 'patient'; criterion: Criterion }
  | { kind: 'medication'; medication: Pick<Medication, 'name' | 'eye' | 'start' | 'stop'> }
  | { kind: 'procedure'; procedure: MatchedProcedure }
  | { kind: 'visit'; visit: MatchedVisit }
  | MatchedReadings;

export interface QueryMatch extends Pick<
  Patient,
  'id' | 'name' | 'dob' | 'sex' | 'mrn' | 'relation' | 'diagnoses' | 'riskFactors'
> {
  evidence: Evidence[];
}
