import { aPatient, aTarget } from '../../../dev/records/builders';
import { openNodeSqlite } from '../../../dev/sqlite/nodeSqlite';
import { connect } from './database';
import { savePatient } from './patients';
import { listRecords } from './store';
import { saveTargets } from './targets';

test.each([
  [{ date: '2025-06-02' }, 'Target date cannot be in the future'],
  [{ date: '1960-02-29' }, 'Target date cannot be before the date of birth (1 Mar 1960)'],
  [{ date: '2025-02-31' }, 'Target date is not a calendar date'],
  [{ value: 95 }, 'IOP must be 0–80 mmHg'],
  [{ eye: 'OD' }, 'The right eye already has a target of 18 mmHg from 3 Apr 2024'],
])('a target with %j is refused, and takes the other eye with it', async (fault, message) => {
  const db = await connect(openNodeSqlite());
  const patient = aPatient();
  await savePatient(db, patient, true);
  const target = given => aTarget({ patientId: patient.id, value: 18, ...given });
  const both = [target({ eye: 'OD' }), target({ eye: 'OS', ...fault })];
  await expect(saveTargets(db, both, new Date(2025, 5, 1, 23))).rejects.toThrow(message);
  expect(await listRecords(db, 'target', patient.id)).toEqual([]);
});
