import { LOW_VISION_LOGMAR } from '../../data/chartLines';
import { LOW_VISION_GRADES, type Reading } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { BEST_LOGMAR, WORST_LOGMAR } from '../acuity';
import { formatLogmar, formatSnellen, lowVisionGrade } from '../acuityDisplay';
import { AMBER_ABOVE_MMHG, isAmber } from '../pressure';
import { labelAt, lineHeight, textWidth } from './lettering';
import { extentOf, type Band, type Extent, type Frame, type ValueScale } from './scales';
import { across, rectangle, type Box, type Shape } from './scene';

interface Ruler {
  unit: string;
  format: (value: number) => string;
}

export interface ValueAxis extends Extent {
  ticks: number[];
  /** The left one, then the right one if there is one. */
  rulers: Ruler[];
  /** The tinted part of the plot: from a value to the plot's top or bottom. */
  zone: { from: number; to: 'top' | 'bottom'; look: Omit<Shape, 'd'> } | null;
}

const LABEL_GAP = 6;
const OFF_CHART = Object.values(LOW_VISION_LOGMAR);
/** Between 1/60, the last chart line, and counting fingers. */
const OFF_CHART_FROM_LOGMAR = 1.8;
/** The best-known chart lines come first, and are the last to be dropped for lack of room. */
const ACUITY_TICKS = [0, 1, 0.3, 0.6, 1.3, ...OFF_CHART, BEST_LOGMAR, 0.78, 0.48, 0.18, 1.78, 1.48, -0.1];
const SHORTEST_AXIS_LOGMAR = 0.6;
const SHORTEST_AXIS_MMHG: Extent = { low: 10, high: 25 };
const STEPS_MMHG = [5, 10, 20, 40];

/** `rows` is how many labels fit along the axis. */
export function acuityAxis(readings: readonly Reading[], unit: AcuityUnit, rows: number): ValueAxis {
  const extent = extentOf(readings);
  const low = Math.max(BEST_LOGMAR, ...ACUITY_TICKS.filter(tick => tick <= Math.min(0, extent.low)));
  const worst = Math.max(SHORTEST_AXIS_LOGMAR, extent.high);
  const high = Math.min(WORST_LOGMAR, ...ACUITY_TICKS.filter(tick => tick >= worst));

  const ticks: number[] = [];
  for (const tick of [...readings.filter(lowVisionGrade).map(reading => reading.value), ...ACUITY_TICKS]) {
    const clear = ticks.every(other => Math.abs(other - tick) >= (high - low) / rows);
    if (clear && tick >= low && tick <= high) ticks.push(tick);
  }

  const logmar: Ruler = { unit: 'logMAR', format: formatLogmar };
  const snellen: Ruler = {
    unit: 'Snellen',
    format: value =>
      LOW_VISION_GRADES.find(grade => LOW_VISION_LOGMAR[grade] === value) ??
      formatSnellen(value, unit === 'imperial' ? unit : 'metric'),
  };
  const zone = { from: OFF_CHART_FROM_LOGMAR, to: 'bottom', look: { fill: 'quiet', opacity: 0.1 } } as const;
  const rulers = unit === 'logmar' ? [logmar, snellen] : [snellen, logmar];
  return { low, high, ticks, rulers, zone: high > zone.from ? zone : null };
}

export function pressureAxis(extent: Extent, rows: number): ValueAxis {
  const rounded = (step: number): Extent & { step: number } => ({
    step,
    low: Math.floor(Math.min(extent.low, SHORTEST_AXIS_MMHG.low) / step) * step,
    high: Math.ceil(Math.max(extent.high, SHORTEST_AXIS_MMHG.high) / step) * step,
  });
  const { low, high, step } =
    STEPS_MMHG.map(rounded).find(axis => (axis.high - axis.low) / axis.step <= rows) ?? rounded(80);
  return {
    low,
    high,
    ticks: Array.from({ length: (high - low) / step + 1 }, (_, index) => low + index * step),
    rulers: [{ unit: 'mmHg', format: String }],
    zone: isAmber(high) ? { from: AMBER_ABOVE_MMHG, to: 'top', look: { fill: 'amberWash', opacity: 0.7 } } : null,
  };
}

/** The room that each ruler's labels need beside the plot. */
export const guttersOf = ({ rulers, ticks }: ValueAxis, textSize: number): number[] =>
  rulers.map(({ format }) => Math.max(...ticks.map(tick => textWidth(format(tick), textSize))) + LABEL_GAP);

/** The grid with its labels, and the units on the chart's first line. */
export function valueAxisBand({ ticks, rulers, zone }: ValueAxis, frame: Frame, plot: Box, yOf: ValueScale): Band {
  const { width, textSize } = frame;
  const shapes: Shape[] = [
    { d: ticks.map(tick => across(yOf(tick), plot.left, plot.right)).join(''), stroke: 'quiet', opacity: 0.2 },
  ];
  if (zone) shapes.unshift({ d: rectangle({ ...plot, top: yOf(zone.from), bottom: plot[zone.to] }), ...zone.look });

  const labels = rulers.flatMap(({ unit, format }, onRight) => [
    labelAt(unit, onRight ? width : 0, 0, textSize, { anchor: onRight ? 'end' : 'start' }),
    ...ticks.map(tick => {
      const top = yOf(tick) - lineHeight(textSize) / 2;
      return labelAt(format(tick), onRight ? width : plot.left - LABEL_GAP, top, textSize, { anchor: 'end' });
    }),
  ]);
  return { shapes, labels, bottom: plot.bottom };
}
