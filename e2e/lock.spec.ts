import { doubleTextSize, expectAccessible, expectNothingClipped } from './support/access';
import { addPatient, answer, back, button, expect, field, fill, startFresh, tab, test, text } from './support/app';

const PIN = '271828';

async function enter(page, label, secret) {
  await field(page, label).fill(secret);
  await page.keyboard.press('Enter');
}

/** From a home tab. Returns the recovery code. */
async function setPin(page, check = async _page => {}) {
  await tab(page, 'Settings').click();
  await button(page, /^Set a PIN/).click();
  await enter(page, 'New PIN', PIN);
  await check(page);
  await enter(page, 'Repeat the new PIN', PIN);
  const code = await text(page, /^(\w{4}-){3}\w{4}$/).textContent();
  await page.getByRole('checkbox', { name: 'I have written it down' }).click();
  await check(page);
  await button(page, 'Save PIN').click();
  await expect(button(page, /^Change PIN/)).toBeVisible();
  return code;
}

const setVisibility = (page, value) =>
  page.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function awayFor(page, time) {
  await setVisibility(page, 'hidden');
  await expect(page.getByRole('img', { name: 'Eyefolk is hidden' })).toBeVisible();
  await page.clock.fastForward(time);
  await setVisibility(page, 'visible');
}

test('the PIN is asked at opening, a wait survives a reload, and the recovery code keeps the records', async ({
  page,
}) => {
  await startFresh(page);
  await addPatient(page, 'Ada Example');
  await back(page);
  const code = await setPin(page);
  await page.reload();
  for (let miss = 0; miss < 5; miss++) {
    await enter(page, 'PIN', '0000');
    await expect(field(page, 'PIN')).toHaveValue('');
  }
  await page.reload();
  await expect(text(page, 'Too many wrong PINs')).toBeVisible();
  await enter(page, 'PIN', PIN);
  expect(await page.content()).not.toContain('Ada Example');

  await button(page, 'Forgot your PIN?').click();
  await enter(page, 'Recovery code', code.toLowerCase());
  await answer(page, 'Not now');
  await page.reload();
  await expect(text(page, 'Ada Example')).toBeVisible();
});

test('five minutes away seals an open form from eyes and keys, and keeps what was typed', async ({ page }) => {
  await page.clock.install();
  await startFresh(page);
  await setPin(page);
  await tab(page, 'Patients').click();
  await button(page, 'Add patient').click();
  await fill(page, { Name: 'Half typed' });
  await awayFor(page, '04:00');
  await back(page);

  await awayFor(page, '05:00');
  await expect(field(page, 'PIN')).toBeFocused();
  await expect(text(page, /New patient|Date of birth|Discard/)).toHaveCount(0);
  for (let stop = 0; stop < 8; stop++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[inert] :focus')).toHaveCount(0);
  }
  await enter(page, 'PIN', PIN);
  await answer(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Half typed');
});

test('the PIN screens are accessible, and lose nothing at 320 wide with 200% text', async ({ page }) => {
  const check = () => expectAccessible(page).then(() => expectNothingClipped(page));
  await page.setViewportSize({ width: 320, height: 640 });
  await doubleTextSize(page);
  await startFresh(page);
  await setPin(page, check);
  await page.reload();
  await enter(page, 'PIN', '0000');
  await expect(text(page, 'Wrong PIN')).toBeVisible();
  await check();
  await button(page, 'Forgot your PIN?').click();
  await check();
});
