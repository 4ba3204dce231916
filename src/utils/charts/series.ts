import { EYES, type Eye, type PerEye, type Reading } from '../../types/records';
import { lowVisionGrade } from '../acuityDisplay';
import { groupBy } from '../collections';
import { isAmber } from '../pressure';
import { bestAcuity, meanPressure, perEye } from '../readings';
import { amberRings, CLINIC_MARK_STYLES, eyeLine, FULL_MARK_SIZE, lowVisionFlags, marks, markStyleOf } from './marks';
import { clamp, type TimeScale, type ValueScale } from './scales';
import { polyline, type Point, type Shape } from './scene';

export interface PlottedReading extends Point {
  reading: Reading;
}

const SMALLEST_MARK_SIZE = 4.5;
/** How much a circle grows to show around a square on the same spot. */
const UNDER_A_SQUARE = 1.5;
/** Home marks in one cell of this size cover each other. */
const COVERING_CELL = 2;
/** Among many home marks, those in a crowded cell are drawn fine and pale, so that the lines and the peaks show. */
const CLOUD = { marksAbove: 60, cell: 16, perCellAbove: 3, markSize: 4.5, opacity: 0.35 };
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

const cellOf = ({ x, y }: Point, size: number): number =>
  Math.floor(x / size) * CELLS_PER_COLUMN + Math.floor(y / size);

/** Of marks that would cover each other, keeps the highest. Drawing is then bounded by the plot, and loses no peak. */
function homeMarks(points: readonly PlottedReading[], eye: Eye, size: number): Shape[] {
  const highest = new Map<number, Point>();
  for (const point of points) {
    if (!point.reading.home || point.reading.eye !== eye) continue;
    const cell = cellOf(point, COVERING_CELL);
    if (point.y < (highest.get(cell)?.y ?? Infinity)) highest.set(cell, point);
  }
  const groups = [...groupBy([...highest.values()], point => cellOf(point, CLOUD.cell)).values()];
  const isCloud = (group: Point[]): boolean => highest.size > CLOUD.marksAbove && group.length > CLOUD.perCellAbove;
  const [cloud, apart] = [groups.filter(isCloud).flat(), groups.filter(group => !isCloud(group)).flat()];
  return [
    ...marks(cloud, eye, 'home', CLOUD.markSize).map(shape => ({ ...shape, opacity: CLOUD.opacity })),
    ...marks(apart, eye, 'home', size),
  ];
}

/** The left eye's squares go on top, and a circle under one is enlarged, so both eyes show when they read the same. */
function clinicMarks(clinic: PerEye<PlottedReading[]>, size: number): Shape[] {
  const squares = new Map(clinic.OS.map(point => [cellOf(point, 1), markStyleOf(point.reading)]));
  function sizeOf(point: PlottedReading): number {
    const cover = point.reading.eye === 'OD' && squares.get(cellOf(point, 1));
    if (!cover) return size;
    return (cover === 'solid' ? size : FULL_MARK_SIZE) * UNDER_A_SQUARE;
  }
  return EYES.flatMap(eye =>
    CLINIC_MARK_STYLES.flatMap(style => {
      const alike = clinic[eye].filter(point => markStyleOf(point.reading) === style);
      return [...groupBy(alike, sizeOf)].flatMap(([ownSize, points]) => marks(points, eye, style, ownSize));
    }),
  );
}

/** Both eyes' lines and marks. Marks shrink from `largest` as more visits share `width`. */
export function seriesShapes(
  points: readonly PlottedReading[],
  yOf: ValueScale,
  width: number,
  largest: number,
): Shape[] {
  const clinic = points.filter(point => !point.reading.home);
  const ofEye = perEye(eye => clinic.filter(point => point.reading.eye === eye));
  const size = clamp(width / (new Set(clinic.map(point => point.x)).size * 1.5), SMALLEST_MARK_SIZE, largest);
  const amber = clinic.filter(({ reading }) => reading.kind === 'IOP' && isAmber(reading.value));
  const isFlagged = (point: PlottedReading): boolean => lowVisionGrade(point.reading) !== null;
  return [
    ...amberRings(amber, size),
    ...EYES.flatMap(eye => homeMarks(points, eye, largest)),
    ...EYES.map(eye => eyeLine(polyline(linePoints(ofEye[eye], eye, yOf)), eye, clamp(size / 4, 1.4, 2))),
    ...EYES.map(eye => lowVisionFlags(ofEye[eye].filter(isFlagged), eye)),
    ...clinicMarks(ofEye, size),
  ].filter(shape => shape.d);
}
