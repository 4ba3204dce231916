import { INJECTION } from '../../src/data/terms';
import type { Db } from '../../src/services/records/connection';
import { savePatient } from '../../src/services/records/patients';
import { putRecords } from '../../src/services/records/store';
import { saveVisits } from '../../src/services/records/visits';
import type { Day, PatientInput, VisitInput } from '../../src/types/records';
import { shiftDay } from '../../src/utils/calendar';
import { aMedication, anAcuity, aNote, aPatient, aPressure, aProcedure, aTarget, aVisit } from './builders';

// A fictional family: none of these people exist. Dates count back from today, in weeks.

type WeeksAgo = (weeks: number) => Day;
type ClinicRow = [weeks: number, right: string, left: string, rightIop?: number, leftIop?: number];

async function enrol(
  db: Db,
  ago: WeeksAgo,
  person: Partial<PatientInput>,
  rows: ClinicRow[],
  last: Partial<VisitInput>,
): Promise<string> {
  const { id: patientId } = await savePatient(db, aPatient(person), true);
  const visits = rows.map(([weeks, right, left, rightIop, leftIop], index) =>
    aVisit({
      patientId,
      date: ago(weeks),
      type: index ? 'review' : 'consult',
      measurements: [
        anAcuity('OD', right),
        anAcuity('OS', left),
        ...(rightIop && leftIop ? [aPressure('OD', rightIop, 'GAT'), aPressure('OS', leftIop, 'GAT')] : []),
      ],
      ...(index === rows.length - 1 && last),
    }),
  );
  await saveVisits(db, visits);
  return patientId;
}

async function addMother(db: Db, ago: WeeksAgo): Promise<string> {
  const patientId = await enrol(
    db,
    ago,
    {
      name: 'Rosa Fictional',
      relation: 'Mother',
      sex: 'F',
      dob: '1953-06-14',
      diagnoses: ['Glaucoma'],
      allergies: 'Penicillin',
      riskFactors: ['Thin cornea'],
    },
    [
      [156, '6/9', '6/6', 33, 26],
      [146, '6/9', '6/6', 24, 20],
      [120, '6/9', '6/6', 25, 19],
      [96, '6/12', '6/7.5', 20, 16],
      [70, '6/12', '6/6', 23, 17],
      [52, '6/18', '6/7.5', 19, 17],
      [30, '6/19', '6/7.5', 18, 15],
      [9, '6/12', '6/7.5', 15, 16],
    ],
    { fundus: 'Cup-to-disc ratio 0.7 right, 0.5 left', plan: 'Same drops. Field test next time.', nextReview: ago(-8) },
  );
  const home = [17, 14, 18, 15, 16, 13].map((value, index) =>
    aVisit({
      patientId,
      type: 'home',
      date: ago(18 - 3 * index - 1),
      time: index % 2 ? '19:30' : '07:15',
      measurements: [aPressure('OD', value, 'iCare'), aPressure('OS', 30 - value, 'iCare')],
    }),
  );
  await saveVisits(db, home);
  const drop = { patientId, dose: '1 drop' };
  await putRecords(db, 'medication', [
    aMedication({ ...drop, name: 'Latanoprost', frequency: 'At night', start: ago(156) }),
    aMedication({ ...drop, name: 'Timolol', frequency: 'Twice daily', start: ago(120) }),
    aMedication({ ...drop, name: 'Brimonidine', eye: 'OD', frequency: 'Twice daily', start: ago(70), stop: ago(52) }),
    aMedication({ ...drop, name: 'Dorzolamide', eye: 'OD', frequency: 'Twice daily', start: ago(52) }),
  ]);
  await putRecords(db, 'procedure', [aProcedure({ patientId, type: 'SLT', date: ago(22), anaesthesia: 'Topical' })]);
  await putRecords(db, 'target', [
    aTarget({ patientId, eye: 'OD', value: 15, date: ago(146) }),
    aTarget({ patientId, eye: 'OS', value: 18, date: ago(146) }),
  ]);
  await putRecords(db, 'annotation', [
    aNote({
      patientId,
      category: 'investigation',
      date: ago(30),
      text: 'Visual field: upper arcuate defect on the right.',
    }),
  ]);
  return patientId;
}

async function addFather(db: Db, ago: WeeksAgo): Promise<string> {
  const left = ['6/60', '6/36', '6/24', '6/24', '6/18', '6/24', '6/18', '6/15', '6/12', '6/12'];
  const rows = left.map((acuity, index): ClinicRow => [41 - 4 * index, '6/9', acuity]);
  const patientId = await enrol(
    db,
    ago,
    {
      name: 'Tomas Fictional',
      relation: 'Father',
      sex: 'M',
      dob: '1949-11-02',
      diagnoses: ['Age-related macular degeneration'],
    },
    rows,
    { nextReview: ago(1) },
  );
  const injection = { patientId, eye: 'OS', type: INJECTION, drug: 'Aflibercept (Eylea)' } as const;
  await putRecords(
    db,
    'procedure',
    rows.map(([weeks]) => aProcedure({ ...injection, date: ago(weeks) })),
  );
  return patientId;
}

const addDaughter = (db: Db, ago: WeeksAgo): Promise<string> =>
  enrol(
    db,
    ago,
    { name: 'Ivy Fictional', relation: 'Daughter', sex: 'F', dob: ago(290), diagnoses: ['Amblyopia'] },
    [
      [54, '6/6', '6/36'],
      [38, '6/6', '6/24'],
      [22, '6/6', '6/19'],
      [6, '6/6', '6/12'],
    ],
    { plan: 'Patch the right eye for two hours a day.', nextReview: ago(-10) },
  );

const addMe = (db: Db, ago: WeeksAgo): Promise<string> =>
  enrol(
    db,
    ago,
    { name: 'Nadia Fictional', relation: 'Me', sex: 'F', dob: '1984-03-09', diagnoses: ['Myopia'], allergies: 'None' },
    [
      [130, '6/6', '6/6', 15, 16],
      [26, '6/5', '6/6', 16, 16],
    ],
    {},
  );

/** Adds the family, and resolves to each member's id. */
export function loadSampleFamily(db: Db, today: Day): Promise<Record<'me' | 'mother' | 'father' | 'daughter', string>> {
  const ago: WeeksAgo = weeks => shiftDay(today, { weeks: -weeks });
  return db.transaction(async trx => ({
    mother: await addMother(trx, ago),
    father: await addFather(trx, ago),
    daughter: await addDaughter(trx, ago),
    me: await addMe(trx, ago),
  }));
}
