import { newId } from '../services/device/ids';
import { requirePatient } from '../services/records/patients';
import { deleteRecord, getRecord, listRecords } from '../services/records/store';
import type { Loadable } from '../types/loadable';
import type { Patient, RecordKind, Records } from '../types/records';
import type { DatedKind } from '../types/views';
import { useRead, useReadOnce, useWrite } from './useRecords';

/** One patient's records of a kind, oldest first. */
export const usePatientRecords = <K extends DatedKind>(kind: K, patientId: string): Loadable<Records[K][]> =>
  useRead([kind, patientId], db => listRecords(db, kind, patientId));

/** What a form is about. A new record has its id from the start, so saving twice cannot make two. */
export interface Subject<T> {
  patient: Patient;
  id: string;
  stored: T | null;
}

export const useSubject = <K extends DatedKind>(
  kind: K,
  { patientId, recordId }: { patientId: string; recordId?: string },
): Loadable<Subject<Records[K]>> =>
  useReadOnce(async db => ({
    patient: await requirePatient(db, patientId),
    id: recordId ?? newId(),
    stored: recordId ? await getRecord(db, kind, recordId) : null,
  }));

export const useDeleteRecord = (): ((kind: RecordKind, id: string) => Promise<void>) => useWrite(deleteRecord);
