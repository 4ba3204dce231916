import { aMedication, anAcuity, aPatient, aPressure, aProcedure, aVisit } from '../../../../dev/records/builders';
import { openScratchRecords } from '../../../../dev/sqlite/nodeSqlite';
import { describeEvidence, describeTiming } from '../../../utils/research/queryText';
import { savePatient } from '../patients';
import { putRecords } from '../store';
import { saveVisits } from '../visits';
import { explainMatches, findMatches } from './query';
import { listSavedQueries, saveQuery } from './savedQueries';

const TODAY = '2025-02-28';
const PAGE_SIZE = 30;
let db;
beforeEach(async () => (db = await openScratchRecords()));
afterEach(() => db.close());

async function add(name, { visits = [], procedures = [], medications = [], ...details } = {}) {
  const { id: patientId } = await savePatient(db, aPatient({ name, ...details }), true);
  const each = (build, list) => list.map(given => build({ patientId, ...given }));
  await saveVisits(db, each(aVisit, visits));
  await putRecords(db, 'procedure', each(aProcedure, procedures));
  await putRecords(db, 'medication', each(aMedication, medications));
}

const seen = (date, ...measurements) => ({ date, measurements });
const once = (...measurements) => ({ visits: [{ measurements }] });
const joined = (logic, conditions) => ({
  logic,
  conditions: conditions.map(([field, op, value, upper]) => ({ field, op, value, upper })),
});
const runQuery = async query => (await findMatches(db, query, TODAY, PAGE_SIZE)).matches;
const all = async (...conditions) => (await runQuery(joined('AND', conditions))).map(match => match.name);
const reasons = match => match.evidence.map(one => describeEvidence(one, match, TODAY).text);

test('check 9: glaucoma AND IOP > 21 lists only those with a reading above 21, and shows it', async () => {
  const diagnoses = ['Cataract', 'Open-angle GLAUCOMA'];
  const visits = [seen('2024-01-05', aPressure('OS', 21.5)), seen('2024-06-05', aPressure('OS', 14))];
  await add('High', { diagnoses, visits });
  await add('Exactly 21', { diagnoses, ...once(aPressure('OD', 21)) });
  await add('Unmeasured', { diagnoses });
  await add('No glaucoma', once(aPressure('OD', 30)));

  const matches = await runQuery(
    joined('AND', [
      ['diagnosis', 'contains', 'glaucoma'],
      ['iop', 'gt', '21'],
    ]),
  );
  expect(matches.map(reasons)).toEqual([['Open-angle GLAUCOMA', 'Review · 5 Jan 2024']]);
  expect(matches[0].evidence[1].readings).toMatchObject([{ eye: 'OS', value: 21.5, pinhole: false }]);
});

test('under AND, acuity, IOP and date hold at one visit and in one eye; under OR, each stands alone', async () => {
  await add('Both', once(anAcuity('OD', '6/60'), aPressure('OD', 28)));
  await add('Two eyes', once(anAcuity('OD', '6/60'), aPressure('OS', 28)));
  await add('Two visits', {
    visits: [seen('2024-01-01', anAcuity('OD', '6/60')), seen('2024-04-03', aPressure('OD', 28))],
  });
  const conditions = [
    ['va', 'gt', '6/12'],
    ['iop', 'gt', '21'],
  ];

  expect(await all(...conditions)).toEqual(['Both']);
  expect(await all(conditions[0], ['date', 'lt', '2024-02-01'])).toEqual(['Two visits']);
  expect(await all(conditions[1], ['date', 'lt', '2024-02-01'])).toEqual([]);
  expect((await runQuery(joined('OR', conditions))).map(match => match.evidence.length)).toEqual([2, 2, 2]);
});

test('acuity is the reading on the graph’s line, and a missing reading never matches', async () => {
  await add('Corrects', once(anAcuity('OD', '6/60', 'unaided'), anAcuity('OD', '6/6')));
  await add('Pinhole only', once(anAcuity('OD', '6/60', 'pinhole')));
  await add('Counts fingers', once(anAcuity('OD', 'CF'), anAcuity('OD', '6/9', 'pinhole')));

  expect(await all(['va', 'gt', '6/12'])).toEqual(['Counts fingers']);
  expect(await all(['va', 'lt', '70 letters'])).toEqual(['Corrects']);
  expect(await all(['va', 'ne', '20/20'])).toEqual(['Counts fingers']);
  expect(await all(['va', 'between', 'CF', '6/6'])).toEqual(['Corrects', 'Counts fingers']);
  expect(await all(['iop', 'ne', '15'])).toEqual([]);
});

test('with a procedure type the date is the procedure’s, and readings are of that eye, before or after it', async () => {
  const procedures = [{ type: 'Trabeculectomy', eye: 'OS', date: '2024-03-10' }];
  const high = date => seen(date, aPressure('OS', 25));
  await add('After', { procedures, visits: [high('2024-04-21')] });
  await add('Before', { procedures, visits: [high('2024-03-08')] });
  await add('Fellow eye', { procedures, visits: [seen('2024-03-11', aPressure('OD', 25))] });
  await add('Operated in May', {
    procedures: [{ ...procedures[0], date: '2024-05-01' }],
    visits: [high('2024-03-15')],
  });
  await add('That evening', { procedures, visits: [{ ...high('2024-03-10'), type: 'postop' }] });
  await add('That morning', { procedures, visits: [high('2024-03-10')] });

  const march = ['date', 'between', '2024-03-01', '2024-03-31'];
  const matches = await runQuery(joined('AND', [['procedure', 'eq', 'trabeculectomy'], march, ['iop', 'gt', '21']]));
  expect(matches.map(({ evidence: [found] }) => describeTiming(found.visit, found.procedures[0]))).toEqual([
    '6 weeks after Trabeculectomy on 10 Mar 2024',
    '2 days before Trabeculectomy on 10 Mar 2024',
    'Same day, after Trabeculectomy on 10 Mar 2024',
    'Same day, before Trabeculectomy on 10 Mar 2024',
  ]);
});

test('in a course of injections, a reading is timed from the one that it followed', async () => {
  const procedures = ['2024-01-01', '2024-02-01', '2024-02-05'].map(date => ({ date, type: 'Injection' }));
  await add('Spike', { procedures, visits: [seen('2024-02-04', aPressure('OD', 35))] });
  const [{ evidence }] = await runQuery(
    joined('AND', [
      ['procedure', 'contains', 'inj'],
      ['iop', 'gt', '30'],
    ]),
  );
  expect(evidence[0].procedures).toMatchObject([{ date: '2024-02-01' }]);
});

test('a date alone matches a visit or a procedure, with both ends included', async () => {
  await add('28 Feb', { visits: [seen('2023-02-28')] });
  await add('1 Mar', { visits: [seen('2023-03-01')] });
  await add('31 Mar', { procedures: [{ date: '2023-03-31' }] });
  await add('1 Apr', { procedures: [{ date: '2023-04-01' }] });
  expect(await all(['date', 'between', '2023-03-01', '2023-03-31'])).toEqual(['1 Mar', '31 Mar']);
});

test('on a list, ≠ means that none equals', async () => {
  await add('Both', { diagnoses: ['Glaucoma', 'Cataract'], procedures: [{ type: 'SLT' }, { type: 'MIGS' }] });
  await add('Neither');
  await add('Suspect', { diagnoses: ['Glaucoma suspect'], procedures: [{ type: 'MIGS' }] });
  expect(await all(['diagnosis', 'ne', 'glaucoma'])).toEqual(['Neither', 'Suspect']);
  expect(await all(['procedure', 'ne', 'slt'])).toEqual(['Neither', 'Suspect']);
});

test('a drug is found by its generic name or its brand, prescribed or injected', async () => {
  await add('Drops', { medications: [{ name: 'Latanoprost (Xalatan)' }] });
  await add('Combination', { medications: [{ name: 'Latanoprost + timolol (Xalacom)' }] });
  await add('Injected', { procedures: [{ drug: 'Aflibercept (Eylea)' }] });
  expect(await all(['medication', 'eq', 'latanoprost'], ['medication', 'eq', 'XALATAN'])).toEqual(['Drops']);
  expect(await all(['medication', 'contains', 'latanoprost'])).toEqual(['Combination', 'Drops']);
  expect(await all(['medication', 'eq', 'eylea'])).toEqual(['Injected']);
});

test('a drug that was typed by its brand alone, or into the procedure type, is found by its generic name', async () => {
  await add('Brand', { medications: [{ name: 'xalatan 0.005%' }] });
  await add('In the type', { procedures: [{ type: 'Eylea injection' }] });
  expect(await all(['medication', 'eq', 'Latanoprost'])).toEqual(['Brand']);
  expect(await all(['medication', 'eq', 'Aflibercept (Eylea)'])).toEqual(['In the type']);
  expect(await all(['medication', 'ne', 'aflibercept'])).toEqual(['Brand']);
});

test('text ignores case and accents, and is never a pattern or SQL', async () => {
  await add('Accent', { diagnoses: ['Sjögren’s', 'ГЛАУКОМА'], riskFactors: ["50% o'brien_x"] });
  await add('Plain', { riskFactors: ['Smoking'] });
  expect(await all(['diagnosis', 'eq', " SJOGREN'S "], ['diagnosis', 'contains', 'глаук'])).toEqual(['Accent']);
  expect(await all(['risk', 'contains', '%'], ['risk', 'contains', '_'])).toEqual(['Accent']);
  expect(await all(['risk', 'contains', "') OR 1 --"])).toEqual([]);
});

test('age turns on the birthday', async () => {
  await add('Today', { dob: '1960-02-28' });
  await add('Leap day', { dob: '1960-02-29' });
  expect(await all(['age', 'eq', '65'])).toEqual(['Today']);
  expect(await all(['age', 'lt', '65 years'])).toEqual(['Leap day']);
});

test.each([
  [['iop', 'gt', ''], /IOP must be one number/],
  [['iop', 'between', '10'], /IOP must be one number/],
  [['diagnosis', 'contains', ' '], /Enter a word/],
  [['va', 'gt', '0.5'], /Which notation/],
  [['date', 'gt', '03/04/2024'], /year first/],
  [['age', 'contains', '6'], /cannot be compared/],
])('%j is refused, whether run or saved, and never dropped', async (condition, reason) => {
  const query = joined('OR', [['age', 'gt', '1'], condition]);
  await expect(runQuery(query)).rejects.toThrow(reason);
  await expect(saveQuery(db, { id: 'a', name: 'A', ...query })).rejects.toThrow(reason);
});

test('a saved query can be renamed, but not to a blank or to another’s name', async () => {
  const query = joined('AND', [['iop', 'between', '22', '30']]);
  await saveQuery(db, { id: 'a', name: 'Raised', ...query });
  await saveQuery(db, { id: 'b', name: 'Other', ...query });
  await saveQuery(db, { id: 'b', name: ' all  raised ', ...query });
  await expect(saveQuery(db, { id: 'b', name: 'RAISED', ...query })).rejects.toThrow(/has this name/);
  await expect(saveQuery(db, { id: 'b', name: ' ', ...query })).rejects.toThrow(/Enter a name/);
  expect(await listSavedQueries(db)).toEqual([
    { id: 'b', name: 'all raised', ...query },
    { id: 'a', name: 'Raised', ...query },
  ]);
});

describe('pagination', () => {
  const query = joined('AND', [['iop', 'gt', '21']]);
  const getNames = matches => matches.map(match => match.name);

  beforeEach(async () => {
    for (const name of ['Patient D', 'Patient B', 'Patient C', 'Patient A']) {
      await add(name, once(aPressure('OD', 30)));
    }
  });

  test('findMatches returns the first pageSize matches, sorted by name', async () => {
    const { matches } = await findMatches(db, query, TODAY, 2);
    expect(getNames(matches)).toEqual(['Patient A', 'Patient B']);
  });

  test('findMatches returns every matching id, regardless of pageSize', async () => {
    const { ids } = await findMatches(db, query, TODAY, 2);
    expect(ids).toHaveLength(4);
  });

  test('explainMatches returns the next page from the remaining ids', async () => {
    const { ids } = await findMatches(db, query, TODAY, 2);
    const matches = await explainMatches(db, query, TODAY, ids.slice(2));
    expect(getNames(matches)).toEqual(['Patient C', 'Patient D']);
  });
});

test('findMatches preserves patient fields that contain JSON syntax or leading zeros', async () => {
  const name = 'Иван "[1]" \\ 李';
  const expectedFields = { mrn: '007', relation: null, diagnoses: ['{"a": 1}'], riskFactors: ['null'] };
  await add(name, { ...expectedFields, ...once(aPressure('OD', 30)) });
  const matches = await runQuery(joined('AND', [['iop', 'gt', '21']]));
  expect(matches).toMatchObject([{ name, ...expectedFields }]);
});
