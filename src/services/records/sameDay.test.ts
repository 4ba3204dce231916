import { aPatient, aPressure, aProcedure, aVisit } from '../../../dev/records/builders';
import { openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { savePatient } from './patients';
import { listMainReadings, listReadings } from './readings';
import { putRecords } from './store';
import { listTimeline } from './timeline';
import { listClinicDays } from './visitHistory';
import { saveVisits } from './visits';

test.each(['postop,consult', 'consult,postop'])('a day of surgery is in order when entered as %s', async entered => {
  const db = await openScratchRecords();
  const { id: patientId } = await savePatient(db, aPatient(), false);
  const pressures = { consult: 45, postop: 12 };
  for (const type of entered.split(',')) {
    await saveVisits(db, [aVisit({ id: type, patientId, type, measurements: [aPressure('OD', pressures[type])] })]);
  }
  await putRecords(db, 'procedure', [aProcedure({ id: 'surgery', patientId })]);

  expect((await listReadings(db, patientId)).map(({ value }) => value)).toEqual([45, 12]);
  expect((await listMainReadings(db, [patientId])).map(({ value }) => value)).toEqual([45, 12]);
  expect((await listClinicDays(db, patientId)).map(({ id }) => id)).toEqual(['consult', 'postop']);
  const newestFirst = await listTimeline(db, { patientId, withHome: true }, 0, 10);
  expect(newestFirst.map(({ id }) => id)).toEqual(['postop', 'surgery', 'consult']);
});
