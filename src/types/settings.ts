export type Mode = 'clinician' | 'personal';
export type AcuityUnit = 'metric' | 'imperial' | 'logmar';

export interface Settings {
  mode: Mode;
  vaUnit: AcuityUnit;
  entitled: boolean;
  lastBackupAt: string | null;
  disclaimerAccepted: boolean;
}
