import { getOverview } from '../services/records/overview';
import { listTimeline } from '../services/records/timeline';
import type { Loadable, Paged } from '../types/loadable';
import type { Overview, TimelineEntry } from '../types/views';
import { usePagedRead, useRead } from './useRecords';

export const useTimeline = (patientId: string): Paged<TimelineEntry> =>
  usePagedRead(['timeline', patientId], (db, offset, limit) => listTimeline(db, patientId, offset, limit));

export const useOverview = (patientId: string): Loadable<Overview> =>
  useRead(['overview', patientId], db => getOverview(db, patientId));
