import { sql } from 'kysely';
import type { Measurement, Visit } from '../../types/records';
import type { Holding } from '../../types/views';
import type { Db } from './database';
import { fromRow } from './rows';

const ENOUGH_TO_SHOW_HABITS = 40;

export const listClinicDays = (db: Db, patientId: string): Promise<Pick<Visit, 'id' | 'date'>[]> =>
  db
    .selectFrom('visit')
    .select(['id', 'date'])
    .where('patientId', '=', patientId)
    .where('type', '!=', 'home')
    .execute();

/** The readings of the clinic visits, or of the home readings, that were entered last. */
export async function listLastEntered(db: Db, patientId: string, atHome: boolean): Promise<Measurement[]> {
  const rows = await db
    .selectFrom('visit')
    .innerJoin('measurement', 'measurement.visitId', 'visit.id')
    .selectAll('measurement')
    .where('visit.patientId', '=', patientId)
    .where('visit.type', atHome ? '=' : '!=', 'home')
    .orderBy(sql`visit.rowid DESC, measurement.rowid`)
    .limit(ENOUGH_TO_SHOW_HABITS)
    .execute();
  return rows.map(row => fromRow('measurement', row));
}

/** How many procedures, notes and drawings refer to a visit. */
export async function countVisitLinks(db: Db, id: string): Promise<Pick<Holding, 'kind' | 'count'>[]> {
  const { rows } = await sql<Holding>`
    SELECT 'procedure' AS kind, count(*) AS count FROM procedure WHERE preVisitId = ${id} OR postVisitId = ${id}
    UNION ALL SELECT 'annotation', count(*) FROM annotation WHERE visitId = ${id}
    UNION ALL SELECT 'drawing', count(*) FROM drawing WHERE visitId = ${id}`.execute(db);
  return rows;
}
