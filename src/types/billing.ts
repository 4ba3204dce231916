export interface Product {
  id: string;
  /** In the store's currency and format. */
  price: string;
}

/** A store's signed proof of a purchase or of its refund. Only the server can judge it. */
export interface Receipt {
  store: 'appStore' | 'playStore';
  /** The App Store's signed transaction (JWS), or Google Play's purchase JSON. */
  data: string;
  /** Google Play's signature over `data`. */
  signature?: string;
}

export type PurchaseOutcome =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' } | { status: 'failed'; message: string };

export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  /** The store account's latest receipt for the upgrade, even a refunded one. It runs unasked, so it must not prompt. */
  restore(): Promise<Receipt | null>;
}
