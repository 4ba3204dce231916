import { SNELLEN_LINES } from '../data/chartLines';
import { LOW_VISION_GRADES, type LowVisionGrade, type Measurement } from '../types/records';
import type { AcuityUnit } from '../types/settings';
import { parseAcuity } from './acuity';
import { parseNumber, plainTyping, roundTo } from './numbers';
import { valueOf } from './parsed';

export type StoredAcuity = Pick<Measurement, 'value' | 'vaText' | 'vaNotation'>;
export type SnellenUnit = keyof typeof SNELLEN_LINES;

const TEST_DISTANCE: Record<SnellenUnit, number> = { metric: 6, imperial: 20 };
const HALF_THE_WIDEST_GAP_LOGMAR = 0.065;

const linesOf = (unit: SnellenUnit): { text: string; value: number }[] =>
  SNELLEN_LINES[unit].map(text => ({ text, value: valueOf(parseAcuity(text, unit)).value }));
const LINES = { metric: linesOf('metric'), imperial: linesOf('imperial') };

export const formatLogmar = (value: number): string => roundTo(value, 2).toFixed(2).replace('-', '−');

/** The chart line for a logMAR value, marked "≈" when the value falls between lines. */
export function formatSnellen(value: number, unit: SnellenUnit): string {
  const gap = (line: { value: number }): number => Math.abs(line.value - value);
  const nearest = LINES[unit].reduce((best, line) => (gap(line) < gap(best) ? line : best));
  if (nearest.value === roundTo(value, 2)) return nearest.text;
  if (gap(nearest) < HALF_THE_WIDEST_GAP_LOGMAR) return `≈${nearest.text}`;
  return `≈${TEST_DISTANCE[unit]}/${Number((TEST_DISTANCE[unit] * 10 ** value).toPrecision(2))}`;
}

/** CF, HM, LP or NLP. A logMAR of 1.9 that was typed as a number is none of them. */
export const lowVisionGrade = ({ vaNotation }: Pick<StoredAcuity, 'vaNotation'>): LowVisionGrade | null =>
  LOW_VISION_GRADES.find(grade => grade === vaNotation) ?? null;

/** As entered when it is in the display unit; otherwise converted. */
export function formatAcuity(acuity: StoredAcuity, unit: AcuityUnit): string {
  const grade = lowVisionGrade(acuity);
  if (grade) return grade;
  if (unit === 'logmar') return formatLogmar(acuity.value);
  if (acuity.vaNotation !== unit || !acuity.vaText) return formatSnellen(acuity.value, unit);
  return plainTyping(acuity.vaText).replace(/[ ()]/g, '').replace(/,/g, '.');
}

/** "6/12, logMAR 0.30". */
export const describeAcuity = (acuity: StoredAcuity, unit: AcuityUnit): string =>
  `${formatAcuity(acuity, unit === 'logmar' ? 'metric' : unit)}, logMAR ${formatLogmar(acuity.value)}`;

const NOTATION_SUFFIXES: Partial<Record<string, string>> = { logmar: 'logMAR', decimal: 'decimal', letters: 'letters' };

/** The entered text in a form that means the same under any notation: "70" under Letters is "70 letters". */
export function spellOutAcuity({ vaText, vaNotation }: Omit<StoredAcuity, 'value'>): string {
  const text = vaText ?? '';
  const suffix = NOTATION_SUFFIXES[vaNotation ?? ''];
  return suffix && parseNumber(text) !== null ? `${text.trim()} ${suffix}` : text;
}

/** "69 letters", for beside a value whose conversion hides what the chart gave. Otherwise empty. */
export const asEntered = (acuity: StoredAcuity, unit: AcuityUnit): string =>
  acuity.vaNotation === 'letters' || (acuity.vaText && formatAcuity(acuity, unit).startsWith('≈'))
    ? spellOutAcuity(acuity)
    : '';
