import type { Db } from './connection';
import { sql } from './sql';

/** A patient has one draft for a new visit, and one for each visit being edited. */
export interface DraftOwner {
  patientId: string;
  visitId: string | null;
}

const idOf = ({ patientId, visitId }: DraftOwner): string => visitId ?? patientId;

export async function saveDraft(db: Db, owner: DraftOwner, form: object): Promise<void> {
  await db.query(sql`
    REPLACE INTO draft (id, patientId, visitId, form)
    VALUES (${idOf(owner)}, ${owner.patientId}, ${owner.visitId}, ${JSON.stringify(form)})`);
}

export async function getDraft<Form>(db: Db, owner: DraftOwner): Promise<Form | null> {
  const [row] = await db.query<{ form: string }>(sql`SELECT form FROM draft WHERE id = ${idOf(owner)}`);
  return row ? (JSON.parse(row.form) as Form) : null;
}

export async function deleteDraft(db: Db, owner: DraftOwner): Promise<void> {
  await db.query(sql`DELETE FROM draft WHERE id = ${idOf(owner)}`);
}
