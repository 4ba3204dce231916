import type { FullVisit, Procedure, Visit, VisitInput } from '../../types/records';
import { dayOf, formatDay } from '../../utils/calendar';
import { groupBy } from '../../utils/collections';
import { checkDay } from '../../utils/dateEntry';
import { Refusal, valueOf } from '../../utils/parsed';
import { checkNextReview } from '../../utils/visits/reviews';
import type { Db } from './connection';
import { deleteDraft, type DraftOwner } from './drafts';
import { requirePatient } from './patients';
import { listed, sql } from './sql';
import { getRecords, putRecords, selectRecords } from './store';

/** Visits with their readings and symptoms, in three reads however many there are. */
export async function getVisits(db: Db, ids: readonly string[]): Promise<FullVisit[]> {
  if (!ids.length) return [];
  const asEntered = sql`WHERE visitId IN ${listed(ids)} ORDER BY rowid`;
  const [visits, allMeasurements, allSymptoms] = await Promise.all([
    getRecords(db, 'visit', ids),
    selectRecords(db, 'measurement', asEntered),
    selectRecords(db, 'symptom', asEntered),
  ]);
  const measurements = groupBy(allMeasurements, measurement => measurement.visitId);
  const symptoms = groupBy(allSymptoms, symptom => symptom.visitId);
  return visits.map(visit => ({
    ...visit,
    measurements: measurements.get(visit.id) ?? [],
    symptoms: symptoms.get(visit.id) ?? [],
  }));
}

export const getVisit = async (db: Db, id: string): Promise<FullVisit | null> => (await getVisits(db, [id]))[0] ?? null;

const listLinkedProcedures = (db: Db, visitId: string): Promise<Procedure[]> =>
  selectRecords(db, 'procedure', sql`WHERE preVisitId = ${visitId} OR postVisitId = ${visitId}`);

/** A pre-op visit that moved past its procedure would turn the audit's change around. */
async function refuseMovePastProcedures(db: Db, { id, date }: VisitInput): Promise<void> {
  for (const procedure of await listLinkedProcedures(db, id)) {
    const isPre = procedure.preVisitId === id;
    if (isPre ? date <= procedure.date : date >= procedure.date) continue;
    throw new Refusal(
      `This is the ${isPre ? 'pre-op' : 'post-op'} visit of ${procedure.type} on ${formatDay(procedure.date)}, ` +
        `so it cannot move ${isPre ? 'after' : 'before'} that day. Unlink it in the procedure first.`,
    );
  }
}

async function emptyForReplacing(db: Db, stored: Visit, input: VisitInput): Promise<void> {
  if (stored.patientId !== input.patientId) throw new Refusal('This visit belongs to someone else.');
  await refuseMovePastProcedures(db, input);
  await db.query(sql`DELETE FROM measurement WHERE visitId = ${stored.id}`);
  await db.query(sql`DELETE FROM symptom WHERE visitId = ${stored.id}`);
}

/** Adds or replaces visits with their readings and symptoms, in one transaction. */
export function saveVisits(db: Db, inputs: readonly VisitInput[], now = new Date()): Promise<void> {
  return db.transaction(async trx => {
    for (const [patientId, ofPatient] of groupBy(inputs, input => input.patientId)) {
      const { dob } = await requirePatient(trx, patientId);
      for (const { date, nextReview } of ofPatient) {
        valueOf(checkDay(date, 'Visit date', { dob, today: dayOf(now) }));
        if (nextReview) valueOf(checkNextReview(nextReview, date));
      }
    }

    const ids = inputs.map(input => input.id);
    const storedById = new Map((await getRecords(trx, 'visit', ids)).map(visit => [visit.id, visit]));
    const visits: Visit[] = [];
    for (const input of inputs) {
      const stored = storedById.get(input.id);
      if (stored) await emptyForReplacing(trx, stored, input);
      const reviewCleared = stored?.nextReview === input.nextReview && stored.reviewCleared;
      visits.push({ ...input, createdAt: stored?.createdAt ?? now.toISOString(), reviewCleared });
    }

    const measurements = inputs.flatMap(({ id: visitId, patientId, date, measurements: readings }) =>
      readings.map(reading => ({ ...reading, visitId, patientId, date })),
    );
    const symptoms = inputs.flatMap(input => input.symptoms.map(symptom => ({ ...symptom, visitId: input.id })));
    await putRecords(trx, 'visit', visits);
    await putRecords(trx, 'measurement', measurements);
    await putRecords(trx, 'symptom', symptoms);
  });
}

/** Saves a visit and drops the draft that it came from, together. */
export const saveVisit = (db: Db, input: VisitInput, draft?: DraftOwner): Promise<void> =>
  db.transaction(async trx => {
    await saveVisits(trx, [input]);
    if (draft) await deleteDraft(trx, draft);
  });
