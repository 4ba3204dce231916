import { sql } from 'kysely';
import type {
  AuditCase,
  AuditFilter,
  AuditSummary,
  CaseReadings,
  MeanChange,
  RecordedType,
} from '../../../types/audit';
import { LOW_VISION_GRADES, type SurgeonRole } from '../../../types/records';
import { realComplications } from '../../../utils/procedures';
import { tallyCases } from '../../../utils/research/auditTally';
import { atomically, type Db } from '../database';
import { fromRow, type Tables } from '../rows';
import { fold } from '../../../utils/text';
import { bestAcuityRow, jsonOf, measurementJson, type Sql } from './fragments';

type Link = 'preVisitId' | 'postVisitId';

// The "+" keeps SQLite on the index of dates, and off those of the links.
const LINKED = sql`(+procedure.preVisitId IS NOT NULL AND +procedure.postVisitId IS NOT NULL)`;

function within({ from, to, type }: AuditFilter): Sql {
  const ofType = type === null ? sql`true` : sql`procedure.typeKey = ${fold(type)}`;
  return sql`procedure.date BETWEEN ${from} AND ${to} AND ${ofType}`;
}

const acuityRow = (link: Link): Sql => bestAcuityRow(`procedure.${link}`, 'procedure.eye');

/** What `meanPressure` gives for the operated eye. Home readings never count in an audit. */
const pressureAt = (link: Link): Sql => sql`(
  SELECT avg(reading.value) FROM measurement AS reading CROSS JOIN visit ON visit.id = reading.visitId
  WHERE reading.visitId = ${sql.id('procedure', link)} AND reading.eye = procedure.eye AND reading.kind = 'IOP'
    AND visit.type <> 'home')`;

/** An aggregate without GROUP BY always gives one row. */
const onlyRow = async <Row>(db: Db, aggregate: Sql): Promise<Row> => (await aggregate.execute(db)).rows[0] as Row;

async function countCases(db: Db, filter: AuditFilter): Promise<Omit<AuditSummary, 'acuity' | 'pressure'>> {
  const { rows } = await sql<{ role: SurgeonRole | null; complications: string; count: number; unlinked: number }>`
    SELECT role, complications, count(*) AS count, total(NOT ${LINKED}) AS unlinked
    FROM procedure WHERE ${within(filter)} GROUP BY role, complications`.execute(db);
  return tallyCases(rows.map(row => ({ ...row, complications: JSON.parse(row.complications) as string[] })));
}

function acuityChange(db: Db, filter: AuditFilter): Promise<AuditSummary['acuity']> {
  const grades = sql.join(LOW_VISION_GRADES);
  return onlyRow(
    db,
    sql`
      SELECT count(*) AS n, avg(post.value - pre.value) AS mean, total(pre.corrected <> post.corrected) AS mixed,
        total(pre.vaNotation IN (${grades}) OR post.vaNotation IN (${grades})) AS lowVision
      FROM procedure
      CROSS JOIN measurement AS pre ON pre.rowid = ${acuityRow('preVisitId')}
      CROSS JOIN measurement AS post ON post.rowid = ${acuityRow('postVisitId')}
      WHERE ${within(filter)} AND ${LINKED}`,
  );
}

// Unless it is materialised, each change is worked out twice: once to count it, and once for the mean.
const pressureChange = (db: Db, filter: AuditFilter): Promise<MeanChange> =>
  onlyRow(
    db,
    sql`
      WITH changes AS MATERIALIZED (
        SELECT ${pressureAt('postVisitId')} - ${pressureAt('preVisitId')} AS change
        FROM procedure WHERE ${within(filter)} AND ${LINKED})
      SELECT count(change) AS n, avg(change) AS mean FROM changes`,
  );

/** The figures of an audit, from one state of the records. */
export const summariseAudit = (db: Db, filter: AuditFilter): Promise<AuditSummary> =>
  atomically(db, async trx => ({
    ...(await countCases(trx, filter)),
    acuity: await acuityChange(trx, filter),
    pressure: await pressureChange(trx, filter),
  }));

const readingsAt = (link: Link): Sql => sql`json_object(
  'acuity', json((SELECT ${measurementJson('acuity')} FROM measurement AS acuity WHERE acuity.rowid = ${acuityRow(link)})),
  'pressure', ${pressureAt(link)})`;

function readReadings(json: string): CaseReadings {
  const { acuity, pressure } = JSON.parse(json) as { acuity: Tables['measurement'] | null; pressure: number | null };
  return { acuity: acuity && fromRow('measurement', acuity), pressure };
}

/** One page of an audit's cases, newest first. */
export async function listAuditCases(db: Db, filter: AuditFilter, offset: number, limit: number): Promise<AuditCase[]> {
  const { rows } = await sql<Tables['procedure'] & Record<'patient' | 'pre' | 'post', string>>`
    SELECT procedure.*, ${readingsAt('preVisitId')} AS pre, ${readingsAt('postVisitId')} AS post,
      (SELECT ${jsonOf('patient', ['name', 'dob', 'mrn', 'relation'])} FROM patient WHERE id = patientId) AS patient
    FROM procedure WHERE ${within(filter)}
    ORDER BY procedure.date DESC, procedure.rowid DESC LIMIT ${limit} OFFSET ${offset}`.execute(db);
  return rows.map(row => {
    const procedure = fromRow('procedure', row);
    return {
      ...procedure,
      complications: realComplications(procedure.complications),
      patient: JSON.parse(row.patient) as AuditCase['patient'],
      pre: readReadings(row.pre),
      post: readReadings(row.post),
    };
  });
}

export async function listProcedureTypes(db: Db): Promise<RecordedType[]> {
  // Hops from one type to the next in the index, so that a career's cases cost no more than a week's.
  const { rows } = await sql<RecordedType>`
    WITH RECURSIVE kinds (key) AS (
      SELECT min(typeKey) FROM procedure
      UNION ALL SELECT (SELECT min(typeKey) FROM procedure WHERE typeKey > key) FROM kinds WHERE key IS NOT NULL)
    SELECT type, date AS since FROM kinds CROSS JOIN procedure
      ON procedure.rowid = (SELECT rowid FROM procedure WHERE typeKey = key ORDER BY date LIMIT 1)
    ORDER BY key`.execute(db);
  return rows;
}
