import type { Evidence, MatchedReadings, Query, QueryMatch } from '../../../types/query';
import type { Day } from '../../../types/records';
import { criteriaOf } from '../../../utils/research/conditions';
import type { Db } from '../connection';
import { fromRow, type Tables } from '../rows';
import { allOf, join, sql } from '../sql';
import { clausesOf, type Clause } from './clauses';

type Lists = 'diagnoses' | 'riskFactors' | 'evidence';
type StoredEvidence =
  Exclude<Evidence, MatchedReadings> | (Omit<MatchedReadings, 'readings'> & { readings: Tables['measurement'][] });

/** The ways in which a patient can match: one under AND, and one for each condition under OR. */
function alternativesOf(query: Query, today: Day): Clause[][] {
  const criteria = criteriaOf(query, today);
  return query.logic === 'AND' ? [clausesOf(criteria, today)] : criteria.map(one => clausesOf([one], today));
}

const readEvidence = (stored: StoredEvidence): Evidence =>
  stored.kind === 'readings'
    ? { ...stored, readings: stored.readings.map(row => fromRow('measurement', row)) }
    : stored;

/** The ids of every matching patient, by name. They come as one value, since rows cost more to hand over than to find. */
export async function findMatches(db: Db, query: Query, today: Day): Promise<string[]> {
  const tests = alternativesOf(query, today).map(clauses => allOf(clauses.map(clause => clause.holds)));
  const rows = await db.query<{ ids: string }>(sql`
    SELECT json_group_array(id) AS ids
    FROM (SELECT id FROM patient WHERE ${join(tests, ' OR ')} ORDER BY nameKey, id)`);
  return rows.flatMap(row => JSON.parse(row.ids) as string[]);
}

/** A page of the patients that `findMatches` gave, each with the records that matched. */
export async function explainMatches(db: Db, query: Query, today: Day, ids: readonly string[]): Promise<QueryMatch[]> {
  const evidence = alternativesOf(query, today).flatMap(clauses =>
    clauses.map(clause => sql`json(${clause.evidence})`),
  );
  const rows = await db.query<Omit<QueryMatch, Lists> & Record<Lists, string>>(sql`
    SELECT id, name, dob, sex, mrn, relation, diagnoses, riskFactors, json_array(${join(evidence)}) AS evidence
    FROM patient WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)})) ORDER BY nameKey, id`);
  return rows.map(row => ({
    ...row,
    diagnoses: JSON.parse(row.diagnoses) as string[],
    riskFactors: JSON.parse(row.riskFactors) as string[],
    evidence: (JSON.parse(row.evidence) as (StoredEvidence | null)[]).flatMap(stored =>
      stored ? readEvidence(stored) : [],
    ),
  }));
}
