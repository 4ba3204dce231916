import type { ReactElement } from 'react';
import { IconRow, RowGroup } from '../../src/components/RowGroup';
import { checkEntitlement } from '../../src/hooks/account/useEntitlement';
import { attempt, toast } from '../../src/stores/prompts';
import { fakeBilling, useStoreAccount } from './fakeBilling';
import type { Sale } from './receipts';

const OUTCOMES = [
  { status: 'purchased', icon: 'checkmark', title: 'Purchases succeed' },
  { status: 'cancelled', icon: 'close', title: 'Purchases are cancelled' },
  { status: 'failed', icon: 'alert', title: 'Purchases fail' },
] as const;

async function refund(sale: Sale): Promise<void> {
  useStoreAccount.setState({ sale: { ...sale, refunded: true } });
  // The check that the app makes when its user comes back from the store.
  if (await attempt('Refunded, but not verified yet', () => checkEntitlement(fakeBilling))) toast('Refund verified');
}

export function FakeStoreGroup(): ReactElement {
  const { nextPurchase, sale } = useStoreAccount();
  return (
    <RowGroup title="Development: fake store">
      {OUTCOMES.map(({ status, ...row }) => (
        <IconRow
          key={status}
          {...row}
          chosen={status === nextPurchase}
          onPress={() => useStoreAccount.setState({ nextPurchase: status })}
        />
      ))}
      {sale && !sale.refunded && <IconRow icon="arrow-undo" title="Refund the purchase" onPress={() => refund(sale)} />}
    </RowGroup>
  );
}
