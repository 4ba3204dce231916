import { listFiles } from 'expo-file-system';
import fc from 'fast-check';
import { contentsOf } from '../../../dev/backup/contents';
import { saveEveryKind } from '../../../dev/backup/everyKind';
import { archiveOf, previewsIn, SAMPLE_PASSPHRASE } from '../../../dev/backup/nodeArchive';
import { aDrawing, anAcuity, aNote, aPatient, aPressure, aVisit } from '../../../dev/records/builders';
import { openNodeSqlite, openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { MAX_POINTS } from '../../data/drawingLimits';
import { MAX_TEXT_CHARS } from '../../data/limits';
import { readContainer } from '../../utils/backup/container';
import { explainFailure } from '../../utils/failure';
import { Refusal } from '../../utils/parsed';
import { archiveTools } from '../device/archiveTools';
import { previews } from '../device/previews';
import { sweepPreviews } from '../drawings/sweep';
import { connect } from '../records/database';
import { saveDraft } from '../records/drafts';
import { listPatients } from '../records/patientList';
import { savePatient } from '../records/patients';
import { putRecords } from '../records/store';
import { saveVisits } from '../records/visits';
import { deriveKey, keyForBackup } from './key';
import { openArchive } from './openArchive';
import { replaceRecords } from './replaceRecords';
import { writeArchive } from './writeArchive';

jest.mock('@noble/hashes/argon2.js', () => jest.requireActual('../../../test/mocks/quickArgon2'));

let sqlite, db, before;
/** From another device. */
let archive, archived;

beforeAll(async () => {
  const [source, pngs] = [await openScratchRecords(), previewsIn()];
  await saveEveryKind(source, pngs);
  [archive, archived] = [await archiveOf(source, pngs), await contentsOf(source, pngs)];
});

beforeEach(async () => {
  sqlite = openNodeSqlite();
  db = await connect(sqlite);
  await saveEveryKind(db, previews);
  before = await contents();
});

afterEach(() => jest.restoreAllMocks());

const contents = () => contentsOf(db, previews);

const backUp = async (passphrase = SAMPLE_PASSPHRASE, onProgress) =>
  (await writeArchive(db, await keyForBackup(passphrase, null, archiveTools), archiveTools, onProgress)).bytes;

async function restore(bytes, { passphrase = SAMPLE_PASSPHRASE, onProgress } = {}) {
  const container = readContainer(bytes);
  const key = await deriveKey(passphrase, container.recipe, archiveTools);
  await replaceRecords(db, await openArchive(container, key), onProgress);
}

async function expectRoundTrip() {
  const [saved, bytes] = [await contents(), await backUp()];
  sqlite.raw.exec('DELETE FROM patient');
  await restore(bytes);
  expect(await contents()).toEqual(saved);
}

test('a restore replaces every record, keeps their order, and leaves no old draft or file', async () => {
  await saveDraft(db, { patientId: before.patient[0].id, visitId: null }, { plan: 'Half typed' });
  await restore(archive);
  expect(Object.values(archived).every(records => records.length > 0)).toBe(true);
  expect(await contents()).toEqual(archived);
  expect(sqlite.raw.all('SELECT * FROM draft')).toEqual([]);
  expect(listFiles()).toHaveLength(1);
  expect(await listPatients(db, 'ИВАНОВА', 0, 10)).toHaveLength(1);
});

test('a restore leaves every table, index and cascade in place', async () => {
  const schema = () => sqlite.raw.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  const original = schema();
  await restore(archive);
  await restore(archive);
  expect(schema()).toEqual(original);
  sqlite.raw.exec('DELETE FROM patient');
  expect(sqlite.raw.all('SELECT * FROM measurement')).toEqual([]);
});

test('a passphrase opens its backup however the keyboard composed it, but not in another case', async () => {
  const bytes = await backUp('caf\u00e9 au lait ');
  await expect(restore(bytes, { passphrase: 'cafe\u0301 au lait' })).resolves.toBeUndefined();
  await expect(restore(bytes, { passphrase: 'Café au lait' })).rejects.toThrow('Wrong passphrase');
});

test('a wrong passphrase changes nothing', async () => {
  await expect(restore(archive, { passphrase: 'something else' })).rejects.toThrow('Wrong passphrase');
  expect(await contents()).toEqual(before);
});

test('each of 1,000 truncations and bit flips is refused and changes nothing', async () => {
  const state = () => [sqlite.raw.get('SELECT total_changes()'), listFiles()];
  const untouched = state();
  const harms = fc.record({ at: fc.nat(archive.length - 1), bit: fc.nat(7), cut: fc.boolean() });
  for (const { at, bit, cut } of fc.sample(harms, { seed: 5, numRuns: 1000, unbiased: true })) {
    const harmed = archive.slice(0, cut ? at : undefined);
    if (!cut) harmed[at] ^= 1 << bit;
    await expect(restore(harmed)).rejects.toBeInstanceOf(Refusal);
    expect(state()).toEqual(untouched);
  }
  expect(await contents()).toEqual(before);
});

test('a failure at each step in turn leaves the old records and files, until the restore has committed', async () => {
  let stepsLeft = Infinity;
  const failed = new Set();
  function failInTurn(owner, name) {
    const real = owner[name];
    jest.spyOn(owner, name).mockImplementation((...args) => {
      if (stepsLeft-- !== 0) return real(...args);
      failed.add(name === 'execAsync' ? args[0] : name);
      return Promise.reject(new Error('Injected'));
    });
  }
  failInTurn(sqlite, 'execAsync');
  failInTurn(sqlite, 'prepareAsync');
  failInTurn(previews, 'write');
  failInTurn(jest.requireMock('expo-crypto'), 'aesDecryptAsync');

  const files = listFiles();
  for (let step = 0; ; step++) {
    stepsLeft = step;
    const error = await restore(archive).catch(reason => reason);
    stepsLeft = Infinity;
    if (!error) break;
    expect([await contents(), listFiles()]).toEqual([before, files]);
  }
  expect([...failed].sort()).toEqual(['BEGIN', 'COMMIT', 'aesDecryptAsync', 'prepareAsync', 'write']);
  expect(await contents()).toEqual(archived);
});

test('a sweep that fails does not fail the restore, and the next one clears the old files', async () => {
  jest.spyOn(previews, 'remove').mockRejectedValueOnce(new Error('Injected'));
  await restore(archive);
  expect(await contents()).toEqual(archived);
  await sweepPreviews(db);
  expect(listFiles()).toHaveLength(1);
});

test('a disk that fills during a restore says so, and keeps the old records', async () => {
  const source = await openScratchRecords();
  const { id: patientId } = await savePatient(source, aPatient(), true);
  await putRecords(source, 'annotation', [aNote({ patientId, text: 'x'.repeat(MAX_TEXT_CHARS) })]);
  sqlite.raw.exec('PRAGMA max_page_count = 1');
  expect(await restore(await archiveOf(source)).catch(explainFailure)).toMatch('run out of storage');
  expect(await contents()).toEqual(before);
});

test('any text and any reading that can be saved comes back equal', async () => {
  const text = fc.string({ unit: 'binary' });
  const reading = fc.tuple(fc.integer({ min: -30, max: 300 }), fc.double({ min: 0, max: 80, noNaN: true }));
  for (const [words, [logMar, iop]] of fc.sample(fc.tuple(text, reading), { seed: 7, numRuns: 200 })) {
    const patient = aPatient({ name: `A${words}`, mrn: words, allergies: words, diagnoses: [words] });
    await savePatient(db, patient, true);
    const measurements = [anAcuity('OD', (logMar / 100).toFixed(2)), aPressure('OS', Number(iop.toFixed(2)))];
    await saveVisits(db, [aVisit({ patientId: patient.id, plan: words, measurements })]);
  }
  await expectRoundTrip();
});

test("a visit saved on a day that is still in this device's future restores", async () => {
  const visit = aVisit({ patientId: before.patient[0].id, date: '2099-01-01' });
  await saveVisits(db, [visit], new Date('2099-01-02'));
  await expectRoundTrip();
});

test('the longest notes, the largest drawing and a drawing that has lost its preview all restore', async () => {
  const patientId = before.patient[0].id;
  const notes = Array.from({ length: 30 }, () => aNote({ patientId, text: '眼'.repeat(MAX_TEXT_CHARS) }));
  const points = Array.from({ length: MAX_POINTS }, (_, index) => [index % 1000, 999.5]);
  await putRecords(db, 'annotation', notes);
  await putRecords(db, 'drawing', [aDrawing({ patientId, strokes: [{ color: '#000000', width: 2, points }] })]);
  await expectRoundTrip();
});

test('progress climbs to the end over many pages of records, which keep their order', async () => {
  const visits = Array.from({ length: 2997 }, () => aVisit({ patientId: before.patient[0].id }));
  await saveVisits(db, visits);
  const [saved, writing, swapping] = [await contents(), [0], [0]];
  const bytes = await backUp(SAMPLE_PASSPHRASE, done => writing.push(done));
  await restore(bytes, { onProgress: done => swapping.push(done) });
  expect(await contents()).toEqual(saved);
  for (const reports of [writing, swapping]) {
    const strides = reports.slice(1).map((done, index) => done - reports[index]);
    expect(strides.filter(stride => stride < 0 || stride > 0.34)).toEqual([]);
    expect(reports.at(-1)).toBe(1);
  }
});
