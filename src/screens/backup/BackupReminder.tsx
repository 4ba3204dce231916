import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useUser } from '../../hooks/account/useUser';
import { useBackupReminder } from '../../hooks/backup/useBackupStatus';

export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const message = useBackupReminder();
  const screen = useUser() ? 'CloudBackup' : 'FileBackup';
  if (!message) return null;
  const backUp = <Button compact kind="quiet" label="Back up now" onPress={() => navigation.navigate(screen)} />;
  return <Notice mood="amber" icon="shield-half-outline" message={message} action={backUp} />;
}
