import type { Day } from '../../types/records';

export interface DayPickerProps {
  title: string;
  /** The day in the field, if it holds one. */
  day: Day | null;
  latest?: Day;
  onPick: (day: Day) => void;
}

export const CALENDAR_BUTTON = { kind: 'quiet', icon: 'calendar-outline', label: 'Open calendar' } as const;
