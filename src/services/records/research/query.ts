import type { Evidence, MatchedReadings, Query, QueryMatch } from '../../../types/query';
import type { Day } from '../../../types/records';
import { criteriaOf } from '../../../utils/research/conditions';
import type { Db } from '../connection';
import { fromRow, type Tables } from '../rows';
import { allOf, join, listed, sql, type Sql } from '../sql';
import { clausesOf, type Clause } from './clauses';

type StoredEvidence =
  Exclude<Evidence, MatchedReadings> | (Omit<MatchedReadings, 'readings'> & { readings: Tables['measurement'][] });
type StoredMatch = Omit<QueryMatch, 'evidence'> & { evidence: (StoredEvidence | null)[] };

interface QueryResult {
  /** The id of every matching patient, sorted by name. */
  ids: string[];
  /** The first page of `ids`, with evidence. */
  matches: QueryMatch[];
}

/** The ways in which a patient can match: one under AND, and one for each condition under OR. */
function buildAlternatives(query: Query, today: Day): Clause[][] {
  const criteria = criteriaOf(query, today);
  return query.logic === 'AND' ? [clausesOf(criteria, today)] : criteria.map(one => clausesOf([one], today));
}

/** Builds a scalar subquery that returns a JSON `StoredMatch[]`, sorted by name, for the ids in `idSubquery`. */
function buildMatchesSubquery(alternatives: Clause[][], idSubquery: Sql): Sql {
  const evidence = alternatives.flat().map(clause => sql`json(${clause.evidence})`);
  return sql`(
    SELECT json_group_array(json(matchJson)) FROM (
      SELECT json_object(
        'id', id, 'name', name, 'dob', dob, 'sex', sex, 'mrn', mrn, 'relation', relation,
        'diagnoses', json(diagnoses), 'riskFactors', json(riskFactors), 'evidence', json_array(${join(evidence)})
      ) AS matchJson
      FROM patient WHERE id IN ${idSubquery} ORDER BY nameKey, id))`;
}

const readEvidence = (stored: StoredEvidence): Evidence =>
  stored.kind === 'readings'
    ? { ...stored, readings: stored.readings.map(row => fromRow('measurement', row)) }
    : stored;

function parseMatches(matchesJson: string): QueryMatch[] {
  const storedMatches = JSON.parse(matchesJson) as StoredMatch[];
  return storedMatches.map(match => ({
    ...match,
    evidence: match.evidence.filter(stored => stored !== null).map(readEvidence),
  }));
}

/**
 * Runs `query`, and returns all matching ids plus evidence for the first `pageSize` of them.
 * It uses one statement with one JSON row, because round trips and row transfer cost more than a small search.
 */
export async function findMatches(db: Db, query: Query, today: Day, pageSize: number): Promise<QueryResult> {
  const alternatives = buildAlternatives(query, today);
  const predicates = alternatives.map(clauses => allOf(clauses.map(clause => clause.holds)));
  const firstPageIds = sql`(SELECT value FROM result, json_each(result.idsJson) WHERE key < ${pageSize})`;
  const [row] = await db.query<{ idsJson: string; matchesJson: string }>(sql`
    WITH result AS MATERIALIZED (
      SELECT json_group_array(id) AS idsJson
      FROM (SELECT id FROM patient WHERE ${join(predicates, ' OR ')} ORDER BY nameKey, id))
    SELECT idsJson, ${buildMatchesSubquery(alternatives, firstPageIds)} AS matchesJson FROM result`);
  if (!row) throw new Error('findMatches: expected 1 row, received 0');
  return { ids: JSON.parse(row.idsJson) as string[], matches: parseMatches(row.matchesJson) };
}

/** Loads the evidence for `ids`, a later page of a `findMatches` result, without repeating the search. */
export async function explainMatches(db: Db, query: Query, today: Day, ids: readonly string[]): Promise<QueryMatch[]> {
  const matchesSubquery = buildMatchesSubquery(buildAlternatives(query, today), listed(ids));
  const rows = await db.query<{ matchesJson: string }>(sql`SELECT ${matchesSubquery} AS matchesJson`);
  return rows.flatMap(row => parseMatches(row.matchesJson));
}
