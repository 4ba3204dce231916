import type { Patient } from '../../../types/records';
import type { DatedKind } from '../../../types/views';
import { Refusal } from '../../../utils/parsed';
import type { Db } from '../connection';
import { requirePatient } from '../patients';
import { getRecords } from '../store';

/** The patient for whom these records are being saved. Saving never moves a record to someone else. */
export async function requireOwnerOfAll(
  db: Db,
  kind: DatedKind,
  patientId: string,
  records: readonly { id: string }[],
): Promise<Patient> {
  const ids = records.map(record => record.id);
  const stored = await getRecords(db, kind, ids);
  if (stored.some(record => record.patientId !== patientId)) throw new Refusal('This record belongs to someone else.');
  return requirePatient(db, patientId);
}

export const requireOwner = (db: Db, kind: DatedKind, record: { id: string; patientId: string }): Promise<Patient> =>
  requireOwnerOfAll(db, kind, record.patientId, [record]);
