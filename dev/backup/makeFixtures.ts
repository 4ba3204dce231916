import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS } from '../../src/services/records/migrations';
import type { Bytes } from '../../src/types/backup';
import { openScratchRecords } from '../sqlite/nodeSqlite';
import { contentsOf } from './contents';
import { saveEveryKind } from './everyKind';
import { archiveOf, previewsIn } from './nodeArchive';

// Run this once for each database version that is released. It refuses to replace a version's fixtures.

async function makeFixtures(folder: string): Promise<void> {
  mkdirSync(folder);
  const pngs = new Map<string, Bytes>();
  const previews = previewsIn(pngs);
  const db = await openScratchRecords(join(folder, 'eyefolk.db'));
  await saveEveryKind(db, previews);
  pngs.forEach((png, name) => writeFileSync(join(folder, name), png));
  writeFileSync(join(folder, 'backup.enc'), await archiveOf(db, previews));
  writeFileSync(join(folder, 'records.json'), JSON.stringify(await contentsOf(db, previews), null, 2));
  await db.close();
}

void makeFixtures(`test/fixtures/version-${MIGRATIONS.length}`);
