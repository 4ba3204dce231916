import { BackupGroup } from '../../screens/backup/BackupGroup';
import { FileBackupScreen, FileRestoreScreen } from '../../screens/backup/fileScreens';
import type { Area } from './area';

declare module '../routes' {
  interface StackRouteMap {
    FileBackup: undefined;
    FileRestore: undefined;
  }
}

export const safety: Area = {
  screens: { FileBackup: FileBackupScreen, FileRestore: FileRestoreScreen },
  settingsGroups: [BackupGroup],
};
