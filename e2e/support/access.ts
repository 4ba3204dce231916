import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** No serious or critical axe finding on what is shown, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Colours fade from one scheme to the other.
    await page.waitForTimeout(300);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes.map(node => node.html.slice(0, 200)).join('\n')}`);
    expect(serious).toEqual([]);
  }
}

/** Sets the browser's own font size to 200%. Call it before the app loads. */
export async function doubleTextSize(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
}

/** No text runs off the side of the screen or of a box that clips it. Lines that scroll sideways may. */
export async function expectNothingClipped(page) {
  const clipped = await page.evaluate(() => {
    const found = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (!node.textContent.trim() || !node.parentElement.checkVisibility()) continue;
      const range = document.createRange();
      range.selectNodeContents(node);
      const { left, right } = range.getBoundingClientRect();
      // A space at the end of a wrapped line hangs outside its box.
      const slack = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { overflowX } = getComputedStyle(box);
        if (overflowX === 'auto' || overflowX === 'scroll') break;
        const edge = box.getBoundingClientRect();
        if (overflowX !== 'visible' && (left < edge.left - 1 || right > edge.right + slack)) {
          found.push(node.textContent);
          break;
        }
      }
    }
    return found;
  });
  expect(clipped).toEqual([]);
}
