import type { SavedQuery } from '../../../types/records';
import { dayOf } from '../../../utils/calendar';
import { Refusal } from '../../../utils/parsed';
import { criteriaOf } from '../../../utils/research/conditions';
import { sameText, tidy } from '../../../utils/text';
import type { Db } from '../connection';
import { sql } from '../sql';
import { putRecords, selectRecords } from '../store';

export const listSavedQueries = (db: Db): Promise<SavedQuery[]> =>
  selectRecords(db, 'savedQuery', sql`ORDER BY name COLLATE NOCASE`);

/** Adds a query, or renames one. A query that could not be run is not kept. */
export function saveQuery(db: Db, query: SavedQuery): Promise<void> {
  return db.transaction(async trx => {
    const name = tidy(query.name);
    if (!name) throw new Refusal('Enter a name for the query');
    criteriaOf(query, dayOf(new Date()));
    const taken = (await listSavedQueries(trx)).some(other => other.id !== query.id && sameText(other.name, name));
    if (taken) throw new Refusal('Another saved query has this name');
    await putRecords(trx, 'savedQuery', [{ ...query, name }]);
  });
}
