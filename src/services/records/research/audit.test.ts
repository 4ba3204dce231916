import { anAcuity, aPatient, aPressure, aProcedure, aVisit } from '../../../../dev/records/builders';
import { openScratchRecords } from '../../../../dev/sqlite/nodeSqlite';
import { auditReport } from '../../../utils/research/auditReport';
import { auditCaveats, auditFigures, formatRate, missingLinks } from '../../../utils/research/auditText';
import { savePatient } from '../patients';
import { putRecords } from '../store';
import { saveVisit } from '../visits';
import { listAuditCases, listProcedureTypes, summariseAudit } from './audit';

const MARCH = { from: '2023-03-01', to: '2023-03-31', type: null };
const patient = aPatient({ name: 'Ada Example', mrn: 'A-1042' });
let db;
beforeEach(async () => savePatient((db = await openScratchRecords()), patient, true));
afterEach(() => db.close());

async function link(date, measurements, type = 'review') {
  if (!measurements) return null;
  const visit = aVisit({ patientId: patient.id, date, type, measurements });
  await saveVisit(db, visit);
  return visit.id;
}

async function operate({ pre, post, postType, ...given } = {}) {
  const links = { preVisitId: await link('2023-01-01', pre), postVisitId: await link('2023-06-01', post, postType) };
  await putRecords(db, 'procedure', [aProcedure({ patientId: patient.id, date: '2023-03-15', ...links, ...given })]);
}

const figures = async (filter = MARCH) => auditFigures(await summariseAudit(db, filter));

test('check 8: four procedures in March, one with a complication, give 4 and 25%', async () => {
  await operate({ complications: ['Posterior capsule rupture', 'Vitreous loss'] });
  for (const date of ['2023-03-02', '2023-03-09', '2023-03-20', '2023-04-05']) await operate({ date });
  expect(await figures()).toMatchObject({ count: { value: '4' }, rate: { value: '25%' } });
});

test('a period includes both ends, and a type ignores case', async () => {
  for (const date of ['2023-02-28', '2023-03-01', '2023-03-31', '2023-04-01']) await operate({ date, type: 'SLT' });
  await operate({ type: 'MIGS' });
  expect((await figures({ ...MARCH, type: 'slt' })).count.value).toBe('2');
  expect(await listProcedureTypes(db)).toEqual([
    { type: 'MIGS', since: '2023-03-15' },
    { type: 'SLT', since: '2023-02-28' },
  ]);
});

test('6/60 to 6/6 is −1.00, from the operated eye’s best acuity without a pinhole and its mean IOP', async () => {
  await operate({
    pre: [
      anAcuity('OD', '6/60'),
      anAcuity('OD', '6/9', 'pinhole'),
      anAcuity('OS', '6/6'),
      aPressure('OD', 24),
      aPressure('OD', 27),
    ],
    post: [anAcuity('OD', '6/18', 'unaided'), anAcuity('OD', '6/6'), aPressure('OD', 16), aPressure('OS', 40)],
  });
  await operate({ pre: [aPressure('OD', 0)], post: [aPressure('OD', 0.5), anAcuity('OD', '6/6')] });
  expect(await figures()).toMatchObject({
    acuity: { value: '−1.00', note: 'logMAR, better · n = 1' },
    pressure: { value: '−4.5', note: 'mmHg · n = 2' },
  });
});

test('no usable case gives a dash, never 0, and cases that lack a link are marked', async () => {
  expect((await figures()).rate.value).toBe('—');
  await operate({ pre: [aPressure('OD', 30)], post: [aPressure('OD', 12)], postType: 'home' });
  await operate({ pre: [anAcuity('OD', '6/60')] });
  await operate();
  expect(await figures()).toMatchObject({ acuity: { value: '—', note: 'n = 0' }, pressure: { value: '—' } });
  expect((await listAuditCases(db, MARCH, 0, 9)).map(missingLinks)).toEqual([
    'No pre-op or post-op link',
    'No post-op link',
    null,
  ]);
});

test('it says how many cases have CF, HM, LP or NLP, and how many compare unaided with corrected', async () => {
  await operate({ pre: [anAcuity('OD', 'CF')], post: [anAcuity('OD', 'NLP')] });
  await operate({ pre: [anAcuity('OD', '1.9', 'unaided')], post: [anAcuity('OD', '1.8')] });
  const summary = await summariseAudit(db, MARCH);
  expect(auditFigures(summary).acuity).toMatchObject({ value: '+0.50', note: 'logMAR, worse · n = 2' });
  expect(auditCaveats(summary).join()).toContain('1 case has CF, HM, LP or NLP, and 1 compares unaided with corrected');
});

test('"None" and "nil" are not complications, and each real one is counted however it was typed', async () => {
  await operate({ complications: ['None'], role: 'primary' });
  await operate({ complications: [' NIL '], role: 'primary' });
  await operate({ complications: ['posterior capsule RUPTURE', 'Posterior capsule rupture'], role: 'supervised' });
  await operate({ complications: ['Vitreous loss', 'Posterior capsule rupture'] });
  expect(await summariseAudit(db, MARCH)).toMatchObject({
    complicated: 2,
    complications: [
      { name: 'Posterior capsule rupture', count: 2 },
      { name: 'Vitreous loss', count: 1 },
    ],
    roles: [
      { name: 'Primary', count: 2 },
      { name: 'Not stated', count: 1 },
      { name: 'Supervised', count: 1 },
    ],
  });
});

test.each([
  [0, 5, '0%'],
  [1, 3, '33.3%'],
  [1, 24186, '0.0041%'],
  [9999, 10000, '99.99%'],
  [4, 4, '100%'],
])('%i of %i is %s', (part, whole, text) => expect(formatRate(part, whole)).toBe(text));

test('the report names no one unless asked, and says when it lists only some cases', async () => {
  await operate();
  await operate({ outcome: 'Ada was pleased' });
  const audit = {
    filter: MARCH,
    summary: await summariseAudit(db, MARCH),
    cases: await listAuditCases(db, MARCH, 0, 1),
  };
  const text = identify => JSON.stringify(auditReport(audit, { identify, unit: 'metric', today: '2024-01-01' }));
  expect(text(false)).not.toMatch(/Ada|1960|A-1042/);
  expect(text(false)).toContain('The latest 1 of 2 cases');
  expect(text(true)).toMatch(/Ada Example.*born 1 Mar 1960 · ID A-1042/);
});
