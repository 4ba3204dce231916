import { Refusal } from '../../utils/parsed';
import { shareConnection, type Db, type SqliteHandle } from './connection';
import { MIGRATIONS } from './migrations';
import { sql } from './sql';

// Each page read from the file is a call out of SQLite, and audits read them by the thousand: so pages are large, and
// up to 64 MiB of those that were needed stay cached. Sorting in memory also keeps records out of temporary files.
const PRAGMAS = `
  PRAGMA page_size = 8192;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;`;

async function migrate(db: Db, handle: SqliteHandle): Promise<void> {
  const rows = await db.query<{ user_version: number }>(sql`PRAGMA user_version`);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal('These records were saved by a newer version of Eyefolk. Update the app to open them.');
  }
  if (version === MIGRATIONS.length) return;
  const script = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`].join('\n');
  await db.transaction(() => handle.execAsync(script));
}

/** Brings an open SQLite file up to date. A file that cannot be read is left as it is. */
export async function connect(handle: SqliteHandle): Promise<Db> {
  await handle.execAsync(PRAGMAS);
  const db = shareConnection(handle);
  await migrate(db, handle);
  return db;
}
