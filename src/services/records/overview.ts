import type { Overview } from '../../types/views';
import type { Db } from './connection';
import { listMainReadings } from './readings';
import { listOpenReviews } from './reviews';
import { listRecords } from './store';

export async function getOverview(db: Db, patientId: string): Promise<Overview> {
  const [readings, medications, procedures, reviews] = await Promise.all([
    listMainReadings(db, [patientId]),
    listRecords(db, 'medication', patientId),
    listRecords(db, 'procedure', patientId),
    listOpenReviews(db, patientId),
  ]);
  return { readings, medications, procedures, reviews };
}
