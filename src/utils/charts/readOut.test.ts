import { anAcuity, aPressure } from '../../../dev/records/builders';
import { chartOf, readingsOn } from '../../../test/charts';
import { shiftDay } from '../calendar';
import { nearestReading, pickSitting, speakReading } from './readOut';

test.each([
  [anAcuity('OD', '6/12'), null, 'Right eye, 3 Apr 2024, 6/12, logMAR 0.30'],
  [aPressure('OS', 24, 'GAT'), null, 'Left eye, 3 Apr 2024, 24 mmHg'],
  [anAcuity('OS', 'cf', 'unaided'), null, 'Left eye, 3 Apr 2024, CF, logMAR 1.90, unaided'],
  [aPressure('OD', 7.5), '08:15', 'Right eye, 3 Apr 2024, 7.5 mmHg, at home, 08:15'],
])('a reading is spoken with its eye and date: %#', (measurement, time, spoken) => {
  expect(speakReading(readingsOn('2024-04-03', [measurement], time)[0], 'metric')).toBe(spoken);
});

test('among daily home readings, a touch can reach a clinic visit and a peak', () => {
  const readings = Array.from({ length: 300 }, (_, days) =>
    readingsOn(
      shiftDay('2024-01-01', { days }),
      [aPressure('OD', days === 200 ? 34 : 16)],
      days === 100 ? null : '08:00',
    ),
  ).flat();
  const { points } = chartOf('IOP', { readings });
  for (const { x, y, reading } of [points[100], points[200]]) {
    expect(nearestReading(points, { x: x + 4, y: y + 6 })).toBe(reading);
  }
});

test('the read-out shows the latest visit until one is picked, and again if that one is gone', () => {
  const visits = ['01', '02', '03'].map(day =>
    readingsOn(`2024-01-${day}`, [aPressure('OD', 12), aPressure('OS', 28)]),
  );
  const [first, second, third] = visits.map(([reading]) => reading.visitId);
  const latest = { sitting: { id: third }, earlier: second, later: undefined };
  expect(pickSitting(visits.flat(), null)).toMatchObject(latest);
  expect(pickSitting(visits.flat(), 'deleted')).toMatchObject(latest);
  expect(pickSitting(visits.flat(), second)).toMatchObject({
    sitting: { readings: visits[1] },
    earlier: first,
    later: third,
  });
});
