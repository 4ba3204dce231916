import fc from 'fast-check';
import { PAD_ACUITIES } from '../data/chartLines';
import { NOTATIONS } from '../types/records';
import { parseAcuity } from './acuity';
import { describeAcuity, formatAcuity, lowVisionGrade, spellOutAcuity } from './acuityDisplay';
import { valueOf } from './parsed';

const read = (text, notation = 'metric') => valueOf(parseAcuity(text, notation));

test.each([
  ['6/12', 0.3],
  ['20/40', 0.3],
  [' 6 / 12 ', 0.3],
  ['６／１２', 0.3],
  ['٦/١٢', 0.3],
  ['6\\12', 0.3],
  ['6/6', 0],
  ['6/9', 0.18],
  ['6/7,5', 0.1],
  ['6/3', -0.3],
  ['3/60', 1.3],
  ['6/9-2', 0.22],
  ['6/9 – 2', 0.22],
  ['6/9−2', 0.22],
  ['6/9 (-2)', 0.22],
  ['6/9⁻²', 0.22],
  ['20/40+1', 0.28],
  ['70 letters', 0.3],
  ['LogMAR 0,5', 0.5],
  ['0.5 decimal', 0.3],
])('%s is logMAR %d under every notation', (text, logmar) => {
  for (const notation of NOTATIONS) expect(read(text, notation).value).toBe(logmar);
});

test.each([
  ['CF', 'CF', 1.9],
  ['CF 1m', 'CF', 1.9],
  ['cf @ 0,5 m', 'CF', 1.9],
  ['hm', 'HM', 2.3],
  ['Hand movements', 'HM', 2.3],
  ['LP', 'LP', 2.7],
  ['PL', 'LP', 2.7],
  ['NLP', 'NLP', 3],
  ['NPL', 'NLP', 3],
  ['no PL', 'NLP', 3],
])('%s is flagged as %s at %d', (text, grade, logmar) => {
  expect([lowVisionGrade(read(text)), read(text).value]).toEqual([grade, logmar]);
});

test.each([
  ['0.5', 'logmar', 0.5],
  ['0,5', 'decimal', 0.3],
  ['1.0', 'decimal', 0],
  ['1.0', 'logmar', 1],
  ['-0.001', 'logmar', 0],
  ['−0.304', 'logmar', -0.3],
  ['0.285', 'logmar', 0.29],
  ['70', 'letters', 0.3],
  ['85', 'letters', 0],
  ['100', 'letters', -0.3],
  ['0', 'letters', 1.7],
])('%s under %s is %d', (text, notation, logmar) => {
  expect(read(text, notation).value).toBe(logmar);
});

test.each([
  ['1.0', 'metric', /Which notation/],
  ['40', 'imperial', /Which notation/],
  ['6/0', 'metric', /zero/],
  ['6/2', 'metric', /better than 6\/3/],
  ['good', 'metric', /Not an acuity/],
  ['6/9 PH', 'metric', /Unaided, Corrected or Pinhole/],
  ['20/40cc', 'imperial', /Unaided, Corrected or Pinhole/],
  ['6/9+', 'metric', /how many letters/],
  ['6/9-12', 'metric', /5 letters/],
  ['3.1', 'logmar', /worse than NLP/],
  ['0', 'decimal', /above 0/],
  ['70.5', 'letters', /whole number/],
  ['101', 'letters', /0 to 100/],
])('%s under %s is refused with its cause', (text, notation, cause) => {
  expect(parseAcuity(text, notation)).toEqual({ ok: false, reason: expect.stringMatching(cause) });
});

test.each([
  ['6/9', 'metric', '6/9'],
  ['6/9', 'imperial', '20/30'],
  ['20/30', 'metric', '6/9'],
  ['6/6', 'logmar', '0.00'],
  ['6/3', 'logmar', '−0.30'],
  [' 6 / 9 – 2', 'metric', '6/9-2'],
  ['6/9-2', 'imperial', '≈20/32'],
  ['3/60', 'imperial', '20/400'],
  ['5/200', 'imperial', '5/200'],
  ['69 letters', 'metric', '≈6/12'],
  ['1.9 logMAR', 'metric', '≈6/480'],
  ['CF 1m', 'logmar', 'CF'],
])('%s is shown in %s as %s', (text, unit, shown) => {
  expect(formatAcuity(read(text), unit)).toBe(shown);
});

test('an acuity is described in Snellen and logMAR', () => {
  expect(describeAcuity(read('6/12'), 'logmar')).toBe('6/12, logMAR 0.30');
});

test('each key of the pad is worse than the one before', () => {
  for (const notation of NOTATIONS) {
    const values = PAD_ACUITIES[notation].map(key => read(key, notation).value);
    expect(values).toEqual([...new Set(values)].sort((a, b) => a - b));
  }
});

test('a spelled-out acuity means the same under every notation', () => {
  const notation = fc.constantFrom(...NOTATIONS);
  const number = fc.oneof(
    fc.nat(100),
    fc.nat(200).map(hundredths => hundredths / 100),
  );
  fc.assert(
    fc.property(number, notation, notation, (typed, first, second) => {
      const acuity = parseAcuity(String(typed), first);
      fc.pre(acuity.ok);
      expect(read(spellOutAcuity(acuity.value), second).value).toBe(acuity.value.value);
    }),
    { seed: 1, numRuns: 300 },
  );
});
