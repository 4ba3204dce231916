import { doubleTextSize, expectAccessible, expectNothingClipped } from './support/access';
import {
  addPatient,
  addVisit,
  back,
  button,
  expect,
  field,
  fill,
  radio,
  startFresh,
  tab,
  test,
  text,
} from './support/app';
import { printedPdf } from './support/pdf';
import { addProcedure } from './support/treatment';

const PHACO = ['Right eye', 'Phacoemulsification with IOL'];
const RUPTURE = { 'Other complication': 'posterior capsule rupture' };
const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('check 8: four procedures in March, one with a complication, give 4 and 25%', async ({ page }) => {
  await startFresh(page);
  await addPatient(page, 'Ada Example', { fields: { 'ID/MRN': 'A-1042' } });
  await addProcedure(page, '1 Mar 2024', PHACO, RUPTURE);
  await addProcedure(page, '12 Mar 2024', PHACO, { 'Other complication': 'nil' });
  for (const date of ['20 Mar 2024', '31 Mar 2024', '1 Apr 2024']) await addProcedure(page, date, PHACO);
  await back(page);

  await tab(page, 'Audit').click();
  await fill(page, { From: '01/03/2024', To: '31/03/2024' });
  await expect(figure(page, 'Procedures: 4')).toBeVisible();
  await expect(figure(page, 'Complication rate: 25%, 1 of 4 cases')).toBeVisible();
  await expect(figure(page, 'Mean acuity change: —, n = 0')).toBeVisible();
  await expect(figure(page, 'Posterior capsule rupture: 1 case, 25%')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Export PDF').click();
  const { text: printed } = await printedPdf(page);
  expect(printed).toMatch(/1 Mar 2024 to 31 Mar 2024.*25%.*Posterior capsule rupture/);
  expect(printed).not.toMatch(/Ada|1960|A-1042/);
  await expectAccessible(page);
  await back(page);

  await button(page, /Ada Example.*31 Mar 2024/).click();
  await field(page, 'Other complication').fill('Wound leak');
  await button(page, 'Save').click();
  await expect(figure(page, 'Complication rate: 50%, 2 of 4 cases')).toBeVisible();
});

test('linked visits give the changes, which fit a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await doubleTextSize(page);
  await startFresh(page);
  await addPatient(page, 'Maximiliana Featherstonehaugh-Example');
  await addVisit(page, '1 Mar 2024', { 'Right eye acuity': '6/60', 'Right eye IOP': '32' });
  await addVisit(page, '9 Apr 2024', { 'Right eye acuity': '6/6', 'Right eye IOP': '14,5' });
  await addProcedure(page, '12 Mar 2024', PHACO, RUPTURE);
  await back(page);

  await tab(page, 'Audit').click();
  await radio(page, 'All time').click();
  await expect(figure(page, 'Mean acuity change: −1.00, logMAR, better · n = 1')).toBeVisible();
  await expect(figure(page, 'Mean IOP change: −17.5, mmHg · n = 1')).toBeVisible();
  await expect(text(page, '14.5 mmHg')).toBeVisible();
  await expectNothingClipped(page);
  await button(page, 'Export PDF').click();
  await expect(button(page, 'Print')).toBeVisible();
  await expectNothingClipped(page);
});

test('an audit left open overnight takes in the next day’s cases', async ({ page }) => {
  await page.clock.setSystemTime('2024-03-31T12:00');
  await startFresh(page);
  await tab(page, 'Audit').click();
  await expect(text(page, 'No procedures yet')).toBeVisible();
  await tab(page, 'Patients').click();

  await page.clock.setSystemTime('2024-04-02T12:00');
  await addPatient(page, 'Ada Example');
  await addProcedure(page, '2 Apr 2024', PHACO);
  await back(page);
  await tab(page, 'Audit').click();
  await expect(figure(page, 'Procedure: 1')).toBeVisible();
  await expect(radio(page, 'Last 12 months')).toBeChecked();
});
