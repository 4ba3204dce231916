import {
  aDrawing,
  aMedication,
  anAcuity,
  aNote,
  aPatient,
  aPressure,
  aProcedure,
  aTarget,
  aVisit,
} from '../dev/records/builders';
import { newId } from '../dev/records/ids';
import { savePatient } from '../src/services/records/patients';
import { sql } from '../src/services/records/sql';
import { putRecords } from '../src/services/records/store';
import { saveVisits } from '../src/services/records/visits';
import { shiftDay } from '../src/utils/calendar';

// Two fictional people whose reports use every block.

export const MARKUP = "<b>O'Neil</b>";

/** On three drops, with eight clinic visits, a week of home readings and two procedures. */
export async function saveGlaucomaPatient(db) {
  const patient = aPatient({
    name: 'Мария Иванова',
    dob: '1952-04-03',
    sex: 'F',
    mrn: 'A-1042',
    relation: 'Mother',
    diagnoses: ['Glaucoma', 'Cataract'],
    allergies: 'Penicillin',
    riskFactors: ['Thin cornea'],
    familyHistory: 'Sister: glaucoma',
  });
  const { id: patientId } = await savePatient(db, patient, true);
  const acuities = ['6/9', '6/9', '6/12', '6/18', '6/24', '6/7.5', '6/6', '6/6'];
  const visits = [32, 26, 22, 19, 24, 18, 16, 12].map((mmHg, index) =>
    aVisit({
      patientId,
      date: shiftDay('2020-02-14', { months: 6 * index }),
      measurements: [
        anAcuity('OD', acuities[index]),
        anAcuity('OS', '6/60'),
        aPressure('OD', mmHg, 'GAT'),
        aPressure('OS', index ? 28 : 30, 'GAT'),
      ],
    }),
  );
  const lastVisit = Object.assign(visits[7], {
    complaint: 'Trouble driving at night',
    symptoms: [{ id: newId(), eye: 'OS', name: 'Glare', severity: 4 }],
    anteriorSegment: 'Nuclear sclerosis, left',
    fundus: 'Cup to disc 0.7',
    assessment: `As ${MARKUP} wrote`,
    plan: 'Continue drops <img src="scan.png">',
    nextReview: '2024-02-14',
  });
  const atHome = [15, 16, 34, 18, 19, 20, 21].map((mmHg, day) =>
    aVisit({ patientId, type: 'home', date: `2023-12-1${day}`, time: '08:30', measurements: [aPressure('OD', mmHg)] }),
  );
  await saveVisits(db, [...visits, ...atHome]);

  const drop = given => aMedication({ patientId, dose: '1 drop', frequency: 'Twice a day', ...given });
  await putRecords(db, 'medication', [
    drop({ name: 'Latanoprost (Xalatan)', start: '2020-02-14', frequency: 'At night' }),
    drop({ name: 'Timolol', start: '2020-08-14', stop: '2021-02-14', notes: `Stopped by ${MARKUP}` }),
    drop({ name: 'Dorzolamide + timolol (Cosopt)', start: '2021-02-14' }),
    drop({ name: 'Brimonidine', start: '2022-02-20', eye: 'OS' }),
  ]);
  const cataract = aProcedure({
    patientId,
    date: '2022-06-02',
    role: 'primary',
    anaesthesia: 'Topical',
    complications: ['Corneal oedema'],
    outcome: 'Cleared in a week',
    preVisitId: visits[4].id,
    postVisitId: visits[5].id,
  });
  await putRecords(db, 'procedure', [cataract, aProcedure({ patientId, type: 'SLT', eye: 'OS', date: '2021-05-02' })]);
  await putRecords(db, 'target', [
    aTarget({ patientId, eye: 'OD', value: 16, date: '2021-04-03' }),
    aTarget({ patientId, eye: 'OD', value: 21, date: '2020-02-14' }),
  ]);
  const linked = { patientId, visitId: lastVisit.id, date: lastVisit.date };
  await putRecords(db, 'annotation', [aNote({ ...linked, category: 'investigation', text: 'RNFL 71 microns' })]);
  const points = [300, 340, 380].map(x => [x, 700 - x]);
  await putRecords(db, 'drawing', [aDrawing({ ...linked, strokes: [{ color: '#DC2626', width: 11, points }] })]);
  return { patientId, visitId: lastVisit.id, procedureId: cataract.id };
}

/** The same person with nothing but the last clinic visit to report on. */
export async function saveOneVisit(db) {
  const { visitId } = await saveGlaucomaPatient(db);
  await db.query(sql`DELETE FROM procedure`);
  await db.query(sql`DELETE FROM visit WHERE id <> ${visitId}`);
}

/** 195 acuities and 73 injections, with the eyes seen on different days. */
export async function saveInjectedPatient(db) {
  const { id: patientId } = await savePatient(db, aPatient({ name: 'Tom Fictional', relation: 'Father' }), true);
  const days = Array.from({ length: 195 }, (_, index) => ({
    eye: index % 2 ? 'OS' : 'OD',
    date: shiftDay('2020-01-06', { weeks: index }),
    letters: 50 + ((index * 7) % 19),
  }));
  await saveVisits(
    db,
    days.map(({ eye, date, letters }) =>
      aVisit({ patientId, date, measurements: [anAcuity(eye, `${letters} letters`)] }),
    ),
  );
  const injections = days.slice(0, 73).map(({ eye, date }, index) =>
    aProcedure({
      patientId,
      eye,
      date,
      type: 'Intravitreal injection',
      drug: index < 20 ? 'Ranibizumab' : 'Aflibercept',
      complications: index === 5 ? ['Endophthalmitis'] : ['None'],
    }),
  );
  await putRecords(db, 'procedure', injections);
  return { patientId };
}
