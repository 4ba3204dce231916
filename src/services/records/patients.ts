import { FREE_PATIENT_LIMIT } from '../../data/limits';
import { ME, RELATIONS } from '../../data/relations';
import type { Patient, PatientInput } from '../../types/records';
import type { Holding } from '../../types/views';
import { dayOf, formatDay } from '../../utils/calendar';
import { checkDay } from '../../utils/dateEntry';
import { Refusal, valueOf } from '../../utils/parsed';
import { alreadyMe } from '../../utils/person';
import { fold, spelledAsIn } from '../../utils/text';
import type { Db } from './connection';
import { join, raw, sql } from './sql';
import { DATED_BY, getRecord, putRecords, selectRecords } from './store';

export class LimitReached extends Refusal {
  constructor() {
    super(`The free version holds ${FREE_PATIENT_LIMIT} people. Upgrade to add more.`);
  }
}

export async function countPatients(db: Db): Promise<number> {
  const [row] = await db.query<{ count: number }>(sql`SELECT count(*) AS count FROM patient`);
  return row?.count ?? 0;
}

export const hasRoom = async (db: Db, entitled: boolean): Promise<boolean> =>
  entitled || (await countPatients(db)) < FREE_PATIENT_LIMIT;

export async function requirePatient(db: Db, id: string): Promise<Patient> {
  const patient = await getRecord(db, 'patient', id);
  if (!patient) throw new Refusal('This person has been deleted.');
  return patient;
}

/** How many records of each kind a patient has, and since when. */
export async function listHoldings(db: Db, patientId: string): Promise<Holding[]> {
  const selects = Object.entries(DATED_BY).map(
    ([kind, column]) => sql`
      SELECT ${kind} AS kind, count(*) AS count, min(${raw(column)}) AS earliest
      FROM ${raw(kind)} WHERE patientId = ${patientId}`,
  );
  return db.query(join(selects, ' UNION ALL '));
}

/** Someone else with the same ID/MRN, or the same name and birth date: most likely the same person. */
export async function findLookalike(db: Db, { id, name, dob, mrn }: PatientInput): Promise<Patient | null> {
  const alike = sql`mrn = ${mrn} COLLATE NOCASE OR nameKey = ${fold(name)} AND dob = ${dob}`;
  return (await selectRecords(db, 'patient', sql`WHERE id <> ${id} AND (${alike}) LIMIT 1`))[0] ?? null;
}

async function refuseSecondMe(db: Db, id: string): Promise<void> {
  const [me] = await selectRecords(db, 'patient', sql`WHERE relation = ${ME}`);
  if (me && me.id !== id) throw new Refusal(alreadyMe(me));
}

async function refuseBirthAfterRecords(db: Db, { id, dob }: PatientInput): Promise<void> {
  const [earliest] = (await listHoldings(db, id)).flatMap(holding => holding.earliest ?? []).sort();
  if (earliest && earliest < dob) {
    throw new Refusal(`Date of birth cannot be after this person's first record (${formatDay(earliest)})`);
  }
}

export function savePatient(db: Db, input: PatientInput, entitled: boolean, now = new Date()): Promise<Patient> {
  return db.transaction(async trx => {
    if (!input.name.trim()) throw new Refusal('Enter a name');
    valueOf(checkDay(input.dob, 'Date of birth', { today: dayOf(now) }));
    const stored = await getRecord(trx, 'patient', input.id);
    if (!stored && !(await hasRoom(trx, entitled))) throw new LimitReached();
    if (stored && input.dob > stored.dob) await refuseBirthAfterRecords(trx, input);
    const relation = spelledAsIn(RELATIONS, input.relation ?? '') || null;
    if (relation === ME) await refuseSecondMe(trx, input.id);

    const updatedAt = now.toISOString();
    const patient = { ...input, relation, createdAt: stored?.createdAt ?? updatedAt, updatedAt };
    await putRecords(trx, 'patient', [patient]);
    return patient;
  });
}

/** Everyone who has a relation label. */
export const listRelatives = (db: Db): Promise<Patient[]> => selectRecords(db, 'patient', sql`WHERE relation > ''`);
