import type { SavedQuery } from '../../../types/records';
import { dayOf } from '../../../utils/calendar';
import { Refusal } from '../../../utils/parsed';
import { criteriaOf } from '../../../utils/research/conditions';
import { sameText, tidy } from '../../../utils/text';
import { atomically, type Db } from '../database';
import { fromRow } from '../rows';
import { putRecords } from '../store';

export async function listSavedQueries(db: Db): Promise<SavedQuery[]> {
  const rows = await db
    .selectFrom('savedQuery')
    .selectAll()
    .orderBy('name', order => order.collate('nocase'))
    .execute();
  return rows.map(row => fromRow('savedQuery', row));
}

/** Adds a query, or renames one. A query that could not be run is not kept. */
export function saveQuery(db: Db, query: SavedQuery): Promise<void> {
  return atomically(db, async trx => {
    const name = tidy(query.name);
    if (!name) throw new Refusal('Enter a name for the query');
    criteriaOf(query, dayOf(new Date()));
    const taken = (await listSavedQueries(trx)).some(other => other.id !== query.id && sameText(other.name, name));
    if (taken) throw new Refusal('Another saved query has this name');
    await putRecords(trx, 'savedQuery', [{ ...query, name }]);
  });
}
