import { listTimeline } from '../services/records/timeline';
import type { Paged } from '../types/loadable';
import type { TimelineEntry } from '../types/views';
import { usePagedRead } from './useRecords';

export const useTimeline = (patientId: string): Paged<TimelineEntry> =>
  usePagedRead(['timeline', patientId], (db, offset, limit) => listTimeline(db, patientId, offset, limit));
