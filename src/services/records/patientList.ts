import { FAMILY_ORDER, RELATION_MEANINGS } from '../../data/relations';
import type { Day } from '../../types/records';
import type { FamilyMember, ListedPatient } from '../../types/views';
import { groupBy } from '../../utils/collections';
import { fold } from '../../utils/text';
import type { Db } from './connection';
import { listMainReadings } from './readings';
import { fromRow, type Tables } from './rows';
import { allOf, join, sql, type Sql } from './sql';

const MAX_SEARCH_WORDS = 20;

const GENERATIONS = Object.entries(RELATION_MEANINGS).flatMap(([label, { kin, also = [] }]) =>
  [fold(label), ...also].map(word => sql`WHEN ${word} THEN ${FAMILY_ORDER.indexOf(kin)}`),
);

/** True for patients whose name, ID, relation or diagnoses hold every word. `instr` has no wildcards to escape. */
function matchesSearch(search: string): Sql {
  const words = fold(search).split(/[ ,]/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  return allOf(words.map(word => sql`instr(searchKey, ${word})`));
}

async function listFrom(db: Db, source: Sql): Promise<ListedPatient[]> {
  const rows = await db.query<Tables['patient'] & { lastVisit: Day | null; hasDraft: number }>(sql`
    SELECT patient.*,
      (SELECT max(date) FROM visit WHERE patientId = patient.id AND type <> 'home') AS lastVisit,
      EXISTS (SELECT 1 FROM draft WHERE draft.id = patient.id) AS hasDraft
    FROM ${source}`);
  return rows.map(row => ({ ...fromRow('patient', row), lastVisit: row.lastVisit, hasDraft: row.hasDraft === 1 }));
}

/** One page of the list, by name. */
export const listPatients = (db: Db, search: string, offset: number, limit: number): Promise<ListedPatient[]> =>
  listFrom(db, sql`patient WHERE ${matchesSearch(search)} ORDER BY nameKey, id LIMIT ${limit} OFFSET ${offset}`);

/**
 * One page in the family's order: Me, each generation from its eldest, other labels, then the unlabelled by name.
 * The unlabelled are cut short before the sort, since a clinician who switches mode may have thousands.
 */
export const listFamily = (db: Db, search: string, offset: number, limit: number): Promise<ListedPatient[]> =>
  listFrom(
    db,
    sql`(
      SELECT id, nameKey, dob, CASE lower(relation) ${join(GENERATIONS, ' ')} ELSE ${FAMILY_ORDER.length} END AS place
      FROM patient WHERE relation > '' AND ${matchesSearch(search)}
      UNION ALL SELECT * FROM (
        SELECT id, nameKey, '', ${FAMILY_ORDER.length + 1} FROM patient WHERE ${matchesSearch(search)} AND relation IS NULL
        ORDER BY nameKey, id LIMIT ${offset + limit})
      ORDER BY place, dob, nameKey, id LIMIT ${limit} OFFSET ${offset}
    ) AS page CROSS JOIN patient USING (id) ORDER BY place, page.dob, page.nameKey, id`,
  );

/** The family home's cards, in two reads however many members there are. */
export async function listFamilyCards(db: Db, search: string, offset: number, limit: number): Promise<FamilyMember[]> {
  const members = await listFamily(db, search, offset, limit);
  const ids = members.map(member => member.id);
  const readings = groupBy(await listMainReadings(db, ids), reading => reading.patientId);
  return members.map(member => ({ ...member, readings: readings.get(member.id) ?? [] }));
}
