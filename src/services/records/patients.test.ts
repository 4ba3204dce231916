import {
  aDrawing,
  aMedication,
  aNote,
  aPatient,
  aPressure,
  aProcedure,
  aTarget,
  aVisit,
} from '../../../dev/records/builders';
import { openNodeSqlite } from '../../../dev/sqlite/nodeSqlite';
import { describePatientDeletion } from '../../utils/deletion';
import { deletePatient } from '../deletePatient';
import { previews } from '../device/previews';
import { connect } from './database';
import { saveDraft } from './drafts';
import { listFamily, listPatients } from './patientList';
import { countPatients, findLookalike, LimitReached, listHoldings, savePatient } from './patients';
import { RECORD_KINDS } from './rows';
import { getRecord, putRecords } from './store';
import { saveVisit } from './visits';

let sqlite, db;
beforeEach(async () => (db = await connect((sqlite = openNodeSqlite()))));
const add = (given, entitled = false) => savePatient(db, aPatient(given), entitled);
const found = async search => (await listPatients(db, search, 0, 30)).map(patient => patient.name);

test('everything in a patient comes back, as text', async () => {
  const patient = await add({
    name: `<b>O'Neil</b>"); DROP TABLE patient; --`,
    mrn: '007',
    diagnoses: ['[1]', 'a"b'],
    allergies: '{"a": 1}\n👁',
  });
  expect(await getRecord(db, 'patient', patient.id)).toEqual(patient);
});

test.each([
  ['иванова', ['ИВАНОВА Алёна']],
  ['алена', ['ИВАНОВА Алёна']],
  ['muller, JOSE', ['José Müller']],
  ['ΟΔΥΣΣΕΑΣ', ['Οδυσσέας']],
  ["lukasz o'neil", ['Łukasz O’Neil']],
  ['%', ['100% Fictional']],
  ['_', []],
  ['mother', ['José Müller']],
  ['ab-12', ['José Müller']],
  ['ab123', ['José Müller']],
  ['glauc', ['José Müller']],
  ['mum OHT', ['José Müller']],
])('searching for %s finds %j', async (search, names) => {
  await add({ name: 'José Müller', relation: 'Mother', mrn: 'AB-123', diagnoses: ['Glaucoma', 'Ocular hypertension'] });
  for (const name of ['ИВАНОВА Алёна', 'Οδυσσέας', 'Łukasz O’Neil', '100% Fictional']) await add({ name });
  expect(await found(search)).toEqual(names);
});

test('the free limit holds against saves made at once, allows edits, and is freed by a deletion', async () => {
  const results = await Promise.allSettled(Array.from({ length: 17 }, () => add()));
  expect(results.at(-1).reason).toBeInstanceOf(LimitReached);
  expect(await countPatients(db)).toBe(15);
  await add({ id: results[0].value.id, name: 'Edited' });
  await deletePatient(db, results[1].value.id);
  await add();
  await add({}, true);
  expect(await countPatients(db)).toBe(16);
});

test('only one member is Me, however it is typed', async () => {
  const me = await add({ name: 'First', relation: 'Me' });
  await expect(add({ relation: ' ME ' })).rejects.toThrow('First is already "Me"');
  await expect(add(me)).resolves.toMatchObject({ relation: 'Me' });
});

test('a birth cannot be in the future, or move past a record', async () => {
  await expect(add({ dob: '2150-01-01' })).rejects.toThrow('future');
  const { id } = await add();
  await putRecords(db, 'medication', [aMedication({ patientId: id, name: 'Timolol', start: '2001-05-01' })]);
  await expect(add({ id, dob: '2001-05-02' })).rejects.toThrow('first record (1 May 2001)');
});

test('a lookalike has the same ID, or the same name and birth', async () => {
  const { id } = await add({ name: 'Zoë Example', mrn: 'ab1' });
  expect(await findLookalike(db, aPatient({ name: 'ZOE example' }))).toMatchObject({ id });
  expect(await findLookalike(db, aPatient({ mrn: 'AB1' }))).toMatchObject({ id });
  expect(await findLookalike(db, aPatient({ name: 'Zoë Example', dob: '1990-01-01' }))).toBeNull();
});

test('the family is listed Me first, then by generation, across pages', async () => {
  const order = ['Me', 'Grandmother', 'Dad', 'Mother', 'Partner', 'Sister', 'Son', 'Grandson', 'Neighbour', null, null];
  for (const relation of [...order].reverse())
    await add({ relation, dob: relation === 'Dad' ? '1950-01-01' : '1960-01-01' });
  const pages = await Promise.all([0, 5, 10].map(offset => listFamily(db, '', offset, 5)));
  expect(pages.flat().map(member => member.relation)).toEqual(order);
  expect(new Set(pages.flat().map(member => member.id)).size).toBe(order.length);
});

test('deleting a patient says what goes, and leaves no row, draft or file', async () => {
  const { id: patientId } = await add();
  const symptoms = [{ id: 's', name: 'Glare', eye: 'OU', severity: 3 }];
  await saveVisit(db, aVisit({ patientId, measurements: [aPressure('OD', 18)], symptoms }));
  const drawing = aDrawing({ patientId });
  await previews.write(drawing.previewPath, new Uint8Array(4));
  await putRecords(db, 'drawing', [drawing]);
  await putRecords(db, 'procedure', [aProcedure({ patientId }), aProcedure({ patientId })]);
  await putRecords(db, 'medication', [aMedication({ patientId, name: 'Timolol' })]);
  await putRecords(db, 'annotation', [aNote({ patientId, text: 'Field test' })]);
  await putRecords(db, 'target', [aTarget({ patientId, eye: 'OD', value: 15 })]);
  await saveDraft(db, { patientId, visitId: null }, {});
  expect(describePatientDeletion(await listHoldings(db, patientId))).toBe(
    'This also deletes their 1 visit, 1 pressure target, 1 medication, 2 procedures, 1 drawing and 1 note. ' +
      'Their cases leave the audit too. It cannot be undone.',
  );

  await deletePatient(db, patientId);
  expect([...RECORD_KINDS, 'draft'].flatMap(table => sqlite.raw.all(`SELECT * FROM ${table}`))).toEqual([]);
  expect(await previews.list()).toEqual([]);
  expect(sqlite.raw.get('PRAGMA secure_delete')).toEqual({ secure_delete: 1 });
});
