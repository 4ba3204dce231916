import { reportHtml } from '../src/services/reports/reportHtml';
import { paperFor } from '../src/utils/reports/paper';
import { MARKUP, saveGlaucomaPatient, saveInjectedPatient, saveOneVisit } from '../test/reportSamples';
import { doubleTextSize, expectAccessible, expectNothingClipped } from './support/access';
import { button, expect, tab, test, text } from './support/app';
import { pdfOf, printedPdf } from './support/pdf';
import { startSeeded } from './support/seed';

async function openPatient(page, seed = saveGlaucomaPatient, name = 'Мария Иванова') {
  await startSeeded(page, seed);
  await text(page, name).click();
}

function expectInOrder(printed, parts) {
  parts.reduce((rest, part) => {
    expect(rest).toContain(part);
    return rest.slice(rest.indexOf(part));
  }, printed);
}

for (const [locale, paper] of Object.entries({ 'en-GB': 'A4', 'en-US': 'letter' })) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the summary of someone on three drops is one ${paper} page`, async ({ page }) => {
      await openPatient(page);
      await button(page, 'Summary').click();
      await expect(text(page, `Stopped by ${MARKUP}`)).toBeVisible();
      const pdf = await printedPdf(page);
      expect(pdf).toMatchObject({ pages: 1, paper });
      expectInOrder(pdf.text, ['Мария Иванова', 'Penicillin', 'Glaucoma', 'Latanoprost', 'Past medicines', MARKUP]);
      expectInOrder(pdf.text, ['Visual acuity', '14 Aug 2023 12 mmHg GAT 28 mmHg GAT', 'Target 16 mmHg']);
      expectInOrder(pdf.text, ['Procedures', 'Corneal oedema', 'Sister: glaucoma', 'entered by the user']);
    });
  });
}

test('195 readings and 73 injections print on one page', async ({ page }) => {
  await openPatient(page, saveInjectedPatient, 'Tom Fictional');
  await button(page, 'Summary').click();
  const pdf = await printedPdf(page);
  expect(pdf.pages).toBe(1);
  expectInOrder(pdf.text, ['Right eye 37 injections', 'Left eye 36 injections', 'Endophthalmitis']);
});

const HEADER = ['Мария Иванова', 'Born 3 Apr 1952', 'ID A-1042', 'Penicillin'];

test('a visit report prints the header and the findings as typed', async ({ page }) => {
  await openPatient(page, saveOneVisit);
  await button(page, /^Report/)
    .first()
    .click();
  const findings = ['6/6 Corrected 6/60 Corrected', 'Nuclear sclerosis', MARKUP, '<img src="scan.png">', 'RNFL 71'];
  expectInOrder((await printedPdf(page, 'Share')).text, [...HEADER, ...findings]);
  await expectAccessible(page);
});

test('a procedure report prints the values before and after', async ({ page }) => {
  await openPatient(page);
  await tab(page, 'Procedures').click();
  await button(page, /^Report/)
    .first()
    .click();
  const details = ['Phacoemulsification', 'Right eye', 'Topical', 'Corneal oedema', '6/24, 24 mmHg', '6/7.5, 18 mmHg'];
  expectInOrder((await printedPdf(page)).text, [...HEADER, ...details]);
});

test('every page of a long table has its headings, its subject and its number', async ({ context }) => {
  const rows = Array.from({ length: 300 }, (_, index) => [`Case ${index}`, 'SLT']);
  const blocks = [{ kind: 'table', columns: [{ label: 'Number' }, { label: 'Operation' }], rows }];
  const subject = `Иванова "${MARKUP}"`;
  const html = reportHtml({ title: 'Audit', subject, details: '', footer: 'End', blocks }, paperFor('GB'));
  const { sheets, pages, text: printed } = await pdfOf(context, html);
  expect(printed.match(/Case \d+/g)).toHaveLength(300);
  for (const [index, sheet] of sheets.entries()) {
    for (const part of ['Number Operation', subject, `Page ${index + 1} of ${pages}`]) expect(sheet).toContain(part);
  }
});

for (const size of ['100%', '200%']) {
  test(`the summary is whole and accessible at 320 wide with ${size} text`, async ({ page }) => {
    if (size === '200%') await doubleTextSize(page);
    await page.setViewportSize({ width: 320, height: 640 });
    await openPatient(page);
    await button(page, 'Summary').click();
    await expect(page.getByRole('img', { name: /graph, \d+ readings/ })).toHaveCount(2);
    await expectNothingClipped(page);
    await expectAccessible(page);
    await expect(button(page, 'Share')).toBeInViewport({ ratio: 1 });
  });
}
