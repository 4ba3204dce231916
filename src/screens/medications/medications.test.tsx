import { screen } from '@testing-library/react-native';
import { aMedication } from '../../../dev/records/builders';
import { fill, press } from '../../../test/renderApp';
import { patientId, renderPatientTab } from '../../../test/renderPatientTab';

const timolol = aMedication({ patientId, name: 'Timolol', eye: 'OS', dose: '1 drop', frequency: 'Twice a day' });

test('check 11: free text is saved without a code, once it has an eye and possible dates', async () => {
  const stored = await renderPatientTab('Medications');
  await press('Add medication');
  await fill({ 'Drug name': 'timolol', 'Start date': '3 Apr 2024', 'Stop date': '2 Apr 2024', Notes: 'Stings' });
  await press('Save');
  expect(screen.getByText('Choose which eye')).toBeOnTheScreen();
  expect(screen.getByText(/Stop date cannot be before the start date/)).toBeOnTheScreen();

  await press('Left eye', 'radio');
  await fill({ 'Stop date': ' ' });
  await press('Save');
  expect(await stored('medication')).toMatchObject([
    { name: 'timolol', rxcui: null, eye: 'OS', stop: null, notes: 'Stings' },
  ]);
});

test('a tablet found by its brand has no eye', async () => {
  const stored = await renderPatientTab('Medications');
  await press('Add medication');
  await press('Right eye', 'radio');
  await fill({ 'Drug name': 'diam' });
  await press('Acetazolamide (Diamox)');
  await press('Save');
  expect(await stored('medication')).toMatchObject([{ route: 'oral', eye: 'none', rxcui: null }]);
});

test('Change and Stop keep the history, and a dose does not pass to another drug', async () => {
  const stored = await renderPatientTab('Medications', { medication: [timolol] });
  await press('Change Timolol');
  expect(screen.getByLabelText('Frequency')).toHaveDisplayValue('Twice a day');
  await fill({ 'Drug name': 'Latanoprost', 'Start date': '1 Jun 2024' });
  await press('Save');

  await press('Stop Latanoprost');
  await fill({ 'Stop date': '31 May 2024' });
  await press('Stop medication');
  expect(screen.getByText('Stop date cannot be before the start date (1 Jun 2024)')).toBeOnTheScreen();
  await fill({ 'Stop date': '1 Jul 2024' });
  await press('Stop medication');
  expect(await stored('medication')).toMatchObject([
    { ...timolol, stop: '2024-06-01' },
    { name: 'Latanoprost', eye: 'OS', dose: '', frequency: '', start: '2024-06-01', stop: '2024-07-01' },
  ]);
  expect(screen.queryByText('Current')).toBeNull();
});

test('a frequency that was typed before the new drug’s name stays', async () => {
  await renderPatientTab('Medications', { medication: [timolol] });
  await press('Change Timolol');
  await fill({ Frequency: 'At night' });
  await fill({ 'Drug name': 'Latanoprost' });
  expect(screen.getByLabelText('Frequency')).toHaveDisplayValue('At night');
});

test('the same drop entered twice asks first', async () => {
  const stored = await renderPatientTab('Medications', { medication: [timolol] });
  await press('Add medication');
  await fill({ 'Drug name': 'timoptol' });
  await press('Both eyes', 'radio');
  await press('Save');
  await press('Keep editing');
  expect(await stored('medication')).toEqual([timolol]);
});

test('a medication can be edited and deleted', async () => {
  const stored = await renderPatientTab('Medications', { medication: [timolol] });
  await press(/^Timolol/);
  await fill({ Dose: '2 drops' });
  await press('Save');
  expect(await stored('medication')).toEqual([{ ...timolol, dose: '2 drops' }]);
  await press(/^Timolol/);
  await press('Delete medication');
  await press('Delete');
  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
});
