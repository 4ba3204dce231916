import { test as base, expect } from '@playwright/test';
import { createClient } from '@supabase/supabase-js';
import { savedKeys } from '../../dev/billing/keys';
import { newLogin } from '../../dev/cloud/logins';
import { latestCode } from '../../dev/cloud/mailbox';
import { button, fill, tab } from '../support/app';

export const API = process.env.EXPO_PUBLIC_SUPABASE_URL;
export const storeKeys = savedKeys();

export const test = base.extend({
  /** Opens a page in a fresh profile. The browser logs every refused request, so only other errors fail the test. */
  newDevice: async ({ browser }, run) => {
    const [contexts, errors] = [[], []];
    await run(async options => {
      contexts.push(await browser.newContext(options));
      const page = await contexts.at(-1).newPage();
      page.on('pageerror', ({ message }) => errors.push(message));
      page.on('console', message => message.type() === 'error' && errors.push(message.text()));
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors.filter(error => !/Failed to (load resource|fetch)/.test(error))).toEqual([]);
  },
  page: async ({ newDevice }, run) => run(await newDevice()),
});

export const needsFakeStore = () =>
  test.skip(!storeKeys, 'Run `npm run store:keys` before `supabase start`, so that the function trusts the fake store');

export const newClient = () =>
  createClient(API, process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY, {
    auth: { autoRefreshToken: false },
    // Realtime is never opened, but the SDK wants a WebSocket class and Node 20 has none.
    realtime: { transport: class {} },
  });

/** The code that `send` causes to be mailed. */
async function codeSentBy(send, email) {
  const earlier = await latestCode(email);
  await send();
  await expect.poll(() => latestCode(email)).not.toBe(earlier);
  return latestCode(email);
}

/** A confirmed account, and a client that is signed in to it. */
export async function newAccount() {
  const [login, client] = [newLogin(), newClient()];
  const { email } = login;
  const { data, error } = await client.auth.signUp(login);
  expect(error).toBeNull();
  if (!data.session) {
    await expect.poll(() => latestCode(email)).toBeDefined();
    expect((await client.auth.verifyOtp({ email, token: await latestCode(email), type: 'email' })).error).toBeNull();
  }
  const { id } = data.user;
  return { login, client, id, path: `${id}/backup.enc`, bucket: client.storage.from('backups') };
}

export const aSale = store => ({ store, id: crypto.randomUUID(), boughtAt: Date.now() });

/** The function's status and answer. */
export async function submit(client, receipt) {
  const { data, response } = await client.functions.invoke('verify-entitlement', { body: receipt });
  return { status: response.status, ...(data ?? (await response.json())) };
}

export async function storedBytes({ bucket, path }) {
  const { data } = await bucket.download(path, { cacheNonce: crypto.randomUUID() });
  return data && Buffer.from(await data.arrayBuffer());
}

export async function openSetting(page, title) {
  await tab(page, 'Settings').click();
  await button(page, new RegExp(`^${title}`)).click();
}

export async function enterLogin(page, { email, password }) {
  await fill(page, { 'E-mail': email, Password: password });
  await button(page, 'Sign in').click();
}

/** From a home tab. Ends on Settings. */
export async function signIn(page, login) {
  await openSetting(page, 'Sign in');
  await enterLogin(page, login);
  await expectSignedIn(page, login);
}

export const expectSignedIn = (page, { email }) => expect(button(page, `Signed in ${email}`)).toBeVisible();

/** From the sign-in screen, asks for a code by way of `link` and types it in. */
export async function enterCode(page, link, email) {
  await button(page, link).click();
  await fill(page, { 'E-mail': email });
  await fill(page, { Code: await codeSentBy(() => button(page, 'Send code').click(), email) });
}

export async function signInByCode(page, { email }) {
  await enterCode(page, 'Sign in with a code', email);
  await button(page, 'Sign in').click();
}
