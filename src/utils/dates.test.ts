/** @jest-environment <rootDir>/test/zoneEnvironment.js */
import fc from 'fast-check';
import { dayOf, daysBetween, formatAge, formatDay, formatFromToday, isWithin, noonOf, shiftDay } from './calendar';
import { checkDay, dateOrderOf, parseDay, parseTime } from './dateEntry';

const today = '2025-06-15';
const read = (text, order = 'DMY') => parseDay(text, { today, order });

describe.each([
  ['Pacific/Auckland', '2025-01-02'],
  ['America/Los_Angeles', '2025-01-01'],
  ['America/Sao_Paulo', '2025-01-01'],
])('in %s', (zone, localDay) => {
  beforeAll(() => setTimeZone(zone));

  test('today is the local day', () => {
    expect(dayOf(new Date('2025-01-02T01:00:00Z'))).toBe(localDay);
    expect(dayOf(new Date('2025-01-01T13:00:00Z'))).toBe(localDay);
  });

  test('born 1960-03-01 stays so', () => {
    expect(read('1960-03-01').value).toBe('1960-03-01');
    expect(formatDay('1960-03-01')).toBe('1 Mar 1960');
    expect([formatAge('1960-03-01', '2025-02-28'), formatAge('1960-03-01', '2025-03-01')]).toEqual([
      '64 years',
      '65 years',
    ]);
  });

  test('every day survives the picker, the field and arithmetic', () => {
    fc.assert(
      fc.property(fc.nat(45_000), fc.constantFrom('DMY', 'MDY', 'YMD'), (days, order) => {
        const day = shiftDay('1920-01-01', { days });
        expect(daysBetween('1920-01-01', day)).toBe(days);
        expect(dayOf(noonOf(day))).toBe(day);
        expect(read(formatDay(day), order).value).toBe(day);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('1 Jan, 2 Jan and 1 Jul 2025 are spaced 1:180', () => {
    expect([daysBetween('2025-01-01', '2025-01-02'), daysBetween('2025-01-02', '2025-07-01')]).toEqual([1, 180]);
  });

  test('a range includes both ends', () => {
    const days = ['2025-02-28', '2025-03-01', '2025-03-31', '2025-04-01'];
    expect(days.filter(day => isWithin(day, { from: '2025-03-01', to: '2025-03-31' }))).toHaveLength(2);
  });

  test('three months from 30 November is the end of February', () => {
    expect(shiftDay('2024-11-30', { months: 3 })).toBe('2025-02-28');
  });

  test.each([
    ['2024-04-03', 'MDY'],
    ['2024/4/3', 'DMY'],
    ['2024. 4. 3.', 'YMD'],
    ['03/04/2024', 'DMY'],
    ['3.4.2024', 'DMY'],
    [' 3 - 4 - 2024 ', 'DMY'],
    ['4/3/2024', 'MDY'],
    ['3 Apr 2024', 'MDY'],
    ['03-APR-2024', 'YMD'],
    ['April 3rd, 2024', 'DMY'],
    ['Wednesday 3rd of April 2024', 'DMY'],
  ])('%s in %s order is 3 April 2024', (text, order) => {
    expect(read(text, order).value).toBe('2024-04-03');
  });

  test.each([
    ['2025-06-10', '5 days'],
    ['2025-05-15', '1 month'],
    ['2023-06-16', '23 months'],
    ['2023-06-15', '2 years'],
  ])('born %s is %s old', (dob, age) => {
    expect(formatAge(dob, today)).toBe(age);
  });
});

test.each([
  ['3/4/24', 'DMY', /four digits/],
  ['3 Apr 24', 'DMY', /four digits/],
  ['24/4/3', 'YMD', /four digits/],
  ['31/02/2024', 'DMY', /no 31 February/],
  ['29 Feb 2023', 'DMY', /no 29 February 2023/],
  ['13/4/2024', 'MDY', /no month 13/],
  ['3/4/2024', 'YMD', /year first/],
  ['3/4/0224', 'DMY', /Check the year/],
  ['Apr 2024', 'DMY', /day, month and year/],
  ['3 Ju 2024', 'DMY', /day, month and year/],
])('%s in %s order is refused with its cause', (text, order, cause) => {
  expect(read(text, order).reason).toMatch(cause);
});

test('the order of numbers follows the locale', () => {
  expect(['en-GB', 'de-DE', 'en-US', 'ja-JP', 'ar-EG'].map(dateOrderOf)).toEqual(['DMY', 'DMY', 'MDY', 'YMD', 'DMY']);
});

test('a record lies between the birth and today', () => {
  const check = day => checkDay(day, 'Visit date', { dob: '1960-03-01', today });
  expect([check('1960-03-01').ok, check(today).ok]).toEqual([true, true]);
  expect(check('2025-06-16').reason).toBe('Visit date cannot be in the future');
  expect(check('1960-02-29').reason).toMatch(/before the date of birth/);
});

test('a day is placed against today', () => {
  const days = [today, '2025-06-14', '2025-05-04', '2025-12-15'];
  expect(days.map(day => formatFromToday(day, today))).toEqual(['today', '1 day ago', '6 weeks ago', 'in 6 months']);
});

test.each([
  ['14:30', '14:30'],
  ['2.30 PM', '14:30'],
  ['730', '07:30'],
  ['14h30', '14:30'],
  ['12:05 a.m.', '00:05'],
  ['12pm', '12:00'],
  ['24:00', undefined],
  ['7:60', undefined],
  ['14:30 pm', undefined],
  ['soon', undefined],
])('the time %s is %s', (text, time) => {
  expect(parseTime(text).value).toBe(time);
});
