import { EYES, type Eye, type Reading } from '../../types/records';
import { lowVisionGrade } from '../acuityDisplay';
import { groupBy } from '../collections';
import { isAmber } from '../pressure';
import { bestAcuity, meanPressure } from '../readings';
import { amberRings, eyeLine, lowVisionFlags, MARK_STYLES, marks, markStyleOf } from './marks';
import { clamp, type TimeScale, type ValueScale } from './scales';
import { polyline, type Point, type Shape } from './scene';

export interface PlottedReading extends Point {
  reading: Reading;
}

const SMALLEST_MARK_SIZE = 4.5;
/** Home marks closer together than this cover each other. */
const HOME_CELL = 2;
const CELLS_PER_COLUMN = 10_000;

export const plotReadings = (readings: readonly Reading[], xOf: TimeScale, yOf: ValueScale): PlottedReading[] =>
  readings.map(reading => ({ x: xOf(reading.date, reading.time), y: yOf(reading.value), reading }));

/** Each clinic visit's best acuity without a pinhole, or its mean pressure. */
function linePoints(clinic: readonly PlottedReading[], eye: Eye, yOf: ValueScale): Point[] {
  return [...groupBy(clinic, point => point.reading.visitId).values()].flatMap(ofVisit => {
    const readings = ofVisit.map(point => point.reading);
    const value = bestAcuity(readings, eye)?.value ?? meanPressure(readings, eye);
    return ofVisit[0] && value !== null ? { x: ofVisit[0].x, y: yOf(value) } : [];
  });
}

/** Of marks that would cover each other, keeps the highest. Drawing is then bounded by the plot, and loses no peak. */
function uncovered(points: readonly Point[]): Point[] {
  const cells = new Map<number, Point>();
  for (const point of points) {
    const cell = Math.floor(point.x / HOME_CELL) * CELLS_PER_COLUMN + Math.floor(point.y / HOME_CELL);
    if (point.y < (cells.get(cell)?.y ?? Infinity)) cells.set(cell, point);
  }
  return [...cells.values()];
}

/** Both eyes' lines and marks. Marks shrink from `largest` as more of them share `width`. */
export function seriesShapes(
  points: readonly PlottedReading[],
  yOf: ValueScale,
  width: number,
  largest: number,
): Shape[] {
  const clinic = points.filter(point => !point.reading.home);
  const sizeAmong = (count: number): number => clamp(width / count, SMALLEST_MARK_SIZE, largest);
  const size = sizeAmong(new Set(clinic.map(point => point.x)).size * 1.5);
  const homeSize = sizeAmong(Math.sqrt(points.length - clinic.length) * 2);
  const amber = clinic.filter(({ reading }) => reading.kind === 'IOP' && isAmber(reading.value));

  const eyes = EYES.map(eye => {
    const isOwn = (point: PlottedReading): boolean => point.reading.eye === eye;
    const own = clinic.filter(isOwn);
    const byStyle = groupBy(points.filter(isOwn), point => markStyleOf(point.reading));
    return { eye, own, byStyle, flagged: own.filter(point => lowVisionGrade(point.reading)) };
  });
  const [homeMarks = [], ...clinicMarks] = MARK_STYLES.map(style =>
    eyes.flatMap(({ eye, byStyle }) => {
      const alike = byStyle.get(style) ?? [];
      return style === 'home' ? marks(uncovered(alike), eye, style, homeSize) : marks(alike, eye, style, size);
    }),
  );
  return [
    ...homeMarks,
    ...amberRings(amber, size),
    ...eyes.map(({ eye, own }) => eyeLine(polyline(linePoints(own, eye, yOf)), eye, clamp(size / 4, 1.4, 2))),
    ...eyes.map(({ eye, flagged }) => lowVisionFlags(flagged, eye)),
    ...clinicMarks.flat(),
  ].filter(shape => shape.d);
}
