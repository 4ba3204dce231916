import { doubleTextSize, expectAccessible, expectNothingClipped } from './support/access';
import {
  addPatient,
  addVisit,
  answer,
  back,
  button,
  expect,
  fill,
  radio,
  save,
  startFresh,
  tab,
  test,
  text,
  tick,
} from './support/app';

const canvas = page => page.getByRole('img', { name: /^Drawing area/ });
const strokes = page => canvas(page).locator('path[stroke-linecap="round"]');

/** Points are in tenths of the canvas. */
async function drag(page, from, to) {
  const { x, y, width } = await canvas(page).boundingBox();
  const moveTo = ([across, down]) => page.mouse.move(x + (across * width) / 10, y + (down * width) / 10);
  await moveTo(from);
  await page.mouse.down();
  await moveTo(to);
  await page.mouse.up();
}

async function drawTwoStrokes(page) {
  await tab(page, 'Drawings').click();
  await button(page, 'Add drawing').click();
  await radio(page, 'Fundus').click();
  await radio(page, 'Right eye').click();
  await drag(page, [2, 3], [8, 3]);
  await drag(page, [2, 7], [8, 7]);
  await expect(strokes(page)).toHaveCount(2);
}

async function startWithPatient(page) {
  await startFresh(page);
  await addPatient(page, 'Ada Example');
}

test('two strokes, one undo and a save leave exactly one stroke, on any screen', async ({ page }) => {
  await startWithPatient(page);
  await drawTwoStrokes(page);
  await button(page, 'Undo').click();
  const path = await strokes(page).getAttribute('d');
  await save(page);

  await page.setViewportSize({ width: 700, height: 1000 });
  await page.reload();
  await text(page, 'Ada Example').click();
  await tab(page, 'Drawings').click();
  const card = button(page, /Fundus drawing/);
  await expect(card.locator('img')).toHaveAttribute('src', /^data:image\/png;base64,.{5000}/);
  await expectAccessible(page);
  await card.click();
  await expect(strokes(page)).toHaveAttribute('d', path);
});

test('the eraser leaves the template alone, and erasing and clearing can be undone', async ({ page }) => {
  await startWithPatient(page);
  await drawTwoStrokes(page);
  const paths = await canvas(page).locator('path').count();
  await tick(page, 'Eraser').click();
  await drag(page, [5, 1], [5, 5]);
  await expect(canvas(page).locator('path')).toHaveCount(paths - 1);
  for (const [action, left] of [
    ['Clear', 0],
    ['Undo', 1],
    ['Undo', 2],
    ['Redo', 1],
  ]) {
    await button(page, action).click();
    await expect(strokes(page)).toHaveCount(left);
  }
  await back(page);
  await answer(page, 'Discard');
  await expect(text(page, 'No drawings yet')).toBeVisible();
});

test('a drawing keeps its date and visit, and can be deleted', async ({ page }) => {
  await startWithPatient(page);
  await addVisit(page, '3 Apr 2024', { 'Right eye IOP': '18' });
  await drawTwoStrokes(page);
  await button(page, /^Date and visit/).click();
  await fill(page, { 'Drawing date': '31 Feb 2024' });
  await answer(page, 'Done');
  await button(page, 'Save').click();
  await expect(text(page, 'There is no 31 February 2024')).toBeVisible();

  await button(page, /^Date and visit/).click();
  await fill(page, { 'Drawing date': '3/4/2024' });
  await button(page, /^Linked visit/).click();
  await radio(page, /3 Apr 2024/).click();
  await answer(page, 'Done');
  await save(page);

  await button(page, /Fundus drawing.*3 Apr 2024/).click();
  await button(page, /^Date and visit/).click();
  await expect(button(page, /^Linked visit: 3 Apr 2024/)).toBeVisible();
  await answer(page, 'Done');
  await button(page, 'Delete drawing').click();
  await answer(page, 'Delete');
  await expect(text(page, 'No drawings yet')).toBeVisible();
});

test('the editor is whole and accessible at 320 wide with 200% text', async ({ page }) => {
  await doubleTextSize(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await startWithPatient(page);
  await drawTwoStrokes(page);
  await expectNothingClipped(page);
  await expectAccessible(page);
  for (const name of ['Undo', 'Clear', 'Save']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  expect((await canvas(page).boundingBox()).width).toBeGreaterThan(180);
});
