import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/services';
import { readStanding, submitReceipt } from '../../services/cloud/entitlement';
import { changeSettings } from '../../stores/settings';
import type { Standing } from '../../types/account';
import type { Billing } from '../../types/billing';
import { useUser } from './useUser';

/** Only a verified refund takes the upgrade away. An account that never bought it changes nothing. */
export function honour(standing: Standing): Standing {
  if (standing.entitled || standing.refunded) changeSettings({ entitled: standing.entitled });
  return standing;
}

/** Asks the account first, so that trouble with this device's store cannot hide an upgrade bought elsewhere. */
export async function checkEntitlement(billing: Billing | undefined): Promise<Standing> {
  const standing = honour(await readStanding());
  const receipt = await billing?.restore();
  return receipt ? honour(await submitReceipt(receipt)) : standing;
}

/** Checks in the background after signing in, at each start and on each return to the app. */
export function useEntitlementChecks(): void {
  const { billing } = useServices();
  const userId = useUser()?.id;
  useEffect(() => {
    if (!userId) return;
    // A refused or unreachable check leaves things as they are.
    const check = (): void => void checkEntitlement(billing).catch(() => undefined);
    check();
    const subscription = AppState.addEventListener('change', state => state === 'active' && check());
    return () => subscription.remove();
  }, [userId, billing]);
}
