import { listPatients } from '../../src/services/records/patientList';
import { countPatients } from '../../src/services/records/patients';
import { listReadings } from '../../src/services/records/visits';
import { dayOf } from '../../src/utils/calendar';
import { openScratchRecords } from '../sqlite/nodeSqlite';
import { readCohortFiles } from './files';
import { loadCohort } from './load';

async function main(files: string[]): Promise<void> {
  if (!files.length) throw new Error('Usage: npm run cohort -- FILE.csv…');
  const db = await openScratchRecords();
  await loadCohort(db, readCohortFiles(files), dayOf(new Date()));

  const patients = await countPatients(db);
  let readings = 0;
  for (const { id } of await listPatients(db, '', 0, patients)) readings += (await listReadings(db, id)).length;
  console.log(`patients: ${patients}`);
  console.log(`readings: ${readings}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
