import { readFile } from 'node:fs/promises';
import { PALETTES } from '../src/theme/palettes';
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
  save,
  startFresh,
  tab,
  test,
  text,
  tick,
} from './support/app';

const card = (page, name) => page.getByRole('group', { name });
const graph = (page, name) => card(page, name).getByRole('img');

async function openGraphs(page, leftEye = {}) {
  await startFresh(page);
  await addPatient(page, 'Ada Example', { fields: { 'ID/MRN': 'A-1042' } });
  await tab(page, 'Graphs').click();
  await expect(page.getByRole('heading', { name: 'No readings yet' })).toBeVisible();
  await addVisit(page, '3 Apr 2024', { 'Right eye acuity': '6/12', 'Right eye IOP': '24', ...leftEye });
  await addVisit(page, '3 Oct 2024', { 'Right eye acuity': '6/6', 'Right eye IOP': '16' });
  await expect(graph(page, 'Visual acuity')).toHaveAccessibleName(/3 Apr 2024 to 3 Oct 2024/);
}

/** Reads the right eye's marks against the numbers on the axis, as a person would. */
const readMarks = chart =>
  chart.evaluate((element, colour) => {
    const [a, b] = [...element.querySelectorAll('text')]
      .filter(label => /^\d\d?(\.\d\d)?$/.test(label.textContent))
      .map(label => ({ value: Number(label.textContent), y: label.getBBox().y + label.getBBox().height / 2 }))
      .sort((one, other) => one.y - other.y)
      .filter((_, index, all) => index === 0 || index === all.length - 1);
    const marks = [...element.querySelectorAll(`path[stroke="${colour}"]`)].at(-1).getAttribute('d');
    return [...marks.matchAll(/ ([\d.]+)/g)].map(([, y]) => a.value + ((y - a.y) / (b.y - a.y)) * (b.value - a.value));
  }, PALETTES.light.OD);

/** As the browser really sets them. */
async function expectLabelsApart(page) {
  const faults = await page.getByRole('img', { name: /graph,/ }).evaluateAll(charts =>
    charts.flatMap(chart => {
      const frame = chart.getBoundingClientRect();
      const boxes = [...chart.querySelectorAll('text')].map(label => ({
        ...label.getBoundingClientRect().toJSON(),
        words: label.textContent,
      }));
      const shared = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]);
      const hits = a =>
        boxes.some(b => a !== b && shared(a, b, 'left', 'right') > 0 && shared(a, b, 'top', 'bottom') > 1);
      return boxes
        .filter(box => hits(box) || shared(box, frame, 'left', 'right') < box.width - 1)
        .map(box => box.words);
    }),
  );
  expect(faults).toEqual([]);
}

test('check 3: two visits plot as two points a chart, at logMAR 0.30 and 0.00', async ({ page }) => {
  await openGraphs(page);
  const acuity = graph(page, 'Visual acuity');
  await expect(acuity).toBeInViewport({ ratio: 1 });
  expect(await readMarks(acuity)).toEqual([expect.closeTo(0.3), expect.closeTo(0)]);
  expect(await readMarks(graph(page, 'Eye pressure'))).toEqual([expect.closeTo(24, 0), expect.closeTo(16, 0)]);
  await expect(card(page, 'Visual acuity')).toContainText('logMAR 0.00');

  await acuity.click({ position: { x: 90, y: 60 } });
  await button(page, /^3 Apr 2024 Open visit Right eye 6\/12 logMAR 0.30/).click();
  await expect(field(page, 'Right eye acuity')).toHaveValue('6/12');
  await back(page);

  await acuity.dragTo(acuity, { sourcePosition: { x: 90, y: 60 }, targetPosition: { x: 250, y: 70 } });
  await expect(card(page, 'Visual acuity')).toContainText('logMAR 0.00');
  await button(card(page, 'Visual acuity'), 'Earlier reading').click();
  await expect(card(page, 'Visual acuity')).toContainText('logMAR 0.30');

  await tick(page, 'Table').click();
  await expect(card(page, /^Right eye, /)).toHaveCount(4);
  await expect(card(page, 'Right eye, 3 Oct 2024, 6/6, logMAR 0.00')).toBeVisible();
});

test('Save to Photos downloads the graph on white, even in the dark', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openGraphs(page);
  const downloading = page.waitForEvent('download');
  await button(card(page, 'Eye pressure'), 'Save to Photos').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('eyefolk-iop-graph.png');

  const png = await readFile(await download.path(), 'base64');
  const { corner, heights } = await page.evaluate(
    async ([base64, colour]) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d', { willReadFrequently: true });
      canvas.drawImage(image, 0, 0);
      const column = part => {
        const pixels = new DataView(canvas.getImageData(image.width * part, 0, 1, image.height).data.buffer);
        return Array.from(
          { length: image.height },
          (_, y) => `#${(pixels.getUint32(y * 4) >>> 8).toString(16).toUpperCase()}`,
        );
      };
      return { corner: column(0)[0], heights: [0.25, 0.75].map(part => column(part).indexOf(colour)) };
    },
    [png, PALETTES.light.OD],
  );
  expect(corner).toBe('#FFFFFF');
  // The right eye's line is there, falling from 24 to 16.
  expect(heights[0]).toBeGreaterThan(0);
  expect(heights[1]).toBeGreaterThan(heights[0] + 100);
});

for (const [name, check, prepare] of [
  ['are accessible in light and dark', expectAccessible, () => {}],
  [
    'lose nothing at 320 wide with 200% text',
    expectNothingClipped,
    page => page.setViewportSize({ width: 320, height: 844 }).then(() => doubleTextSize(page)),
  ],
]) {
  test(`the graphs, the table, the range and the target form ${name}`, async ({ page }) => {
    await prepare(page);
    await openGraphs(page, { 'Left eye acuity': 'CF', 'Left eye IOP': '34.5' });
    await button(page, 'Add target').click();
    await radio(page, 'Left eye').click();
    await fill(page, { 'Target IOP': '18', 'Target date': '3 Apr 2024' });
    await check(page);
    await save(page);
    await expect(button(page, 'Left eye target 18 mmHg from 3 Apr 2024')).toBeVisible();
    await expectLabelsApart(page);
    await check(page);
    await tick(page, 'Table').click();
    await check(page);
    await radio(page, 'Custom').click();
    await expect(text(page, 'Custom range')).toBeVisible();
    await check(page);
  });
}
