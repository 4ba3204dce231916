import { expectAccessible } from './support/access';
import { answer, button, expect, field, test, text } from './support/app';
import { startAtLimit } from './support/limit';

test('check 4: with 15 patients, "+" opens the Upgrade sheet and adds nobody', async ({ page }) => {
  await startAtLimit(page);
  await button(page, 'Add patient').click();
  const sheet = page.getByRole('dialog', { name: 'Upgrade' });
  await expect(sheet).toContainText('The free version holds 15 patients');
  await expect(sheet).toContainText('Purchases are not available in this build.');
  await expect(button(sheet, 'Buy the upgrade')).toBeDisabled();
  await expect(button(sheet, 'Restore purchases')).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'Close');
  await expect(field(page, 'Name')).toBeHidden();
  await page.reload();
  await expect(text(page, '15 / 15')).toBeVisible();
});
