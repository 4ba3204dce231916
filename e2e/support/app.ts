import { test as base, expect } from '@playwright/test';

// Every person in the browser tests is fictional.

/** Fails a test whose page throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await run(page);
    expect(errors).toEqual([]);
  },
});
export { expect };

// Screens under the top one stay in the page, hidden.
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export async function fill(page, fields) {
  for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
}

export async function startFresh(page, mode = 'Clinician') {
  await page.goto('/');
  await radio(page, new RegExp(`^${mode}`)).click();
  await tick(page, 'I accept').click();
  await button(page, 'Continue').click();
}

/** From the list. Ends on the new patient's page. */
export async function addPatient(page, name, { dob = '1 Mar 1960', relation, diagnoses = [], fields = {} } = {}) {
  await button(page, /^Add (patient|family member)$/).click();
  await fill(page, { Name: name, 'Date of birth': dob, ...fields });
  if (relation) await radio(page, relation).click();
  for (const diagnosis of diagnoses) await tick(page, diagnosis).click();
  await save(page);
}

/** From a patient's page, and back to it. */
export async function addVisit(page, date, fields = {}, type) {
  await button(page, 'Add visit').click();
  await fill(page, { 'Visit date': date, ...fields });
  if (type) await radio(page, type).click();
  await save(page);
}

/** Saves a form that returns to the patient's page. */
export async function save(page) {
  await button(page, 'Save').click();
  await expect(tab(page, 'Timeline')).toBeVisible();
}

export const back = page => button(page, 'Back').click();
export const answer = (page, name) => button(page.getByRole('dialog'), name).click();
