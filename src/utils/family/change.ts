import type { Reading } from '../../types/records';
import { LOGMAR_PER_LETTER } from '../acuity';
import { lowVisionGrade } from '../acuityDisplay';
import { formatDay } from '../calendar';
import { roundTo } from '../numbers';
import { describePressure } from '../pressure';
import { correctionOf } from '../readings';
import { capitalise, counted } from '../text';

const LOGMAR_PER_LINE = 0.1;

/** "3 Apr 2024", with the time for a home reading. */
export const whenTaken = ({ date, time }: Pick<Reading, 'date' | 'time'>): string =>
  time ? `${formatDay(date)}, ${time}` : formatDay(date);

function areAlike(a: Reading, b: Reading): boolean {
  if (a.kind === 'VA') return correctionOf(a) === correctionOf(b);
  return !a.iopMethod || !b.iopMethod || a.iopMethod === b.iopMethod;
}

function acuityStep(logmar: number): string {
  const lines = roundTo(logmar / LOGMAR_PER_LINE, 1);
  if (lines <= 0.6) return counted(roundTo(logmar / LOGMAR_PER_LETTER, 0), 'letter');
  return `${Number.isInteger(lines) ? '' : 'About '}${counted(roundTo(lines, 0), 'line')}`;
}

/** "2 lines better than 3 Apr 2024". Null between readings taken in different ways, which would fake a change. */
export function describeChange(latest: Reading, previous: Reading): string | null {
  if (!areAlike(latest, previous)) return null;
  const then = whenTaken(previous);
  const change = roundTo(latest.value - previous.value, 2);
  if (change === 0) return `Same as ${then}`;
  if (latest.kind === 'IOP')
    return `${describePressure(Math.abs(change))} ${change < 0 ? 'lower' : 'higher'} than ${then}`;
  const direction = `${change < 0 ? 'better' : 'worse'} than ${then}`;
  // CF, HM, LP and NLP are not on a chart, so no lines lie between them and anything else.
  return lowVisionGrade(latest) || lowVisionGrade(previous)
    ? capitalise(direction)
    : `${acuityStep(Math.abs(change))} ${direction}`;
}
