import type { ClockTime, Day, DayRange, MeasurementKind, Reading } from '../../types/records';
import { dayNumber } from '../calendar';
import type { Box, Label, Shape } from './scene';

export interface Extent {
  low: number;
  high: number;
}

export type TimeScale = (day: Day, time?: ClockTime | null) => number;
export type ValueScale = (value: number) => number;

/** What the parts of one chart share. */
export interface Frame {
  width: number;
  textSize: number;
  /** The sides of the plot. */
  left: number;
  right: number;
  period: DayRange;
  xOf: TimeScale;
}

/** A part of a chart, which ends at `bottom`. */
export interface Band {
  shapes: Shape[];
  labels: Label[];
  bottom: number;
}

const DAY_MINUTES = 24 * 60;

export const clamp = (value: number, low: number, high: number): number => Math.max(low, Math.min(high, value));

/** True to time. Whatever has no time of day sits at noon. */
export function timeScale({ from, to }: DayRange, left: number, right: number): TimeScale {
  const start = dayNumber(from);
  const dayWidth = (right - left) / (dayNumber(to) + 1 - start);
  return (day, time) => {
    const partOfDay = time ? (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) / DAY_MINUTES : 0.5;
    return left + (dayNumber(day) - start + partOfDay) * dayWidth;
  };
}

/** Higher pressure is upward, and so is better vision, which is lower logMAR. */
export function valueScale(kind: MeasurementKind, { low, high }: Extent, box: Pick<Box, 'top' | 'bottom'>): ValueScale {
  const [from, to] = kind === 'VA' ? [box.top, box.bottom] : [box.bottom, box.top];
  return value => from + ((value - low) / (high - low)) * (to - from);
}

export const extentOf = (items: readonly Pick<Reading, 'value'>[]): Extent => ({
  low: items.reduce((low, { value }) => Math.min(low, value), Infinity),
  high: items.reduce((high, { value }) => Math.max(high, value), -Infinity),
});

/** From the first reading to the last. They come oldest first. */
export function periodOf(readings: readonly Reading[]): DayRange | null {
  const [first, last] = [readings[0], readings.at(-1)];
  return first && last ? { from: first.date, to: last.date } : null;
}
