import type { Procedure, Visit } from '../../../types/records';
import { dayOf } from '../../../utils/calendar';
import { checkDay } from '../../../utils/dateEntry';
import { Refusal, valueOf } from '../../../utils/parsed';
import { realComplications } from '../../../utils/procedures';
import { linkProblems, postOpOffers, type PostOpOffer } from '../../../utils/treatment/opLinks';
import { atomically, type Db } from '../database';
import { getRecord, listRecords, putRecords } from '../store';
import { listClinicVisits, requireLinkable } from '../visitLinks';
import { requireOwner } from './owner';

export const saveProcedure = (db: Db, procedure: Procedure, now = new Date()): Promise<void> =>
  atomically(db, async trx => {
    const { id: patientId, dob } = await requireOwner(trx, 'procedure', procedure);
    const date = valueOf(checkDay(procedure.date, 'Procedure date', { dob, today: dayOf(now) }));
    const pre = await requireLinkable(trx, patientId, procedure.preVisitId);
    const post = await requireLinkable(trx, patientId, procedure.postVisitId);
    const [problem] = Object.values(linkProblems(date, pre, post));
    if (problem) throw new Refusal(problem);
    await putRecords(trx, 'procedure', [{ ...procedure, complications: realComplications(procedure.complications) }]);
  });

export async function listPostOpOffers(
  db: Db,
  { id, patientId }: Pick<Visit, 'id' | 'patientId'>,
): Promise<PostOpOffer[]> {
  const visits = await listClinicVisits(db, patientId);
  const visit = visits.find(one => one.id === id);
  return visit ? postOpOffers(visit, await listRecords(db, 'procedure', patientId), visits) : [];
}

export const linkPostOp = (db: Db, procedureId: string, postVisitId: string): Promise<void> =>
  atomically(db, async trx => {
    const procedure = await getRecord(trx, 'procedure', procedureId);
    if (!procedure) throw new Refusal('This procedure has been deleted.');
    await saveProcedure(trx, { ...procedure, postVisitId });
  });
