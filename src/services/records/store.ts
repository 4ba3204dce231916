import { CompiledQuery, sql } from 'kysely';
import { MAX_TEXT_CHARS } from '../../data/limits';
import type { RecordKind, Records } from '../../types/records';
import type { DatedKind } from '../../types/views';
import { Refusal } from '../../utils/parsed';
import { formatCount } from '../../utils/text';
import { atomically, type Db } from './database';
import { fromRow, toRow } from './rows';

// Reads and writes that are the same for every kind of record. Each kind's own module checks its rules first.

const ROWS_PER_BATCH = 1000;

/** The column that dates each kind of record that belongs to a patient. */
export const DATED_BY: Record<DatedKind, string> = {
  visit: 'date',
  target: 'date',
  medication: 'start',
  procedure: 'date',
  drawing: 'date',
  annotation: 'date',
};

type RowOf<K extends RecordKind> = Parameters<typeof fromRow<K>>[1];

function refuseOverlongText(record: object): void {
  if (Object.values(record).some(value => typeof value === 'string' && value.length > MAX_TEXT_CHARS)) {
    throw new Refusal(`Too long: a field holds at most ${formatCount(MAX_TEXT_CHARS)} characters`);
  }
}

// Unless the rows are materialised, SQLite prints and parses each one again for every column.
const upsertInto = (kind: RecordKind, columns: string[]): string => `
  INSERT INTO "${kind}" (${columns.map(name => `"${name}"`).join()})
  WITH given AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
  SELECT ${columns.map((_, index) => `cells ->> ${index}`).join()} FROM given WHERE true
  ON CONFLICT (id) DO UPDATE SET ${columns.flatMap(name => (name === 'id' ? [] : `"${name}" = excluded."${name}"`)).join()}`;

/** Inserts records, or updates those whose id exists. Each batch is one JSON parameter, as calls cost more than rows. */
export function putRecords<K extends RecordKind>(db: Db, kind: K, records: readonly Records[K][]): Promise<void> {
  return atomically(db, async trx => {
    records.forEach(refuseOverlongText);
    for (let start = 0; start < records.length; start += ROWS_PER_BATCH) {
      const rows = records.slice(start, start + ROWS_PER_BATCH).map(record => toRow(kind, record));
      const upsert = upsertInto(kind, Object.keys(rows[0] ?? {}));
      await trx.executeQuery(CompiledQuery.raw(upsert, [JSON.stringify(rows.map(Object.values))]));
    }
  });
}

export async function getRecords<K extends RecordKind>(db: Db, kind: K, ids: readonly string[]): Promise<Records[K][]> {
  if (!ids.length) return [];
  const { rows } = await sql<RowOf<K>>`
    SELECT * FROM ${sql.id(kind)} WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`.execute(db);
  return rows.map(row => fromRow(kind, row));
}

export const getRecord = async <K extends RecordKind>(db: Db, kind: K, id: string): Promise<Records[K] | null> =>
  (await getRecords(db, kind, [id]))[0] ?? null;

/** One patient's records of a kind, oldest first. */
export async function listRecords<K extends DatedKind>(db: Db, kind: K, patientId: string): Promise<Records[K][]> {
  const { rows } = await sql<RowOf<K>>`
    SELECT * FROM ${sql.id(kind)} WHERE patientId = ${patientId} ORDER BY ${sql.id(DATED_BY[kind])}, rowid`.execute(db);
  return rows.map(row => fromRow(kind, row));
}

/** Foreign keys delete what belongs to the record, and unlink what only refers to it. */
export async function deleteRecord(db: Db, kind: RecordKind, id: string): Promise<void> {
  await sql`DELETE FROM ${sql.id(kind)} WHERE id = ${id}`.execute(db);
}
