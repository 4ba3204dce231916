import { listClinicVisits } from '../services/records/visitLinks';
import type { Loadable } from '../types/loadable';
import type { FullVisit } from '../types/records';
import { useRead } from './useRecords';

export const useClinicVisits = (patientId: string): Loadable<FullVisit[]> =>
  useRead(['clinicVisits', patientId], db => listClinicVisits(db, patientId));
