import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconRow, RowGroup } from '../../components/RowGroup';
import { FREE_PATIENT_LIMIT } from '../../data/limits';
import { isCloudSetUp, useUser } from '../../hooks/account/useUser';
import { useModeWords } from '../../hooks/usePreferences';
import { useSettings } from '../../stores/settings';
import { offerUpgrade } from '../../stores/upgrade';

export function CloudBackupGroup(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const open = (screen: 'CloudBackup' | 'CloudRestore') => () =>
    user ? navigation.navigate(screen) : navigation.navigate('SignIn', { next: screen });

  if (!isCloudSetUp()) {
    return (
      <RowGroup title="Cloud backup">
        <IconRow
          icon="cloud-offline-outline"
          title="Cloud backup is not set up"
          detail="This build has no server. Back up to a file instead."
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup title="Cloud backup">
      <IconRow
        icon="cloud-upload-outline"
        title="Back up to the cloud"
        detail="Encrypted before it leaves this device"
        onPress={open('CloudBackup')}
      />
      <IconRow
        icon="cloud-download-outline"
        title="Restore from the cloud"
        detail="Replaces the records on this device"
        onPress={open('CloudRestore')}
      />
    </RowGroup>
  );
}

export function AccountGroup(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const entitled = useSettings(settings => settings.entitled);
  const { many } = useModeWords();
  return (
    <RowGroup title="Account">
      {isCloudSetUp() && (
        <IconRow
          icon="person-outline"
          title={user ? 'Signed in' : 'Sign in'}
          detail={user ? user.email : 'For cloud backup and the upgrade'}
          onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
        />
      )}
      <IconRow
        icon={entitled ? 'star' : 'star-outline'}
        title={entitled ? 'Upgraded' : 'Upgrade'}
        detail={entitled ? `No limit on ${many}` : `The free version holds ${FREE_PATIENT_LIMIT} ${many}`}
        onPress={offerUpgrade}
      />
    </RowGroup>
  );
}
