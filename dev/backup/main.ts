import { writeFileSync } from 'node:fs';
import { dayOf } from '../../src/utils/calendar';
import { readCohortFiles } from '../cohort/files';
import { loadCohort } from '../cohort/load';
import { openScratchRecords } from '../sqlite/nodeSqlite';
import { archiveOf, SAMPLE_PASSPHRASE } from './nodeArchive';

async function writeBackup([output, ...files]: string[]): Promise<void> {
  if (!output?.endsWith('.enc') || !files.length) throw new Error('Usage: tsx dev/backup/main.ts OUT.enc FILE.csv…');
  const db = await openScratchRecords();
  await loadCohort(db, readCohortFiles(files), dayOf(new Date()));
  writeFileSync(output, await archiveOf(db), { flag: 'wx' });
  console.log(`Restore ${output} with the passphrase "${SAMPLE_PASSPHRASE}"`);
}

void writeBackup(process.argv.slice(2));
