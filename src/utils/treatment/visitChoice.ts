import { VISIT_TYPE_NAMES } from '../../data/labels';
import type { Day, Eye, FullVisit, Visit } from '../../types/records';
import type { AcuityUnit } from '../../types/settings';
import { formatAcuity } from '../acuityDisplay';
import { daysBetween, formatDay, formatGap } from '../calendar';
import { describePressure } from '../pressure';
import { bestAcuity, meanPressure } from '../readings';
import { dotted } from '../text';

export function nearestFirst<T extends Pick<Visit, 'date'>>(visits: readonly T[], day: Day): T[] {
  const distance = ({ date }: T): number => Math.abs(daysBetween(day, date));
  return [...visits].sort((a, b) => distance(a) - distance(b));
}

/** "3 Apr 2024 · Review". */
export const visitTitle = ({ date, type }: Pick<Visit, 'date' | 'type'>): string =>
  dotted(formatDay(date), VISIT_TYPE_NAMES[type]);

/** "Same day", "3 weeks before" or "1 day after". */
export function describeDistance({ date }: Pick<Visit, 'date'>, from: Day): string {
  if (date === from) return 'Same day';
  return date < from ? `${formatGap(date, from)} before` : `${formatGap(from, date)} after`;
}

/** The values that an audit takes from a visit: "6/12 unaided, 18 mmHg". */
export function describeEyeAt({ measurements }: FullVisit, eye: Eye, unit: AcuityUnit): string {
  const acuity = bestAcuity(measurements, eye);
  const pressure = meanPressure(measurements, eye);
  return [
    acuity ? `${formatAcuity(acuity, unit)}${acuity.corrected ? '' : ' unaided'}` : 'no acuity',
    pressure === null ? 'no IOP' : describePressure(pressure),
  ].join(', ');
}
