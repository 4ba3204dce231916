import type { Db } from './database';

/** A patient has one draft for a new visit, and one for each visit being edited. */
export interface DraftOwner {
  patientId: string;
  visitId: string | null;
}

const idOf = ({ patientId, visitId }: DraftOwner): string => visitId ?? patientId;

export async function saveDraft(db: Db, owner: DraftOwner, form: object): Promise<void> {
  await db
    .replaceInto('draft')
    .values({ id: idOf(owner), ...owner, form: JSON.stringify(form) })
    .execute();
}

export async function getDraft<Form>(db: Db, owner: DraftOwner): Promise<Form | null> {
  const row = await db.selectFrom('draft').select('form').where('id', '=', idOf(owner)).executeTakeFirst();
  return row ? (JSON.parse(row.form) as Form) : null;
}

export async function deleteDraft(db: Db, owner: DraftOwner): Promise<void> {
  await db.deleteFrom('draft').where('id', '=', idOf(owner)).execute();
}
