import { dayOf, formatDay, formatGap, timeOf } from '../calendar';

const REMIND_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

/** What to say when a backup is overdue, or null. With no backup yet, the days run from the first record. */
export function backupReminder(lastBackupAt: string | null, firstRecordAt: string | null, now: Date): string | null {
  if (!firstRecordAt) return null;
  const since = new Date(lastBackupAt ?? firstRecordAt);
  // Either way round, so that a clock that was once years ahead cannot silence the reminder.
  if (Math.abs(now.getTime() - since.getTime()) <= REMIND_AFTER_MS) return null;
  if (!lastBackupAt) return 'No backup yet. This device holds the only copy.';
  if (since > now) return 'Your last backup may be out of date.';
  return `Your last backup was ${formatGap(dayOf(since), dayOf(now))} ago.`;
}

/** "3 Apr 2024 at 14:05", by the device's clock. */
export function formatBackupTime(instant: string): string {
  const date = new Date(instant);
  return `${formatDay(dayOf(date))} at ${timeOf(date)}`;
}
