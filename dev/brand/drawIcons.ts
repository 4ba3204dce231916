// Redraws assets/ from the mark. Run with: npx tsx dev/brand/drawIcons.ts
import { chromium } from '@playwright/test';
import { PALETTES } from '../../src/theme/palettes';
import { chromiumLaunchOptions } from '../chromium';

const { accent, onAccent } = PALETTES.light;
// An eye with a person for its pupil, on a 100-unit square.
const mark = `
  <path d="M14 50 Q50 6 86 50 Q50 94 14 50 Z" fill="none" stroke="${onAccent}" stroke-width="5.5" stroke-linejoin="round"/>
  <path d="M50 36.5 a7.5 7.5 0 1 0 0.01 0 Z M35.5 69 a14.5 14.5 0 0 1 29 0 Q50 74 35.5 69 Z" fill="${onAccent}"/>`;
const tile = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${accent}"/>`;

const ICONS = [
  { file: 'icon.png', size: 1024, viewBox: '0 0 100 100', shapes: tile(0) + mark },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'adaptive-icon.png', size: 1024, viewBox: '-22 -22 144 144', shapes: mark },
  { file: 'logo.png', size: 256, viewBox: '0 0 100 100', shapes: tile(24) + mark },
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
