import { signReceipt } from '../../dev/billing/receipts';
import { newLogin } from '../../dev/cloud/logins';
import { latestCode } from '../../dev/cloud/mailbox';
import { doubleTextSize, expectAccessible, expectNothingClipped } from '../support/access';
import { addPatient, answer, back, button, expect, field, fill, startFresh, tab, text } from '../support/app';
import { startAtLimit } from '../support/limit';
import {
  API,
  aSale,
  enterCode,
  enterLogin,
  expectSignedIn,
  needsFakeStore,
  newAccount,
  newClient,
  openSetting,
  signIn,
  signInByCode,
  storeKeys,
  submit,
  test,
} from './support';

const OFFLINE = 'Offline — try later';

test('create an account, sign out, and sign in again', { tag: '@mail' }, async ({ page }) => {
  const login = newLogin();
  await startFresh(page);
  await openSetting(page, 'Sign in');
  await button(page, 'Create an account').click();
  await fill(page, { 'E-mail': login.email, Password: login.password });
  await button(page, 'Create account').click();
  await field(page, 'Code')
    .or(button(page, /^Signed in/))
    .waitFor();

  if (await field(page, 'Code').isVisible()) {
    // Confirmation is on. Someone who closes the app here is asked for the code when they sign in.
    await page.reload();
    await openSetting(page, 'Sign in');
    await enterLogin(page, login);
    await field(page, 'Code').waitFor();
    await fill(page, { Code: await latestCode(login.email) });
    await button(page, 'Confirm').click();
  }
  await expectSignedIn(page, login);

  await page.reload();
  await openSetting(page, 'Signed in');
  await button(page, 'Sign out').click();
  await signIn(page, login);
});

test('a code signs a new address in', { tag: '@mail' }, async ({ page }) => {
  const login = newLogin();
  await startFresh(page);
  await openSetting(page, 'Sign in');
  await signInByCode(page, login);
  await expectSignedIn(page, login);
});

test('reset a forgotten password by code', { tag: '@mail' }, async ({ page }) => {
  const { email } = (await newAccount()).login;
  const { password } = newLogin();
  await startFresh(page);
  await openSetting(page, 'Sign in');
  await enterLogin(page, { email, password });
  await expect(text(page, 'Wrong e-mail address or password.')).toBeVisible();

  await enterCode(page, 'Forgot password?', email);
  const code = await field(page, 'Code').inputValue();
  await fill(page, { Code: `${code}0` });
  await button(page, 'Continue').click();
  await expect(text(page, 'That code is wrong or has expired.')).toBeVisible();
  await fill(page, { Code: code });
  await button(page, 'Continue').click();
  await fill(page, { 'New password': password });
  await button(page, 'Set password').click();
  await expectSignedIn(page, { email });
  expect((await newClient().auth.signInWithPassword({ email, password })).error).toBeNull();
});

test('deleting the account takes its backup and leaves the records', async ({ page }) => {
  const { login, bucket, path } = await newAccount();
  expect((await bucket.upload(path, Buffer.from('a backup'))).error).toBeNull();
  await startFresh(page);
  await addPatient(page, 'Ada Example');
  await back(page);
  await signIn(page, login);
  await openSetting(page, 'Signed in');
  await button(page, 'Delete account').click();
  await answer(page, 'Delete');
  await expect(button(page, /^Sign in/)).toBeVisible();
  expect((await newClient().auth.signInWithPassword(login)).error.code).toBe('invalid_credentials');
  await page.reload();
  await expect(text(page, 'Ada Example')).toBeVisible();
});

for (const [state, handle] of Object.entries({ 'is down': route => route.abort(), hangs: () => {} })) {
  test(`a server that ${state} gives the offline message, and the records stay usable`, async ({ page }) => {
    await page.clock.install();
    await startFresh(page);
    await page.route(`${API}/**`, handle);
    await openSetting(page, 'Sign in');
    await Promise.all([page.waitForRequest(`${API}/**`), enterLogin(page, newLogin())]);
    await page.clock.fastForward(15_000);
    await expect(text(page, OFFLINE)).toBeVisible({ timeout: 10_000 });
    await back(page);
    await tab(page, 'Patients').click();
    await addPatient(page, 'Ada Example');
  });
}

test('a release honours an entitled profile, and keeps it offline with an expired token', async ({ page }) => {
  needsFakeStore();
  const { login, client } = await newAccount();
  await submit(client, signReceipt(storeKeys, aSale('playStore')));
  await startAtLimit(page);
  await signIn(page, login);
  await expect(button(page, /^Upgraded/)).toBeVisible();

  await page.route(`${API}/**`, () => {});
  await page.clock.install({ time: Date.now() + 24 * 60 * 60 * 1000 });
  await page.reload();
  await addPatient(page, 'Sixteenth Example');
  await back(page);
  await openSetting(page, 'Back up to the cloud');
  await page.getByLabel('Loading').waitFor();
  await page.clock.fastForward(15_000);
  await expect(text(page, OFFLINE)).toBeVisible({ timeout: 10_000 });
  await back(page);
  await expectSignedIn(page, login);

  await openSetting(page, 'Signed in');
  await button(page, 'Sign out').click();
  await expect(button(page, /^Sign in/)).toBeVisible();
  await expect(button(page, /^Upgraded/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('refresh_token');
});

for (const large of [false, true]) {
  test(`the account screens are accessible and whole ${large ? 'at 200% text' : 'at 320 wide'}`, async ({ page }) => {
    await (large ? doubleTextSize(page) : page.setViewportSize({ width: 320, height: 640 }));
    async function inspectThenPress(name) {
      await button(page, name).waitFor();
      await expectNothingClipped(page);
      if (!large) await expectAccessible(page);
      await button(page, name).click();
    }
    const { login, bucket, path } = await newAccount();
    await bucket.upload(path, Buffer.from('a backup'));
    await startFresh(page, 'Personal');
    await openSetting(page, 'Upgrade');
    await inspectThenPress('Close');
    await openSetting(page, 'Back up to the cloud');
    await inspectThenPress('Create an account');
    await button(page, 'Create account').click();
    await inspectThenPress('I have an account');
    await enterCode(page, 'Sign in with a code', login.email);
    await inspectThenPress('Sign in');
    await inspectThenPress('Restore it');
    await back(page);
    await inspectThenPress(/^Signed in/);
    await inspectThenPress('Sign out');
  });
}
