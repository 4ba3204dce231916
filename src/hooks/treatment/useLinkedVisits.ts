import { getVisits } from '../../services/records/visits';
import type { Loadable } from '../../types/loadable';
import type { FullVisit } from '../../types/records';
import type { OpLinks } from '../../utils/treatment/opLinks';
import { useRead } from '../useRecords';

export function useLinkedVisits({ preVisitId, postVisitId }: OpLinks): Loadable<FullVisit[]> {
  const ids = [preVisitId, postVisitId].filter(id => id !== null);
  return useRead(['linkedVisits', ...ids], db => getVisits(db, ids));
}
