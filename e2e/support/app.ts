import { test as base, expect, type Locator, type Page } from '@playwright/test';

// Every person in the browser tests is fictional.

/** Fails a test whose page throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await run(page);
    expect(errors).toEqual([]);
  },
});
export { expect };

type Scope = Page | Locator;
type Name = string | RegExp;
type Fields = Record<string, string>;
type Details = Partial<{ dob: string; relation: string; diagnoses: string[]; fields: Fields }>;

// Screens under the top one stay in the page, hidden.
export const text = (page: Scope, words: Name) => page.getByText(words).filter({ visible: true });
export const button = (page: Scope, name: Name) => page.getByRole('button', { name, exact: true });
export const field = (page: Scope, name: Name) => page.getByRole('textbox', { name, exact: true });
export const radio = (page: Scope, name: Name) => page.getByRole('radio', { name, exact: true });
export const tick = (page: Scope, name: Name) => page.getByRole('checkbox', { name, exact: true });
export const tab = (page: Scope, name: Name) => page.getByRole('tab', { name, exact: true });

export async function fill(page: Scope, fields: Fields) {
  for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
}

export async function startFresh(page: Page, mode = 'Clinician') {
  await page.goto('/');
  await radio(page, new RegExp(`^${mode}`)).click();
  await tick(page, 'I accept').click();
  await button(page, 'Continue').click();
}

/** From the list. Ends on the new patient's page. */
export async function addPatient(page: Page, name: string, details: Details = {}) {
  const { dob = '1 Mar 1960', relation, diagnoses = [], fields = {} } = details;
  await button(page, /^Add (patient|family member)$/).click();
  await fill(page, { Name: name, 'Date of birth': dob, ...fields });
  if (relation) await radio(page, relation).click();
  for (const diagnosis of diagnoses) await tick(page, diagnosis).click();
  await save(page);
}

/** From a patient's page, and back to it. */
export async function addVisit(page: Page, date: string, fields: Fields = {}, type?: string) {
  await button(page, 'Add visit').click();
  await fill(page, { 'Visit date': date, ...fields });
  if (type) await radio(page, type).click();
  await save(page);
}

/** Saves a form that returns to the patient's page. */
export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(tab(page, 'Timeline')).toBeVisible();
}

export const back = (page: Page) => button(page, 'Back').click();
export const answer = (page: Scope, name: Name) => button(page.getByRole('dialog'), name).click();
