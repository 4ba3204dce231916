import type { Tone } from '../../theme/palettes';
import type { Eye, Reading } from '../../types/records';
import { correctionOf } from '../readings';
import { stamps, type Point, type Shape } from './scene';

/** In drawing order, the largest first, so that one eye's equal readings all show. */
export const CLINIC_MARK_STYLES = ['pinhole', 'unaided', 'solid'] as const;
export type MarkStyle = (typeof CLINIC_MARK_STYLES)[number] | 'home';

export const FULL_MARK_SIZE = 9;
/** Any smaller, and the hole in an unaided or pinhole mark would close. */
const SMALLEST_HOLLOW_SIZE = 8;
/** A square looks larger than a circle of its width. */
const SQUARE_TO_CIRCLE = 0.74;
const HOME_TO_CLINIC = 0.6;

export function markStyleOf(reading: Reading): MarkStyle {
  if (reading.home) return 'home';
  const correction = correctionOf(reading);
  return reading.kind === 'IOP' || correction === 'corrected' ? 'solid' : correction;
}

/** Solid for the right eye and dashed for the left. */
export const eyeLine = (d: string, eye: Eye, width: number): Shape => ({
  d,
  stroke: eye,
  width,
  dash: eye === 'OS' ? [5, 3] : undefined,
});

/** A stroke of almost no length is only its cap, which makes the shortest path for a circle or a square. */
const dots = (points: readonly Point[]): string => stamps(points, 'h.01');

/** Circles for the right eye and squares for the left. */
export function marks(points: readonly Point[], eye: Eye, style: MarkStyle, size: number, tone: Tone = eye): Shape[] {
  const d = dots(points);
  const layer = (width: number, stroke: Tone): Shape => ({ d, stroke, width, cap: eye === 'OD' ? 'round' : 'square' });
  const ratio = eye === 'OD' ? 1 : SQUARE_TO_CIRCLE;
  const hollow = Math.max(size, SMALLEST_HOLLOW_SIZE) * ratio;
  switch (style) {
    case 'solid':
      return [layer(size * ratio, tone)];
    case 'home':
      return [{ ...layer(size * ratio * HOME_TO_CLINIC, tone), opacity: 0.75 }];
    case 'unaided':
      return [layer(hollow + 1.5, tone), layer(hollow - 2, 'card')];
    case 'pinhole':
      return [layer(hollow + 3, tone), layer(hollow + 0.5, 'card'), layer(3, tone)];
  }
}

export const amberRings = (points: readonly Point[], size: number): Shape[] => [
  { d: dots(points), stroke: 'amber', width: size + 8, cap: 'round' },
  { d: dots(points), stroke: 'amberWash', width: size + 5, cap: 'round' },
];

/** A pennant that stands on each point. */
export const lowVisionFlags = (points: readonly Point[], tone: Tone): Shape => ({
  d: stamps(points, 'v-14l7 2.75l-7 2.75'),
  fill: tone,
  stroke: tone,
  width: 1,
});
