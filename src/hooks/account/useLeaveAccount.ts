import { useNavigation } from '@react-navigation/native';
import { deleteAccount, signOut } from '../../services/cloud/account';
import { cloudPlaceId } from '../../services/cloud/backups';
import { ask, toast } from '../../stores/prompts';
import { changeSettings, useSettings } from '../../stores/settings';
import { useRequest, type Request } from './useRequest';

export interface LeaveAccount extends Pick<Request<'signOut' | 'delete'>, 'busy' | 'failure'> {
  signOut: () => void;
  remove: () => void;
}

const askAboutDeleting = (): Promise<boolean> =>
  ask({
    title: 'Delete your account?',
    message: 'Its cloud backup is deleted with it, and cannot be brought back. The records on this device stay.',
    yes: 'Delete',
    destructive: true,
  });

async function deleteWithBackup(): Promise<void> {
  const userId = await deleteAccount();
  // The last backup may be the one that has just gone, so the reminder must not count on it.
  if (useSettings.getState().ownBackups[cloudPlaceId(userId)]) changeSettings({ lastBackupAt: null });
}

export function useLeaveAccount(): LeaveAccount {
  const navigation = useNavigation();
  const { busy, failure, run } = useRequest<'signOut' | 'delete'>();
  const leaveWith = (message: string) => () => {
    toast(message);
    navigation.goBack();
  };
  return {
    busy,
    failure,
    signOut: () => run('signOut', signOut, leaveWith('Signed out')),
    remove: async () => (await askAboutDeleting()) && run('delete', deleteWithBackup, leaveWith('Account deleted')),
  };
}
