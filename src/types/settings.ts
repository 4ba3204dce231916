import type { PassphraseCheck } from './backup';

export type Mode = 'clinician' | 'personal';
export type AcuityUnit = 'metric' | 'imperial' | 'logmar';

export interface Settings {
  mode: Mode;
  vaUnit: AcuityUnit;
  entitled: boolean;
  lastBackupAt: string | null;
  /** It needs no keychain: whoever can read the settings can read the records beside them. */
  passphraseCheck: PassphraseCheck | null;
  /** By place, the id of the archive that this device last stored there or restored from there. */
  ownBackups: Record<string, string>;
  disclaimerAccepted: boolean;
}
