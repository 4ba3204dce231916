import type { OpenReview } from '../../types/views';
import type { Db } from './connection';
import { empty, sql } from './sql';

const MAX_OPEN_REVIEWS = 100;

/** One patient's open reviews, or everyone's, earliest first. A clinic visit on or after its day meets a review. */
export async function listOpenReviews(db: Db, patientId?: string): Promise<OpenReview[]> {
  const rows = await db.query<OpenReview>(sql`
    SELECT visit.patientId, name, relation, nextReview AS due, max(visit.date) AS askedOn
    FROM visit CROSS JOIN patient ON patient.id = visit.patientId
    WHERE nextReview IS NOT NULL AND reviewCleared = 0 ${patientId ? sql`AND visit.patientId = ${patientId}` : empty}
      AND NOT EXISTS (
        SELECT 1 FROM visit AS later
        WHERE later.patientId = visit.patientId AND later.date >= visit.nextReview
          AND later.type <> 'home' AND later.rowid <> visit.rowid)
    GROUP BY nextReview, visit.patientId ORDER BY nextReview, visit.patientId LIMIT ${MAX_OPEN_REVIEWS}`);
  return rows;
}

export async function clearReview(db: Db, { patientId, due }: Pick<OpenReview, 'patientId' | 'due'>): Promise<void> {
  await db.query(sql`UPDATE visit SET reviewCleared = 1 WHERE patientId = ${patientId} AND nextReview = ${due}`);
}
