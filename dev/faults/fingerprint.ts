import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../../src/services/records/connection';
import { sql } from '../../src/services/records/sql';
import { contentsOf } from '../backup/contents';

/** A hash of every record, draft and drawing's PNG in an app's folder, without the times at which they were saved. */
export async function fingerprint(db: Db, folder: string): Promise<string> {
  const records = await contentsOf(db, { read: name => readFile(join(folder, 'drawings', name)) });
  const drafts = await db.query(sql`SELECT * FROM draft`);
  const timeless = JSON.stringify([records, drafts], (name, value) => (name.endsWith('edAt') ? undefined : value));
  return createHash('sha256').update(timeless).digest('hex');
}
