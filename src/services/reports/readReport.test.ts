import { aMedication, anAcuity, aPatient, aPressure, aVisit } from '../../../dev/records/builders';
import { openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { MARKUP, saveGlaucomaPatient, saveInjectedPatient } from '../../../test/reportSamples';
import { paperFor } from '../../utils/reports/paper';
import { savePatient } from '../records/patients';
import { putRecords } from '../records/store';
import { saveVisits } from '../records/visits';
import { readReport } from './readReport';
import { reportHtml } from './reportHtml';

let db;
beforeEach(async () => (db = await openScratchRecords()));

const read = (wanted, unit = 'metric') => readReport(db, { kind: 'summary', ...wanted }, unit, '2024-01-10');
const blockOf = (report, title) => report.blocks.find(block => block.title === title);
const valueText = ({ text, note, amber }) => [text, note && `(${note})`, amber && 'amber'].filter(Boolean).join(' ');
const rowsOf = (report, title) =>
  blockOf(report, title).rows.map(row => row.map(cell => (cell.map ? cell.map(valueText).join(', ') : cell)));
const factsOf = report =>
  Object.fromEntries(report.blocks.flatMap(block => block.facts ?? []).map(({ label, text }) => [label, text]));
const someone = async () => ({ patientId: (await savePatient(db, aPatient(), true)).id });

describe('the summary', () => {
  test('has its parts in the order that a doctor reads them', async () => {
    const report = await read(await saveGlaucomaPatient(db));
    expect(report.details).toBe('Born 3 Apr 1952 · 71 years · Female · ID A-1042');
    expect(report.blocks.flatMap(block => block.title ?? block.facts.map(fact => fact.label))).toEqual([
      ...['Allergies', 'Conditions', 'Risk factors', 'Current medicines', 'Past medicines'],
      ...['Visual acuity', 'Eye pressure (IOP)', 'Latest acuity', 'Latest IOP in clinic', 'Latest IOP at home'],
      ...['Highest IOP, target', 'Procedures', 'Family history'],
    ]);
    expect(rowsOf(report, 'Past medicines')).toEqual([
      [`Timolol (Stopped by ${MARKUP})`, 'Both eyes', '1 drop · Twice a day', '14 Aug 2020 to 14 Feb 2021'],
    ]);
    expect(report.footer).toContain('entered by the user');
  });

  test('keeps each value under its own eye, and home apart from clinic', async () => {
    const report = await read(await saveGlaucomaPatient(db));
    expect(blockOf(report, 'Latest acuity').columns.map(({ label }) => label)).toEqual(['', 'Right eye', 'Left eye']);
    expect(rowsOf(report, 'Latest acuity')[0]).toEqual(['14 Aug 2023', '6/6 (Corrected)', '6/60 (Corrected)']);
    expect(rowsOf(report, 'Latest IOP in clinic')).toHaveLength(5);
    expect(rowsOf(report, 'Latest IOP in clinic')[0]).toEqual(['14 Aug 2023', '12 mmHg (GAT)', '28 mmHg (GAT)']);
    expect(rowsOf(report, 'Latest IOP at home')[0]).toEqual(['16 Dec 2023, 08:30', '21 mmHg', 'Not measured']);
    expect(rowsOf(report, 'Highest IOP, target')).toEqual([
      ['Highest in clinic', '32 mmHg (14 Feb 2020) amber', '30 mmHg (14 Feb 2020)'],
      ['Highest at home', '34 mmHg (12 Dec 2023) amber', 'Not measured'],
      ['Target', '16 mmHg (3 Apr 2021)', 'Not recorded'],
    ]);
  });

  test('sums up injections per eye without hiding a complication, and gives each eye five readings', async () => {
    const report = await read(await saveInjectedPatient(db));
    expect(rowsOf(report, 'Procedures').map(row => row.join(' | '))).toEqual([
      'Intravitreal injections (Aflibercept × 27 (latest), Ranibizumab × 10) | Right eye | 37 injections, last 2 years ago | 6 Jan 2020 to 24 May 2021',
      'Intravitreal injections (Aflibercept × 26 (latest), Ranibizumab × 10) | Left eye | 36 injections, last 2 years ago | 13 Jan 2020 to 17 May 2021',
      'Intravitreal injection: Ranibizumab (counted above) | Left eye | Complications: Endophthalmitis | 10 Feb 2020',
    ]);
    const rows = rowsOf(report, 'Latest acuity');
    for (const column of [1, 2]) expect(rows.filter(row => /\d\d letters/.test(row[column]))).toHaveLength(5);
  });

  test('says what is not recorded, and never that there is none', async () => {
    const report = await read(await someone());
    const blank = 'Not recorded';
    expect(factsOf(report)).toEqual({ Allergies: blank, Conditions: blank, 'Family history': blank });
    expect(blockOf(report, 'Current medicines').note).toBe('None recorded');
    expect(reportHtml(report, paperFor(null)).match(/No readings yet/g)).toHaveLength(2);
  });

  test('names the logMAR scale, keeps a pressure of 0, and does not call a future medicine current', async () => {
    const person = await someone();
    const measurements = [anAcuity('OD', '0.5', 'unaided'), anAcuity('OS', 'CF'), aPressure('OS', 0)];
    await saveVisits(db, [aVisit({ ...person, date: '2024-01-02', measurements })]);
    await putRecords(db, 'medication', [aMedication({ ...person, name: 'Atropine', start: '2024-02-01' })]);
    const report = await read(person, 'logmar');
    expect(rowsOf(report, 'Latest acuity')).toEqual([['2 Jan 2024', '0.50 (logMAR · Unaided)', 'CF (Corrected)']]);
    expect(rowsOf(report, 'Latest IOP in clinic')).toEqual([['2 Jan 2024', 'Not measured', '0 mmHg']]);
    expect(rowsOf(report, 'Current medicines')).toEqual([]);
    expect(rowsOf(report, 'Medicines not yet started')).toEqual([['Atropine', 'Both eyes', '', 'Starts 1 Feb 2024']]);
  });
});

test('a visit report has everything from that visit, with its notes and drawings', async () => {
  const { patientId, visitId } = await saveGlaucomaPatient(db);
  const report = await read({ patientId, kind: 'visit', recordId: visitId });
  expect(rowsOf(report, '14 Aug 2023 · Review')).toEqual([
    ['Visual acuity', '6/6 (Corrected)', '6/60 (Corrected)'],
    ['Eye pressure (IOP)', '12 mmHg (GAT)', '28 mmHg (GAT)'],
  ]);
  expect(factsOf(report)).toMatchObject({
    Allergies: 'Penicillin',
    Symptoms: 'Glare (left eye, severity 4 of 10)',
    Fundus: 'Cup to disc 0.7',
    '14 Aug 2023': 'Investigation: RNFL 71 microns',
  });
  expect(reportHtml(report, paperFor(null))).toContain('d="M300,400L300,400 340,360 380,320" stroke="#DC2626"');
});

test("a procedure report has the operated eye's values before and after", async () => {
  const { patientId, procedureId } = await saveGlaucomaPatient(db);
  expect(factsOf(await read({ patientId, kind: 'procedure', recordId: procedureId }))).toMatchObject({
    Eye: 'Right eye',
    Complications: 'Corneal oedema',
    'Pre-op': '6/24, 24 mmHg · 14 Feb 2022, 15 weeks before',
    'Post-op': '6/7.5, 18 mmHg · 14 Aug 2022, 10 weeks after',
  });
});

test("a record never prints under someone else's name", async () => {
  const { visitId, procedureId } = await saveGlaucomaPatient(db);
  const other = await someone();
  await expect(read({ ...other, kind: 'visit', recordId: visitId })).rejects.toThrow('no longer in the record');
  await expect(read({ ...other, kind: 'procedure', recordId: procedureId })).rejects.toThrow('no longer in the record');
});

test('text in any part of a report stays text', () => {
  const text = '"</style><i>';
  const heading = { title: text, note: text };
  const blocks = [
    { ...heading, kind: 'facts', facts: [{ label: text, text }] },
    { ...heading, kind: 'figures', figures: [{ value: text, label: text, note: text }] },
    { ...heading, kind: 'table', columns: [{ label: '' }, { label: text }], rows: [[text, [{ text, note: text }]]] },
    {
      kind: 'drawings',
      drawings: [{ template: 'blank', eye: 'OD', strokes: [{ color: text, width: 1, points: [] }] }],
    },
  ];
  const html = reportHtml({ title: text, subject: text, details: text, footer: text, blocks }, paperFor(null));
  expect(html).not.toContain('<i>');
  expect(html.match(/<\/style>/g)).toHaveLength(1);
});
