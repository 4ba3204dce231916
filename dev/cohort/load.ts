import { DIAGNOSES, INJECTION } from '../../src/data/terms';
import type { Db } from '../../src/services/records/connection';
import { savePatient } from '../../src/services/records/patients';
import { saveProcedures } from '../../src/services/records/treatment/procedures';
import { saveVisits } from '../../src/services/records/visits';
import type { Day, MeasurementInput, PatientInput, Procedure, VisitInput } from '../../src/types/records';
import { shiftDay } from '../../src/utils/calendar';
import { groupBy } from '../../src/utils/collections';
import { fold, spelledAsIn } from '../../src/utils/text';
import { aMeasurement, aPatient, aProcedure, aVisit } from '../records/builders';
import type { CohortRow } from './parse';

const ENTITLED = true;
const PATIENTS_PER_BATCH = 100;

interface Series {
  patient: PatientInput;
  visits: VisitInput[];
  injections: Procedure[];
}

const measurementsOf = ({ eye, acuity, iop }: CohortRow): MeasurementInput[] => [
  ...(acuity ? [aMeasurement({ eye, kind: 'VA', corrected: true, ...acuity })] : []),
  ...(iop === null ? [] : [aMeasurement({ eye, kind: 'IOP', value: iop })]),
];

function seriesOf(ofPatient: CohortRow[], today: Day): Series[] {
  const rows = [...ofPatient].sort((a, b) => a.day - b.day);
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return [];
  // The files give no dates, so each series is placed to end today.
  const dateOf = (day: number): Day => shiftDay(today, { days: day - last.day });
  const patient = aPatient({
    name: first.patient,
    mrn: first.patient,
    sex: first.sex,
    dob: shiftDay(dateOf(0), { years: -first.age }),
    diagnoses: [...new Set(rows.map(row => row.diagnosis))].filter(Boolean).map(text => spelledAsIn(DIAGNOSES, text)),
  });
  const patientId = patient.id;
  const visits = new Map<number | undefined, VisitInput>();
  for (const [day, ofDay] of groupBy(rows, row => row.day)) {
    const measurements = ofDay.flatMap(measurementsOf);
    visits.set(day, aVisit({ patientId, date: dateOf(day), type: day ? 'review' : 'consult', measurements }));
  }
  const injections = rows
    .filter(row => row.injection)
    .map(({ day, eye }) =>
      aProcedure({
        patientId,
        date: dateOf(day),
        eye,
        type: INJECTION,
        // An eye is measured before its injection, and next at its following visit.
        preVisitId: visits.get(day)?.id ?? null,
        postVisitId: visits.get(rows.find(row => row.eye === eye && row.day > day)?.day)?.id ?? null,
      }),
    );
  return [{ patient, visits: [...visits.values()], injections }];
}

/** Adds a cohort through the app's record services: all of it, or none. */
export const loadCohort = (db: Db, rows: CohortRow[], today: Day): Promise<void> =>
  db.transaction(async trx => {
    const waiting = [...groupBy(rows, row => fold(row.patient)).values()];
    while (waiting.length) {
      const batch = waiting.splice(0, PATIENTS_PER_BATCH).flatMap(ofPatient => seriesOf(ofPatient, today));
      const visits = batch.flatMap(series => series.visits);
      const injections = batch.flatMap(series => series.injections);
      for (const { patient } of batch) await savePatient(trx, patient, ENTITLED);
      await saveVisits(trx, visits);
      await saveProcedures(trx, injections);
    }
  });
