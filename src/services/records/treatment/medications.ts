import type { Day, Medication } from '../../../types/records';
import { checkDay } from '../../../utils/dateEntry';
import { Refusal, valueOf } from '../../../utils/parsed';
import { checkStop, stopOnChange } from '../../../utils/treatment/medications';
import type { Db } from '../connection';
import { getRecord, putRecords } from '../store';
import { requireOwner } from './owner';

export const saveMedication = (db: Db, medication: Medication): Promise<void> =>
  db.transaction(async trx => {
    const { dob } = await requireOwner(trx, 'medication', medication);
    const start = valueOf(checkDay(medication.start, 'Start date', { dob }));
    if (medication.stop !== null) valueOf(checkStop(valueOf(checkDay(medication.stop, 'Stop date', {})), start));
    await putRecords(trx, 'medication', [medication]);
  });

async function requireMedication(db: Db, id: string): Promise<Medication> {
  const medication = await getRecord(db, 'medication', id);
  if (!medication) throw new Refusal('This medication has been deleted.');
  return medication;
}

export const stopMedication = (db: Db, id: string, stop: Day): Promise<void> =>
  db.transaction(async trx => saveMedication(trx, { ...(await requireMedication(trx, id)), stop }));

/** Stops one medicine on the day that the next starts: both, or neither. */
export const changeMedication = (db: Db, replacedId: string, next: Medication): Promise<void> =>
  db.transaction(async trx => {
    const replaced = await requireMedication(trx, replacedId);
    await requireOwner(trx, 'medication', { id: replacedId, patientId: next.patientId });
    await saveMedication(trx, { ...replaced, stop: valueOf(stopOnChange(replaced, next.start)) });
    await saveMedication(trx, next);
  });
