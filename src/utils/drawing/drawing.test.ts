import fc from 'fast-check';
import { MAX_POINTS, MAX_STROKES } from '../../data/drawingLimits';
import { advance, redo, startHistory, undo } from './history';
import { checkStrokes, erase, ERASER_RADIUS_UNITS, sheetPoint } from './strokes';
import { diagramOf } from './templates';

const strokeOf = (...points) => ({ color: 'black', width: 10, points });

test('a touch lands on the same point at any screen size, and never off the sheet', () => {
  expect(sheetPoint(70, 210, 280)).toEqual([250, 750]);
  expect(sheetPoint(170, 510, 680)).toEqual([250, 750]);
  expect(sheetPoint(-40, 900, 280)).toEqual([0, 1000]);
});

test('the eraser takes a stroke exactly when it passes within reach, however fast either moved', () => {
  const point = fc.tuple(fc.nat(300), fc.nat(300));
  const along = ([x, y], [toX, toY]) =>
    Array.from({ length: 101 }, (_, step) => [x + ((toX - x) * step) / 100, y + ((toY - y) * step) / 100]);
  const property = fc.property(point, point, point, point, (a, b, from, to) => {
    const path = along(from, to);
    const gap =
      Math.min(...along(a, b).map(([x, y]) => Math.min(...path.map(at => (at[0] - x) ** 2 + (at[1] - y) ** 2)))) ** 0.5;
    const reach = ERASER_RADIUS_UNITS + 5;
    fc.pre(Math.abs(gap - reach) > 1);
    expect(erase([strokeOf(a, b)], from, to)).toHaveLength(gap < reach ? 0 : 1);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a tap of the eraser takes a dot, and a miss changes nothing', () => {
  const dots = [strokeOf([100, 100]), strokeOf([500, 500])];
  expect(erase(dots, [110, 100], [110, 100])).toEqual([dots[1]]);
  expect(erase(dots, [300, 300], [300, 300])).toBe(dots);
});

test('undo and redo walk the steps, and a new step ends redo', () => {
  const drawn = ['a', 'b', 'c'].reduce(advance, startHistory(''));
  const back = undo(undo(drawn));
  expect([back.now, undo(undo(back)).now, redo(back).now, redo(redo(redo(back))).now]).toEqual(['a', '', 'b', 'c']);
  expect(redo(advance(back, 'd')).now).toBe('d');
});

test('a drawing may reach its limits but not pass them', () => {
  const dot = strokeOf([1, 1]);
  const long = { ...dot, points: Array(MAX_POINTS).fill([1, 1]) };
  expect(checkStrokes(Array(MAX_STROKES).fill(dot)).ok).toBe(true);
  expect(checkStrokes(Array(MAX_STROKES + 1).fill(dot)).reason).toContain('2,000 strokes');
  expect(checkStrokes([long]).ok).toBe(true);
  expect(checkStrokes([long, dot]).reason).toContain('100,000 points');
});

test('the disc is on the nasal side of each eye, and the clock hours are never mirrored', () => {
  const discX = eye =>
    diagramOf('fundus', eye)
      .outlines.find(({ fill }) => fill === 'disc')
      ?.d.match(/\d+/)[0];
  const captionX = (eye, words) => diagramOf('fundus', eye).captions.find(({ text }) => text === words).at[0];
  expect([discX('OD'), discX('OS'), discX(null)]).toEqual(['612', '388', undefined]);
  expect([captionX('OD', 'Nasal'), captionX('OS', 'Nasal')]).toEqual([972, 28]);
  expect([captionX('OD', '3'), captionX('OS', '3')]).toEqual([962, 962]);
});
