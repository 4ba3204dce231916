import { dayOf } from '../../src/utils/calendar';
import { openScratchRecords } from '../sqlite/nodeSqlite';
import { countCohort } from './counts';
import { readCohortFiles } from './files';
import { loadCohort } from './load';

async function main(files: string[]): Promise<void> {
  if (!files.length) throw new Error('Usage: npm run cohort -- FILE.csv…');
  const db = await openScratchRecords();
  const today = dayOf(new Date());
  await loadCohort(db, readCohortFiles(files), today);
  for (const [name, count] of Object.entries(await countCohort(db, today))) console.log(`${name}: ${count}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
