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
  startFresh,
  tab,
  test,
  text,
} from './support/app';
import { addMedication, addProcedure } from './support/treatment';

const condition = (page, number) => page.getByRole('group', { name: `Condition ${number}`, exact: true });

async function build(page, ...conditions) {
  await tab(page, 'Query').click();
  for (const [index, [name, operator, Value, To]] of conditions.entries()) {
    if (index) await button(page, 'Add condition').click();
    const card = condition(page, index + 1);
    await radio(card, name).click();
    await radio(card, operator).click();
    await fill(card, To ? { From: Value, To } : { Value });
  }
}

test('check 9: glaucoma AND IOP > 21 lists only those with a reading above 21, and can be saved', async ({ page }) => {
  await startFresh(page);
  for (const [name, diagnosis, iop] of [
    ['Ada Example', 'Glaucoma', '24'],
    ['Bo Example', 'Glaucoma', '21'],
    ['Cy Example', 'Cataract', '28'],
  ]) {
    await addPatient(page, name, { diagnoses: [diagnosis] });
    await addVisit(page, '3 Apr 2024', { 'Left eye IOP': iop });
    await back(page);
  }
  await build(page, ['Diagnosis', 'contains', 'glaucoma'], ['IOP', '>', '']);
  await button(page, 'Run').click();
  await expect(text(page, 'Enter a value to finish this condition')).toBeInViewport();
  await expectAccessible(page);
  await fill(condition(page, 2), { Value: '21' });
  await button(page, 'Run').click();
  await expect(button(page, /Example/)).toHaveText([/Ada Example.*Glaucoma.*3 Apr 2024.*Left eye.*24 mmHg/]);
  await expectAccessible(page);

  await back(page);
  await radio(page, 'OR').click();
  await button(page, 'Save query').click();
  await fill(page, { 'Query name': 'Either' });
  await answer(page, 'Save');
  await expect(button(page, 'Run Either')).toBeVisible();
  await page.reload();
  await tab(page, 'Query').click();
  await button(page, 'Load Either').click();
  await expect(field(condition(page, 2), 'Value')).toHaveValue('21');
  await button(page, 'Run Either').click();
  await expect(text(page, '3 patients')).toBeVisible();
  await button(page, /Cy Example/).click();
  await expect(tab(page, 'Timeline')).toBeVisible();
});

test('all eight fields in one query show their records, on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await doubleTextSize(page);
  await startFresh(page);
  await addPatient(page, 'Maximiliana Featherstonehaugh-Example', { diagnoses: ['Glaucoma'] });
  await addVisit(page, '9 Apr 2024', { 'Right eye acuity': '6/60', 'Right eye IOP': '32,1' });
  await addProcedure(page, '12 Mar 2024', ['Right eye', 'Trabeculectomy']);
  await addMedication(page, 'Timolol', ['Both eyes']);
  await back(page);

  await build(
    page,
    ['Diagnosis', '=', 'GLAUCOMA'],
    ['Age', '>', '60'],
    ['Medication', 'contains', 'timo'],
    ['Risk factor', '≠', 'smoking'],
    ['IOP', 'between', '30', '32,1'],
    ['Acuity', 'worse than', '20/40'],
    ['Procedure', 'contains', 'trab'],
    ['Date', 'between', '01/03/2024', '31/03/2024'],
  );
  await expectNothingClipped(page);
  await button(page, 'Run').click();
  await expect(button(page, /Maximiliana/)).toHaveText(
    /Glaucoma.*Timolol.*no “smoking” recorded.*Right eye.*6\/60.*32\.1 mmHg.*4 weeks after Trabeculectomy on 12 Mar 2024/,
  );
  await expectNothingClipped(page);
});
