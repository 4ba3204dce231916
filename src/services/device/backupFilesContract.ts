import type { Bytes } from '../../types/backup';

export const BACKUP_MIME_TYPE = 'application/octet-stream';

export interface BackupFiles {
  /** Tells the user where `save` puts a file. */
  savedWhere: string;
  /** False if the user backed out. */
  save(name: string, bytes: Bytes): Promise<boolean>;
  share?: (name: string, bytes: Bytes) => Promise<void>;
  /** Null if the user backed out. A file that is too large is refused unread. */
  pick(): Promise<Bytes | null>;
}
