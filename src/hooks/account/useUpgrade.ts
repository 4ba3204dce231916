import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/services';
import { readStanding, submitReceipt } from '../../services/cloud/entitlement';
import type { Standing } from '../../types/account';
import type { Billing, Product } from '../../types/billing';
import { explainFailure } from '../../utils/failure';
import { Refusal } from '../../utils/parsed';
import { checkEntitlement, honour } from './useEntitlement';
import { useRequest, type Request } from './useRequest';

export interface Upgrade extends Pick<Request<'buy' | 'restore'>, 'busy' | 'failure'> {
  /** Missing while the store is being asked, and when it has nothing to sell. */
  product: Product | undefined;
  /** Why nothing can be bought. */
  unavailable: string | null;
  /** How the last purchase or restore ended. */
  outcome: string | null;
  buy: () => void;
  restore: () => void;
}

const UNCONFIRMED = 'The store has your purchase, but it is not confirmed yet. Try Restore purchases later.';

function describe({ entitled, refunded }: Standing): string {
  if (entitled) return 'Your purchase is confirmed.';
  return refunded ? 'The purchase was refunded.' : 'No purchase was found for this account.';
}

export function useUpgrade(): Upgrade {
  const { billing } = useServices();
  const { busy, failure, run } = useRequest<'buy' | 'restore'>();
  const [outcome, setOutcome] = useState<string | null>(null);
  const { data: product, error } = useQuery({
    queryKey: ['product'],
    queryFn: billing ? () => billing.getProduct() : skipToken,
  });

  async function purchase(store: Billing): Promise<string> {
    // Nobody pays twice, or while the server is out of reach.
    const standing = honour(await readStanding());
    if (standing.entitled) return describe(standing);
    const result = await store.purchase();
    if (result.status === 'cancelled') return 'Purchase cancelled. You have not been charged.';
    if (result.status === 'failed') throw new Refusal(result.message);
    try {
      return describe(honour(await submitReceipt(result.receipt)));
    } catch (refusal) {
      setOutcome(UNCONFIRMED);
      throw refusal;
    }
  }

  function start(name: 'buy' | 'restore', work: () => Promise<string>): void {
    setOutcome(null);
    void run(name, work, setOutcome);
  }

  return {
    product,
    unavailable: billing ? error && explainFailure(error) : 'Purchases are not available in this build.',
    outcome,
    busy,
    failure,
    buy: () => billing && start('buy', () => purchase(billing)),
    restore: () => start('restore', async () => describe(await checkEntitlement(billing))),
  };
}
