import { describeWait, locksOnReturn, parsePin, plainRecoveryCode, recoveryCodeFrom, waitAfter } from './pinRules';

test('a PIN is 4 to 12 digits, from any keypad', () => {
  expect(['0042', ' ٠٠٤٢ '].map(text => parsePin(text).value)).toEqual(['0042', '0042']);
  expect(['', '123', '12.4', 'abcd', '1'.repeat(13)].filter(text => parsePin(text).ok)).toEqual([]);
});

test('waits start at the fifth miss and grow to 15 minutes', () => {
  expect([0, 4, 5, 6, 7, 8, 9, 500].map(misses => waitAfter(misses) / 1000)).toEqual([
    0, 0, 30, 60, 120, 300, 900, 900,
  ]);
  expect(describeWait(400)).toMatch(/in 1 second\.$/);
  expect(describeWait(61_000)).toMatch(/in 2 minutes\.$/);
});

test.each([
  ['just under five minutes', 299, 299, false],
  ['five minutes', 300, 300, true],
  ['an hour asleep', 3600, 20, true],
  ['a short sleep', 200, 20, false],
  ['ten minutes with the clock set back nine', 60, 600, true],
  ['a clock set back to before leaving', -3600, 30, true],
  ['a correction from the network', 29, 30, false],
])('returning after %s', (_name, wallSeconds, steadySeconds, locks) => {
  const returned = { wallMs: wallSeconds * 1000, steadyMs: steadySeconds * 1000 };
  expect(locksOnReturn({ wallMs: 0, steadyMs: 0 }, returned)).toBe(locks);
});

test('forgiving a misread letter merges no two symbols of a code', () => {
  const everySymbol = recoveryCodeFrom(Uint8Array.from({ length: 32 }, (_, index) => index));
  expect(new Set(plainRecoveryCode(everySymbol)).size).toBe(32);
  expect(plainRecoveryCode('oIl2 – abcd')).toBe(plainRecoveryCode('0112-ABCD'));
});
