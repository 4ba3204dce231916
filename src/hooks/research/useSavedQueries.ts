import { newId } from '../../services/device/ids';
import { listSavedQueries, saveQuery } from '../../services/records/research/savedQueries';
import { deleteRecord } from '../../services/records/store';
import { ask, attempt, toast } from '../../stores/prompts';
import type { Loadable } from '../../types/loadable';
import type { Query } from '../../types/query';
import type { SavedQuery } from '../../types/records';
import { useRead, useWrite } from '../useRecords';

export const useSavedQueries = (): Loadable<SavedQuery[]> => useRead(['savedQueries'], listSavedQueries);

/** Saves a new query under a name, or renames a saved one. */
export function useNameQuery(): (query: Query | SavedQuery, name: string) => Promise<void> {
  const save = useWrite(saveQuery);
  return async (query, name) => {
    await save({ id: newId(), ...query, name });
    toast('Query saved');
  };
}

export function useDeleteQuery(): (query: SavedQuery) => void {
  const remove = useWrite(deleteRecord);
  return ({ id, name }) =>
    void attempt('Could not delete', async () => {
      const message = 'Only the query goes. No one’s records change.';
      if (await ask({ title: `Delete “${name}”?`, message, yes: 'Delete', destructive: true })) {
        await remove('savedQuery', id);
      }
    });
}
