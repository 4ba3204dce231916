import type { DatedKind, TimelineEntry, TimelineFilter } from '../../types/views';
import { groupBy } from '../../utils/collections';
import type { Db } from './connection';
import { empty, join, raw, sql } from './sql';
import { DATED_BY, getRecords } from './store';
import { getVisits } from './visits';

/** One page of all that a patient has, newest first: within a day, post-op visits, procedures, then other visits. */
export async function listTimeline(
  db: Db,
  { patientId, withHome }: TimelineFilter,
  offset: number,
  limit: number,
): Promise<TimelineEntry[]> {
  const selects = Object.entries(DATED_BY).map(
    ([kind, column]) => sql`
      SELECT ${kind} AS kind, id, ${raw(column)} AS day, rowid AS added,
        ${kind === 'visit' ? sql`time, type = 'postop' AS postOp` : sql`NULL AS time, 0 AS postOp`}
      FROM ${raw(kind)} WHERE patientId = ${patientId} ${kind === 'visit' && !withHome ? sql`AND type <> 'home'` : empty}`,
  );
  const rows = await db.query<{ kind: DatedKind; id: string }>(sql`
    ${join(selects, ' UNION ALL ')}
    ORDER BY day DESC, time DESC, postOp DESC, kind, added DESC LIMIT ${limit} OFFSET ${offset}`);

  const groups = await Promise.all(
    [...groupBy(rows, row => row.kind)].map(([kind, ofKind]) => {
      const ids = ofKind.map(row => row.id);
      return kind === 'visit' ? getVisits(db, ids) : getRecords(db, kind, ids);
    }),
  );
  const records = new Map(groups.flat().map(record => [record.id, record]));
  return rows.flatMap(({ id, kind }) =>
    records.has(id) ? ({ id, kind, record: records.get(id) } as TimelineEntry) : [],
  );
}
