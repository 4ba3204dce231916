import { CORRECTION_NAMES, EYE_NAMES, LOW_VISION_NAMES, VISIT_TYPE_NAMES } from '../../data/labels';
import { EYES, LOW_VISION_GRADES, type Reading, type Target } from '../../types/records';
import { AMBER_ABOVE_MMHG, formatPressure, isAmber } from '../pressure';
import { labelAt, lineHeight, textWidth, wrapText } from './lettering';
import { amberRings, eyeLine, FULL_MARK_SIZE, lowVisionFlags, marks, markStyleOf } from './marks';
import type { Band, Frame } from './scales';
import { across, type Point, type Shape } from './scene';
import { latestTargets, targetLine } from './targets';

interface Entry {
  text: string;
  sampleWidth: number;
  sample: (centre: Point) => Shape[];
}

const LINE_WIDTH = 22;
const MARK_WIDTH = 12;
const GAP = { above: 10, inEntry: 5, betweenEntries: 8, betweenRows: 3 };
const STYLE_NAMES = [
  ['unaided', CORRECTION_NAMES.unaided],
  ['pinhole', CORRECTION_NAMES.pinhole],
  ['home', VISIT_TYPE_NAMES.home],
] as const;

const lineThrough = ({ x, y }: Point): string => across(y, x - LINE_WIDTH / 2, x + LINE_WIDTH / 2);
const lineEntry = (text: string, sample: Entry['sample']): Entry => ({ text, sample, sampleWidth: LINE_WIDTH });
const markEntry = (text: string, sample: Entry['sample']): Entry => ({ text, sample, sampleWidth: MARK_WIDTH });

/** Explains only what this chart shows. */
function entriesFor(readings: readonly Reading[], targets: readonly Target[]): Entry[] {
  const styles = new Set(readings.map(markStyleOf));
  const anyAmber = readings.some(({ kind, value }) => kind === 'IOP' && isAmber(value));
  return [
    ...EYES.filter(eye => readings.some(reading => reading.eye === eye)).map(eye =>
      lineEntry(EYE_NAMES[eye], at => [eyeLine(lineThrough(at), eye, 2), ...marks([at], eye, 'solid', FULL_MARK_SIZE)]),
    ),
    ...STYLE_NAMES.filter(([style]) => styles.has(style)).map(([style, name]) =>
      markEntry(name, at => marks([at], 'OD', style, FULL_MARK_SIZE, 'quiet')),
    ),
    ...LOW_VISION_GRADES.filter(grade => readings.some(reading => reading.vaNotation === grade)).map(grade =>
      markEntry(`${grade}: ${LOW_VISION_NAMES[grade]}`, ({ x, y }) => [
        lowVisionFlags([{ x: x - 3, y: y + 7 }], 'quiet'),
      ]),
    ),
    ...latestTargets(targets).map(({ eye, value }) =>
      lineEntry(`${EYE_NAMES[eye]} target ${formatPressure(value)}`, at => [targetLine(lineThrough(at), eye)]),
    ),
    ...(anyAmber ? [markEntry(`Above ${AMBER_ABOVE_MMHG} mmHg`, at => amberRings([at], 4))] : []),
  ];
}

export function legendBand(readings: readonly Reading[], targets: readonly Target[], frame: Frame, top: number): Band {
  const { width, textSize } = frame;
  const height = lineHeight(textSize);
  const band: Band = { shapes: [], labels: [], bottom: top };
  let next: Point = { x: 0, y: top + GAP.above };
  for (const { text, sample, sampleWidth } of entriesFor(readings, targets)) {
    const indent = sampleWidth + GAP.inEntry;
    const length = indent + textWidth(text, textSize);
    const { x, y } = next.x && next.x + length > width ? { x: 0, y: band.bottom + GAP.betweenRows } : next;
    const lines = wrapText(text, width - indent, textSize);
    band.shapes.push(...sample({ x: x + sampleWidth / 2, y: y + height / 2 }));
    band.labels.push(...lines.map((line, index) => labelAt(line, x + indent, y + index * height, textSize)));
    band.bottom = y + lines.length * height;
    next = { x: x + length + GAP.betweenEntries, y };
  }
  return band;
}
