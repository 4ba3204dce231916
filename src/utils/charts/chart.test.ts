import { aMedication, anAcuity, aPressure, aProcedure, aTarget } from '../../../dev/records/builders';
import { chartOf, cornersOf, marksOf, patientId, readingsOn, specOf, textsOf } from '../../../test/charts';
import { INJECTION } from '../../data/terms';
import { shiftDay } from '../calendar';
import { pictureScene } from './picture';
import { sparklineShapes } from './sparkline';

const day = days => shiftDay('2022-01-01', { days });
const series = (...visits) => visits.flatMap((measurements, index) => readingsOn(day(index * 100), measurements));
const pressures = (...values) => series(...values.map(value => [aPressure('OD', value)]));
const near = ({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

const inPlot = (scene, test) =>
  scene.shapes.filter(shape => !shape.cap && !shape.fill && cornersOf(shape)[0].y <= scene.plot.bottom && test(shape));
const lineOf = (scene, eye) => inPlot(scene, shape => shape.stroke === eye && !shape.opacity)[0];

describe('acuity', () => {
  const readings = series(
    [anAcuity('OD', '6/12'), anAcuity('OS', '6/60')],
    [anAcuity('OD', '6/6'), anAcuity('OS', '6/60')],
  );

  test.each([
    ['metric', ['6/12', '6/6']],
    ['imperial', ['20/40', '20/20']],
    ['logmar', ['6/12', '6/6']],
  ])('in %s, each mark is level with its Snellen and logMAR labels, and better is higher', (unit, snellen) => {
    const scene = chartOf('VA', { readings }, { unit });
    const [first, second] = marksOf(scene, 'OD');
    const beside = mark => scene.labels.filter(label => Math.abs(label.y - 4 - mark.y) < 1).map(label => label.text);
    expect(beside(first).sort()).toEqual(['0.30', snellen[0]]);
    expect(beside(second).sort()).toEqual(['0.00', snellen[1]]);
    expect(second.y).toBeLessThan(first.y);
    expect(marksOf(scene, 'OS')[0].y).toBeGreaterThan(first.y);
  });

  test('the eyes differ in shape and dash as well as colour', () => {
    const scene = chartOf('VA', { readings });
    const capOf = eye => scene.shapes.findLast(shape => shape.stroke === eye).cap;
    expect([capOf('OD'), lineOf(scene, 'OD').dash]).toEqual(['round', undefined]);
    expect([capOf('OS'), lineOf(scene, 'OS').dash]).toEqual(['square', [5, 3]]);
  });

  test('the line joins the best reading without a pinhole, and the others are separate marks', () => {
    const scene = chartOf('VA', {
      readings: series(
        [anAcuity('OD', '6/36', 'unaided'), anAcuity('OD', '6/12'), anAcuity('OD', '6/6', 'pinhole')],
        [anAcuity('OD', '6/9', 'pinhole')],
        [anAcuity('OD', '6/60', 'unaided')],
      ),
    });
    expect(cornersOf(lineOf(scene, 'OD'))).toEqual([scene.points[1], scene.points[4]].map(near));
    expect(marksOf(scene, 'OD')).toEqual(expect.arrayContaining(scene.points.map(near)));
    expect(marksOf(scene, 'card')).toEqual([2, 3, 0, 4].map(index => near(scene.points[index])));
    expect(textsOf(scene)).toEqual(expect.arrayContaining(['Unaided', 'Pinhole']));
  });

  test('CF, HM, LP and NLP are flagged and named, but a logMAR typed as 1.9 is not flagged', () => {
    const scene = chartOf('VA', {
      readings: series(...['CF', 'HM', 'LP', 'NLP', '1.9'].map(text => [anAcuity('OS', text)])),
    });
    expect(cornersOf(scene.shapes.find(shape => shape.fill === 'OS'))).toEqual(scene.points.slice(0, 4).map(near));
    expect(textsOf(scene)).toEqual(expect.arrayContaining(['CF', 'HM', 'LP', 'NLP', 'HM: hand movements']));
  });
});

describe('pressure', () => {
  test('no readings give no chart, one gives a dot, and 18, blank and 0 give two points', () => {
    expect(chartOf('VA', { readings: pressures(18) })).toBeNull();
    const one = chartOf('IOP', { readings: pressures(18) });
    expect([marksOf(one, 'OD').length, lineOf(one, 'OD')]).toEqual([1, undefined]);
    const readings = series([aPressure('OD', 18)], [anAcuity('OD', '6/6')], [aPressure('OD', 0)]);
    expect(cornersOf(lineOf(chartOf('IOP', { readings }), 'OD'))).toHaveLength(2);
  });

  test('two pressures at a visit are both marked, and the line runs through their mean', () => {
    const scene = chartOf('IOP', {
      readings: series([aPressure('OD', 20), aPressure('OD', 24)], [aPressure('OD', 22)]),
    });
    const [mean, next] = cornersOf(lineOf(scene, 'OD'));
    expect([marksOf(scene, 'OD').length, mean.y]).toEqual([3, next.y]);
  });

  test('when both eyes read the same, the circle shows around the square', () => {
    const { shapes } = chartOf('IOP', { readings: series([aPressure('OD', 16), aPressure('OS', 16)]) });
    const [circle, square] = shapes.slice(-2);
    expect(circle.width).toBeGreaterThan(square.width * Math.SQRT2);
  });

  test('30 is not amber, and 30.5 is', () => {
    expect(chartOf('IOP', { readings: pressures(30) }).shapes.map(shape => shape.fill)).not.toContain('amberWash');
    const scene = chartOf('IOP', { readings: pressures(30, 30.5) });
    expect(marksOf(scene, 'amber')).toEqual([near(scene.points[1])]);
  });

  test('5,000 home readings are a few unjoined paths that keep every peak', () => {
    const readings = Array.from({ length: 5000 }, (_, index) => {
      const value = index % 499 ? 14 + ((index * 7) % 60) / 10 : 24 + index / 250;
      return readingsOn(day(Math.floor(index / 4)), [aPressure('OD', value)], `1${index % 4}:00`);
    }).flat();
    const scene = chartOf('IOP', { readings });
    const drawn = marksOf(scene, 'OD');
    expect(lineOf(scene, 'OD')).toBeUndefined();
    expect(scene.shapes.length).toBeLessThan(15);
    expect(drawn.length).toBeLessThan(2500);
    expect(drawn).toEqual(expect.arrayContaining(scene.points.filter(point => point.reading.value >= 24).map(near)));
    const unmarked = scene.points.filter(
      ({ x, y }) => !drawn.some(mark => (mark.x - x) ** 2 + (mark.y - y) ** 2 < 8.1),
    );
    expect(unmarked).toEqual([]);
  });

  test('a target holds from its date until the next one for that eye', () => {
    const target = (eye, value, days) => aTarget({ patientId, eye, value, date: day(days) });
    const targets = [target('OD', 40, -500), target('OD', 21, -400), target('OS', 12, 100), target('OD', 15, 200)];
    const scene = chartOf('IOP', { readings: pressures(21, 12, 15, 18), targets });
    const [at21, at12, at15] = scene.points;
    const { left, right } = scene.plot;
    const linesOf = eye => inPlot(scene, shape => shape.stroke === eye && shape.opacity).flatMap(cornersOf);
    expect(linesOf('OD')).toEqual(
      [{ ...at21, x: left }, { ...at21, x: at15.x }, at15, { ...at15, x: right }].map(near),
    );
    expect(linesOf('OS')).toEqual([at12, { ...at12, x: right }].map(near));
    expect(textsOf(scene)).toEqual(expect.arrayContaining(['Right eye target 15', 'Left eye target 12']));
  });
});

describe('time', () => {
  const on = (...days) => days.flatMap(date => readingsOn(date, [aPressure('OD', 18)]));

  test('1 Jan, 2 Jan and 1 Jul 2025 are spaced 1:180', () => {
    const [a, b, c] = chartOf('IOP', { readings: on('2025-01-01', '2025-01-02', '2025-07-01') }).points;
    expect((c.x - b.x) / (b.x - a.x)).toBeCloseTo(180);
  });

  test('a range includes both of its ends', () => {
    const readings = on('2025-02-28', '2025-03-01', '2025-03-31', '2025-04-01');
    const { points } = chartOf('IOP', { readings }, { range: { from: '2025-03-01', to: '2025-03-31' } });
    expect(points.map(point => point.reading.date)).toEqual(['2025-03-01', '2025-03-31']);
  });

  test('home readings on one day are spread by their time', () => {
    const readings = ['06:00', '09:00', '21:00'].flatMap(time => readingsOn(day(0), [aPressure('OS', 18)], time));
    const [a, b, c] = marksOf(chartOf('IOP', { readings }), 'OS');
    expect((c.x - b.x) / (b.x - a.x)).toBeCloseTo(4);
  });

  test('the whole record reaches to treatment near the readings, but not to a childhood operation', () => {
    const procedures = ['1966-05-01', day(-30), day(150)].map(date => aProcedure({ patientId, date }));
    expect(chartOf('IOP', { readings: pressures(18, 16), procedures }).period).toEqual({
      from: day(-30),
      to: day(150),
    });
  });
});

describe('treatment', () => {
  const readings = [0, 1100].flatMap(days => readingsOn(day(days), [anAcuity('OD', '6/9'), aPressure('OD', 20)]));

  test.each(['VA', 'IOP'])('on a phone, procedures have first claim to a marker, and every drop is named: %s', kind => {
    const medications = [
      aMedication({ patientId, name: 'Latanoprost', start: day(0) }),
      aMedication({ patientId, name: 'Timolol', eye: 'OD', start: day(200), stop: day(800) }),
      aMedication({ patientId, name: 'Brinzolamide', start: day(380) }),
    ];
    const procedures = [
      aProcedure({ patientId, type: 'SLT', date: day(600) }),
      aProcedure({ patientId, eye: 'OS', date: day(770) }),
    ];
    const texts = textsOf(chartOf(kind, { readings, medications, procedures }));
    expect(texts).toEqual(expect.arrayContaining(['SLT (right)', 'Phacoemulsification with IOL (left)']));
    for (const { name } of medications) expect(texts.join()).toContain(name);
    expect(texts.includes('Latanoprost, both eyes')).toBe(kind === 'IOP');
  });

  test('a medication that was stopped and started again is one row with a gap', () => {
    const timolol = (start, stop) => aMedication({ patientId, name: 'Timolol', eye: 'OS', start, stop });
    const medications = [timolol(day(-900), day(100)), timolol(day(200), null), timolol('2030-01-01', null)];
    const scene = chartOf('IOP', { readings: pressures(18, 18, 18, 18), medications });
    const bar = scene.shapes.find(shape => shape.stroke === 'OS' && cornersOf(shape)[0].y > scene.plot.bottom);
    const ends = [scene.plot.left, scene.points[1].x, scene.points[2].x, scene.plot.right];
    expect(cornersOf(bar).map(({ x }) => x)).toEqual(ends.map(x => expect.closeTo(x, 1)));
  });

  test('73 injections thin to a counted row of ticks for each eye', () => {
    const procedures = Array.from({ length: 73 }, (_, index) =>
      aProcedure({
        patientId,
        type: INJECTION,
        drug: 'aflibercept',
        eye: index < 39 ? 'OS' : 'OD',
        date: day(index * 15),
      }),
    );
    const scene = chartOf('VA', { readings, procedures });
    expect(textsOf(scene).filter(text => text.includes('injection'))).toEqual([
      'Aflibercept injection, right eye ×34',
      'Aflibercept injection, left eye ×39',
    ]);
    expect(cornersOf(scene.shapes.find(shape => shape.stroke === 'OS'))).toHaveLength(2 * 39);
  });
});

test('a saved picture has the title, the relation and the dates', () => {
  const texts = textsOf(pictureScene(specOf('IOP', { readings: pressures(18, 16) }), 'Mother'));
  expect(texts.slice(0, 2)).toEqual(['Eye pressure (IOP)', 'Mother · 1 Jan 2022 to 11 Apr 2022']);
});

test('on a small graph, 1 mmHg looks small and 15 mmHg fills the height', () => {
  const rise = (...values) => {
    const [from, to] = cornersOf(sparklineShapes(pressures(...values), 'IOP', 200, 56)[0]);
    return from.y - to.y;
  };
  expect(rise(15, 16)).toBeLessThan(4);
  expect(rise(10, 25)).toBe(40);
  expect(sparklineShapes(pressures(15), 'VA', 200, 56)).toEqual([]);
});
