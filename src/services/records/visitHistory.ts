import type { Measurement, Visit } from '../../types/records';
import type { Holding } from '../../types/views';
import type { Db } from './connection';
import { sql } from './sql';
import { selectRecords } from './store';

const VISITS_THAT_SHOW_HABITS = 20;

export const listClinicDays = (db: Db, patientId: string): Promise<Pick<Visit, 'id' | 'date'>[]> =>
  db.query(sql`
    SELECT id, date FROM visit WHERE patientId = ${patientId} AND type <> 'home'
    ORDER BY date, type = 'postop', rowid`);

/** The readings of the clinic visits, or of the home readings, that were entered last. */
export const listLastEntered = (db: Db, patientId: string, atHome: boolean): Promise<Measurement[]> =>
  selectRecords(
    db,
    'measurement',
    sql`JOIN (
      SELECT id AS visitId, rowid AS entered FROM visit WHERE patientId = ${patientId} AND (type = 'home') = ${Number(atHome)}
      ORDER BY rowid DESC LIMIT ${VISITS_THAT_SHOW_HABITS}
    ) USING (visitId) ORDER BY entered DESC, measurement.rowid`,
  );

/** How many procedures, notes and drawings refer to a visit. */
export async function countVisitLinks(db: Db, id: string): Promise<Pick<Holding, 'kind' | 'count'>[]> {
  const rows = await db.query<Holding>(sql`
    SELECT 'procedure' AS kind, count(*) AS count FROM procedure WHERE preVisitId = ${id} OR postVisitId = ${id}
    UNION ALL SELECT 'annotation', count(*) FROM annotation WHERE visitId = ${id}
    UNION ALL SELECT 'drawing', count(*) FROM drawing WHERE visitId = ${id}`);
  return rows;
}
