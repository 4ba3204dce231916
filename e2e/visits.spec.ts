import {
  addPatient,
  addVisit,
  answer,
  back,
  button,
  expect,
  field,
  fill,
  radio,
  save,
  startFresh,
  test,
  text,
} from './support/app';

const visits = page => button(page, /^(Consult|Review|Post-op) \d/);
const eye = (card, name) => card.getByRole('group', { name });

test.beforeEach(async ({ page }) => {
  await startFresh(page);
  await addPatient(page, 'Ada Example');
});

test('a visit takes six taps from the list', async ({ page }) => {
  await back(page);
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
  for (const name of ['Log visit for Ada Example', '6/12', '6/9', '24', '18', 'Save']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await button(page, name).click();
  }
  await expect(text(page, 'Last visit')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(6);

  await page.reload();
  await button(page, /^Ada Example/).click();
  await expect(eye(visits(page), 'Right eye')).toHaveText(/6\/12.*24 mmHg/);
  await expect(eye(visits(page), 'Left eye')).toHaveText(/6\/9.*18 mmHg/);
});

test('check 5: an IOP of 95 blocks saving, and the form keeps everything', async ({ page }) => {
  await button(page, 'Add visit').click();
  await fill(page, { 'Right eye IOP': '95', 'Left eye acuity': '1.0', Plan: 'Continue drops' });
  await button(page, 'Save').click();
  await expect(text(page, 'Which notation is this?')).toBeInViewport();
  await expect(text(page, 'IOP must be 0–80 mmHg')).toBeVisible();
  await expect(field(page, 'Plan')).toHaveValue('Continue drops');

  await fill(page, { 'Right eye IOP': '7,5' });
  await radio(page, 'Decimal').click();
  await save(page);
  await expect(eye(visits(page), 'Right eye')).toHaveText(/7\.5 mmHg/);
  await expect(eye(visits(page), 'Left eye')).toHaveText(/6\/6(?!0)/);
});

test('check 10: deleting a patient says what goes, and frees their place', async ({ page }) => {
  await addVisit(page, '3 Apr 2024', { 'Right eye IOP': '24' });
  await button(page, 'Delete').click();
  await expect(text(page, 'This also deletes their 1 visit.')).toBeVisible();
  await answer(page, 'Delete');
  await expect(text(page, '0 / 15')).toBeVisible();
  await expect(text(page, 'No patients yet')).toBeVisible();
});

test('the second tap of a double tap enters nothing on the form that the first opens', async ({ page }) => {
  await button(page, 'Add visit').click();
  const { x, y } = await button(page, '6/12').boundingBox();
  await back(page);
  await button(page, 'Add visit').evaluate(
    async (open, at) => {
      open.click();
      while (!document.querySelector('[aria-label="Right eye acuity"]')) await new Promise(requestAnimationFrame);
      document.elementFromPoint(...at).click();
    },
    [x + 10, y + 10],
  );
  await button(page, '6/9').click();
  await expect(field(page, 'Right eye acuity')).toHaveValue('6/9');
});

test('a double tap on Save makes one visit', async ({ page }) => {
  await button(page, 'Add visit').click();
  await button(page, '6/12').click();
  await button(page, 'Save').evaluate(save => [save.click(), save.click()]);
  await expect(visits(page)).toHaveCount(1);
});

test('an unsaved visit survives the app being killed, and goes when it is saved', async ({ page }) => {
  await button(page, 'Add visit').click();
  await button(page, '6/18').click();
  await fill(page, { Complaint: 'Blurred since Monday' });
  await page.waitForTimeout(1500);
  await page.reload();
  await expect(text(page, 'Unsaved visit')).toBeVisible();
  await button(page, 'Log visit for Ada Example').click();
  await expect(field(page, 'Right eye acuity')).toHaveValue('6/18');
  await expect(field(page, 'Complaint')).toHaveValue('Blurred since Monday');
  await button(page, 'Save').click();
  await expect(text(page, 'Last visit')).toBeVisible();
  await button(page, 'Log visit for Ada Example').click();
  await expect(field(page, 'Right eye acuity')).toHaveValue('');
});

test('old letters go in one after another, in any order', async ({ page }) => {
  await button(page, 'Add visit').click();
  await radio(page, 'Letters').click();
  await radio(page, 'NCT').click();
  await fill(page, { 'Visit date': '03/04/2024', 'Right eye acuity': '70', 'Right eye IOP': '20' });
  await button(page, 'Save and add another').click();

  await expect(field(page, 'Visit date')).toHaveValue('');
  await expect(radio(page, 'Letters')).toBeChecked();
  await expect(radio(page, 'NCT')).toBeChecked();
  await fill(page, { 'Visit date': '3.4.2024' });
  await expect(text(page, 'There is already a visit on 3 Apr 2024')).toBeVisible();
  await expect(text(page, 'Was 6/12 · 3 Apr 2024')).toBeVisible();
  await fill(page, { 'Visit date': 'March 9th, 2021', 'Right eye acuity': '85' });
  await expect(text(page, 'Was 6/12')).toBeHidden();
  await button(page, '3 months').click();
  await save(page);
  await expect(visits(page)).toHaveText([/3 Apr 2024.*6\/12/, /9 Mar 2021.*6\/6.*Next review: 9 Jun 2021/]);
});

test('a visit can be edited and deleted', async ({ page }) => {
  await addVisit(page, '3 Apr 2024', { 'Left eye IOP': '28' });
  await visits(page).click();
  await fill(page, { 'Visit date': '2024-05-01', 'Left eye IOP': '0' });
  await save(page);
  await expect(visits(page)).toHaveText(/1 May 2024.*Left eye0 mmHg/);
  await visits(page).click();
  await button(page, 'Delete visit').click();
  await answer(page, 'Delete');
  await expect(text(page, 'No visits yet')).toBeVisible();
});
