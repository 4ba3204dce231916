import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { MIB } from '../../data/archiveLimits';
import type { Bytes } from '../../types/backup';
import { refuseOversizeArchive } from '../../utils/backup/refusals';
import { BACKUP_MIME_TYPE, type BackupFiles } from './backupFilesContract';
import { shareFile } from './outbox';

/** How Android and iOS reject when the folder picker is closed. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const pickFolder = (): Promise<Directory | null> =>
  Directory.pickDirectoryAsync().catch((error: { code: string }) =>
    CANCELLED.includes(error.code) ? null : Promise.reject(error),
  );

/** `file.bytes()` would hold a large archive twice over in Android's small Java heap. */
function readInSlices(file: File): Bytes {
  const bytes = new Uint8Array(file.size);
  const handle = file.open();
  try {
    for (let start = 0; start < bytes.length; start += MIB) bytes.set(handle.readBytes(MIB), start);
    return bytes;
  } finally {
    handle.close();
  }
}

/** A share sheet never says whether the file arrived, so a backup is written to a folder, and only then shared. */
export const backupFiles: BackupFiles = {
  savedWhere: 'the folder that you chose',

  async save(name, bytes) {
    const file = (await pickFolder())?.createFile(name, BACKUP_MIME_TYPE);
    if (!file) return false;
    try {
      file.write(bytes);
      return true;
    } catch (error) {
      // Half a file would pass for a backup until the day it is needed.
      file.delete();
      throw error;
    }
  },

  share: (name, content) => shareFile({ name, content, mimeType: BACKUP_MIME_TYPE, UTI: 'public.data' }),

  async pick() {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const copy = new File(picked.uri);
    try {
      refuseOversizeArchive(copy.size);
      return readInSlices(copy);
    } finally {
      copy.delete();
    }
  },
};
