import { anAcuity, aPressure } from '../../../dev/records/builders';
import { describeChange } from './change';
import { latestValues, trendOf } from './latest';

const visit = (date, readings, time = null) =>
  readings.map(reading => ({ ...reading, visitId: date + time, date, time, home: !!time }));

function changeBetween(before, after, series) {
  const { latest, previous } = trendOf([...visit('2024-04-03', before), ...visit('2024-09-01', after)], 'OD', series);
  return describeChange(latest, previous);
}

test.each([
  ['6/12', '6/7.5', '2 lines better than 3 Apr 2024'],
  ['6/6', '6/60', '10 lines worse than 3 Apr 2024'],
  ['6/12', '6/9', 'About 1 line better than 3 Apr 2024'],
  ['6/9', '6/9-2', '2 letters worse than 3 Apr 2024'],
  ['6/12', '20/40', 'Same as 3 Apr 2024'],
  ['CF', '6/60', 'Better than 3 Apr 2024'],
  ['CF', 'HM', 'Worse than 3 Apr 2024'],
])('%s then %s is "%s"', (before, after, words) => {
  expect(changeBetween([anAcuity('OD', before)], [anAcuity('OD', after)], 'acuity')).toBe(words);
});

test('corrected then unaided is not put into words', () => {
  expect(changeBetween([anAcuity('OD', '6/6')], [anAcuity('OD', '6/60', 'unaided')], 'acuity')).toBeNull();
});

test('unaided is compared with unaided, and a pinhole or the other eye with neither', () => {
  const before = [anAcuity('OD', '6/6'), anAcuity('OD', '6/60', 'unaided')];
  const after = [anAcuity('OD', '6/60', 'unaided'), anAcuity('OD', '6/9', 'pinhole'), anAcuity('OS', '6/5')];
  expect(changeBetween(before, after, 'acuity')).toBe('Same as 3 Apr 2024');
});

test('pressure compares the means of visits, on the same tonometer', () => {
  const before = [aPressure('OD', 24, 'GAT')];
  const twice = [aPressure('OD', 16, 'GAT'), aPressure('OD', 17, 'GAT')];
  expect(changeBetween(before, twice, 'clinic')).toBe('7.5 mmHg lower than 3 Apr 2024');
  expect(changeBetween(before, [aPressure('OD', 16, 'NCT')], 'clinic')).toBeNull();
});

test('a later home reading is the latest pressure, but is not compared with the clinic', () => {
  const readings = [
    ...visit('2024-04-03', [aPressure('OD', 24)]),
    ...visit('2024-04-04', [aPressure('OD', 0)], '08:00'),
  ];
  expect(latestValues(readings, 'OD')).toMatchObject([{ value: 0, home: true }]);
  expect(trendOf(readings, 'OD', 'home').previous).toBeUndefined();
  expect(latestValues(readings, 'OS')).toEqual([]);
});

test('a home reading on the day of a clinic visit is the latest', () => {
  const readings = [
    ...visit('2024-04-03', [aPressure('OD', 18)]),
    ...visit('2024-04-03', [aPressure('OD', 34)], '21:00'),
  ];
  expect(latestValues(readings, 'OD')).toMatchObject([{ value: 34 }]);
});
