import {
  EYES,
  type ClockTime,
  type Day,
  type Eye,
  type MeasurementKind,
  type Reading,
  type Tonometer,
} from '../../types/records';
import type { Db } from './connection';
import { listed, sql, type Sql } from './sql';

// Someone with a home tonometer has thousands.
const LATEST_HOME_READINGS = 30;

type PackedReading = [
  ...visit: [id: string, patientId: string, date: Day, time: ClockTime | null, home: number],
  ...reading: [id: string, eye: Eye, kind: MeasurementKind, value: number, iopMethod: Tonometer | null],
  ...acuity: [text: string | null, notation: Reading['vaNotation'], corrected: number, pinhole: number],
];

/**
 * The readings of some visits `v`, oldest first, with each visit's together and a day's post-op visit after its others.
 * They come as one JSON value, because years of home readings take far longer to hand over row by row than to find.
 */
async function readingsWhere(db: Db, condition: Sql): Promise<Reading[]> {
  const rows = await db.query<{ packed: string }>(sql`
    SELECT json_group_array(
      json_array(
        v.id, v.patientId, v.date, v.time, v.type = 'home',
        m.id, m.eye, m.kind, m.value, m.iopMethod,
        m.vaText, m.vaNotation, m.corrected, m.pinhole
      ) ORDER BY v.date, v.time, v.type = 'postop', v.createdAt, v.rowid, m.rowid
    ) AS packed
    FROM visit AS v JOIN measurement AS m ON m.visitId = v.id WHERE ${condition}`);
  return (JSON.parse(rows[0]?.packed ?? '[]') as PackedReading[]).map(
    ([
      visitId,
      patientId,
      date,
      time,
      home,
      id,
      eye,
      kind,
      value,
      iopMethod,
      vaText,
      vaNotation,
      corrected,
      pinhole,
    ]) => ({
      id,
      visitId,
      patientId,
      date,
      time,
      eye,
      kind,
      value,
      iopMethod,
      vaText,
      vaNotation,
      home: home === 1,
      corrected: corrected === 1,
      pinhole: pinhole === 1,
    }),
  );
}

/** Every reading of one patient, oldest first, with each visit's readings together. */
export const listReadings = (db: Db, patientId: string): Promise<Reading[]> =>
  readingsWhere(db, sql`v.patientId = ${patientId}`);

/** In one read and the same order: these patients' clinic readings, and each eye's latest home readings. */
export const listMainReadings = (db: Db, patientIds: readonly string[]): Promise<Reading[]> =>
  readingsWhere(
    db,
    sql`v.rowid IN (
      SELECT clinic.rowid FROM ${listed(patientIds)} AS member
        CROSS JOIN visit AS clinic ON clinic.patientId = member.value AND clinic.type <> 'home'
      UNION ALL
      SELECT home.rowid FROM ${listed(patientIds)} AS member
        CROSS JOIN ${listed(EYES)} AS side
        CROSS JOIN visit AS home ON home.rowid IN (
          SELECT rowid FROM visit AS latest WHERE patientId = member.value AND type = 'home'
            AND EXISTS (SELECT 1 FROM measurement WHERE visitId = latest.id AND eye = side.value)
          ORDER BY date DESC, time DESC LIMIT ${LATEST_HOME_READINGS}))`,
  );
