import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../dev/chromium';
import { addPatient, button, radio, startFresh, tab } from './support/app';

// Prints what the first and the 200th stroke cost in the web build at the given address. It is no test: timings vary.

const SAMPLES = 15;
const MOVES = 20;

async function main(baseURL) {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({ baseURL, viewport: { width: 390, height: 844 } });
  await startFresh(page);
  await addPatient(page, 'Ada Example');
  await tab(page, 'Drawings').click();
  await button(page, 'Add drawing').click();
  await radio(page, 'Fundus').click();
  const { x, y } = await page.getByRole('img', { name: /^Drawing area/ }).boundingBox();

  const devtools = await page.context().newCDPSession(page);
  // The main thread's own time, which other work on the machine does not add to.
  await devtools.send('Performance.enable', { timeDomain: 'threadTicks' });
  async function busyMs() {
    await page.waitForTimeout(600);
    const { metrics } = await devtools.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
  }

  async function draw(row) {
    await page.mouse.move(x + 30, y + 30 + row);
    await page.mouse.down();
    await page.mouse.move(x + 300, y + 300 - row, { steps: MOVES });
    await page.mouse.up();
  }

  /** Draws and undoes the next stroke several times, and takes the middle cost. */
  async function medianMs() {
    const costs = [];
    while (costs.length < SAMPLES) {
      const before = await busyMs();
      await draw(0);
      costs.push((await busyMs()) - before);
      await button(page, 'Undo').click();
    }
    return costs.sort((a, b) => a - b)[SAMPLES >> 1];
  }

  // The first stroke is timed last, so that a cold start does not make it look dear.
  for (let row = 1; row < 200; row++) await draw(row);
  await page.getByRole('img', { name: 'Drawing area, 199 strokes' }).waitFor();
  const last = await medianMs();
  await button(page, 'Clear').click();
  const first = await medianMs();
  console.log(`First stroke ${first.toFixed(1)} ms, 200th ${last.toFixed(1)} ms: ${(last / first).toFixed(2)}x`);
  await browser.close();
}

void main(process.argv[2]);
