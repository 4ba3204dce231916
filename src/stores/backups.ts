import type { Archive, PassphraseCheck } from '../types/backup';
import { changeSettings, useSettings } from './settings';

/** Whether this device made or restored the archive that a place holds. If not, it may hold records found nowhere else. */
export const isOwnBackup = (placeId: string, archiveId: string): boolean =>
  useSettings.getState().ownBackups[placeId] === archiveId;

/** Notes that a place holds the records as they were at `createdAt`. */
export function rememberBackup(
  placeId: string,
  { id, createdAt }: Omit<Archive, 'bytes'>,
  passphraseCheck: PassphraseCheck,
): void {
  const ownBackups = { ...useSettings.getState().ownBackups, [placeId]: id };
  changeSettings({ lastBackupAt: createdAt, passphraseCheck, ownBackups });
}

/** Later backups take the restored archive's passphrase, unless it is an old one's, which may since have been changed. */
export function rememberRestore(placeId: string, archive: Omit<Archive, 'bytes'>, check: PassphraseCheck): void {
  const { lastBackupAt, passphraseCheck } = useSettings.getState();
  const isOld = archive.createdAt < (lastBackupAt ?? '');
  // The records that other places were backed up from have just been replaced, so those backups are guarded again.
  changeSettings({ ownBackups: {} });
  rememberBackup(placeId, archive, isOld && passphraseCheck ? passphraseCheck : check);
}
