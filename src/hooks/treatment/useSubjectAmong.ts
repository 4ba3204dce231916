import type { RecordParams } from '../../navigation/routes';
import { listRecords } from '../../services/records/store';
import type { Loadable } from '../../types/loadable';
import type { Records } from '../../types/records';
import type { DatedKind } from '../../types/views';
import { useSubject, type Subject } from '../usePatientRecords';
import { useReadOnce } from '../useRecords';

export interface SubjectAmong<T> extends Subject<T> {
  /** The patient's other records of the kind, oldest first. */
  others: T[];
  /** The one of them that a new record starts from. */
  source: T | undefined;
}

export function useSubjectAmong<K extends DatedKind>(
  kind: K,
  params: RecordParams,
  sourceId: string | undefined,
): Loadable<SubjectAmong<Records[K]>> {
  const subject = useSubject(kind, params);
  const all = useReadOnce(db => listRecords(db, kind, params.patientId));
  if (!subject.data) return { ...subject, data: undefined };
  const others = all.data?.filter(({ id }) => id !== params.recordId);
  return { ...all, data: others && { ...subject.data, others, source: others.find(({ id }) => id === sourceId) } };
}
