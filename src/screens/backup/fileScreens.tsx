import type { ReactElement } from 'react';
import { filePlace } from '../../hooks/backup/filePlace';
import { BackupScreen } from './BackupScreen';
import { RestoreScreen } from './RestoreScreen';

export const FileBackupScreen = (): ReactElement => <BackupScreen place={filePlace} />;
export const FileRestoreScreen = (): ReactElement => <RestoreScreen place={filePlace} />;
