import type { OnProgress } from '../../types/backup';
import { archiveTools } from '../device/archiveTools';
import { sweepPreviews } from '../drawings/sweep';
import type { Db } from '../records/connection';
import type { OpenedArchive } from './openArchive';
import { swapIn } from './swapIn';

/** Restores on this device, then removes the previews of whichever records are gone: the old, or after a failure the new. */
export const replaceRecords = (db: Db, archive: OpenedArchive, onProgress?: OnProgress): Promise<void> =>
  // A failed sweep must not pass for a failed restore. The next start sweeps again.
  swapIn(db, archive, archiveTools, onProgress).finally(() => sweepPreviews(db).catch(() => undefined));
