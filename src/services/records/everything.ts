import { sql } from 'kysely';
import type { RecordCounts } from '../../types/backup';
import type { RecordKind, Records } from '../../types/records';
import type { Db } from './database';
import { fromRow, RECORD_KINDS } from './rows';

// The whole database, a page at a time.

const PAGE_ROWS = 1000;
// One drawing's strokes can be as long as a page of other records.
const PAGE_DRAWINGS = 20;

export async function countRecords(db: Db): Promise<RecordCounts> {
  const counts = RECORD_KINDS.map(kind => sql<number>`(SELECT count(*) FROM ${sql.id(kind)})`.as(kind));
  return db.selectNoFrom(counts).executeTakeFirstOrThrow();
}

export const totalOf = (counts: RecordCounts): number => Object.values(counts).reduce((sum, count) => sum + count);

/** When the first patient was entered, or null in an empty app. It reads one row. */
export async function firstRecordAt(db: Db): Promise<string | null> {
  const first = await db
    .selectFrom('patient')
    .select('createdAt')
    .orderBy(sql.raw('rowid'))
    .limit(1)
    .executeTakeFirst();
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
    const { rows } = await sql<Parameters<typeof fromRow<K>>[1] & { rowid: number }>`
      SELECT rowid, * FROM ${sql.id(kind)} WHERE rowid > ${after} ORDER BY rowid LIMIT ${limit}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    await visit(rows.map(row => fromRow(kind, row)));
    after = last.rowid;
  }
}
