import { expectAccessible } from './support/access';
import { addPatient, answer, back, button, expect, field, fill, startFresh, test, text } from './support/app';

test('check 1: a fresh install shows the empty list and 0 / 15', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Continue')).toBeDisabled();
  await expectAccessible(page);
  await startFresh(page);
  await expect(text(page, 'No patients yet')).toBeVisible();
  await expect(text(page, '0 / 15')).toBeVisible();
});

test('check 2: a new patient is listed, shows their allergy, and survives a reload', async ({ page }) => {
  await startFresh(page);
  await addPatient(page, 'Ada Example', { diagnoses: ['Glaucoma'], fields: { Allergies: 'Penicillin' } });
  await expect(text(page, 'Allergies: Penicillin')).toBeVisible();
  await page.reload();
  await expect(button(page, /^Ada Example.*Glaucoma/)).toBeVisible();
  await expect(text(page, '1 / 15')).toBeVisible();
});

test('a refused form names the cause, and leaving it asks first', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Add patient').click();
  await fill(page, { Name: 'Ada Example', 'Date of birth': '31/02/1960' });
  await button(page, 'Save').click();
  await expect(text(page, 'There is no 31 February 1960')).toBeVisible();
  await back(page);
  await expectAccessible(page);
  await answer(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Ada Example');
  await back(page);
  await answer(page, 'Discard');
  await expect(text(page, '0 / 15')).toBeVisible();
});

test('a second tab is told that the records are open elsewhere', async ({ page, context }) => {
  await startFresh(page);
  await addPatient(page, 'Ada Example');
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(text(second, 'Ada Example')).toBeVisible();
});
