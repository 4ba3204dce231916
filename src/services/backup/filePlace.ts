import type { Archive, BackupPlace } from '../../types/backup';
import { dayOf, timeOf } from '../../utils/calendar';
import { backupFiles } from '../device/backupFiles';

const { savedWhere, save, share, pick } = backupFiles;

/** Sorts by time, names nobody, and never replaces an earlier backup. */
function fileName({ id, createdAt }: Archive): string {
  const made = new Date(createdAt);
  return `eyefolk-backup-${dayOf(made)}-${timeOf(made).replace(':', '')}-${id.slice(0, 4)}.enc`;
}

export const filePlace: BackupPlace = {
  id: 'file',
  words: {
    backupTitle: 'Back up to a file',
    backupIntro: 'Every record, drawing and saved query goes into one encrypted file. It needs no account.',
    writing: 'Saving the file',
    written: `The file is in ${savedWhere}. Keep a copy away from this device.`,
    restoreTitle: 'Restore from a file',
    restoreIntro: 'Choose a backup file. Its name starts with “eyefolk-backup”.',
    read: 'Choose file',
  },
  write: archive => save(fileName(archive), archive.bytes),
  share: share && (archive => share(fileName(archive), archive.bytes)),
  read: pick,
};
