import { EYE_NAMES } from '../../data/labels';
import type { Reading } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { describeAcuity, formatAcuity, formatLogmar } from '../acuityDisplay';
import { formatDay } from '../calendar';
import { groupBy } from '../collections';
import { describePressure } from '../pressure';
import { methodOf } from '../readings';
import { markStyleOf } from './marks';
import type { Point } from './scene';
import type { PlottedReading } from './series';

/** The readings of one visit. */
export interface Sitting extends Pick<Reading, 'date' | 'time' | 'home' | 'patientId'> {
  id: string;
  readings: Reading[];
}

/** A touch picks by time. Height only settles between readings at nearly the same time, such as a peak in a cloud. */
const HEIGHT_WEIGHT = 0.25;
/** A clinic visit among hundreds of home readings could not be hit without this head start. */
const CLINIC_REACH = 5;

export function nearestReading(points: readonly PlottedReading[], touch: Point): Reading {
  const distance = ({ x, y, reading }: PlottedReading): number =>
    Math.hypot(x - touch.x, (y - touch.y) * HEIGHT_WEIGHT) - (reading.home ? 0 : CLINIC_REACH);
  return points.reduce((best, point) => (distance(point) < distance(best) ? point : best)).reading;
}

export const sittingsOf = (all: readonly Reading[]): Sitting[] =>
  [...groupBy(all, reading => reading.visitId)].flatMap(([id, readings]) =>
    readings.slice(0, 1).map(({ date, time, home, patientId }) => ({ id, date, time, home, patientId, readings })),
  );

/** The picked visit, or else the latest, with the ids of the visits on either side. */
export function pickSitting(
  readings: readonly Reading[],
  pickedId: string | null,
): { sitting?: Sitting; earlier?: string; later?: string } {
  const id = (readings.find(reading => reading.visitId === pickedId) ?? readings.at(-1))?.visitId;
  const isOwn = (reading: Reading): boolean => reading.visitId === id;
  const [start, own] = [readings.findIndex(isOwn), readings.filter(isOwn)];
  return {
    sitting: sittingsOf(own)[0],
    earlier: readings[start - 1]?.visitId,
    later: readings[start + own.length]?.visitId,
  };
}

/** An acuity on the graph's other scale: "logMAR 0.30" beside 6/12, or "6/12" beside 0.30. */
export function otherScaleOf(reading: Reading, unit: AcuityUnit): string {
  if (reading.kind === 'IOP') return '';
  const snellen = formatAcuity(reading, 'metric');
  return unit === 'logmar' && snellen !== reading.vaNotation ? snellen : `logMAR ${formatLogmar(reading.value)}`;
}

/** "Unaided", "Pinhole" or the tonometer. Corrected is usual, and goes without saying. */
export const qualifierOf = (reading: Reading): string =>
  reading.kind === 'VA' && markStyleOf(reading) === 'solid' ? '' : methodOf(reading);

/** "Right eye, 3 Apr 2024, 6/12, logMAR 0.30", followed by whatever the reading's mark tells a sighted user. */
export function speakReading(reading: Reading, unit: AcuityUnit): string {
  const value = reading.kind === 'VA' ? describeAcuity(reading, unit) : describePressure(reading.value);
  const mark = { solid: '', unaided: 'unaided', pinhole: 'pinhole', home: 'at home' }[markStyleOf(reading)];
  return [EYE_NAMES[reading.eye], formatDay(reading.date), value, mark, reading.time].filter(Boolean).join(', ');
}
