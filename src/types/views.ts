import type { Day, FullVisit, Medication, Patient, Procedure, Reading, Records } from './records';

// What reads hand to screens, beyond plain records.

export interface ListedPatient extends Patient {
  /** The last clinic visit. Home readings do not count. */
  lastVisit: Day | null;
  hasDraft: boolean;
}

/** The kinds of record that belong to a patient and have a date. */
export type DatedKind = 'visit' | 'target' | 'medication' | 'procedure' | 'drawing' | 'annotation';

export interface Holding {
  kind: DatedKind;
  count: number;
  earliest: Day | null;
}

export interface TimelineFilter {
  patientId: string;
  /** Daily home readings would bury everything else, so they can be left out. */
  withHome: boolean;
}

/** One row of the Timeline. */
export type TimelineEntry = {
  [Kind in DatedKind]: { id: string; kind: Kind; record: Kind extends 'visit' ? FullVisit : Records[Kind] };
}[DatedKind];

/** A next review that no clinic visit has met and the user has not cleared. */
export interface OpenReview extends Pick<Patient, 'name' | 'relation'> {
  patientId: string;
  due: Day;
  /** The day of the visit that asked for it. */
  askedOn: Day;
}

export interface FamilyMember extends ListedPatient {
  /** Oldest first. */
  readings: Reading[];
}

/** Where a person stands today, at the top of their Timeline. */
export interface Overview {
  readings: Reading[];
  medications: Medication[];
  procedures: Procedure[];
  reviews: OpenReview[];
}
