import type { StackRoutes } from '../../navigation/routes';
import type { Day } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { Refusal } from '../../utils/parsed';
import type { Report } from '../../utils/reports/model';
import { procedureReport, visitReport } from '../../utils/reports/recordReports';
import { summaryReport } from '../../utils/reports/summary';
import { readChartRecords } from '../records/chartRecords';
import type { Db } from '../records/connection';
import { requirePatient } from '../records/patients';
import { sql } from '../records/sql';
import { selectRecords } from '../records/store';
import { getVisit, getVisits } from '../records/visits';

export async function readReport(db: Db, wanted: StackRoutes['Report'], unit: AcuityUnit, today: Day): Promise<Report> {
  const { patientId } = wanted;
  const [patient, records] = await Promise.all([requirePatient(db, patientId), readChartRecords(db, patientId)]);
  const sources = { patient, records, unit, today };
  if (wanted.kind === 'summary') return summaryReport(sources);

  // A record is looked for only among this person's, so it can never print under another's name.
  const missing = new Refusal(`This ${wanted.kind} is no longer in the record.`);
  if (wanted.kind === 'procedure') {
    const procedure = records.procedures.find(({ id }) => id === wanted.recordId);
    if (!procedure) throw missing;
    const links = [procedure.preVisitId, procedure.postVisitId].filter(id => id !== null);
    return procedureReport(sources, procedure, await getVisits(db, links));
  }

  const [visit, notes, drawings] = await Promise.all([
    getVisit(db, wanted.recordId),
    selectRecords(db, 'annotation', sql`WHERE visitId = ${wanted.recordId} ORDER BY date`),
    selectRecords(db, 'drawing', sql`WHERE visitId = ${wanted.recordId} ORDER BY eye`),
  ]);
  if (visit?.patientId !== patientId) throw missing;
  return visitReport(sources, visit, { notes, drawings });
}
