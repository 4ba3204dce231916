import { EYE_NAMES } from '../../data/labels';
import type { Day, Medication } from '../../types/records';
import { formatDay, formatRange } from '../calendar';
import { accept, refuse, type Parsed } from '../parsed';
import { dotted } from '../text';

export type MedicationStatus = 'current' | 'upcoming' | 'past';
type Period = Pick<Medication, 'start' | 'stop'>;

/** A medicine is past from its stop date on, so that stopping it today shows at once. */
export function statusOf({ start, stop }: Period, today: Day): MedicationStatus {
  if (stop !== null && stop <= today) return 'past';
  return start > today ? 'upcoming' : 'current';
}

/** Current and upcoming medicines in order of their start, and past ones with the last stopped first. */
export function splitMedications<T extends Period>(all: readonly T[], today: Day): Record<MedicationStatus, T[]> {
  const byStart = [...all].sort((a, b) => a.start.localeCompare(b.start));
  const having = (status: MedicationStatus): T[] => byStart.filter(one => statusOf(one, today) === status);
  return {
    current: having('current'),
    upcoming: having('upcoming'),
    past: having('past').sort((a, b) => (b.stop ?? '').localeCompare(a.stop ?? '')),
  };
}

/** "Both eyes" or "By mouth". */
export function siteOf({ route, eye }: Pick<Medication, 'route' | 'eye'>): string {
  if (route === 'oral') return 'By mouth';
  return eye === 'none' ? '' : EYE_NAMES[eye];
}

/** "Both eyes · 1 drop · At night". */
export const describeRegimen = (medication: Pick<Medication, 'route' | 'eye' | 'dose' | 'frequency'>): string =>
  dotted(siteOf(medication), medication.dose, medication.frequency);

/** "Since 3 Apr 2024", "Starts 3 Apr 2024, stops 1 May 2024" or "3 Apr 2024 to 1 May 2024". */
export function describePeriod({ start, stop }: Period, today: Day): string {
  const status = statusOf({ start, stop }, today);
  if (stop === start) return `${formatDay(start)} only`;
  if (stop && status === 'past') return formatRange({ from: start, to: stop });
  return `${status === 'upcoming' ? 'Starts' : 'Since'} ${formatDay(start)}${stop ? `, stops ${formatDay(stop)}` : ''}`;
}

export const checkStop = (stop: Day, start: Day): Parsed<Day> =>
  stop < start ? refuse(`Stop date cannot be before the start date (${formatDay(start)})`) : accept(stop);

/** The day on which a medicine stops when another replaces it from `start`. An earlier stop stands. */
export function stopOnChange(replaced: Medication, start: Day): Parsed<Day> {
  if (start < replaced.start) {
    return refuse(`The change cannot be before ${replaced.name} was started (${formatDay(replaced.start)})`);
  }
  return accept(replaced.stop && replaced.stop < start ? replaced.stop : start);
}
