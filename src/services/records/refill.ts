import type { OnProgress } from '../../types/backup';
import type { Db } from './connection';
import { RECORD_KINDS } from './rows';
import { join, raw, sql } from './sql';

// About how much of the time has gone by the end of each stage.
const EMPTIED = 0.1;
const FILLED = 0.8;

async function runEach(db: Db, statements: string[], onProgress: OnProgress): Promise<void> {
  for (const [index, statement] of statements.entries()) {
    await db.query(raw(statement));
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

  await db.transaction(async trx => {
    const schema = await trx.query<Record<'type' | 'name' | 'sql', string>>(sql`
      SELECT type, name, sql FROM sqlite_schema
      WHERE sql IS NOT NULL AND tbl_name IN (${join([...RECORD_KINDS, 'draft'])})
      ORDER BY type <> 'table', rowid`);
    // In reverse, children go before their parents, and nothing is left to cascade.
    const drops = schema.map(({ type, name }) => `DROP ${type} "${name}"`).reverse();
    const creates = schema.map(part => part.sql);
    const tables = schema.filter(({ type }) => type === 'table').length;

    await runEach(trx, [...drops, ...creates.slice(0, tables)], stage(0, EMPTIED));
    await fill(trx, stage(EMPTIED, FILLED));
    await runEach(trx, creates.slice(tables), stage(FILLED, 1));
  });
}
