import { doubleTextSize, expectAccessible, expectNothingClipped } from './support/access';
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
  tab,
  test,
  text,
} from './support/app';
import { addMedication, addNote, addProcedure } from './support/treatment';

const PHACO = 'Phacoemulsification with IOL';
const EYLEA = ['Intravitreal injection', 'Aflibercept (Eylea)'];

async function openPatient(page) {
  await startFresh(page);
  await addPatient(page, 'Ada Example', { fields: { Allergies: 'Sulfonamides' } });
}

test('check 11: offline, "timolol" saves as free text; a stop before the start is refused', async ({
  page,
  context,
}) => {
  await openPatient(page);
  await context.setOffline(true);
  await addMedication(page, 'timolol', ['Right eye'], { 'Start date': '3/4/2024' });
  await context.setOffline(false);

  await page.reload();
  await button(page, /^Ada Example/).click();
  await tab(page, 'Medications').click();
  await button(page, /^timolol Right eye Since 3 Apr 2024/).click();
  await fill(page, { 'Stop date': '2/4/2024' });
  await button(page, 'Save').click();
  await expect(text(page, 'Stop date cannot be before the start date (3 Apr 2024)')).toBeInViewport();
});

test('a drop is changed to another found by its brand, then stopped, and both stay in the history', async ({
  page,
}) => {
  await openPatient(page);
  await addMedication(page, 'Timolol', ['Both eyes', 'Twice a day'], { 'Start date': '1 Jan 2020' });
  await button(page, 'Change Timolol').click();
  await fill(page, { 'Drug name': 'cos', 'Start date': '1 Jun 2022' });
  await button(page, 'Dorzolamide + timolol (Cosopt)').click();
  await save(page);
  await expect(button(page, /^Timolol Both eyes 1 Jan 2020 to 1 Jun 2022 Twice a day/)).toBeVisible();

  await button(page, /^Stop Dorzolamide/).click();
  await answer(page, 'Stop medication');
  await expect(button(page, /^Dorzolamide.*Both eyes 1 Jun 2022 to /)).toBeVisible();
  await expect(button(page, /^Stop/)).toHaveCount(0);
});

test('"Same again" adds an injection to its own eye in two taps', async ({ page }) => {
  await openPatient(page);
  for (const eye of ['Right eye', 'Left eye']) await addProcedure(page, '3 Apr 2024', [eye, ...EYLEA]);
  await button(page, 'Same again, left eye').click();
  await expect(field(page, 'Drug')).toHaveValue(EYLEA[1]);
  await save(page);
  const course = name => page.getByRole('group', { name: 'Injections' }).getByRole('group', { name });
  await expect(course('Right eye')).toContainText('1 injection');
  await expect(course('Left eye')).toContainText('2 injectionsLast: today');
});

test('a cataract case takes its pre-op visit, then day one, then the later post-op visit', async ({ page }) => {
  await openPatient(page);
  await addVisit(page, '1 Mar 2024', { 'Right eye acuity': '6/6', 'Left eye acuity': '6/60', 'Left eye IOP': '18' });
  await addProcedure(page, '3 Apr 2024', ['Left eye', PHACO]);
  for (const [date, acuity, reply] of [
    ['4 Apr 2024', '6/18', 'Link'],
    ['1 May 2024', '6/9', 'Replace'],
    ['1 Jun 2024', '6/12', 'Keep'],
  ]) {
    await button(page, 'Add visit').click();
    await fill(page, { 'Visit date': date, 'Left eye acuity': acuity });
    await radio(page, 'Post-op').click();
    await button(page, 'Save').click();
    await answer(page, reply);
  }
  await tab(page, 'Procedures').click();
  await expect(text(page, 'Pre-op: 6/60, 18 mmHg (5 weeks before)')).toBeVisible();
  await expect(text(page, 'Post-op: 6/9, no IOP (4 weeks after)')).toBeVisible();
});

async function visitEachScreen(page, check) {
  async function checkWith(shownButton) {
    await expect(button(page, shownButton)).toBeVisible();
    await check(page);
  }
  async function checkBehind(name, shownButton) {
    await button(page, name).click();
    await checkWith(shownButton);
  }
  await openPatient(page);
  await addVisit(page, '1 Mar 2024', { 'Left eye acuity': '6/60' });
  await addMedication(page, 'Dorzolamide + timolol (Cosopt)', ['Both eyes', 'Twice a day']);
  await checkWith(/^Dorzolamide/);
  await checkBehind(/^Stop Dorzolamide/, 'Close');
  await answer(page, 'Close');
  await checkBehind(/^Change Dorzolamide/, 'Save');
  await back(page);

  await addProcedure(page, '3 Apr 2024', ['Left eye', PHACO]);
  await addProcedure(page, '1 Mar 2024', ['Left eye', ...EYLEA]);
  await checkWith(/^Intravitreal/);
  await checkBehind(/^Phacoemulsification/, 'Save');
  await checkBehind(/^Pre-op visit/, 'Close');
  await answer(page, 'Close');
  await back(page);

  await addNote(page, 'OCT: central thickness 412', ['Investigation']);
  await checkWith(/^Investigation note/);
  await checkBehind(/^Investigation note/, 'Save');
}

test('the treatment and note screens are accessible', async ({ page }) => {
  test.slow();
  await visitEachScreen(page, expectAccessible);
});

test('they lose nothing at 320 wide with 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await doubleTextSize(page);
  await visitEachScreen(page, expectNothingClipped);
});
