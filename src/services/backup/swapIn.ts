import type { OnProgress } from '../../types/backup';
import type { Db } from '../records/connection';
import { totalOf } from '../records/everything';
import { refill } from '../records/refill';
import { putRecords } from '../records/store';
import type { OpenedArchive } from './openArchive';
import type { ArchiveTools } from './tools';

/**
 * Replaces every record with the archive's in one transaction. Previews are written under fresh names before it
 * commits, so whichever records survive a failure have their files. The caller then sweeps up the other set.
 */
export function swapIn(db: Db, archive: OpenedArchive, tools: ArchiveTools, onProgress?: OnProgress): Promise<void> {
  const freshNames = new Map<string, string>();
  function renamed(name: string): string {
    const fresh = freshNames.get(name) ?? `${tools.newId()}.png`;
    freshNames.set(name, fresh);
    return fresh;
  }
  const withFreshPreview = <T extends object>(record: T): T =>
    'previewPath' in record ? { ...record, previewPath: renamed(String(record.previewPath)) } : record;

  function fill(trx: Db, onFilled: OnProgress): Promise<void> {
    let done = 0;
    return archive.readInto({
      addPreview: (name, png) => tools.previews.write(renamed(name), png),
      async addRecords(kind, records) {
        await putRecords(trx, kind, records.map(withFreshPreview));
        onFilled((done += records.length) / totalOf(archive.counts));
      },
    });
  }

  return refill(db, fill, onProgress);
}
