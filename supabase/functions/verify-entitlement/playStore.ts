import { Refused, requireSecret, type Purchase, type Secrets } from './purchase.ts';

// Google Play signs with SHA1withRSA and offers nothing else.
const ALGORITHM = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-1' };

export const PURCHASE_STATES = { purchased: 0, cancelled: 1, refunded: 2 };

interface PurchaseData {
  purchaseToken: string;
  packageName: string;
  productId: string;
  purchaseState: number;
  purchaseTime: number;
}

const fromBase64 = (text: string): ArrayBuffer => Uint8Array.from(atob(text), char => char.charCodeAt(0)).buffer;

/** Verifies Google Play's purchase JSON against the app's licensing key. */
export async function readPlayStoreReceipt(json: string, signature: string, secrets: Secrets): Promise<Purchase> {
  const spki = fromBase64(requireSecret(secrets, 'PLAY_STORE_PUBLIC_KEY'));
  const key = await crypto.subtle.importKey('spki', spki, ALGORITHM, false, ['verify']);
  const signed = await crypto.subtle.verify(ALGORITHM, key, fromBase64(signature), new TextEncoder().encode(json));
  if (!signed) throw new Error('Bad signature');

  const data: PurchaseData = JSON.parse(json);
  if (!Object.values(PURCHASE_STATES).includes(data.purchaseState)) {
    throw new Refused(422, 'Google Play is still waiting for the payment.');
  }
  return {
    id: data.purchaseToken,
    appId: data.packageName,
    productId: data.productId,
    revoked: data.purchaseState !== PURCHASE_STATES.purchased,
    signedAt: new Date(data.purchaseTime),
  };
}
