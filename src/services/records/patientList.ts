import { sql, type RawBuilder } from 'kysely';
import type { Day } from '../../types/records';
import type { ListedPatient } from '../../types/views';
import { fold } from '../../utils/text';
import type { Db } from './database';
import { fromRow, type Tables } from './rows';

const MAX_SEARCH_WORDS = 20;

/** True for patients whose name, ID, relation or diagnoses hold every word. `instr` has no wildcards to escape. */
export function matchesSearch(search: string): RawBuilder<boolean> {
  const words = fold(search).split(/[ ,]/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  return sql`${sql.join([sql`true`, ...words.map(word => sql`instr(searchKey, ${word})`)], sql` AND `)}`;
}

/** One page of the list, by name. */
export async function listPatients(db: Db, search: string, offset: number, limit: number): Promise<ListedPatient[]> {
  const { rows } = await sql<Tables['patient'] & { lastVisit: Day | null; hasDraft: number }>`
    SELECT patient.*,
      (SELECT max(date) FROM visit WHERE patientId = patient.id AND type <> 'home') AS lastVisit,
      EXISTS (SELECT 1 FROM draft WHERE draft.id = patient.id) AS hasDraft
    FROM patient WHERE ${matchesSearch(search)}
    ORDER BY nameKey, id LIMIT ${limit} OFFSET ${offset}`.execute(db);
  return rows.map(row => ({ ...fromRow('patient', row), lastVisit: row.lastVisit, hasDraft: row.hasDraft === 1 }));
}
