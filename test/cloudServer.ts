import { fireEvent, screen } from '@testing-library/react-native';
import { newLogin } from '../dev/cloud/logins';
import { useAccount } from '../src/stores/account';
import { closeUpgrade } from '../src/stores/upgrade';
import { fill, press } from './renderApp';

// Stands in for the network under the real SDK. `npm run test:cloud` makes the same calls to a real server.

export const login = newLogin();
export const user = { id: '00000000-0000-4000-8000-000000000001', email: login.email, identities: [{}] };
export const session = { access_token: 'a.b.c', refresh_token: 'd', token_type: 'bearer', expires_in: 3600, user };
export const reply = (body, status = 200) => Response.json(body, { status });
export const unreachable = () => Promise.reject(new TypeError('Network request failed'));

const USUAL = {
  '/token': () => reply(session),
  '/verify$': () => reply(session),
  '/profiles': () => reply([{ entitled: false, refunded: false }]),
  '/(otp|resend|recover|logout)': () => reply({}),
};

/** Sets the app up with a project whose answers are given by path. Returns the requests made, as they are made. */
export function serveCloud(answers = {}) {
  process.env.EXPO_PUBLIC_SUPABASE_URL = 'https://project.test';
  process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY = 'key';
  const requests = [];
  globalThis.fetch = async (url, init) => {
    const path = new URL(url).pathname;
    requests.push({ path, ...init, body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body });
    const found = [answers, USUAL].flatMap(Object.entries).find(([pattern]) => new RegExp(pattern).test(path));
    return (found?.[1] ?? unreachable)(init);
  };
  return requests;
}

export async function openSetting(name) {
  fireEvent.press(await screen.findByText('Settings'));
  await press(name);
}

export async function enterLogin() {
  await fill({ 'E-mail': login.email, Password: login.password });
  await press('Sign in');
}

// The SDK wants a WebSocket class for Realtime, which the app never opens. Phones have one, and Node 20 does not.
globalThis.WebSocket ??= class {};
// Its timers would hold Jest open for two minutes after an upload.
AbortSignal.timeout = () => new AbortController().signal;

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_SUPABASE_URL;
  useAccount.setState({ user: null });
  closeUpgrade();
});
