import fc from 'fast-check';
import { anAcuity, aPressure, aVisit } from '../../../dev/records/builders';
import { PAD_ACUITIES } from '../../data/chartLines';
import { parseAcuity } from '../acuity';
import { spellOutAcuity } from '../acuityDisplay';
import { nextCell, previousReading, withNotation } from './grid';
import { asDraft, blankVisit, visitInput, visitValues } from './visitValues';

const calendar = { today: '2025-06-15', order: 'DMY' };
const habits = { notation: 'decimal', correction: 'corrected', tonometer: null };
const blank = blankVisit({ id: 'v', date: 'today', time: '', type: 'review' }, habits);
const stored = values => visitInput(values, 'p', calendar, () => 'id').measurements;

test('any mix of readings comes back from the form with the same meaning', () => {
  const eye = fc.constantFrom('OD', 'OS');
  const keys = Object.entries(PAD_ACUITIES).flatMap(([notation, texts]) =>
    [...texts, 'cf 1m'].map(text => parseAcuity(text, notation).value),
  );
  const acuity = fc
    .tuple(eye, fc.constantFrom('corrected', 'unaided', 'pinhole'), fc.constantFrom(...keys))
    .map(([side, correction, key]) => ({ ...anAcuity(side, '6/6', correction), ...key }));
  const pressure = fc
    .tuple(eye, fc.nat(800), fc.constantFrom('GAT', 'NCT', null))
    .map(([side, tenths, method]) => aPressure(side, tenths / 10, method));
  const comparable = readings =>
    readings
      .map(({ id, ...rest }) => JSON.stringify(Object.entries({ ...rest, vaText: spellOutAcuity(rest) }).sort()))
      .sort();
  fc.assert(
    fc.property(fc.array(fc.oneof(acuity, pressure), { maxLength: 8 }), measurements => {
      const values = visitValues(aVisit({ patientId: 'p', measurements }), habits);
      expect(comparable(stored(values))).toEqual(comparable(measurements));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a blank cell stores nothing, and 0 is a reading', () => {
  expect(stored({ ...blank, IOP: [{ method: null, OD: ' ', OS: '0' }] })).toMatchObject([{ eye: 'OS', value: 0 }]);
});

test('changing the notation reads a typed number again, but not one from the pad or the record', () => {
  const values = { ...blank, VA: [{ method: 'corrected', OD: '1.0', OS: '1.0' }] };
  expect(stored(withNotation(values, 'logmar', new Set(['VA.0.OS'])))).toMatchObject([
    { eye: 'OD', value: 0, vaText: '1.0 decimal' },
    { eye: 'OS', value: 1, vaText: '1.0' },
  ]);
});

test('the pad moves on past filled cells, and stops after the last', () => {
  const values = { ...blank, VA: [{ method: 'corrected', OD: '', OS: '6/6' }] };
  expect(nextCell(values)).toEqual({ kind: 'VA', row: 0, eye: 'OD' });
  expect(nextCell(values, nextCell(values))).toEqual({ kind: 'IOP', row: 0, eye: 'OD' });
  expect(nextCell(values, { kind: 'IOP', row: 0, eye: 'OS' })).toBeNull();
});

test('the previous value is from the same eye, before the visit, and a pinhole only beside a pinhole', () => {
  const on = (date, reading) => ({ ...reading, date, visitId: date });
  const readings = [
    on('2024-01-01', anAcuity('OD', '6/36', 'unaided')),
    on('2024-01-01', anAcuity('OD', '6/12')),
    on('2024-02-01', anAcuity('OD', '6/9', 'pinhole')),
    on('2024-03-01', anAcuity('OS', '6/60')),
    on('2024-12-01', anAcuity('OD', '6/6')),
  ];
  const beside = method => previousReading(readings, { kind: 'VA', row: 0, eye: 'OD' }, method, '2024-06-01').vaText;
  expect(['corrected', 'unaided', 'pinhole'].map(beside)).toEqual(['6/12', '6/36', '6/9']);
});

test('a draft keeps the day that "today" meant', () => {
  expect(asDraft(blank, calendar).date).toBe('15 Jun 2025');
});
