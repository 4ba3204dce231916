import { addPatient, answer, back, button, expect, field, fill, radio, save, tab, text } from '../support/app';
import { startAtLimit } from '../support/limit';
import { API, enterLogin, needsFakeStore, newAccount, openSetting, signIn, test } from './support';

needsFakeStore();
test.beforeEach(({ page }) => startAtLimit(page));

test('a purchase lifts the limit; a refund blocks additions and leaves the records editable', async ({ page }) => {
  await button(page, 'Add patient').click();
  await answer(page, /^Sign in to buy/);
  await enterLogin(page, (await newAccount()).login);
  await answer(page, /^Buy for/);
  await answer(page, 'Done');
  await addPatient(page, 'A Sixteenth Example');
  await page.reload();
  await expect(text(page, '16 patients')).toBeVisible();

  await openSetting(page, 'Refund the purchase');
  await tab(page, 'Patients').click();
  await expect(text(page, '16 / 15')).toBeVisible();
  await button(page, /^A Sixteenth Example/).click();
  await button(page, 'Edit').click();
  await fill(page, { Allergies: 'Iodine' });
  await save(page);
  await expect(text(page, 'Allergies: Iodine')).toBeVisible();
  await back(page);
  await button(page, 'Add patient').click();
  await answer(page, 'Restore purchases');
  await expect(text(page, 'The purchase was refunded.')).toBeVisible();
  await expect(field(page, 'Name')).toBeHidden();
});

test('a cancelled or failed purchase changes nothing', async ({ page }) => {
  await signIn(page, (await newAccount()).login);
  const messages = { 'Purchases are cancelled': 'Purchase cancelled', 'Purchases fail': 'The store declined' };
  for (const [outcome, message] of Object.entries(messages)) {
    await radio(page, outcome).click();
    await openSetting(page, 'Upgrade');
    await answer(page, /^Buy for/);
    await expect(text(page, message)).toBeVisible();
    await answer(page, 'Restore purchases');
    await expect(text(page, 'No purchase was found')).toBeVisible();
    await answer(page, 'Close');
  }
  await tab(page, 'Patients').click();
  await expect(text(page, '15 / 15')).toBeVisible();
});

test('Restore purchases finishes a purchase that could not be verified, for its own account only', async ({ page }) => {
  await signIn(page, (await newAccount()).login);
  await page.route(`${API}/**/verify-entitlement`, route => route.abort());
  await openSetting(page, 'Upgrade');
  await answer(page, /^Buy for/);
  await expect(text(page, 'Offline — try later')).toBeVisible();
  await expect(text(page, 'The store has your purchase')).toBeVisible();
  await page.unrouteAll();
  await answer(page, 'Restore purchases');
  await answer(page, 'Done');

  await openSetting(page, 'Signed in');
  await button(page, 'Sign out').click();
  await signIn(page, (await newAccount()).login);
  await openSetting(page, 'Upgraded');
  await answer(page, 'Restore purchases');
  await expect(text(page, 'belongs to another Eyefolk account')).toBeVisible();
});
