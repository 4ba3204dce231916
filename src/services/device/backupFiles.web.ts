import { getDocumentAsync } from 'expo-document-picker';
import { refuseOversizeArchive } from '../../utils/backup/refusals';
import { BACKUP_MIME_TYPE, type BackupFiles } from './backupFilesContract';
import { download } from './download';

export const backupFiles: BackupFiles = {
  savedWhere: 'your downloads',

  async save(name, bytes) {
    download(new Blob([bytes], { type: BACKUP_MIME_TYPE }), name);
    return true;
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    refuseOversizeArchive(file.size);
    return new Uint8Array(await file.arrayBuffer());
  },
};
