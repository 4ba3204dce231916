import { button, fill, radio, save, tab } from './app';

// Each goes from a patient's page, and ends on that kind of record's tab.

async function addRecord(page, tabName, noun, fields, choices) {
  await tab(page, tabName).click();
  await button(page, `Add ${noun}`).click();
  for (const choice of choices) await radio(page, choice).click();
  await fill(page, fields);
  await save(page);
}

/** `choices` are the chips to tap, such as the eye. */
export const addMedication = (page, name, choices, fields = {}) =>
  addRecord(page, 'Medications', 'medication', { 'Drug name': name, ...fields }, choices);

export const addProcedure = (page, date, choices, fields = {}) =>
  addRecord(page, 'Procedures', 'procedure', { 'Procedure date': date, ...fields }, choices);

export const addNote = (page, note, choices = [], fields = {}) =>
  addRecord(page, 'Notes', 'note', { Note: note, ...fields }, choices);
