import fs from 'node:fs';
import { LEAST_KEY_COST } from '../../src/data/archiveLimits';
import { openArchive, type OpenedArchive } from '../../src/services/backup/openArchive';
import { swapIn } from '../../src/services/backup/swapIn';
import { writeArchive } from '../../src/services/backup/writeArchive';
import { deletePatient } from '../../src/services/deletePatient';
import { previews } from '../../src/services/device/previews';
import { saveDrawing } from '../../src/services/drawings/drawings';
import { sweepPreviews } from '../../src/services/drawings/sweep';
import type { Db } from '../../src/services/records/connection';
import { saveDraft } from '../../src/services/records/drafts';
import { savePatient } from '../../src/services/records/patients';
import { deleteRecord } from '../../src/services/records/store';
import { saveProcedure } from '../../src/services/records/treatment/procedures';
import { saveVisit, saveVisits } from '../../src/services/records/visits';
import type { VisitInput } from '../../src/types/records';
import { readContainer } from '../../src/utils/backup/container';
import { nodeTools } from '../backup/nodeArchive';
import { aDrawing, anAcuity, aPatient, aPressure, aProcedure, aVisit } from '../records/builders';
import { openScratchRecords } from '../sqlite/nodeSqlite';
import { randomUUID } from './expoOnNode';
import { fingerprint } from './fingerprint';

// Saves, deletes and restores in the current folder, and prints a line for each step once the app would confirm it.
// Given a number, it kills itself just before it would touch the disk for that time.

const fatalTouch = Number(process.argv[2]);
const print = fs.writeSync.bind(fs, process.stdout.fd);
let touches = 0;

for (const name of ['writeSync', 'fsyncSync', 'ftruncateSync', 'unlinkSync'] as const) {
  const real = fs[name];
  fs[name] = (...args: unknown[]) => {
    if (++touches === fatalTouch) process.kill(process.pid, 'SIGKILL');
    return Reflect.apply(real, fs, args);
  };
}
Object.assign(crypto, { randomUUID });

const tools = { ...nodeTools(previews), newId: randomUUID };

async function backUp(db: Db): Promise<OpenedArchive> {
  // Deriving a key touches no file, and would be most of each run.
  const check = { recipe: { ...LEAST_KEY_COST, salt: '00'.repeat(16) }, proof: '' };
  const key = { cipher: await tools.cipherFor(tools.randomBytes(32)), check };
  return openArchive(readContainer((await writeArchive(db, key, tools)).bytes), key);
}

async function main(): Promise<void> {
  const db = await openScratchRecords('eyefolk.db');
  async function step(kind: 'start' | 'save' | 'delete' | 'restore', work: Promise<unknown>): Promise<void> {
    await work;
    print(`${JSON.stringify({ kind, touches, state: await fingerprint(db, '.') })}\n`);
  }
  const restore = (archive: OpenedArchive): Promise<void> => swapIn(db, archive, tools).then(() => sweepPreviews(db));

  const [ada, bo] = [aPatient(), aPatient()];
  const visitOf = (patientId: string): VisitInput =>
    aVisit({ patientId, plan: 'Fictional. '.repeat(50), measurements: [anAcuity('OD', '6/12'), aPressure('OS', 24)] });
  const visit = visitOf(ada.id);
  const draft = { patientId: ada.id, visitId: null };
  const strokes = [{ color: '#DC2626', width: 6, points: [[1, 2] as [number, number]] }];
  const drawing = aDrawing({ patientId: ada.id, visitId: visit.id, strokes });
  const history = Array.from({ length: 100 }, (_, index) => visitOf(index % 2 ? ada.id : bo.id));

  await step('start', sweepPreviews(db));
  await step('save', savePatient(db, ada, true));
  await step('save', saveDraft(db, draft, { plan: 'Half typed' }));
  await step('save', saveVisit(db, visit, draft));
  await step('save', saveProcedure(db, aProcedure({ patientId: ada.id, preVisitId: visit.id })));
  await step('save', saveDrawing(db, drawing, Uint8Array.of(1)));
  const small = await backUp(db);
  await step('save', saveDrawing(db, { ...drawing, eye: 'OS' }, Uint8Array.of(2)));
  await step('save', saveVisit(db, { ...visitOf(ada.id), id: visit.id }));
  await step('save', savePatient(db, bo, true));
  await step('save', saveVisits(db, history));
  const large = await backUp(db);
  await step('delete', deleteRecord(db, 'visit', visit.id));
  await step('delete', deletePatient(db, ada.id));
  await step('restore', restore(small));
  await step('restore', restore(large));
}

void main();
