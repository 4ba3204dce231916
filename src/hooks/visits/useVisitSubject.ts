import type { RecordParams } from '../../navigation/routes';
import { newId } from '../../services/device/ids';
import { getDraft, type DraftOwner } from '../../services/records/drafts';
import { requirePatient } from '../../services/records/patients';
import { listMainReadings } from '../../services/records/readings';
import { listClinicDays, listLastEntered } from '../../services/records/visitHistory';
import { getVisit } from '../../services/records/visits';
import { useSettings } from '../../stores/settings';
import type { Loadable } from '../../types/loadable';
import type { Patient, Reading, Visit } from '../../types/records';
import { dayOf, formatDay, timeOf } from '../../utils/calendar';
import { blankVisit, habitsOf, visitValues, type VisitValues } from '../../utils/visits/visitValues';
import { useReadOnce } from '../useRecords';

export interface VisitSubject {
  patient: Patient;
  isStored: boolean;
  initialValues: VisitValues;
  /** Null for a home reading, which is too short to need a draft. */
  draftOwner: DraftOwner | null;
  draft: VisitValues | null;
  /** From the person's other visits, oldest first. */
  otherReadings: Reading[];
  otherVisits: Pick<Visit, 'id' | 'date'>[];
}

/** How a new entry starts. The next of a pile of letters has a blank date, so that it cannot be saved under today's. */
export type Occasion = 'clinic' | 'home' | 'nextLetter';

export const useVisitSubject = ({ patientId, recordId }: RecordParams, occasion: Occasion): Loadable<VisitSubject> =>
  useReadOnce(async db => {
    const atHome = occasion === 'home';
    const draftOwner = atHome ? null : { patientId, visitId: recordId ?? null };
    const [patient, stored, draft, lastEntered, readings, visits] = await Promise.all([
      requirePatient(db, patientId),
      recordId ? getVisit(db, recordId) : null,
      draftOwner && getDraft<VisitValues>(db, draftOwner),
      listLastEntered(db, patientId, atHome),
      listMainReadings(db, [patientId]),
      listClinicDays(db, patientId),
    ]);

    const now = new Date();
    const habits = habitsOf(lastEntered, {
      notation: useSettings.getState().vaUnit,
      correction: 'corrected',
      tonometer: null,
    });
    const clinicType = visits.length ? 'review' : 'consult';
    const start = {
      id: draft?.id ?? newId(),
      date: occasion === 'nextLetter' ? '' : formatDay(dayOf(now)),
      time: atHome ? timeOf(now) : '',
      type: atHome ? 'home' : clinicType,
    } as const;
    return {
      patient,
      isStored: !!stored,
      initialValues: stored ? visitValues(stored, habits) : blankVisit(start, habits),
      draftOwner,
      draft,
      otherReadings: readings.filter(reading => reading.visitId !== recordId),
      otherVisits: visits.filter(visit => visit.id !== recordId),
    };
  });
