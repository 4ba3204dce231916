import { columnsOf } from '../rows';
import { raw, type Sql } from '../sql';

// SQL that audits and queries share. Arguments are names from our own code, never users' text.

/** Some columns of a row as one JSON object, so that a subquery can hand back a record. */
export const jsonOf = (table: string, columns: readonly string[]): Sql =>
  raw(`json_object(${columns.map(column => `'${column}', ${table}.${column}`).join()})`);

export const measurementJson = (table: string): Sql => jsonOf(table, columnsOf('measurement'));

/** The row of the reading that `bestAcuity` picks. It is the first in `measurement_by_visit`, so nothing is sorted. */
export const bestAcuityRow = (visitId: string, eye: string): Sql =>
  raw(`(
    SELECT best.rowid FROM measurement AS best
    WHERE best.visitId = ${visitId} AND best.eye = ${eye} AND best.kind = 'VA' AND best.pinhole = 0
    ORDER BY best.value, best.corrected DESC LIMIT 1)`);
