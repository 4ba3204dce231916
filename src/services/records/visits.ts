import { sql, type RawBuilder } from 'kysely';
import { EYES, type FullVisit, type Procedure, type Reading, type Visit, type VisitInput } from '../../types/records';
import { dayOf, formatDay } from '../../utils/calendar';
import { groupBy } from '../../utils/collections';
import { checkDay } from '../../utils/dateEntry';
import { Refusal, valueOf } from '../../utils/parsed';
import { checkNextReview } from '../../utils/visits/reviews';
import { atomically, type Db } from './database';
import { deleteDraft, type DraftOwner } from './drafts';
import { requirePatient } from './patients';
import { fromRow } from './rows';
import { getRecords, putRecords } from './store';

// Someone with a home tonometer has thousands.
const LATEST_HOME_READINGS = 30;

/** Visits with their readings and symptoms, in three reads however many there are. */
export async function getVisits(db: Db, ids: readonly string[]): Promise<FullVisit[]> {
  if (!ids.length) return [];
  const among = sql<boolean>`visitId IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;
  const asEntered = sql`rowid`;
  const [visits, measurementRows, symptomRows] = await Promise.all([
    getRecords(db, 'visit', ids),
    db.selectFrom('measurement').selectAll().where(among).orderBy(asEntered).execute(),
    db.selectFrom('symptom').selectAll().where(among).orderBy(asEntered).execute(),
  ]);
  const measurements = groupBy(measurementRows, row => row.visitId);
  const symptoms = groupBy(symptomRows, row => row.visitId);
  return visits.map(visit => ({
    ...visit,
    measurements: (measurements.get(visit.id) ?? []).map(row => fromRow('measurement', row)),
    symptoms: symptoms.get(visit.id) ?? [],
  }));
}

export const getVisit = async (db: Db, id: string): Promise<FullVisit | null> => (await getVisits(db, [id]))[0] ?? null;

async function readingsWhere(db: Db, condition: RawBuilder<boolean>): Promise<Reading[]> {
  const rows = await db
    .selectFrom('visit')
    .innerJoin('measurement', 'measurement.visitId', 'visit.id')
    .selectAll('measurement')
    .select(['visit.type', 'visit.time'])
    .where(condition)
    .orderBy(sql`visit.date, visit.time, visit.createdAt, visit.rowid, measurement.rowid`)
    .execute();
  return rows.map(row => Object.assign(fromRow('measurement', row), { home: row.type === 'home', time: row.time }));
}

/** Every reading of one patient, oldest first, with each visit's readings together. */
export const listReadings = (db: Db, patientId: string): Promise<Reading[]> =>
  readingsWhere(db, sql`visit.patientId = ${patientId}`);

/** In one read and the same order: these patients' clinic readings, and each eye's latest home readings. */
export const listMainReadings = (db: Db, patientIds: readonly string[]): Promise<Reading[]> =>
  readingsWhere(
    db,
    sql`visit.rowid IN (
      SELECT clinic.rowid FROM json_each(${JSON.stringify(patientIds)}) AS member
        CROSS JOIN visit AS clinic ON clinic.patientId = member.value AND clinic.type <> 'home'
      UNION ALL
      SELECT home.rowid FROM json_each(${JSON.stringify(patientIds)}) AS member
        CROSS JOIN json_each(${JSON.stringify(EYES)}) AS side
        CROSS JOIN visit AS home ON home.rowid IN (
          SELECT rowid FROM visit AS latest WHERE patientId = member.value AND type = 'home'
            AND EXISTS (SELECT 1 FROM measurement WHERE visitId = latest.id AND eye = side.value)
          ORDER BY date DESC, time DESC LIMIT ${LATEST_HOME_READINGS}))`,
  );

export async function listLinkedProcedures(db: Db, visitId: string): Promise<Procedure[]> {
  const rows = await db
    .selectFrom('procedure')
    .selectAll()
    .where(where => where.or({ preVisitId: visitId, postVisitId: visitId }))
    .execute();
  return rows.map(row => fromRow('procedure', row));
}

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
  await db.deleteFrom('measurement').where('visitId', '=', stored.id).execute();
  await db.deleteFrom('symptom').where('visitId', '=', stored.id).execute();
}

/** Adds or replaces visits with their readings and symptoms, in one transaction. */
export function saveVisits(db: Db, inputs: readonly VisitInput[], now = new Date()): Promise<void> {
  return atomically(db, async trx => {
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
  atomically(db, async trx => {
    await saveVisits(trx, [input]);
    if (draft) await deleteDraft(trx, draft);
  });
