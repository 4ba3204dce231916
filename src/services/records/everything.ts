import type { RecordCounts } from '../../types/backup';
import type { RecordKind, Records } from '../../types/records';
import type { Db } from './connection';
import { fromRow, RECORD_KINDS } from './rows';
import { raw, sql } from './sql';
import { selectRecords } from './store';

// The whole database, a page at a time.

const PAGE_ROWS = 1000;
// One drawing's strokes can be as long as a page of other records.
const PAGE_DRAWINGS = 20;

export async function countRecords(db: Db): Promise<RecordCounts> {
  const columns = RECORD_KINDS.map(kind => `(SELECT count(*) FROM ${kind}) AS ${kind}`);
  return (await db.query(raw(`SELECT ${columns.join()}`)))[0] as RecordCounts;
}

export const totalOf = (counts: RecordCounts): number => Object.values(counts).reduce((sum, count) => sum + count);

/** When the first patient was entered, or null in an empty app. It reads one row. */
export async function firstRecordAt(db: Db): Promise<string | null> {
  const [first] = await selectRecords(db, 'patient', sql`ORDER BY rowid LIMIT 1`);
  return first?.createdAt ?? null;
}

/** Every record of a kind, in the order of entry. */
export async function forEachPage<K extends RecordKind>(
  db: Db,
  kind: K,
  visit: (records: Records[K][]) => Promise<void>,
): Promise<void> {
  const limit = kind === 'drawing' ? PAGE_DRAWINGS : PAGE_ROWS;
  for (let after = 0; ;) {
    const rows = await db.query<Parameters<typeof fromRow<K>>[1] & { rowid: number }>(sql`
      SELECT rowid, * FROM ${raw(kind)} WHERE rowid > ${after} ORDER BY rowid LIMIT ${limit}`);
    const last = rows.at(-1);
    if (!last) return;
    await visit(rows.map(row => fromRow(kind, row)));
    after = last.rowid;
  }
}
