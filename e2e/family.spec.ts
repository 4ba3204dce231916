import { loadSampleFamily } from '../dev/records/sampleFamily';
import { dayOf } from '../src/utils/calendar';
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
  save,
  startFresh,
  tab,
  test,
  text,
} from './support/app';
import { printedPdf } from './support/pdf';
import { startSeeded } from './support/seed';
import { addMedication, addProcedure } from './support/treatment';

const CELLS = ['Right eye acuity', 'Left eye acuity', 'Right eye IOP', 'Left eye IOP'];

// Each member's pressures end in their own decimal, which no axis label has, so a stray value can be recognised.
const FAMILY = [
  {
    name: 'Nadia Example',
    relation: 'Me',
    dob: '9 Mar 1984',
    diagnosis: 'Myopia',
    own: String.raw`\d\.1 mmHg|Myopia`,
    visits: [
      ['6/6', '6/6', '14.1', '15.1'],
      ['6/5', '6/6', '15.1', '16.1'],
    ],
  },
  {
    name: 'Tomas Example',
    relation: 'Father',
    dob: '2 Nov 1949',
    diagnosis: 'Age-related macular degeneration',
    own: String.raw`\d\.2 mmHg|Aflibercept`,
    visits: [
      ['6/9', '6/60', '12.2', '13.2'],
      ['6/9', '6/24', '13.2', '17.2'],
    ],
  },
  {
    name: 'Rosa Example',
    relation: 'Mother',
    dob: '14 Jun 1953',
    diagnosis: 'Glaucoma',
    own: String.raw`\d\.3 mmHg|Latanoprost`,
    visits: [
      ['6/12', '6/9', '32.3', '26.3'],
      ['6/7.5', '6/18', '18.3', '19.3'],
    ],
  },
  {
    name: 'Ivy Example',
    relation: 'Daughter',
    dob: '20 May 2019',
    diagnosis: 'Amblyopia',
    own: String.raw`\d\.4 mmHg|Amblyopia`,
    visits: [
      ['6/6', '6/36', '10.4', '11.4'],
      ['6/6', '6/15', '11.4', '12.4'],
    ],
  },
];
const [ME, FATHER, MOTHER, DAUGHTER] = FAMILY;

const card = (page, { name }) => page.getByRole('group', { name, exact: true });
const eye = (within, name) => within.getByRole('group', { name });
async function switchTo(page, { name, relation }) {
  await tab(page, `${relation} · ${name}`).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Looks at the page after every change to it, and notes any member's value under another's name. */
const watchForStrays = page =>
  page.evaluateHandle(family => {
    const watch = { looks: 0, strays: [] };
    new MutationObserver(() => {
      const heading = [...document.querySelectorAll('h2')].find(element => element.checkVisibility());
      if (!family.some(({ name }) => name === heading?.textContent)) return;
      watch.looks++;
      const others = family.filter(({ name }) => name !== heading.textContent);
      watch.strays.push(...others.flatMap(({ own }) => document.body.innerText.match(own) ?? []));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return watch;
  }, FAMILY);

async function enter(page, member) {
  await addPatient(page, member.name, { ...member, diagnoses: [member.diagnosis] });
  for (const [index, date] of ['3 Apr 2024', '2 Oct 2024'].entries()) {
    await addVisit(page, date, Object.fromEntries(CELLS.map((cell, column) => [cell, member.visits[index][column]])));
  }
  for (const drug of member === MOTHER ? ['Latanoprost', 'Timolol', 'Dorzolamide'] : []) {
    await addMedication(page, drug, ['Both eyes'], { 'Start date': '3 Apr 2024' });
  }
  for (const date of member === FATHER ? ['3 Apr 2024', '1 May 2024'] : []) {
    await addProcedure(page, date, ['Left eye', 'Intravitreal injection', 'Aflibercept (Eylea)']);
  }
  await back(page);
}

test('a family of four keeps each value under its own member and eye', async ({ page }) => {
  test.slow();
  await startFresh(page, 'Personal');
  for (const member of [DAUGHTER, MOTHER, ME, FATHER]) await enter(page, member);
  await expect(button(page, /^\w+ Example/)).toHaveText(FAMILY.map(({ name }) => new RegExp(name)));

  for (const member of FAMILY) {
    const [right, left, rightIop, leftIop] = member.visits[1];
    const foreign = new RegExp(FAMILY.flatMap(other => (other === member ? [] : other.own)).join('|'));
    await expect(card(page, member)).toContainText(member.relation + member.diagnosis);
    await expect(eye(card(page, member), 'Right eye')).toHaveText(
      `Right eye${right}2 Oct 2024${rightIop} mmHg2 Oct 2024`,
    );
    await expect(eye(card(page, member), 'Left eye')).toHaveText(`Left eye${left}2 Oct 2024${leftIop} mmHg2 Oct 2024`);

    await card(page, member)
      .getByRole('img', { name: `Graph for ${member.relation}` })
      .click();
    await expect(tab(page, 'Graphs')).toHaveAttribute('aria-selected', 'true');
    await text(page, /^Table$/).click();
    await expect(page.getByLabel(`Right eye, 2 Oct 2024, ${right},`)).toBeVisible();
    await expect(page.getByLabel(`Left eye, 2 Oct 2024, ${leftIop} mmHg`)).toBeVisible();
    await text(page, /^Table$/).click();

    await button(page, 'Summary').click();
    const pdf = await printedPdf(page);
    for (const words of [member.name, member.diagnosis, rightIop, leftIop]) expect(pdf.text).toContain(words);
    expect(pdf.text).not.toMatch(foreign);
    expect(pdf.pages).toBe(1);
    await back(page);
    await back(page);
  }

  await button(page, /^Rosa Example/).click();
  await expect(text(page, '2 lines better than 3 Apr 2024')).toBeVisible();
  const watch = await watchForStrays(page);
  for (const name of ['Timeline', 'Medications', 'Procedures', 'Graphs']) {
    await tab(page, name).click();
    for (const member of FAMILY) await switchTo(page, member);
    await tab(page, /Example$/).evaluateAll(async members => {
      for (let tap = 0; tap < 24; tap++) {
        members[(tap * 3) % members.length].click();
        await new Promise(resolve => setTimeout(resolve, tap * 2));
      }
    });
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
  }

  await switchTo(page, FATHER);
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(text(page, '3 / 15')).toBeVisible();
  await button(page, /^Nadia Example/).click();
  for (const member of [MOTHER, DAUGHTER]) await switchTo(page, member);
  await expect(page.locator('body')).not.toContainText(new RegExp(`Tomas|${FATHER.own}`));
  const { looks, strays } = await watch.jsonValue();
  expect(looks).toBeGreaterThan(20);
  expect(strays).toEqual([]);

  await button(page, 'Edit').click();
  await expect(field(page, 'Family history')).toHaveValue('');
  await button(page, 'Grandmother: glaucoma').click();
  await radio(page, 'Me').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Nadia Example is already "Me"')).toBeVisible();
  await radio(page, 'Daughter').click();
  await save(page);
  await expect(text(page, 'Family history: Grandmother: glaucoma')).toBeVisible();
});

test('Coming up keeps a review through a four-tap home reading, and an earlier visit asks', async ({ page }) => {
  await startFresh(page, 'Personal');
  await addPatient(page, 'Rosa Example', { relation: 'Mother' });
  await addVisit(page, '3 Apr 2024', { 'Next review': '3 Oct 2024' });
  await back(page);
  for (const name of ['Home reading for Rosa Example', '17', '15', 'Save']) await button(page, name).click();
  await expect(eye(card(page, MOTHER), 'Left eye')).toContainText('15 mmHg');
  const review = button(page, /^Mother · Rosa Example 3 Oct 2024 · .* overdue/);
  await expect(review).toBeVisible();

  await button(page, 'Log visit for Rosa Example').click();
  await fill(page, { 'Visit date': '1 Oct 2024' });
  await button(page, 'Save').click();
  await expect(text(page, 'Clear the review due 3 Oct 2024?')).toBeVisible();
  await answer(page, 'Keep it');
  await button(page, 'Clear review for Rosa Example').click();
  await answer(page, 'Clear');
  await expect(text(page, 'Coming up')).toBeHidden();
});

const LAYOUTS = {
  'pass axe in light and dark': { prepare: async () => {}, check: expectAccessible },
  'lose nothing at 320 wide': {
    prepare: page => page.setViewportSize({ width: 320, height: 568 }),
    check: expectNothingClipped,
  },
  'lose nothing at 200% text': { prepare: doubleTextSize, check: expectNothingClipped },
};

for (const [claim, { prepare, check }] of Object.entries(LAYOUTS)) {
  test(`the family and visit screens ${claim}`, async ({ page }) => {
    await prepare(page);
    await startSeeded(page, db => loadSampleFamily(db, dayOf(new Date())), 'Personal');
    await expect(text(page, 'Coming up')).toBeVisible();
    await check(page);
    await button(page, /^Mother · Rosa/).click();
    await expect(text(page, 'Latest acuity')).toBeVisible();
    await expect(text(page, 'Allergies: Penicillin')).toBeInViewport({ ratio: 1 });
    await check(page);
    for (const opener of ['Edit', 'Add visit', 'Add home reading']) {
      await button(page, opener).click();
      await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
      await expect(text(page, 'Mother · Rosa Fictional')).toBeInViewport();
      await check(page);
      await back(page);
    }
    await button(page, 'What the numbers mean').click();
    await check(page);
  });
}
