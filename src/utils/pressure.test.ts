import { isAmber, parsePressure } from './pressure';

test.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  ['18 mmHg', 18],
  [' 18MM HG ', 18],
  ['١٨٫٥', 18.5],
  ['0', 0],
  ['80', 80],
])('%s is %d mmHg', (text, value) => {
  expect(parsePressure(text)).toEqual({ ok: true, value });
});

test.each(['95', '80.1', '-1'])('%s is out of range', text => {
  expect(parsePressure(text).reason).toBe('IOP must be 0–80 mmHg');
});

test.each(['1 8', '18/20', '1e1', '7,5,1', 'high', 'mmHg'])('%s is not one number', text => {
  expect(parsePressure(text).reason).toMatch(/one number/);
});

test('amber starts above 30', () => {
  expect([30, 30.1].map(isAmber)).toEqual([false, true]);
});
