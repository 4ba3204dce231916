import { MAX_TEXT_CHARS } from '../../data/limits';
import type { RecordKind, Records } from '../../types/records';
import type { DatedKind } from '../../types/views';
import { Refusal } from '../../utils/parsed';
import { formatCount } from '../../utils/text';
import type { Db } from './connection';
import { fromRow, toRow } from './rows';
import { listed, raw, sql, type Sql } from './sql';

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

function upsert(kind: RecordKind, rows: Record<string, unknown>[]): Sql {
  const columns = Object.keys(rows[0] ?? {}).map(name => `"${name}"`);
  const cells = columns.map((_, index) => `cells ->> ${index}`);
  const updates = columns.filter(name => name !== '"id"').map(name => `${name} = excluded.${name}`);
  // Unless the rows are materialised, SQLite prints and parses each one again for every column.
  return sql`
    INSERT INTO ${raw(kind)} (${raw(columns.join())})
    WITH given AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(${JSON.stringify(rows.map(Object.values))}))
    SELECT ${raw(cells.join())} FROM given WHERE true
    ON CONFLICT (id) DO UPDATE SET ${raw(updates.join())}`;
}

/** Inserts records, or updates those whose id exists. Each batch is one JSON parameter, as calls cost more than rows. */
export function putRecords<K extends RecordKind>(db: Db, kind: K, records: readonly Records[K][]): Promise<void> {
  return db.transaction(async trx => {
    records.forEach(refuseOverlongText);
    for (let start = 0; start < records.length; start += ROWS_PER_BATCH) {
      const rows = records.slice(start, start + ROWS_PER_BATCH).map(record => toRow(kind, record));
      await trx.query(upsert(kind, rows));
    }
  });
}

/** The records of a kind that a WHERE, ORDER BY or LIMIT gives. */
export async function selectRecords<K extends RecordKind>(db: Db, kind: K, clauses: Sql): Promise<Records[K][]> {
  return (await db.query<RowOf<K>>(sql`SELECT * FROM ${raw(kind)} ${clauses}`)).map(row => fromRow(kind, row));
}

export const getRecords = async <K extends RecordKind>(
  db: Db,
  kind: K,
  ids: readonly string[],
): Promise<Records[K][]> => (ids.length ? selectRecords(db, kind, sql`WHERE id IN ${listed(ids)}`) : []);

export const getRecord = async <K extends RecordKind>(db: Db, kind: K, id: string): Promise<Records[K] | null> =>
  (await getRecords(db, kind, [id]))[0] ?? null;

/** One patient's records of a kind, oldest first. */
export const listRecords = <K extends DatedKind>(db: Db, kind: K, patientId: string): Promise<Records[K][]> =>
  selectRecords(db, kind, sql`WHERE patientId = ${patientId} ORDER BY ${raw(DATED_BY[kind])}, rowid`);

/** Foreign keys delete what belongs to the record, and unlink what only refers to it. */
export async function deleteRecord(db: Db, kind: RecordKind, id: string): Promise<void> {
  await db.query(sql`DELETE FROM ${raw(kind)} WHERE id = ${id}`);
}
