import { sql } from 'kysely';
import type { OnProgress } from '../../types/backup';
import { atomically, type Db } from './database';
import { RECORD_KINDS } from './rows';

// Ids are random, so each row lands on another page of its table's key. SQLite's usual cache would reread most of them.
const BULK_CACHE_KIB = 64_000;
const USUAL_CACHE_KIB = 2_000;

// About how much of the time has gone by the end of each stage.
const EMPTIED = 0.1;
const FILLED = 0.8;

const setCache = (db: Db, kib: number): Promise<unknown> => sql`PRAGMA cache_size = ${sql.lit(-kib)}`.execute(db);

async function runEach(db: Db, statements: string[], onProgress: OnProgress): Promise<void> {
  for (const [index, statement] of statements.entries()) {
    await sql.raw(statement).execute(db);
    onProgress((index + 1) / statements.length);
  }
}

/**
 * Replaces every record and draft with what `fill` inserts, in one transaction. The tables are made afresh and indexed
 * last, since keeping indexes up to date row by row gets slower as they grow.
 */
export async function refill(
  db: Db,
  fill: (trx: Db, onProgress: OnProgress) => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  function stage(from: number, to: number): OnProgress {
    return done => onProgress?.(from * (1 - done) + to * done);
  }

  await setCache(db, BULK_CACHE_KIB);
  await atomically(db, async trx => {
    const { rows: schema } = await sql<Record<'type' | 'name' | 'sql', string>>`
      SELECT type, name, sql FROM sqlite_schema
      WHERE sql IS NOT NULL AND tbl_name IN (${sql.join([...RECORD_KINDS, 'draft'])})
      ORDER BY type <> 'table', rowid`.execute(trx);
    // In reverse, children go before their parents, and nothing is left to cascade.
    const drops = schema.map(({ type, name }) => `DROP ${type} "${name}"`).reverse();
    const creates = schema.map(part => part.sql);
    const tables = schema.filter(({ type }) => type === 'table').length;

    await runEach(trx, [...drops, ...creates.slice(0, tables)], stage(0, EMPTIED));
    await fill(trx, stage(EMPTIED, FILLED));
    await runEach(trx, creates.slice(tables), stage(FILLED, 1));
  })
    // Whatever becomes of the cache, the caller must hear how the transaction ended.
    .finally(() => setCache(db, USUAL_CACHE_KIB).catch(() => undefined));
}
