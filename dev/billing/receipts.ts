import { sign } from 'node:crypto';
import type { Receipt } from '../../src/types/billing';
import { PURCHASE_STATES } from '../../supabase/functions/verify-entitlement/playStore';
import type { StoreKeys } from './keys';
import { FAKE_APP_ID, FAKE_PRODUCT } from './product';

export interface Sale {
  store: Receipt['store'];
  id: string;
  boughtAt: number;
  refunded?: boolean;
  appId?: string;
  productId?: string;
}

const base64url = (value: object): string => Buffer.from(JSON.stringify(value)).toString('base64url');

/** A receipt in the store's own format. `fields` replace what the store would have written. */
export function signReceipt(keys: StoreKeys, sale: Sale, fields: object = {}): Receipt {
  const { store, id, boughtAt, refunded, appId = FAKE_APP_ID, productId = FAKE_PRODUCT.id } = sale;
  if (store === 'playStore') {
    const data = JSON.stringify({
      packageName: appId,
      productId,
      purchaseTime: boughtAt,
      purchaseState: refunded ? PURCHASE_STATES.refunded : PURCHASE_STATES.purchased,
      purchaseToken: id,
      ...fields,
    });
    return { store, data, signature: sign('sha1', Buffer.from(data), keys.playStore.privateKey).toString('base64') };
  }

  const transaction = {
    transactionId: id,
    originalTransactionId: id,
    bundleId: appId,
    productId,
    type: 'Non-Consumable',
    environment: 'Production',
    purchaseDate: boughtAt,
    signedDate: Date.now(),
    ...(refunded && { revocationDate: Date.now() }),
    ...fields,
  };
  const signed = `${base64url({ alg: 'ES256', x5c: keys.appStore.chain })}.${base64url(transaction)}`;
  const signature = sign('sha256', Buffer.from(signed), { key: keys.appStore.privateKey, dsaEncoding: 'ieee-p1363' });
  return { store, data: `${signed}.${signature.toString('base64url')}` };
}
