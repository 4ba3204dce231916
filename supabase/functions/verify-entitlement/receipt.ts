import { readAppStoreReceipt } from './appStore.ts';
import { readPlayStoreReceipt } from './playStore.ts';
import { Refused, requireSecret, type Purchase, type Secrets } from './purchase.ts';

/** An App Store receipt, the longer kind, has about 6,000. */
const MAX_RECEIPT_CHARS = 32_000;

type StorePurchase = Purchase & { store: string };

async function readReceipt(body: string, secrets: Secrets): Promise<StorePurchase> {
  const { store, data, signature } = JSON.parse(body);
  if (typeof data !== 'string') throw new Error('No receipt');
  if (store === 'appStore') return { store, ...(await readAppStoreReceipt(data, secrets)) };
  if (store === 'playStore') return { store, ...(await readPlayStoreReceipt(data, signature, secrets)) };
  throw new Error('Unknown store');
}

/** The purchase that a request's body proves, if a trusted store signed it for this app's upgrade. */
export async function verifyReceipt(body: string, secrets: Secrets): Promise<StorePurchase> {
  const appId = requireSecret(secrets, 'APP_ID');
  const productId = requireSecret(secrets, 'UPGRADE_PRODUCT_ID');
  if (body.length > MAX_RECEIPT_CHARS) throw new Refused(413, 'The receipt is too long.');

  const purchase = await readReceipt(body, secrets).catch((error: unknown) => {
    throw error instanceof Refused ? error : new Refused(422, 'The receipt could not be verified.');
  });
  if (purchase.appId !== appId) throw new Refused(422, 'The receipt is for another app.');
  if (purchase.productId !== productId) throw new Refused(422, 'The receipt is for another product.');
  return purchase;
}
