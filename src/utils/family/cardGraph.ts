import type { MeasurementKind } from '../../types/records';
import type { FamilyMember } from '../../types/views';
import { formatMonth } from '../calendar';

const FOLLOWED_BY_PRESSURE = /glaucoma|ocular hypertension/i;
const NAMES: Record<MeasurementKind, string> = { VA: 'Acuity', IOP: 'IOP' };

/** The one graph on a member's card: pressure for the conditions that are followed by it, otherwise acuity. */
export function cardGraph({
  diagnoses,
  readings,
}: Pick<FamilyMember, 'diagnoses' | 'readings'>): { kind: MeasurementKind; title: string } | null {
  const wanted = diagnoses.some(diagnosis => FOLLOWED_BY_PRESSURE.test(diagnosis)) ? 'IOP' : 'VA';
  const first = readings.find(reading => reading.kind === wanted) ?? readings[0];
  return first ? { kind: first.kind, title: `${NAMES[first.kind]} since ${formatMonth(first.date)}` } : null;
}
