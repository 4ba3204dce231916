import { carriedForward } from './auditForm';

test.each([
  ['the last 12 months', ['2023-04-01', '2024-03-31'], ['2023-04-03', '2024-04-02']],
  ['this month', ['2024-03-01', '2024-03-31'], ['2024-04-01', '2024-04-02']],
  ['all time', ['2019-05-06', '2024-03-31'], ['2019-05-06', '2024-04-02']],
  ['a closed period', ['2024-02-01', '2024-02-29'], ['2024-02-01', '2024-02-29']],
])('%s, chosen on 31 March and seen again on 2 April', (_, [from, to], now) => {
  expect(carriedForward({ from, to }, '2024-03-31', '2024-04-02')).toEqual({ from: now[0], to: now[1] });
});
