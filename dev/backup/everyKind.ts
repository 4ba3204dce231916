import type { ArchiveTools } from '../../src/services/backup/tools';
import type { Db } from '../../src/services/records/connection';
import { savePatient } from '../../src/services/records/patients';
import { sql } from '../../src/services/records/sql';
import { putRecords } from '../../src/services/records/store';
import { saveVisits } from '../../src/services/records/visits';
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
} from '../records/builders';
import { newId } from '../records/ids';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

/** Two fictional people who between them have every kind of record. */
export async function saveEveryKind(db: Db, previews: ArchiveTools['previews']): Promise<void> {
  const ada = aPatient({
    name: 'Ada Fictional',
    sex: 'F',
    mrn: 'A-100%',
    relation: 'Me',
    diagnoses: ['Glaucoma', 'Cataract'],
    allergies: 'Penicillin',
    familyHistory: 'Mother: glaucoma',
    riskFactors: ['Diabetes'],
  });
  await savePatient(db, ada, true);
  await savePatient(db, aPatient({ name: "Иванова <b>O'Neil</b> (fictional)", relation: 'Mother' }), true);

  const patientId = ada.id;
  const pre = aVisit({
    patientId,
    date: '2024-03-01',
    type: 'consult',
    complaint: 'Glare at night',
    anteriorSegment: 'Nuclear sclerosis 3+',
    fundus: 'Cup to disc 0.7',
    assessment: 'Cataract, right eye',
    plan: 'List for surgery\n"Soon" 👁',
    nextReview: '2024-04-10',
    measurements: [
      anAcuity('OD', '6/60'),
      anAcuity('OD', '6/36-2', 'pinhole'),
      anAcuity('OS', 'CF', 'unaided'),
      aPressure('OD', 28, 'GAT'),
      aPressure('OS', 7.5, 'GAT'),
    ],
    symptoms: [{ id: newId(), eye: 'OU', name: 'Glare', severity: 7 }],
  });
  const post = aVisit({ patientId, date: '2024-04-10', type: 'postop', measurements: [anAcuity('OD', '6/3')] });
  const home = aVisit({ patientId, type: 'home', time: '07:05', measurements: [aPressure('OS', 0, 'iCare')] });
  await saveVisits(db, [pre, post, home]);
  await db.query(sql`UPDATE visit SET reviewCleared = 1 WHERE id = ${pre.id}`);

  await putRecords(db, 'target', [aTarget({ patientId, eye: 'OD', value: 15 })]);
  const regimen = { dose: '1 drop', frequency: 'At night', stop: '2024-06-01', notes: 'Keep cool' };
  await putRecords(db, 'medication', [aMedication({ patientId, name: 'Latanoprost', ...regimen })]);
  await putRecords(db, 'procedure', [
    aProcedure({
      patientId,
      role: 'supervised',
      anaesthesia: 'Topical',
      complications: ['Posterior capsule rupture'],
      outcome: 'Sulcus lens',
      preVisitId: pre.id,
      postVisitId: post.id,
    }),
    aProcedure({ patientId, eye: 'OS', type: 'Intravitreal injection', drug: 'Aflibercept' }),
  ]);
  const points = [100, 250.5, 400].map((x): [number, number] => [x, 500 - x]);
  const drawing = aDrawing({ patientId, visitId: pre.id, strokes: [{ color: '#DC2626', width: 11, points }] });
  await previews.write(drawing.previewPath, Uint8Array.from(Buffer.from(ONE_PIXEL_PNG, 'base64')));
  await putRecords(db, 'drawing', [drawing]);
  const note = aNote({ patientId, visitId: pre.id, category: 'investigation', text: 'OCT: RNFL 72 µm' });
  await putRecords(db, 'annotation', [note]);
  await putRecords(db, 'savedQuery', [
    {
      id: newId(),
      name: 'Raised pressure',
      logic: 'AND',
      conditions: [
        { field: 'diagnosis', op: 'contains', value: 'glaucoma' },
        { field: 'iop', op: 'between', value: '22', upper: '30' },
      ],
    },
  ]);
}
