import { EYE_NAMES } from '../../data/labels';
import type { Medication } from '../../types/records';
import { groupBy } from '../collections';
import { counted } from '../text';
import { fitText, labelAt, lineHeight, textWidth, wrapText } from './lettering';
import { clamp, type Band, type Frame } from './scales';
import { across } from './scene';
import { courseOf, toneOf, type Treatment } from './treatments';

/** A captioned row under the time axis, filled in from `left` to `right` of each stretch. */
export interface Lane {
  name: string;
  eye: Treatment['eye'];
  note: string;
  thickness: number;
  stretches: { left: number; right: number }[];
}

const MOST_LANES = 6;
const LANE_GAP = 4;
const TICK = { width: 1.5, height: 9 };
const SPAN = { shortest: 3, height: 5 };

/** The lanes that end last keep their names, and the rest share one. */
function capped(lanes: Lane[], what: string): Lane[] {
  const endOf = (lane: Lane): number => Math.max(...lane.stretches.map(({ right }) => right));
  const older = [...lanes].sort((a, b) => endOf(b) - endOf(a)).slice(MOST_LANES - 1);
  if (!older[1]) return lanes;
  const stretches = older.flatMap(lane => lane.stretches);
  return [
    ...lanes.filter(lane => !older.includes(lane)),
    { ...older[1], name: counted(older.length, `other ${what}`), eye: 'none', note: '', stretches },
  ];
}

/** A row of ticks for each course of treatment. */
export function tickLanes(treatments: readonly Treatment[], { xOf }: Frame): Lane[] {
  const lanes = [...groupBy(treatments, courseOf).values()].flatMap(course => {
    if (!course[0]) return [];
    const { name, eye, kind } = course[0];
    const note = `${kind === 'medication' ? ', started' : ''}${course.length > 1 ? ` ×${course.length}` : ''}`;
    const stretches = course.map(({ date }) => ({
      left: xOf(date) - TICK.width / 2,
      right: xOf(date) + TICK.width / 2,
    }));
    return { name, eye, note, thickness: TICK.height, stretches };
  });
  const rightEyeFirst = lanes.sort((a, b) => Number(b.eye === 'OD') - Number(a.eye === 'OD'));
  return capped(rightEyeFirst, 'treatment');
}

/** A bar for the time on each medication. One that runs on past the period reaches the edge of the plot. */
export function spanLanes(medications: readonly Medication[], frame: Frame): Lane[] {
  const { xOf, period } = frame;
  const taken = medications.filter(({ start, stop }) => start <= period.to && (!stop || stop >= period.from));
  const lanes = [...groupBy(taken, courseOf).values()].flatMap(course => {
    const stretches = course.map(({ start, stop }) => {
      const left = start < period.from ? frame.left : xOf(start);
      return { left, right: stop && stop <= period.to ? Math.max(xOf(stop), left + SPAN.shortest) : frame.right };
    });
    return course[0] ? { name: course[0].name, eye: course[0].eye, note: '', thickness: SPAN.height, stretches } : [];
  });
  return capped(lanes, 'medication');
}

export function laneBand(lanes: readonly Lane[], frame: Frame, top: number): Band {
  const { width, textSize } = frame;
  const band: Band = { shapes: [], labels: [], bottom: top };
  for (const { name, eye, note, thickness, stretches } of lanes) {
    const side = eye === 'none' ? '' : `, ${EYE_NAMES[eye].toLowerCase()}`;
    const lines = wrapText(fitText(name, width - textSize, textSize) + side + note, width, textSize);
    const longest = Math.max(...lines.map(line => textWidth(line, textSize)));
    band.bottom += LANE_GAP;
    for (const line of lines) {
      band.labels.push(labelAt(line, clamp(frame.left, 0, width - longest), band.bottom, textSize, { tone: 'text' }));
      band.bottom += lineHeight(textSize);
    }
    const y = band.bottom + 1 + thickness / 2;
    band.shapes.push(
      { d: across(y, frame.left, frame.right), stroke: 'quiet', width: thickness, opacity: 0.12 },
      { d: stretches.map(({ left, right }) => across(y, left, right)).join(''), stroke: toneOf(eye), width: thickness },
    );
    band.bottom += 1 + thickness;
  }
  return band;
}
