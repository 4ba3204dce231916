import { MAX_POINTS, MAX_STROKES, SHEET_UNITS } from '../../data/drawingLimits';
import type { Stroke } from '../../types/records';
import { accept, refuse, type Parsed } from '../parsed';
import { formatCount } from '../text';

export type Point = Stroke['points'][number];

export const ERASER_RADIUS_UNITS = 22;

const clamp = (value: number, most: number): number => Math.min(Math.max(value, 0), most);

/** Where a touch falls on the sheet, when the sheet is shown `side` wide. */
export function sheetPoint(x: number, y: number, side: number): Point {
  const inUnits = (offset: number): number => Math.round(clamp(offset / side, 1) * SHEET_UNITS);
  return [inUnits(x), inUnits(y)];
}

/** An SVG path. It repeats its first point, so that a tap leaves a dot. */
export const pathOf = (points: readonly Point[]): string => (points.length ? `M${points[0]}L${points.join(' ')}` : '');

function distanceToSegment([x, y]: Point, [fromX, fromY]: Point, [toX, toY]: Point): number {
  const [alongX, alongY] = [toX - fromX, toY - fromY];
  const share = clamp(((x - fromX) * alongX + (y - fromY) * alongY) / (alongX ** 2 + alongY ** 2 || 1), 1);
  return Math.hypot(x - fromX - share * alongX, y - fromY - share * alongY);
}

const sideOf = (point: Point, from: Point, to: Point): number =>
  (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);

/** Whether the segments a–b and c–d come within `reach` of each other. */
function areNear(a: Point, b: Point, c: Point, d: Point, reach: number): boolean {
  const apartOn = (axis: 0 | 1): boolean =>
    Math.min(a[axis], b[axis]) - reach > Math.max(c[axis], d[axis]) ||
    Math.min(c[axis], d[axis]) - reach > Math.max(a[axis], b[axis]);
  if (apartOn(0) || apartOn(1)) return false;
  if (sideOf(a, c, d) * sideOf(b, c, d) < 0 && sideOf(c, a, b) * sideOf(d, a, b) < 0) return true;
  return (
    [a, b].some(end => distanceToSegment(end, c, d) <= reach) ||
    [c, d].some(end => distanceToSegment(end, a, b) <= reach)
  );
}

/** The strokes that the eraser misses on its way between two points: the same list when it misses them all. */
export function erase(strokes: Stroke[], from: Point, to: Point): Stroke[] {
  const isTouched = ({ points, width }: Stroke): boolean =>
    points.some((point, index) =>
      areNear(points[index - 1] ?? point, point, from, to, ERASER_RADIUS_UNITS + width / 2),
    );
  const left = strokes.filter(stroke => !isTouched(stroke));
  return left.length < strokes.length ? left : strokes;
}

export function checkStrokes(strokes: Stroke[]): Parsed<Stroke[]> {
  const full = (limit: number, what: string): Parsed<never> =>
    refuse(`A drawing holds at most ${formatCount(limit)} ${what}. Save this one and start another.`);
  if (strokes.length > MAX_STROKES) return full(MAX_STROKES, 'strokes');
  const points = strokes.reduce((sum, stroke) => sum + stroke.points.length, 0);
  return points > MAX_POINTS ? full(MAX_POINTS, 'points') : accept(strokes);
}
