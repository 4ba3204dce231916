import type { Patient } from '../../../types/records';
import type { DatedKind } from '../../../types/views';
import { Refusal } from '../../../utils/parsed';
import type { Db } from '../database';
import { requirePatient } from '../patients';
import { getRecord } from '../store';

/** The patient of a record that is being saved. Saving never moves a record to someone else. */
export async function requireOwner(
  db: Db,
  kind: DatedKind,
  record: { id: string; patientId: string },
): Promise<Patient> {
  const stored = await getRecord(db, kind, record.id);
  if (stored && stored.patientId !== record.patientId) throw new Refusal('This record belongs to someone else.');
  return requirePatient(db, record.patientId);
}
