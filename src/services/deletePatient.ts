import { dropPreviews } from './drawings/sweep';
import type { Db } from './records/database';
import { deleteRecord } from './records/store';

/** Rows go first: a file without a row is swept up at the next start, while a row without its file would be a loss. */
export async function deletePatient(db: Db, id: string): Promise<void> {
  const drawings = await db.selectFrom('drawing').select('previewPath').where('patientId', '=', id).execute();
  await deleteRecord(db, 'patient', id);
  await dropPreviews(drawings);
}
