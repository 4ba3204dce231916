import { dropPreviews } from './drawings/sweep';
import type { Db } from './records/connection';
import { deleteRecord, listRecords } from './records/store';

/** Rows go first: a file without a row is swept up at the next start, while a row without its file would be a loss. */
export async function deletePatient(db: Db, id: string): Promise<void> {
  const drawings = await listRecords(db, 'drawing', id);
  await deleteRecord(db, 'patient', id);
  await dropPreviews(drawings);
}
