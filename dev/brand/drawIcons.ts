// Redraws assets/ from the mark. Run with: npx tsx dev/brand/drawIcons.ts
import { chromium } from '@playwright/test';
import { MARK } from '../../src/data/brand';
import { PALETTES } from '../../src/theme/palettes';
import { chromiumLaunchOptions } from '../chromium';

const { accent, onAccent } = PALETTES.light;
const mark = `<path d="${MARK.lids}" fill="none" stroke="${onAccent}" stroke-width="${MARK.lidWidth}" stroke-linejoin="round"/>
  <path d="${MARK.person}" fill="${onAccent}"/>`;
const tile = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${accent}"/>`;

const ICONS = [
  { file: 'icon.png', size: 1024, viewBox: '0 0 100 100', shapes: tile(0) + mark },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'adaptive-icon.png', size: 1024, viewBox: '-22 -22 144 144', shapes: mark },
  { file: 'favicon.png', size: 96, viewBox: '0 0 100 100', shapes: tile(24) + mark },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  for (const { file, size, viewBox, shapes } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${shapes}</svg>`);
    await page.screenshot({ path: `assets/${file}`, omitBackground: true });
  }
  await browser.close();
}

void main();
