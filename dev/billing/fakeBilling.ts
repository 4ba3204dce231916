import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { newId } from '../../src/services/device/ids';
import type { Billing, PurchaseOutcome, Receipt } from '../../src/types/billing';
import { Refusal } from '../../src/utils/parsed';
import { FAKE_PRODUCT } from './product';
import type { Sale } from './receipts';

interface StoreAccount {
  nextPurchase: PurchaseOutcome['status'];
  sale: Sale | null;
}

/** This device's account with the fake store. */
export const useStoreAccount = create<StoreAccount>()(
  persist((): StoreAccount => ({ nextPurchase: 'purchased', sale: null }), {
    name: 'eyefolk.dev.store',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const NOT_RUNNING = 'The fake store is not running. `npm run dev` starts it, with the local Supabase that it needs.';

function storeUrl(): string {
  const url = process.env.EXPO_PUBLIC_FAKE_STORE_URL;
  if (!url) throw new Refusal(NOT_RUNNING);
  return url;
}

async function receiptFor(sale: Sale): Promise<Receipt> {
  const response = await fetch(storeUrl(), { method: 'POST', body: JSON.stringify(sale) }).catch(() => null);
  if (!response?.ok) throw new Refusal(NOT_RUNNING);
  return response.json();
}

export const fakeBilling: Billing = {
  async getProduct() {
    storeUrl();
    return FAKE_PRODUCT;
  },

  async purchase() {
    const status = useStoreAccount.getState().nextPurchase;
    if (status === 'cancelled') return { status };
    if (status === 'failed') return { status, message: 'The store declined the payment.' };
    const sale: Sale = {
      store: Platform.OS === 'android' ? 'playStore' : 'appStore',
      id: newId(),
      boughtAt: Date.now(),
    };
    const receipt = await receiptFor(sale);
    useStoreAccount.setState({ sale });
    return { status, receipt };
  },

  async restore() {
    const { sale } = useStoreAccount.getState();
    return sale && receiptFor(sale);
  },
};
