import type { Db } from '../../src/services/records/connection';
import { listPatients } from '../../src/services/records/patientList';
import { countPatients } from '../../src/services/records/patients';
import { listReadings } from '../../src/services/records/readings';
import { summariseAudit } from '../../src/services/records/research/audit';
import { findMatches } from '../../src/services/records/research/query';
import type { Query } from '../../src/types/query';
import type { Day, QueryField } from '../../src/types/records';

async function countPatientsAbove(db: Db, field: QueryField, threshold: string, today: Day): Promise<number> {
  const query: Query = { logic: 'AND', conditions: [{ field, op: 'gt', value: threshold }] };
  const pageSize = 0;
  const { ids } = await findMatches(db, query, today, pageSize);
  return ids.length;
}

/** What the app's own list, graph, query and audit code make of the records. */
export async function countCohort(db: Db, today: Day): Promise<Record<string, number>> {
  const patients = await countPatients(db);
  let readings = 0;
  for (const { id } of await listPatients(db, '', 0, patients)) readings += (await listReadings(db, id)).length;
  return {
    patients,
    readings,
    'IOP > 21': await countPatientsAbove(db, 'iop', '21', today),
    'worse than 6/60': await countPatientsAbove(db, 'va', '6/60', today),
    procedures: (await summariseAudit(db, { from: '1900-01-01', to: today, type: null })).count,
  };
}
