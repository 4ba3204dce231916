import type { Day, DayRange, MeasurementKind, Medication, Procedure, Reading, Target } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { daysBetween, formatRange, isWithin, shiftDay } from '../calendar';
import { counted } from '../text';
import { laneBand, spanLanes, tickLanes } from './lanes';
import { legendBand } from './legend';
import { lineHeight, SMALLEST_TEXT } from './lettering';
import { markerBand } from './markers';
import { FULL_MARK_SIZE } from './marks';
import { clamp, extentOf, periodOf, timeScale, valueScale, type Frame } from './scales';
import type { Box, Scene } from './scene';
import { plotReadings, seriesShapes, type PlottedReading } from './series';
import { targetsDuring, targetShapes } from './targets';
import { timeAxisBand } from './timeAxis';
import { treatmentsOf } from './treatments';
import { acuityAxis, guttersOf, pressureAxis, valueAxisBand } from './valueAxis';

/** One person's records, each list oldest first. */
export interface ChartRecords {
  readings: readonly Reading[];
  medications: readonly Medication[];
  procedures: readonly Procedure[];
  targets: readonly Target[];
}

/** What a chart shows. */
export interface ChartSpec {
  kind: MeasurementKind;
  records: ChartRecords;
  unit: AcuityUnit;
  today: Day;
  /** Without it, every reading is shown. */
  range?: DayRange | null;
}

export interface ChartSize {
  width: number;
  /** Of the plot alone. Markers, lanes and the legend add to it, so take the whole height from the scene. */
  plotHeight?: number;
  textScale?: number;
}

export interface ChartScene extends Scene {
  period: DayRange;
  plot: Box;
  points: PlottedReading[];
}

export const CHART_TITLES: Record<MeasurementKind, string> = { VA: 'Visual acuity', IOP: 'Eye pressure (IOP)' };

export const USUAL_PLOT_HEIGHT = 190;
const LARGEST_TEXT_SCALE = 2;
/** Keeps the outermost marks, with their rings and flags, inside the plot. */
const INSET = 10;
const SHORTEST_LEAD_IN_DAYS = 90;
/** The second ruler is left out when the two would take more of the width than this. */
const WIDEST_GUTTERS = 0.36;

/**
 * All readings of both kinds, so that the two charts cover the same time, and the treatment around them.
 * Treatment from long before is left out: a childhood operation would squeeze every reading into a corner.
 */
function wholePeriod(records: ChartRecords, today: Day): DayRange | null {
  const measured = periodOf(records.readings);
  if (!measured) return null;
  const leadIn = Math.max(SHORTEST_LEAD_IN_DAYS, daysBetween(measured.from, measured.to));
  const near = { from: shiftDay(measured.from, { days: -leadIn }), to: today };
  const treated = [...treatmentsOf(records), ...records.targets].map(({ date }) => date);
  const days = [measured.from, measured.to, ...treated.filter(day => isWithin(day, near))].sort();
  return { from: days[0] ?? measured.from, to: days.at(-1) ?? measured.to };
}

export const readingsWithin = (readings: readonly Reading[], range?: DayRange | null): readonly Reading[] =>
  range ? readings.filter(reading => isWithin(reading.date, range)) : readings;

export const chartReadings = ({ records, kind, range }: ChartSpec): Reading[] =>
  readingsWithin(records.readings, range).filter(reading => reading.kind === kind);

/** A whole chart with its legend, but no title. Null when it would have no readings. */
export function chartScene(spec: ChartSpec, size: ChartSize): ChartScene | null {
  const { kind, records, unit, today, range } = spec;
  const period = range ?? wholePeriod(records, today);
  const readings = chartReadings(spec);
  if (!period || !readings.length) return null;
  const targets = kind === 'IOP' ? targetsDuring(records.targets, period) : [];
  const treatments = treatmentsOf(records).filter(({ date }) => isWithin(date, period));

  const { width, plotHeight = USUAL_PLOT_HEIGHT, textScale = 1 } = size;
  const textSize = SMALLEST_TEXT * clamp(textScale, 1, LARGEST_TEXT_SCALE);
  const line = lineHeight(textSize);
  const margin = Math.max(INSET, line / 2);
  const rows = (plotHeight - 2 * margin) / line;
  const axis =
    kind === 'VA' ? acuityAxis(readings, unit, rows) : pressureAxis(extentOf([...readings, ...targets]), rows);

  const [left = 0, second = 0] = guttersOf(axis, textSize);
  const roomy = left + second <= width * WIDEST_GUTTERS;
  const right = roomy ? width - second : width;
  const frame: Frame = { width, textSize, left, right, period, xOf: timeScale(period, left + INSET, right - INSET) };

  const markers = markerBand(treatments, frame, line + 2, plotHeight);
  const plot = { left, right, top: markers.bottom, bottom: markers.bottom + plotHeight };
  const yOf = valueScale(kind, axis, { top: plot.top + margin, bottom: plot.bottom - margin });
  const points = plotReadings(readings, frame.xOf, yOf);

  // A medication's bar shows its start, so it needs no tick as well.
  const spans = kind === 'IOP' ? spanLanes(records.medications, frame) : [];
  const ticked = markers.crowded.filter(treatment => !spans.length || treatment.kind === 'procedure');
  const grid = valueAxisBand(roomy ? axis : { ...axis, rulers: axis.rulers.slice(0, 1) }, frame, plot, yOf);
  const dates = timeAxisBand(frame, plot.bottom);
  const lanes = laneBand([...tickLanes(ticked, frame), ...spans], frame, dates.bottom);
  const legend = legendBand(readings, targets, frame, lanes.bottom);
  const bands = [grid, markers, dates, lanes, legend];

  return {
    width,
    height: legend.bottom,
    shapes: [
      ...bands.flatMap(band => band.shapes),
      ...targetShapes(targets, frame, yOf),
      ...seriesShapes(points, yOf, right - left, FULL_MARK_SIZE),
    ],
    labels: bands.flatMap(band => band.labels),
    description: `${CHART_TITLES[kind]} graph, ${counted(readings.length, 'reading')}, ${formatRange(period)}`,
    period,
    plot,
    points,
  };
}
