import { execFileSync } from 'node:child_process';
import { button, expect } from './app';

/** Prints HTML with Chromium, checks that it asked for nothing, and reads the PDF's text with its spaces evened. */
export async function pdfOf(context, html) {
  const page = await context.newPage();
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await page.setContent(html);
  const input = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  expect(requests).toEqual([]);

  const sheets = String(execFileSync('pdftotext', ['-raw', '-', '-'], { input, maxBuffer: Infinity }))
    .split('\f')
    .slice(0, -1)
    .map(sheet => sheet.replace(/\s+/g, ' '));
  const [, paper] = String(execFileSync('pdfinfo', ['-'], { input })).match(/Page size:.*\((\w+)\)/) ?? [];
  return { text: sheets.join(' '), sheets, pages: sheets.length, paper };
}

/** Presses Print or Share, and reads what the browser's print dialog was given. */
export async function printedPdf(page, action = 'Print') {
  const dialog = await page.evaluateHandle(() => ({
    html: new Promise(resolve => {
      const listen = ({ target }) =>
        target.contentWindow?.addEventListener('beforeprint', () => resolve(target.srcdoc));
      document.addEventListener('load', listen, true);
    }),
  }));
  await button(page, action).click();
  return pdfOf(page.context(), await dialog.evaluate(({ html }) => html));
}
