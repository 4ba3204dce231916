import fc from 'fast-check';
import { aMedication, anAcuity, aPatient, aPressure, aProcedure, aVisit } from '../../../../dev/records/builders';
import { openScratchRecords } from '../../../../dev/sqlite/nodeSqlite';
import { OPERATOR_NAMES } from '../../../data/queryFields';
import { EYES, QUERY_FIELDS, SURGEON_ROLES } from '../../../types/records';
import { lowVisionGrade } from '../../../utils/acuityDisplay';
import { ageInYears } from '../../../utils/calendar';
import { mean } from '../../../utils/numbers';
import { bestAcuity, meanPressure, readingsOf } from '../../../utils/readings';
import { fold, sameText } from '../../../utils/text';
import { savePatient } from '../patients';
import { putRecords } from '../store';
import { saveVisits } from '../visits';
import { listAuditCases, summariseAudit } from './audit';
import { explainMatches, findMatches } from './query';

// The SQL against plain loops over the same fictional records. Values come from short lists, so that they collide.

const TODAY = '2025-03-01';
const CLINICS = [1, 2, 3, 4, 5];
const RUNS_PER_CLINIC = 300;

const one = (...values) => fc.constantFrom(...values);
const some = (item, maxLength) => fc.array(item, { maxLength });
const day = one('2024-02-28', '2024-02-29', '2024-03-01', '2024-03-31', '2024-04-01');
const eye = one(...EYES);
const acuity = one('6/4', '6/6', '6/12', '20/40', '6/60', '1.9 logMAR', 'CF', 'NLP');
const pressure = one(0, 7.5, 21, 21.1, 34);
const word = one('Glaucoma', 'GLAUCOMA', 'Glaucoma suspect', 'Œdème', 'oedeme', '5%_');
const operation = one('SLT', 'slt', 'SLT repeat', 'Phaco');
const reading = fc.oneof(
  fc.tuple(eye, acuity, one('corrected', 'unaided', 'pinhole')).map(given => anAcuity(...given)),
  fc.tuple(eye, pressure).map(given => aPressure(...given)),
);

const person = fc
  .record({
    name: one('Ann', 'Bo', 'Émile'),
    dob: one('1960-02-29', '1960-03-01', '1960-03-02', '2023-12-31'),
    diagnoses: some(word, 3),
    riskFactors: some(word, 2),
    medications: some(fc.record({ name: word }), 2),
    visits: some(fc.record({ date: day, type: one('review', 'postop'), measurements: some(reading, 9) }), 5),
    homeReadings: some(fc.tuple(day, eye, pressure), 1),
    procedures: some(
      fc.record({
        date: day,
        eye,
        type: operation,
        drug: one('', '', '5%_'),
        role: one(null, ...SURGEON_ROLES),
        complications: some(one('None', 'nil', 'Hyphaema', 'HYPHAEMA', 'Wound leak'), 2),
        picks: fc.tuple(fc.nat(2), fc.nat(1)),
      }),
      4,
    ),
  })
  .map(({ visits: given, homeReadings, procedures, medications, ...details }) => {
    const patient = aPatient(details);
    const patientId = patient.id;
    const clinic = given.map(visit => aVisit({ patientId, ...visit }));
    const home = homeReadings.map(([date, side, mmHg]) =>
      aVisit({ patientId, date, type: 'home', time: '08:00', measurements: [aPressure(side, mmHg)] }),
    );
    return {
      ...patient,
      visits: [...clinic, ...home],
      medications: medications.map(medication => aMedication({ patientId, ...medication })),
      procedures: procedures.map(({ picks, ...procedure }) => {
        const pre = clinic.filter(visit => visit.date <= procedure.date)[picks[0]];
        const post = clinic.filter(visit => visit.date >= procedure.date && visit !== pre)[picks[1]];
        return aProcedure({ patientId, ...procedure, preVisitId: pre?.id ?? null, postVisitId: post?.id ?? null });
      }),
    };
  });

const OPERANDS = { age: one('1', '64', '65'), iop: pressure.map(String), va: acuity, date: day, procedure: operation };
const condition = one(...QUERY_FIELDS, 'va', 'iop', 'date', 'procedure').chain(field => {
  const value = OPERANDS[field] ?? word;
  return fc.record({ field: one(field), op: one(...Object.keys(OPERATOR_NAMES[field])), value, upper: value });
});
const query = fc.record({
  logic: one('AND', 'AND', 'OR'),
  conditions: fc.array(condition, { minLength: 1, maxLength: 4 }),
});

function passes(actual, { field, op, value, upper }) {
  const read = { va: text => anAcuity('OD', text).value, age: Number, iop: Number }[field] ?? fold;
  const [have, a, b] = [typeof actual === 'string' ? fold(actual) : actual, read(value), read(upper)];
  if (op === 'contains') return have.includes(a);
  if (op === 'between') return (a <= have && have <= b) || (b <= have && have <= a);
  return { eq: have === a, ne: have !== a, lt: have < a, gt: have > a }[op];
}

function matchesAll({ dob, diagnoses, riskFactors, medications, procedures, visits }, conditions) {
  const on = field => conditions.filter(test => test.field === field);
  const fits = (field, actual) => on(field).every(test => passes(actual, test));
  const hasIn = (field, entries) =>
    on(field).every(test => entries[test.op === 'ne' ? 'every' : 'some'](entry => passes(entry, test)));
  const drugs = [...medications.map(({ name }) => name), ...procedures.map(({ drug }) => drug)];
  const types = procedures.map(({ type }) => type);
  if (!fits('age', ageInYears(dob, TODAY)) || !hasIn('diagnosis', diagnoses) || !hasIn('risk', riskFactors))
    return false;
  if (!hasIn('medication', drugs) || !hasIn('procedure', types)) return false;

  const wanted = on('procedure').filter(test => test.op !== 'ne');
  const operated = eyes =>
    wanted.every(test =>
      procedures.some(done => eyes.includes(done.eye) && passes(done.type, test) && fits('date', done.date)),
    );
  if (!on('va').length && !on('iop').length) {
    if (wanted.length) return operated(EYES);
    return !on('date').length || [...visits, ...procedures].some(({ date }) => fits('date', date));
  }
  const anyFits = (field, readings) => !on(field).length || readings.some(found => found && fits(field, found.value));
  return visits.some(({ date, measurements }) =>
    EYES.some(
      side =>
        (wanted.length ? operated([side]) : fits('date', date)) &&
        anyFits('va', [bestAcuity(measurements, side)]) &&
        anyFits('iop', readingsOf(measurements, side, 'IOP')),
    ),
  );
}

function casesIn(people, { from, to, type }) {
  return people.flatMap(({ procedures, visits }) =>
    procedures
      .filter(done => from <= done.date && done.date <= to && (type === null || sameText(type, done.type)))
      .map(done => {
        const linked = [done.preVisitId, done.postVisitId].map(
          id => visits.find(visit => visit.id === id)?.measurements ?? [],
        );
        return {
          ...done,
          acuities: linked.map(all => bestAcuity(all, done.eye)),
          pressures: linked.map(all => meanPressure(all, done.eye)),
        };
      }),
  );
}

const near = value => (value === null ? null : expect.closeTo(value, 9));
const change = pairs => ({ n: pairs.length, mean: near(mean(pairs.map(([pre, post]) => post - pre))) });
const counts = names => names.reduce((sum, name) => ({ ...sum, [name]: (sum[name] ?? 0) + 1 }), {});
const byName = tallies => Object.fromEntries(tallies.map(({ name, count }) => [fold(name), count]));
const byId = (list, show) => Object.fromEntries(list.map(item => [item.id, show(item)]));

describe.each(CLINICS)('clinic %i', seed => {
  const people = fc.sample(person, { seed, numRuns: 40, unbiased: true });
  const runs = { seed, numRuns: RUNS_PER_CLINIC, unbiased: true };
  let db;
  beforeAll(async () => {
    db = await openScratchRecords();
    for (const { visits, procedures, medications, ...patient } of people) {
      await savePatient(db, patient, true);
      await saveVisits(db, visits);
      await putRecords(db, 'procedure', procedures);
      await putRecords(db, 'medication', medications);
    }
  });
  afterAll(() => db.close());

  test('queries find the same patients, each with a reason', async () => {
    let selective = 0;
    const property = fc.asyncProperty(query, async generatedQuery => {
      const groups =
        generatedQuery.logic === 'AND' ? [generatedQuery.conditions] : generatedQuery.conditions.map(test => [test]);
      const expected = people.filter(patient => groups.some(group => matchesAll(patient, group)));
      const { ids, matches } = await findMatches(db, generatedQuery, TODAY, people.length);
      expect([...ids].sort()).toEqual(expected.map(({ id }) => id).sort());
      const explained = matches.filter(match => match.evidence.length);
      expect(explained.map(({ id }) => id)).toEqual(ids);
      if (ids.length && ids.length < people.length) selective++;
    });
    await fc.assert(property, runs);
    expect(selective).toBeGreaterThan(RUNS_PER_CLINIC / 2);
  });

  test('explainMatches returns the same evidence as findMatches', async () => {
    const property = fc.asyncProperty(query, async generatedQuery => {
      const { ids, matches: expectedMatches } = await findMatches(db, generatedQuery, TODAY, people.length);
      expect(await explainMatches(db, generatedQuery, TODAY, ids)).toEqual(expectedMatches);
    });
    await fc.assert(property, { ...runs, numRuns: 25 });
  });

  test('audits give the same figures and cases', async () => {
    let measured = 0;
    const filters = fc.tuple(day, day, fc.option(operation, { freq: 2 }));
    const property = fc.asyncProperty(filters, async ([a, b, type]) => {
      const filter = { from: a < b ? a : b, to: a < b ? b : a, type };
      const cases = casesIn(people, filter);
      const harms = cases.map(done =>
        [...new Set(done.complications.map(fold))].filter(name => !/^(none|nil)$/.test(name)),
      );
      const acuities = cases.map(done => done.acuities).filter(pair => !pair.includes(null));
      const { complications, roles, ...figures } = await summariseAudit(db, filter);
      expect(figures).toEqual({
        count: cases.length,
        complicated: harms.filter(list => list.length).length,
        unlinked: cases.filter(done => !done.preVisitId || !done.postVisitId).length,
        acuity: {
          ...change(acuities.map(pair => pair.map(({ value }) => value))),
          lowVision: acuities.filter(pair => pair.some(lowVisionGrade)).length,
          mixed: acuities.filter(([pre, post]) => pre.corrected !== post.corrected).length,
        },
        pressure: change(cases.map(done => done.pressures).filter(pair => !pair.includes(null))),
      });
      expect(byName(complications)).toEqual(counts(harms.flat()));
      expect(byName(roles)).toEqual(counts(cases.map(done => done.role ?? 'not stated')));

      const listed = [...(await listAuditCases(db, filter, 0, 5)), ...(await listAuditCases(db, filter, 5, 999))];
      expect(byId(listed, ({ pre, post }) => [pre.acuity?.id, post.acuity?.id, pre.pressure, post.pressure])).toEqual(
        byId(cases, done => [...done.acuities.map(found => found?.id), ...done.pressures.map(near)]),
      );
      if (figures.acuity.n && figures.pressure.n) measured++;
    });
    await fc.assert(property, runs);
    expect(measured).toBeGreaterThan(RUNS_PER_CLINIC / 5);
  });
});
