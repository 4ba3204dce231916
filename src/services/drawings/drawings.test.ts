import { aDrawing, aPatient, aVisit } from '../../../dev/records/builders';
import { openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { deletePatient } from '../deletePatient';
import { previews } from '../device/previews';
import { savePatient } from '../records/patients';
import { sql } from '../records/sql';
import { getRecord } from '../records/store';
import { saveVisits } from '../records/visits';
import { deleteDrawing, saveDrawing } from './drawings';
import { sweepPreviews } from './sweep';

const DOT = { color: '#1A1A1A', width: 5, points: [[1, 2]] };
let db, drawing;

const newPatientId = async () => (await savePatient(db, aPatient(), true)).id;
const stored = () => getRecord(db, 'drawing', drawing.id);

async function expectOnlyPng(byte) {
  const { previewPath } = await stored();
  expect(await previews.list()).toEqual([previewPath]);
  expect([...(await previews.read(previewPath))]).toEqual([byte]);
}

beforeEach(async () => {
  db = await openScratchRecords();
  drawing = aDrawing({ patientId: await newPatientId(), strokes: [DOT] });
  await saveDrawing(db, drawing, Uint8Array.of(1));
});
afterEach(() => jest.restoreAllMocks());

test('an edit replaces the PNG under a fresh, relative name', async () => {
  const before = await stored();
  await saveDrawing(db, { ...before, eye: 'OS' }, Uint8Array.of(2));
  expect(await stored()).toEqual({ ...before, eye: 'OS', previewPath: expect.stringMatching(/^[\w-]+\.png$/) });
  expect((await stored()).previewPath).not.toBe(before.previewPath);
  await expectOnlyPng(2);
});

test.each([
  ['file', async () => jest.spyOn(previews, 'write').mockRejectedValue(new Error('full'))],
  ['row', () => db.query(sql`CREATE TRIGGER jam BEFORE UPDATE ON drawing BEGIN SELECT raise(ABORT, 'full'); END`)],
])('when the %s cannot be written, the old drawing stays whole', async (_part, jam) => {
  await jam();
  await expect(saveDrawing(db, { ...drawing, strokes: [DOT, DOT] }, Uint8Array.of(2))).rejects.toThrow('full');
  expect((await stored()).strokes).toEqual([DOT]);
  await expectOnlyPng(1);
});

test('a drawing that breaks a rule is refused', async () => {
  const visit = aVisit({ patientId: await newPatientId() });
  await saveVisits(db, [visit]);
  const saving = changes => expect(saveDrawing(db, { ...drawing, ...changes }, Uint8Array.of(2))).rejects;
  await saving({ date: '2999-01-01' }).toThrow('in the future');
  await saving({ date: '1950-01-01' }).toThrow('before the date of birth');
  await saving({ visitId: visit.id }).toThrow('someone else');
  await saving({ patientId: visit.patientId }).toThrow('someone else');
  await saving({ strokes: Array(2001).fill(DOT) }).toThrow('at most 2,000 strokes');
  await expectOnlyPng(1);
});

test('a sweep removes strays, but not the PNG of a save that is under way', async () => {
  await previews.write('stray.png', Uint8Array.of(9));
  const { write } = previews;
  let sweeping;
  jest.spyOn(previews, 'write').mockImplementation(async (...file) => {
    await write(...file);
    sweeping = sweepPreviews(db);
    await new Promise(resolve => setTimeout(resolve));
  });
  await saveDrawing(db, drawing, Uint8Array.of(2));
  await sweeping;
  await expectOnlyPng(2);
});

test('deleting a patient or a drawing removes its files and no others', async () => {
  const other = aDrawing({ patientId: await newPatientId() });
  await saveDrawing(db, other, Uint8Array.of(2));
  await deletePatient(db, other.patientId);
  await expectOnlyPng(1);
  await deleteDrawing(db, await stored());
  expect([await stored(), await previews.list()]).toEqual([null, []]);
});
