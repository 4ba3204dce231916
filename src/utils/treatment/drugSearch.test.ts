import { aMedication } from '../../../dev/records/builders';
import { findOverlap, suggestDrugs } from './drugSearch';

const names = text => suggestDrugs(text).map(drug => drug.name);

test('drugs are found by generic or brand, in any case and word order', () => {
  expect(names('TIM').slice(0, 2)).toEqual(['Timolol', 'Latanoprost + timolol']);
  expect(names(' xala')).toEqual(['Latanoprost (Xalatan)', 'Latanoprost + timolol (Xalacom)']);
  expect(names('timolol/dorzolamide')).toEqual(['Dorzolamide + timolol']);
  expect(['', '%', 'unlisted'].flatMap(names)).toEqual([]);
});

test('a suggestion names a route only where the drug has one', () => {
  expect(['diamox', 'latanoprost', 'prednisolone'].map(text => suggestDrugs(text)[0].route)).toEqual([
    'oral',
    'ocular',
    null,
  ]);
});

test.each([
  [{ name: 'xalatan' }, true],
  [{ eye: 'OU' }, true],
  [{ start: '2019-01-01' }, true],
  [{ eye: 'OS' }, false],
  [{ start: '2022-01-01' }, false],
  [{ start: '2019-01-01', stop: '2020-01-01' }, false],
  [{ name: 'Latanoprost + timolol' }, false],
])('%j overlaps latanoprost in the right eye from 2020 to 2022: %s', (given, overlaps) => {
  const base = { patientId: 'p', name: 'Latanoprost', eye: 'OD' };
  const recorded = aMedication({ ...base, start: '2020-01-01', stop: '2022-01-01' });
  expect(!!findOverlap(aMedication({ ...base, start: '2021-01-01', ...given }), [recorded])).toBe(overlaps);
});
