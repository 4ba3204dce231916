import { sql } from 'kysely';
import { FREE_PATIENT_LIMIT } from '../../data/limits';
import { ME, RELATIONS } from '../../data/relations';
import type { Patient, PatientInput } from '../../types/records';
import type { Holding } from '../../types/views';
import { dayOf, formatDay } from '../../utils/calendar';
import { checkDay } from '../../utils/dateEntry';
import { Refusal, valueOf } from '../../utils/parsed';
import { alreadyMe } from '../../utils/person';
import { fold, spelledAsIn } from '../../utils/text';
import { atomically, type Db } from './database';
import { fromRow } from './rows';
import { DATED_BY, getRecord, putRecords } from './store';

export class LimitReached extends Refusal {
  constructor() {
    super(`The free version holds ${FREE_PATIENT_LIMIT} people. Upgrade to add more.`);
  }
}

export async function countPatients(db: Db): Promise<number> {
  const row = await db.selectFrom('patient').select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  return row.count;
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
      SELECT ${kind} AS kind, count(*) AS count, min(${sql.id(column)}) AS earliest
      FROM ${sql.id(kind)} WHERE patientId = ${patientId}`,
  );
  return (await sql<Holding>`${sql.join(selects, sql` UNION ALL `)}`.execute(db)).rows;
}

/** Someone else with the same ID/MRN, or the same name and birth date: most likely the same person. */
export async function findLookalike(db: Db, { id, name, dob, mrn }: PatientInput): Promise<Patient | null> {
  const row = await db
    .selectFrom('patient')
    .selectAll()
    .where('id', '!=', id)
    .where(sql<boolean>`(mrn = ${mrn} COLLATE NOCASE OR nameKey = ${fold(name)} AND dob = ${dob})`)
    .limit(1)
    .executeTakeFirst();
  return row ? fromRow('patient', row) : null;
}

async function refuseSecondMe(db: Db, id: string): Promise<void> {
  const me = await db
    .selectFrom('patient')
    .select(['id', 'name'])
    .where('relation', '=', sql.lit(ME))
    .executeTakeFirst();
  if (me && me.id !== id) throw new Refusal(alreadyMe(me));
}

async function refuseBirthAfterRecords(db: Db, { id, dob }: PatientInput): Promise<void> {
  const [earliest] = (await listHoldings(db, id)).flatMap(holding => holding.earliest ?? []).sort();
  if (earliest && earliest < dob) {
    throw new Refusal(`Date of birth cannot be after this person's first record (${formatDay(earliest)})`);
  }
}

export function savePatient(db: Db, input: PatientInput, entitled: boolean, now = new Date()): Promise<Patient> {
  return atomically(db, async trx => {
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
export async function listRelatives(db: Db): Promise<Patient[]> {
  const rows = await db.selectFrom('patient').selectAll().where('relation', 'is not', null).execute();
  return rows.map(row => fromRow('patient', row));
}
