import fc from 'fast-check';
import { aMedication, anAcuity, aPressure, aProcedure, aTarget } from '../../../dev/records/builders';
import { marksOf, patientId, readingsOn, specOf } from '../../../test/charts';
import { PROCEDURE_TYPES } from '../../data/terms';
import { shiftDay } from '../calendar';
import { chartScene } from './chart';
import { textWidth } from './lettering';

const eye = fc.constantFrom('OD', 'OS');
const mmHg = fc.integer({ min: 0, max: 800 }).map(tenths => tenths / 10);
const pressure = fc.tuple(eye, mmHg).map(given => aPressure(...given));
const logmar = fc.integer({ min: -30, max: 300 }).map(hundredths => String(hundredths / 100));
const acuity = fc
  .tuple(
    eye,
    fc.oneof(logmar, fc.constantFrom('6/6', 'CF', 'HM', 'LP', 'NLP')),
    fc.constantFrom('corrected', 'unaided', 'pinhole'),
  )
  .map(given => anAcuity(...given));
const name = fc.constantFrom(
  ...PROCEDURE_TYPES.slice(0, 6),
  'Timolol',
  'Щ'.repeat(200),
  '噻吗洛尔 滴眼液',
  'a b '.repeat(50),
);

const recordsOver = days => {
  const date = fc.nat(days).map(back => shiftDay('2026-01-01', { days: -back }));
  const dated = (fields, maxLength) =>
    fc
      .array(fc.record({ date, ...fields }), { maxLength, size: 'max' })
      .map(all => all.sort((a, b) => a.date.localeCompare(b.date)));
  const visit = {
    time: fc.constantFrom(null, null, '00:00', '23:59'),
    pressure,
    acuities: fc.array(acuity, { maxLength: 3 }),
  };
  return fc.record({
    readings: dated(visit, 20).map(all =>
      all.flatMap(one => readingsOn(one.date, [one.pressure, ...(one.time ? [] : one.acuities)], one.time)),
    ),
    procedures: dated({ eye, type: name }, 14).map(all => all.map(one => aProcedure({ patientId, ...one }))),
    medications: dated({ name, eye: fc.constantFrom('OD', 'OS', 'OU', 'none') }, 10).map(all =>
      all.map(one => aMedication({ patientId, start: one.date, ...one })),
    ),
    targets: dated({ eye, value: mmHg }, 3).map(all => all.map(one => aTarget({ patientId, ...one }))),
  });
};

const scenes = fc
  .tuple(
    fc.constantFrom('VA', 'IOP'),
    fc.constantFrom(0, 1, 9, 45, 400, 3000, 30_000).chain(recordsOver),
    fc.constantFrom('metric', 'imperial', 'logmar'),
    fc.record({
      width: fc.oneof(fc.constantFrom(258, 328), fc.integer({ min: 240, max: 720 })),
      plotHeight: fc.integer({ min: 110, max: 280 }),
      textScale: fc.constantFrom(0.8, 1, 1.3, 2, 3),
    }),
  )
  .map(([kind, records, unit, size]) => chartScene(specOf(kind, records, { unit }), size))
  .filter(Boolean);

const holds = check => fc.assert(fc.property(scenes, check), { seed: 612, numRuns: 200, endOnFailure: true });

function boxOf({ text, x, y, size, anchor }) {
  const width = textWidth(text, size);
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return { text, size, left, right: left + width, top: y - size * 0.97, bottom: y + size * 0.25 };
}

test('no label is under 12, leaves the frame or overlaps another', () =>
  holds(({ labels, width, height }) => {
    const boxes = labels.map(boxOf);
    const inside = box => box.left > -0.01 && box.right < width + 0.01 && box.top >= 0 && box.bottom <= height;
    const overlap = (a, b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    expect(boxes.filter(box => box.size < 12 || !inside(box) || boxes.some(other => overlap(box, other)))).toEqual([]);
  }));

test('every reading has a mark of its own eye inside the plot', () =>
  holds(scene => {
    const { left, right, top, bottom } = scene.plot;
    const shown = ({ x, y, reading }) =>
      x > left &&
      x < right &&
      y > top &&
      y < bottom &&
      marksOf(scene, reading.eye).some(mark => Math.hypot(mark.x - x, mark.y - y) < (reading.home ? 3 : 0.01));
    expect(scene.points.filter(point => !shown(point))).toEqual([]);
    expect(scene.shapes.map(shape => shape.d).join()).not.toMatch(/NaN|Infinity/);
  }));
