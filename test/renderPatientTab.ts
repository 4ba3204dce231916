import { aPatient } from '../dev/records/builders';
import { savePatient } from '../src/services/records/patients';
import { listRecords, putRecords } from '../src/services/records/store';
import { saveVisits } from '../src/services/records/visits';
import { press, renderApp } from './renderApp';

export const patientId = 'the-patient';

/** Opens a tab of one patient who has these records, by kind. Returns a reader of what is stored for them. */
export async function renderPatientTab(tab, { visit = [], ...records } = {}, settings = {}) {
  async function seed(db) {
    await savePatient(db, aPatient({ id: patientId }), false);
    await saveVisits(db, visit);
    for (const [kind, list] of Object.entries(records)) await putRecords(db, kind, list);
  }
  const { db } = await renderApp({ settings, seed });
  await press(/^Fictional Person/);
  await press(tab, 'tab');
  return kind => listRecords(db, kind, patientId);
}
