import type { Day, Procedure, Visit } from '../../../types/records';
import { dayOf } from '../../../utils/calendar';
import { groupBy } from '../../../utils/collections';
import { checkDay } from '../../../utils/dateEntry';
import { Refusal, valueOf } from '../../../utils/parsed';
import { realComplications } from '../../../utils/treatment/complications';
import { linkProblems, postOpOffers, type PostOpOffer } from '../../../utils/treatment/opLinks';
import type { Db } from '../connection';
import { getRecord, listRecords, putRecords } from '../store';
import { listClinicVisits, requireLinkable } from '../visitLinks';
import { requireOwnerOfAll } from './owner';

async function checkProcedures(db: Db, patientId: string, procedures: Procedure[], today: Day): Promise<void> {
  const { dob } = await requireOwnerOfAll(db, 'procedure', patientId, procedures);
  const visits = await requireLinkable(db, patientId, ...procedures.flatMap(one => [one.preVisitId, one.postVisitId]));
  for (const procedure of procedures) {
    const date = valueOf(checkDay(procedure.date, 'Procedure date', { dob, today }));
    const [problem] = Object.values(linkProblems(date, procedure, visits));
    if (problem) throw new Refusal(problem);
  }
}

/** Adds or replaces procedures: all of them, or none. */
export const saveProcedures = (db: Db, procedures: readonly Procedure[], now = new Date()): Promise<void> =>
  db.transaction(async trx => {
    for (const [patientId, ofPatient] of groupBy(procedures, one => one.patientId)) {
      await checkProcedures(trx, patientId, ofPatient, dayOf(now));
    }
    const cleaned = procedures.map(one => ({ ...one, complications: realComplications(one.complications) }));
    await putRecords(trx, 'procedure', cleaned);
  });

export const saveProcedure = (db: Db, procedure: Procedure): Promise<void> => saveProcedures(db, [procedure]);

export async function listPostOpOffers(
  db: Db,
  { id, patientId }: Pick<Visit, 'id' | 'patientId'>,
): Promise<PostOpOffer[]> {
  const visits = await listClinicVisits(db, patientId);
  const visit = visits.find(one => one.id === id);
  return visit ? postOpOffers(visit, await listRecords(db, 'procedure', patientId), visits) : [];
}

export const linkPostOp = (db: Db, procedureId: string, postVisitId: string): Promise<void> =>
  db.transaction(async trx => {
    const procedure = await getRecord(trx, 'procedure', procedureId);
    if (!procedure) throw new Refusal('This procedure has been deleted.');
    await saveProcedure(trx, { ...procedure, postVisitId });
  });
