// Retakes the README's pictures from the release web build, with the fictional sample family.
import { chromium } from '@playwright/test';
import { answer, back, button, tab, text } from '../../e2e/support/app';
import { startSeeded } from '../../e2e/support/seed';
import { dayOf } from '../../src/utils/calendar';
import { siteAddress } from '../bench/site';
import { chromiumLaunchOptions } from '../chromium';
import { loadSampleFamily } from '../records/sampleFamily';

const SETTLE_MS = 1000;

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({
    baseURL: await siteAddress(),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  async function take(name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await startSeeded(page, db => loadSampleFamily(db, dayOf(new Date())), 'Personal');
  await text(page, 'Backup restored').waitFor({ state: 'hidden' });
  await take('family');

  for (const name of [/^Log visit for .*Rosa/, '6/12', '6/9', '24']) await button(page, name).click();
  await take('visit');
  await back(page);
  await answer(page, 'Discard');

  await text(page, /^Rosa Fictional$/)
    .last()
    .click();
  await button(page, 'Summary').click();
  await take('summary');
  await back(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await tab(page, 'Graphs').click();
  const graph = page.getByRole('img', { name: /^Eye pressure/ });
  await graph.evaluate(element => element.scrollIntoView({ block: 'end' }));
  await take('graphs');
}

// Exiting also ends the browser and the web server.
void main().then(() => process.exit());
