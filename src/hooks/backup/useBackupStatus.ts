import { firstRecordAt } from '../../services/records/everything';
import { useSettings } from '../../stores/settings';
import type { Loadable } from '../../types/loadable';
import { backupReminder } from '../../utils/backup/reminder';
import { useRead } from '../useRecords';
import { useToday } from '../useToday';

export const useLastBackupAt = (): string | null => useSettings(settings => settings.lastBackupAt);

export const useHasRecords = (): Loadable<boolean> => useRead(['hasRecords'], async db => !!(await firstRecordAt(db)));

/** What to say when a backup is overdue. */
export function useBackupReminder(): string | null {
  const lastBackupAt = useLastBackupAt();
  const { data } = useRead(['backupReminder', lastBackupAt, useToday()], async db =>
    backupReminder(lastBackupAt, await firstRecordAt(db), new Date()),
  );
  return data ?? null;
}
