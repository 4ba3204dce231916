import { sql } from 'kysely';
import type { ClockTime, Day, Eye, MeasurementKind, Reading, Tonometer } from '../../types/records';
import type { ChartRecords } from '../../utils/charts/chart';
import type { Db } from './database';
import { listRecords } from './store';

type PackedReading = [
  ...visit: [id: string, date: Day, time: ClockTime | null, home: number],
  ...reading: [id: string, eye: Eye, kind: MeasurementKind, value: number, iopMethod: Tonometer | null],
  ...acuity: [text: string | null, notation: Reading['vaNotation'], corrected: number, pinhole: number],
];

/**
 * Every reading of one patient, oldest first, with each visit's together. They come as one JSON value,
 * because years of home readings take far longer to hand over row by row than to find.
 */
async function readSeries(db: Db, patientId: string): Promise<Reading[]> {
  const { rows } = await sql<{ packed: string }>`
    SELECT json_group_array(
      json_array(
        v.id, v.date, v.time, v.type = 'home',
        m.id, m.eye, m.kind, m.value, m.iopMethod,
        m.vaText, m.vaNotation, m.corrected, m.pinhole
      ) ORDER BY v.date, v.time, v.createdAt, v.rowid, m.rowid
    ) AS packed
    FROM visit AS v JOIN measurement AS m ON m.visitId = v.id WHERE v.patientId = ${patientId}`.execute(db);
  return (JSON.parse(rows[0]?.packed ?? '[]') as PackedReading[]).map(
    ([visitId, date, time, home, id, eye, kind, value, iopMethod, vaText, vaNotation, corrected, pinhole]) => ({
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

/** All that one person's graphs show. */
export async function readChartRecords(db: Db, patientId: string): Promise<ChartRecords> {
  const [readings, medications, procedures, targets] = await Promise.all([
    readSeries(db, patientId),
    listRecords(db, 'medication', patientId),
    listRecords(db, 'procedure', patientId),
    listRecords(db, 'target', patientId),
  ]);
  return { readings, medications, procedures, targets };
}
