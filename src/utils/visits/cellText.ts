import { LOW_VISION_NAMES } from '../../data/labels';
import type { MeasurementKind, Notation, Reading } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { parseAcuity } from '../acuity';
import { describeAcuity, formatAcuity, lowVisionGrade } from '../acuityDisplay';
import { formatDay } from '../calendar';
import { AMBER_ABOVE_MMHG, describePressure, formatPressure, isAmber, parsePressure } from '../pressure';
import { methodOf } from '../readings';
import { capitalise, dotted } from '../text';
import { rowMethodOf } from './grid';
import type { GridRow } from './visitValues';

/** What a cell's text was taken to mean, where the text alone does not say. */
export function describeUnderstood(kind: MeasurementKind, text: string, notation: Notation, unit: AcuityUnit): string {
  if (kind === 'IOP') {
    const pressure = parsePressure(text);
    return pressure.ok && isAmber(pressure.value) ? `Above ${describePressure(AMBER_ABOVE_MMHG)}` : '';
  }
  const acuity = parseAcuity(text, notation);
  if (!acuity.ok || ['metric', 'imperial'].includes(acuity.value.vaNotation)) return '';
  const grade = lowVisionGrade(acuity.value);
  return grade ? capitalise(LOW_VISION_NAMES[grade]) : describeAcuity(acuity.value, unit);
}

/** "Was 6/12 · 3 Apr 2024", with how it was measured when that differs from this row. */
export const describePrevious = (previous: Reading, method: GridRow['method'], unit: AcuityUnit): string =>
  dotted(
    `Was ${previous.kind === 'VA' ? formatAcuity(previous, unit) : formatPressure(previous.value)}`,
    rowMethodOf(previous) !== method && methodOf(previous),
    formatDay(previous.date),
  );
