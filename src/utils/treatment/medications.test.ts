import { aMedication } from '../../../dev/records/builders';
import { describePeriod, describeRegimen, splitMedications, statusOf } from './medications';

const TODAY = '2024-04-03';
const drug = given => aMedication({ patientId: 'p', name: 'Timolol', ...given });

test.each([
  ['2024-01-01', null, 'current', 'Since 1 Jan 2024'],
  [TODAY, null, 'current', 'Since 3 Apr 2024'],
  ['2024-01-01', '2024-04-04', 'current', 'Since 1 Jan 2024, stops 4 Apr 2024'],
  ['2024-01-01', TODAY, 'past', '1 Jan 2024 to 3 Apr 2024'],
  [TODAY, TODAY, 'past', '3 Apr 2024 only'],
  ['2024-04-04', null, 'upcoming', 'Starts 4 Apr 2024'],
  ['2024-04-04', '2024-05-02', 'upcoming', 'Starts 4 Apr 2024, stops 2 May 2024'],
])('from %s to %s is %s', (start, stop, status, words) => {
  expect(statusOf({ start, stop }, TODAY)).toBe(status);
  expect(describePeriod({ start, stop }, TODAY)).toBe(words);
});

test('current medicines come in order of their start, and past ones by their stop', () => {
  const [second, first, stoppedEarly, stoppedToday, planned] = [
    drug({ start: '2023-01-01' }),
    drug({ start: '2020-01-01' }),
    drug({ start: '2022-01-01', stop: '2022-02-01' }),
    drug({ start: '2019-01-01', stop: TODAY }),
    drug({ start: '2025-01-01' }),
  ];
  expect(splitMedications([second, first, stoppedEarly, stoppedToday, planned], TODAY)).toEqual({
    current: [first, second],
    upcoming: [planned],
    past: [stoppedToday, stoppedEarly],
  });
});

test('a regimen names the eye or the mouth, and leaves out blanks', () => {
  expect(describeRegimen(drug({ eye: 'OS', dose: '1 drop', frequency: 'At night' }))).toBe(
    'Left eye · 1 drop · At night',
  );
  expect(describeRegimen(drug({ route: 'oral', eye: 'none', dose: '250 mg' }))).toBe('By mouth · 250 mg');
});
