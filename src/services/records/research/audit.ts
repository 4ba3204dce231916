import type { AuditCase, AuditFilter, AuditSummary, CaseReadings, RecordedType } from '../../../types/audit';
import { LOW_VISION_GRADES } from '../../../types/records';
import { realComplications } from '../../../utils/treatment/complications';
import { tallyCases, type CaseGroup } from '../../../utils/research/auditTally';
import { fold } from '../../../utils/text';
import type { Db } from '../connection';
import { fromRow, type Tables } from '../rows';
import { join, raw, sql, type Sql } from '../sql';
import { bestAcuityRow, jsonOf, measurementJson } from './fragments';

type Link = 'preVisitId' | 'postVisitId';

function within({ from, to, type }: AuditFilter): Sql {
  const ofType = type === null ? sql`true` : sql`procedure.typeKey = ${fold(type)}`;
  return sql`procedure.date BETWEEN ${from} AND ${to} AND ${ofType}`;
}

const acuityRow = (link: Link): Sql => bestAcuityRow(`procedure.${link}`, 'procedure.eye');

/** What `meanPressure` gives for the operated eye. Home readings never count in an audit. */
const pressureAt = (link: Link): Sql => sql`(
  SELECT avg(reading.value) FROM measurement AS reading CROSS JOIN visit ON visit.id = reading.visitId
  WHERE reading.visitId = procedure.${raw(link)} AND reading.eye = procedure.eye AND reading.kind = 'IOP'
    AND visit.type <> 'home')`;

/**
 * The figures of an audit, in one pass. Cases are taken in the order that they are stored, which keeps reads of the
 * file close together. "LIMIT -1" makes SQLite work each change out once, rather than once for every sum that uses it.
 */
export async function summariseAudit(db: Db, filter: AuditFilter): Promise<AuditSummary> {
  const grades = join(LOW_VISION_GRADES);
  const rows = await db.query<Omit<CaseGroup, 'complications'> & { complications: string }>(sql`
    SELECT role, complications, count(*) AS count, total(unlinked) AS unlinked,
      count(acuity) AS acuities, total(acuity) AS acuityChange, total(mixed) AS mixed,
      total(lowVision AND acuity IS NOT NULL) AS lowVision,
      count(pressure) AS pressures, total(pressure) AS pressureChange
    FROM (
      SELECT role, complications, preVisitId IS NULL OR postVisitId IS NULL AS unlinked,
        post.value - pre.value AS acuity, pre.corrected <> post.corrected AS mixed,
        pre.vaNotation IN (${grades}) OR post.vaNotation IN (${grades}) AS lowVision,
        ${pressureAt('postVisitId')} - ${pressureAt('preVisitId')} AS pressure
      FROM procedure
      LEFT JOIN measurement AS pre ON pre.rowid = ${acuityRow('preVisitId')}
      LEFT JOIN measurement AS post ON post.rowid = ${acuityRow('postVisitId')}
      WHERE procedure.rowid IN (SELECT rowid FROM procedure WHERE ${within(filter)}) LIMIT -1)
    GROUP BY role, complications`);
  return tallyCases(rows.map(row => ({ ...row, complications: JSON.parse(row.complications) as string[] })));
}

const readingsAt = (link: Link): Sql => sql`json_object(
  'acuity', json((SELECT ${measurementJson('acuity')} FROM measurement AS acuity WHERE acuity.rowid = ${acuityRow(link)})),
  'pressure', ${pressureAt(link)})`;

function readReadings(json: string): CaseReadings {
  const { acuity, pressure } = JSON.parse(json) as { acuity: Tables['measurement'] | null; pressure: number | null };
  return { acuity: acuity && fromRow('measurement', acuity), pressure };
}

/** One page of an audit's cases, newest first. */
export async function listAuditCases(db: Db, filter: AuditFilter, offset: number, limit: number): Promise<AuditCase[]> {
  const rows = await db.query<Tables['procedure'] & Record<'patient' | 'pre' | 'post', string>>(sql`
    SELECT procedure.*, ${readingsAt('preVisitId')} AS pre, ${readingsAt('postVisitId')} AS post,
      (SELECT ${jsonOf('patient', ['name', 'dob', 'mrn', 'relation'])} FROM patient WHERE id = patientId) AS patient
    FROM procedure WHERE ${within(filter)}
    ORDER BY procedure.date DESC, procedure.rowid DESC LIMIT ${limit} OFFSET ${offset}`);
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
  const rows = await db.query<RecordedType>(sql`
    WITH RECURSIVE kinds (key) AS (
      SELECT min(typeKey) FROM procedure
      UNION ALL SELECT (SELECT min(typeKey) FROM procedure WHERE typeKey > key) FROM kinds WHERE key IS NOT NULL)
    SELECT type, date AS since FROM kinds CROSS JOIN procedure
      ON procedure.rowid = (SELECT rowid FROM procedure WHERE typeKey = key ORDER BY date LIMIT 1)
    ORDER BY key`);
  return rows;
}
