import { aMedication, aNote, aPatient, aProcedure, aVisit } from '../../../../dev/records/builders';
import { openNodeSqlite } from '../../../../dev/sqlite/nodeSqlite';
import { connect } from '../database';
import { savePatient } from '../patients';
import { listRecords } from '../store';
import { saveVisits } from '../visits';
import { changeMedication, saveMedication, stopMedication } from './medications';
import { saveNote } from './notes';
import { saveProcedure } from './procedures';

const patientId = 'mine';
const timolol = aMedication({ patientId, name: 'Timolol', start: '2020-01-01' });
const next = aMedication({ patientId, name: 'Latanoprost', start: '2022-06-01' });
let db;
const stored = kind => listRecords(db, kind, patientId);

beforeEach(async () => {
  db = await connect(openNodeSqlite());
  for (const id of [patientId, 'theirs']) await savePatient(db, aPatient({ id }), false);
  await saveVisits(db, [
    aVisit({ id: 'before', patientId, date: '2024-04-02' }),
    aVisit({ id: 'same day', patientId }),
    aVisit({ id: 'after', patientId, date: '2024-04-04' }),
    aVisit({ id: 'home', patientId, type: 'home', time: '08:00' }),
    aVisit({ id: 'foreign', patientId: 'theirs' }),
  ]);
  await saveMedication(db, timolol);
});
afterEach(() => db.close());

test.each([
  [() => stopMedication(db, timolol.id, '2019-12-31'), /Stop date cannot be before the start/],
  [() => saveMedication(db, { ...next, start: '1959-01-01' }), /before the date of birth/],
  [() => saveMedication(db, { ...timolol, patientId: 'theirs' }), /someone else/],
  [() => changeMedication(db, timolol.id, { ...next, start: '2019-12-31' }), /before Timolol was started/],
  [() => changeMedication(db, timolol.id, { ...next, patientId: 'theirs' }), /someone else/],
  [() => changeMedication(db, timolol.id, { ...next, stop: '2022-05-31' }), /Stop date cannot be before the start/],
])('a refused medication changes nothing (%#)', async (write, reason) => {
  await expect(write()).rejects.toThrow(reason);
  expect(await stored('medication')).toEqual([timolol]);
});

test.each([
  [null, next.start],
  ['2030-01-01', next.start],
  ['2021-01-01', '2021-01-01'],
])('changing a medicine that was to stop on %s stops it on %s', async (planned, stop) => {
  await saveMedication(db, { ...timolol, stop: planned });
  await changeMedication(db, timolol.id, next);
  expect(await stored('medication')).toEqual([{ ...timolol, stop }, next]);
});

test('a new procedure keeps its links, and "nil" is not stored as a complication', async () => {
  const procedure = aProcedure({ patientId, preVisitId: 'same day', postVisitId: 'after', complications: ['nil'] });
  await saveProcedure(db, procedure);
  expect(await stored('procedure')).toEqual([{ ...procedure, complications: [] }]);
});

test.each([
  [{ date: '2199-01-01' }, /future/],
  [{ date: '1959-01-01' }, /date of birth/],
  [{ preVisitId: 'after' }, /cannot be after the procedure/],
  [{ postVisitId: 'before' }, /cannot be before the procedure/],
  [{ preVisitId: 'same day', postVisitId: 'same day' }, /two different visits/],
  [{ preVisitId: 'foreign' }, /someone else/],
  [{ postVisitId: 'home' }, /home reading/],
  [{ postVisitId: 'gone' }, /deleted/],
])('a procedure with %j is refused', async (given, reason) => {
  await expect(saveProcedure(db, aProcedure({ patientId, ...given }))).rejects.toThrow(reason);
  expect(await stored('procedure')).toEqual([]);
});

test.each([
  [{ date: '2199-01-01' }, /future/],
  [{ visitId: 'foreign' }, /someone else/],
])('a note with %j is refused', (given, reason) =>
  expect(saveNote(db, aNote({ patientId, text: 'OCT', ...given }))).rejects.toThrow(reason),
);
