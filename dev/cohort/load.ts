import { DIAGNOSES, INJECTION } from '../../src/data/terms';
import { atomically, type Db } from '../../src/services/records/database';
import { savePatient } from '../../src/services/records/patients';
import { putRecords } from '../../src/services/records/store';
import { saveVisits } from '../../src/services/records/visits';
import type { Day, MeasurementInput } from '../../src/types/records';
import { shiftDay } from '../../src/utils/calendar';
import { groupBy } from '../../src/utils/collections';
import { fold, spelledAsIn } from '../../src/utils/text';
import { aMeasurement, aPatient, aProcedure, aVisit } from '../records/builders';
import type { CohortRow } from './parse';

const ENTITLED = true;

const measurementsOf = ({ eye, acuity, iop }: CohortRow): MeasurementInput[] => [
  ...(acuity ? [aMeasurement({ eye, kind: 'VA', corrected: true, ...acuity })] : []),
  ...(iop === null ? [] : [aMeasurement({ eye, kind: 'IOP', value: iop })]),
];

async function loadPatient(db: Db, first: CohortRow, rows: CohortRow[], today: Day): Promise<void> {
  // The files give no dates, so each series is placed to end today.
  const baseline = shiftDay(today, { days: -rows.reduce((last, row) => Math.max(last, row.day), 0) });
  const patient = aPatient({
    name: first.patient,
    mrn: first.patient,
    sex: first.sex,
    dob: shiftDay(baseline, { years: -first.age }),
    diagnoses: [...new Set(rows.map(row => row.diagnosis))].filter(Boolean).map(text => spelledAsIn(DIAGNOSES, text)),
  });
  const of = (days: number): { patientId: string; date: Day } => ({
    patientId: patient.id,
    date: shiftDay(baseline, { days }),
  });
  const visits = [...groupBy(rows, row => row.day)].map(([day, ofDay]) =>
    aVisit({ ...of(day), type: day ? 'review' : 'consult', measurements: ofDay.flatMap(measurementsOf) }),
  );
  const injections = rows
    .filter(row => row.injection)
    .map(({ day, eye }) => aProcedure({ ...of(day), eye, type: INJECTION }));

  await savePatient(db, patient, ENTITLED);
  await saveVisits(db, visits);
  await putRecords(db, 'procedure', injections);
}

/** Adds a cohort through the app's record services: all of it, or none. */
export const loadCohort = (db: Db, rows: CohortRow[], today: Day): Promise<void> =>
  atomically(db, async trx => {
    for (const ofPatient of groupBy(rows, row => fold(row.patient)).values()) {
      if (ofPatient[0]) await loadPatient(trx, ofPatient[0], ofPatient, today);
    }
  });
