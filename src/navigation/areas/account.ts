import { AccountScreen } from '../../screens/account/AccountScreen';
import { CloudBackupScreen, CloudRestoreScreen } from '../../screens/account/cloudScreens';
import { AccountGroup, CloudBackupGroup } from '../../screens/account/groups';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { UpgradeHost } from '../../screens/account/UpgradeSheet';
import type { Area } from './area';

declare module '../routes' {
  interface StackRouteMap {
    /** `next` is what the user was on the way to. */
    SignIn: { next: 'upgrade' | 'CloudBackup' | 'CloudRestore' } | undefined;
    Account: undefined;
    CloudBackup: undefined;
    CloudRestore: undefined;
  }
}

export const account: Area = {
  screens: {
    SignIn: SignInScreen,
    Account: AccountScreen,
    CloudBackup: CloudBackupScreen,
    CloudRestore: CloudRestoreScreen,
  },
  settingsGroups: [CloudBackupGroup, AccountGroup],
  Wrapper: UpgradeHost,
};
