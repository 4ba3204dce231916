import { screen } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../../test/renderApp';
import { countPatients } from '../../services/records/patients';
import { sql } from '../../services/records/sql';

test('onboarding leads to the empty list, where a patient can be added', async () => {
  const { db } = await renderApp({ settings: { disclaimerAccepted: false } });
  await press(/Clinician/, 'radio');
  await press('I accept', 'checkbox');
  await press('Continue');
  expect(screen.getByText('0 / 15')).toBeOnTheScreen();

  await press('Add patient');
  await fill({ 'Date of birth': '1. März 1960' });
  await press('Save');
  expect(screen.getByText(/month as a number, or its English name/)).toBeOnTheScreen();
  await fill({ Name: ' Fictional  Person ', 'Date of birth': '1 mar 1960', 'Other diagnosis': 'uveitis' });
  await press('Save');
  expect(screen.getByText('Allergies: Not recorded')).toBeOnTheScreen();
  expect(screen.getByText('Uveitis')).toBeOnTheScreen();
  expect(await countPatients(db)).toBe(1);
});

test('records from a newer version are refused with a clear screen', async () => {
  await renderApp({ seed: db => db.query(sql`PRAGMA user_version = 99`) });
  expect(screen.getByText(/saved by a newer version of Eyefolk/)).toBeOnTheScreen();
});
