import { isCloudSetUp } from '../../services/cloud/client';
import { useAccount } from '../../stores/account';
import type { AccountUser } from '../../types/account';

export { isCloudSetUp };

export const useUser = (): AccountUser | null => useAccount(({ user }) => (isCloudSetUp() ? user : null));
