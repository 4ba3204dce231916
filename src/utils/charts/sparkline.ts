import type { MeasurementKind, Reading } from '../../types/records';
import { lowVisionGrade } from '../acuityDisplay';
import { extentOf, periodOf, timeScale, valueScale } from './scales';
import type { Shape } from './scene';
import { plotReadings, seriesShapes } from './series';

/** Five chart lines, or 12 mmHg, so that a wobble within the error of the test looks like one. */
const SMALLEST_SPAN: Record<MeasurementKind, number> = { VA: 0.5, IOP: 12 };
const MARK_SIZE = 6.5;
const INSET = 8;
const INSET_UNDER_FLAGS = 15;

/** One person's readings of a kind, without axes. */
export function sparklineShapes(
  all: readonly Reading[],
  kind: MeasurementKind,
  width: number,
  height: number,
): Shape[] {
  const readings = all.filter(reading => reading.kind === kind);
  const period = periodOf(readings);
  if (!period) return [];
  const { low, high } = extentOf(readings);
  const spare = Math.max(0, SMALLEST_SPAN[kind] - (high - low)) / 2;
  const top = readings.some(lowVisionGrade) ? INSET_UNDER_FLAGS : INSET;
  const yOf = valueScale(kind, { low: low - spare, high: high + spare }, { top, bottom: height - INSET });
  return seriesShapes(plotReadings(readings, timeScale(period, INSET, width - INSET), yOf), yOf, width, MARK_SIZE);
}
