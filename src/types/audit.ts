import type { Day, DayRange, Measurement, Patient, Procedure } from './records';

export interface AuditFilter extends DayRange {
  /** Null for every type of procedure. */
  type: string | null;
}

/** Post-op minus pre-op, over the `n` cases that have both. */
export interface MeanChange {
  n: number;
  mean: number | null;
}

export interface Tally {
  name: string;
  count: number;
}

export interface AuditSummary {
  count: number;
  /** Cases with at least one complication. */
  complicated: number;
  /** Cases that lack a pre-op or a post-op visit. */
  unlinked: number;
  complications: Tally[];
  roles: Tally[];
  /** Of its cases, `lowVision` have CF, HM, LP or NLP, and `mixed` compare unaided with corrected. */
  acuity: MeanChange & { lowVision: number; mixed: number };
  pressure: MeanChange;
}

/** The operated eye at a linked visit: its best acuity without a pinhole, and its mean pressure. */
export interface CaseReadings {
  acuity: Measurement | null;
  pressure: number | null;
}

export interface AuditCase extends Procedure {
  patient: Pick<Patient, 'name' | 'dob' | 'mrn' | 'relation'>;
  pre: CaseReadings;
  post: CaseReadings;
}

/** A type of procedure that is on record, with the day of the first one. */
export interface RecordedType {
  type: string;
  since: Day;
}
