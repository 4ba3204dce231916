import type { Tone } from '../../theme/palettes';

// What every graph is made of. The screen, the saved image and the PDF only draw these, so they cannot disagree.

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Shape {
  /** SVG path data. Marks that look alike share one path, so thousands of readings are still a few shapes. */
  d: string;
  fill?: Tone;
  stroke?: Tone;
  width?: number;
  cap?: 'round' | 'square';
  dash?: number[];
  opacity?: number;
}

/** `y` is the baseline. */
export interface Label extends Point {
  text: string;
  size: number;
  anchor: 'start' | 'middle' | 'end';
  tone: Tone;
  bold?: boolean;
}

/** Shapes are drawn in order, then labels. */
export interface Scene {
  width: number;
  height: number;
  /** The top left corner, when it is not 0, 0. */
  origin?: Point;
  shapes: Shape[];
  labels: Label[];
  /** The accessible name. */
  description: string;
}

export const viewBoxOf = ({ origin, width, height }: Scene): string =>
  `${origin?.x ?? 0} ${origin?.y ?? 0} ${width} ${height}`;

const at = ({ x, y }: Point): string => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

export const polyline = (points: readonly Point[]): string => (points.length > 1 ? `M${points.map(at).join('L')}` : '');

export const across = (y: number, ...xs: [number, number]): string => polyline(xs.map(x => ({ x, y })));
export const upright = (x: number, ...ys: [number, number]): string => polyline(ys.map(y => ({ x, y })));

export const rectangle = ({ left, top, right, bottom }: Box): string =>
  `${across(top, left, right)}L${at({ x: right, y: bottom })}L${at({ x: left, y: bottom })}Z`;

/** The same relative path at each point. */
export const stamps = (points: readonly Point[], path: string): string =>
  points.map(point => `M${at(point)}${path}`).join('');
