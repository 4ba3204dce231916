/** A calendar day as `YYYY-MM-DD`. It is never an instant, so it is the same day in every time zone. */
export type Day = string;
/** A time of day as `HH:mm`. */
export type ClockTime = string;
/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const EYES = ['OD', 'OS'] as const;
export const SIDES = ['OD', 'OS', 'OU'] as const;
export const SEXES = ['F', 'M', 'other', 'unknown'] as const;
export const CLINIC_VISIT_TYPES = ['consult', 'review', 'postop', 'other'] as const;
export const NOTATIONS = ['metric', 'imperial', 'logmar', 'decimal', 'letters'] as const;
export const LOW_VISION_GRADES = ['CF', 'HM', 'LP', 'NLP'] as const;
export const TONOMETERS = ['GAT', 'iCare', 'NCT', 'other'] as const;
export const ROUTES = ['ocular', 'oral'] as const;
export const SURGEON_ROLES = ['primary', 'assistant', 'supervised'] as const;
export const TEMPLATES = ['anterior', 'fundus', 'gonio', 'blank'] as const;
export const NOTE_CATEGORIES = ['investigation', 'general'] as const;

export type Eye = (typeof EYES)[number];
export type Side = (typeof SIDES)[number];
export type Sex = (typeof SEXES)[number];
export type ClinicVisitType = (typeof CLINIC_VISIT_TYPES)[number];
export type VisitType = ClinicVisitType | 'home';
export type Notation = (typeof NOTATIONS)[number];
export type LowVisionGrade = (typeof LOW_VISION_GRADES)[number];
export type Tonometer = (typeof TONOMETERS)[number];
export type Route = (typeof ROUTES)[number];
export type SurgeonRole = (typeof SURGEON_ROLES)[number];
export type Template = (typeof TEMPLATES)[number];
export type NoteCategory = (typeof NOTE_CATEGORIES)[number];
export type MeasurementKind = 'VA' | 'IOP';
export type Correction = 'corrected' | 'unaided' | 'pinhole';
export type PerEye<T> = Record<Eye, T>;

export interface Patient {
  id: string;
  name: string;
  dob: Day;
  sex: Sex;
  mrn: string | null;
  relation: string | null;
  diagnoses: string[];
  allergies: string;
  familyHistory: string;
  riskFactors: string[];
  createdAt: string;
  updatedAt: string;
}

export type PatientInput = Omit<Patient, 'createdAt' | 'updatedAt'>;

/** A clinic visit, or a home pressure reading, which alone has a time of day. */
export interface Visit {
  id: string;
  patientId: string;
  date: Day;
  time: ClockTime | null;
  type: VisitType;
  complaint: string;
  anteriorSegment: string;
  fundus: string;
  assessment: string;
  plan: string;
  nextReview: Day | null;
  /** The user has taken the next review off the "Coming up" list. */
  reviewCleared: boolean;
  createdAt: string;
}

export interface Measurement {
  id: string;
  visitId: string;
  patientId: string;
  date: Day;
  eye: Eye;
  kind: MeasurementKind;
  /** logMAR to two decimals, or mmHg. */
  value: number;
  /** An acuity as it was entered. */
  vaText: string | null;
  vaNotation: Notation | LowVisionGrade | null;
  corrected: boolean;
  pinhole: boolean;
  iopMethod: Tonometer | null;
}

/** A measurement with what graphs need from its visit. */
export interface Reading extends Measurement {
  home: boolean;
  time: ClockTime | null;
}

export interface Symptom {
  id: string;
  visitId: string;
  eye: Side;
  name: string;
  severity: number;
}

export interface FullVisit extends Visit {
  measurements: Measurement[];
  symptoms: Symptom[];
}

export type MeasurementInput = Omit<Measurement, 'visitId' | 'patientId' | 'date'>;

/** What a form supplies. Readings take their patient and date from the visit, so they cannot disagree with it. */
export interface VisitInput extends Omit<Visit, 'createdAt' | 'reviewCleared'> {
  measurements: MeasurementInput[];
  symptoms: Omit<Symptom, 'visitId'>[];
}

/** The pressure that the doctor is aiming for in one eye, from its date until the next target. */
export interface Target {
  id: string;
  patientId: string;
  eye: Eye;
  date: Day;
  value: number;
}

export interface Medication {
  id: string;
  patientId: string;
  name: string;
  rxcui: string | null;
  route: Route;
  eye: Side | 'none';
  dose: string;
  frequency: string;
  start: Day;
  stop: Day | null;
  notes: string;
}

export interface Procedure {
  id: string;
  patientId: string;
  date: Day;
  eye: Eye;
  type: string;
  /** What was injected; empty for other procedures. */
  drug: string;
  /** Null when not stated: a family keeper was not the surgeon. */
  role: SurgeonRole | null;
  anaesthesia: string;
  complications: string[];
  outcome: string;
  preVisitId: string | null;
  postVisitId: string | null;
}

export interface Stroke {
  color: string;
  width: number;
  points: [x: number, y: number][];
}

export interface Drawing {
  id: string;
  patientId: string;
  visitId: string | null;
  template: Template;
  eye: Eye;
  strokes: Stroke[];
  /** Relative to the previews folder, whose own path changes between installs. */
  previewPath: string;
  date: Day;
}

export interface Annotation {
  id: string;
  patientId: string;
  visitId: string | null;
  category: NoteCategory;
  text: string;
  date: Day;
}

export const QUERY_FIELDS = ['diagnosis', 'age', 'iop', 'va', 'procedure', 'medication', 'date', 'risk'] as const;
export const QUERY_OPERATORS = ['eq', 'ne', 'lt', 'gt', 'between', 'contains'] as const;
export type QueryField = (typeof QUERY_FIELDS)[number];
export type QueryOperator = (typeof QUERY_OPERATORS)[number];

export interface QueryCondition {
  field: QueryField;
  op: QueryOperator;
  value: string;
  /** The other end of "between". */
  upper?: string;
}

export interface SavedQuery {
  id: string;
  name: string;
  logic: 'AND' | 'OR';
  conditions: QueryCondition[];
}

/** Every kind of record, by the name of its table. */
export interface Records {
  patient: Patient;
  visit: Visit;
  measurement: Measurement;
  symptom: Symptom;
  target: Target;
  medication: Medication;
  procedure: Procedure;
  drawing: Drawing;
  annotation: Annotation;
  savedQuery: SavedQuery;
}
export type RecordKind = keyof Records;
