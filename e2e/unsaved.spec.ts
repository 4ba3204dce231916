import { answer, back, button, expect, field, fill, startFresh, test } from './support/app';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await startFresh(page);
  await button(page, 'Add patient').click();
  await fill(page, { Name: 'Half typed' });
});

test('neither the second tap of a double tap nor a tap beside a question answers it', async ({ page }) => {
  await field(page, 'Name').click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await back(page);
  await page.getByRole('button', { name: 'Discard' }).click({ force: true });
  await page.clock.runFor(1000);
  await page.clock.resume();
  await page.mouse.click(5, 5);
  await answer(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Half typed');
});

test('the browser asks before it closes a form with unsaved work', async ({ page }) => {
  const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await expect(field(page, 'Name')).toHaveValue('Half typed');
});
