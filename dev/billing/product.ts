import type { Product } from '../../src/types/billing';

export const FAKE_APP_ID = 'app.eyefolk';
export const FAKE_PRODUCT: Product = { id: 'app.eyefolk.upgrade', price: '£19.99' };
