import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SupabaseClient } from '@supabase/supabase-js';
import { AppState } from 'react-native';
import type { AccountUser } from '../../types/account';
import { Refusal } from '../../utils/parsed';
import { Offline, REQUEST_MS, TRANSFER_MS, within } from './limits';
import { dataOf } from './replies';

const SESSION_KEY = 'eyefolk.session';

function projectSettings(): { url: string; key: string } | null {
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
  const key = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  return url && key ? { url, key } : null;
}

export const isCloudSetUp = (): boolean => projectSettings() !== null;

let tellUser: (user: AccountUser | null) => void;
export const onUserChange = (listener: typeof tellUser): void => void (tellUser = listener);

/** A request that the user was told had failed must not go through later. Only a backup is sent as bytes. */
const abortingFetch: typeof fetch = (input, init) =>
  fetch(input, { ...init, signal: AbortSignal.timeout(init?.body instanceof ArrayBuffer ? TRANSFER_MS : REQUEST_MS) });

let opened: SupabaseClient | undefined;

async function open(): Promise<SupabaseClient> {
  const settings = projectSettings();
  if (!settings) throw new Refusal('Accounts are not set up in this build.');
  // The SDK is large and most starts never need it. In a browser this is a download.
  const { createClient } = await import('@supabase/supabase-js').catch(() => Promise.reject(new Offline()));
  if (opened) return opened;

  const { auth } = (opened = createClient(settings.url, settings.key, {
    auth: { storage: AsyncStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
    global: { fetch: abortingFetch },
  }));
  auth.onAuthStateChange((event, session) => {
    if (session) tellUser({ id: session.user.id, email: session.user.email ?? '' });
    // Offline with an expired token, the first event has no session either.
    else if (event === 'SIGNED_OUT') tellUser(null);
  });
  AppState.addEventListener('change', state => (state === 'active' ? auth.startAutoRefresh() : auth.stopAutoRefresh()));
  return opened;
}

export const withCloud = <T>(work: (cloud: SupabaseClient) => Promise<T>, ms = REQUEST_MS): Promise<T> =>
  within(ms, async () => work(await open()));

export async function forgetSession(): Promise<void> {
  await AsyncStorage.removeItem(SESSION_KEY);
  tellUser(null);
}

export async function refuseAsSignedOut(): Promise<never> {
  await forgetSession();
  throw new Refusal('You have been signed out. Sign in again from Settings.');
}

/** Without a live session the SDK would carry on as a signed-out client, to whom every backup looks missing. */
export const asUser = <T>(work: (cloud: SupabaseClient, userId: string) => Promise<T>, ms?: number): Promise<T> =>
  withCloud(async cloud => {
    const { session } = dataOf(await cloud.auth.getSession());
    return session ? work(cloud, session.user.id) : refuseAsSignedOut();
  }, ms);
