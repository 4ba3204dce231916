import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeRoutes = Record<'People' | 'Audit' | 'Query' | 'Settings', undefined>;

export type PatientTab = 'Timeline' | 'Graphs' | 'Medications' | 'Procedures' | 'Drawings' | 'Notes';
export type PatientRoutes = Record<PatientTab, undefined>;

/** A form adds a record to the patient, or edits `recordId`. */
export interface RecordParams {
  patientId: string;
  recordId?: string;
}

export interface StackRouteMap {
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
}
export type StackRoutes = { [Name in keyof StackRouteMap]: StackRouteMap[Name] };

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
