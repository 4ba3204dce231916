import { sql } from 'kysely';
import type { OnProgress } from '../../types/backup';
import { atomically, type Db } from '../records/database';
import { countRecords, deleteEverything, totalOf } from '../records/everything';
import { putRecords } from '../records/store';
import type { OpenedArchive } from './openArchive';
import type { ArchiveTools } from './tools';

// Ids are random, so each row lands on another page of its indexes. SQLite's usual cache would reread most of them.
const BULK_CACHE_KIB = 64_000;
const USUAL_CACHE_KIB = 2_000;

const setCache = (db: Db, kib: number): Promise<unknown> => sql`PRAGMA cache_size = ${sql.lit(-kib)}`.execute(db);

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

  return atomically(db, async trx => {
    const total = totalOf(await countRecords(trx)) + totalOf(archive.counts);
    let done = 0;
    const advance = (rows: number): void => onProgress?.((done += rows) / (total || 1));

    await setCache(trx, BULK_CACHE_KIB);
    try {
      await deleteEverything(trx, advance);
      await archive.readInto({
        addPreview: (name, png) => tools.previews.write(renamed(name), png),
        async addRecords(kind, records) {
          await putRecords(trx, kind, records.map(withFreshPreview));
          advance(records.length);
        },
      });
    } finally {
      await setCache(trx, USUAL_CACHE_KIB);
    }
  });
}
