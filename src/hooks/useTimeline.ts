import { getOverview } from '../services/records/overview';
import { listTimeline } from '../services/records/timeline';
import type { Loadable, Paged } from '../types/loadable';
import type { Overview, TimelineEntry, TimelineFilter } from '../types/views';
import { usePagedRead, useRead } from './useRecords';

/** The tab is mounted afresh for each person, so the rows kept while the filter changes are always their own. */
export const useTimeline = (filter: TimelineFilter): Paged<TimelineEntry> =>
  usePagedRead(['timeline', filter], (db, offset, limit) => listTimeline(db, filter, offset, limit), {
    keepPrevious: true,
  });

export const useOverview = (patientId: string): Loadable<Overview> =>
  useRead(['overview', patientId], db => getOverview(db, patientId));
