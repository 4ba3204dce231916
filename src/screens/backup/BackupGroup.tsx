import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconRow, RowGroup } from '../../components/RowGroup';
import { useLastBackupAt } from '../../hooks/backup/useBackupStatus';
import { formatBackupTime } from '../../utils/backup/reminder';

export function BackupGroup(): ReactElement {
  const navigation = useNavigation();
  const lastBackupAt = useLastBackupAt();
  return (
    <RowGroup title="Backup">
      <IconRow
        icon="time-outline"
        title={lastBackupAt ? 'Last backup' : 'No backup yet'}
        detail={lastBackupAt ? formatBackupTime(lastBackupAt) : 'This device holds the only copy'}
      />
      <IconRow
        icon="save-outline"
        title="Back up to a file"
        detail="Encrypted with your passphrase"
        onPress={() => navigation.navigate('FileBackup')}
      />
      <IconRow
        icon="folder-open-outline"
        title="Restore from a file"
        detail="Replaces the records on this device"
        onPress={() => navigation.navigate('FileRestore')}
      />
    </RowGroup>
  );
}
