import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuditFilter } from '../types/audit';
import type { Query } from '../types/query';

export type HomeRoutes = Record<'People' | 'Audit' | 'Query' | 'Settings', undefined>;

export const PATIENT_TABS = ['Timeline', 'Graphs', 'Medications', 'Procedures', 'Drawings', 'Notes'] as const;
type PatientTab = (typeof PATIENT_TABS)[number];
export type PatientRoutes = Record<PatientTab, undefined>;

/** A form adds a record to the patient, or edits `recordId`. */
export interface RecordParams {
  patientId: string;
  recordId?: string;
}

export type StackRoutes = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  Patient: { patientId: string; screen?: PatientTab };
  PatientForm: { patientId?: string; relation?: string };
  VisitForm: RecordParams;
  HomeReadingForm: RecordParams;
  TargetForm: RecordParams;
  MedicationForm: RecordParams & { changeOf?: string };
  ProcedureForm: RecordParams & { repeatOf?: string };
  NoteForm: RecordParams;
  DrawingEditor: RecordParams;
  Report: { patientId: string } & ({ kind: 'summary' } | { kind: 'visit' | 'procedure'; recordId: string });
  AuditReport: AuditFilter;
  QueryResults: { query: Query; name?: string };
  FileBackup: undefined;
  FileRestore: undefined;
  CloudBackup: undefined;
  CloudRestore: undefined;
  /** `next` is what the user was on the way to. */
  SignIn: { next: 'upgrade' | 'CloudBackup' | 'CloudRestore' } | undefined;
  Account: undefined;
  Pin: { action: 'set' | 'change' | 'remove' };
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
