import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aPatient } from '../../../dev/records/builders';
import { fill, press, renderApp, settle } from '../../../test/renderApp';
import { saveDraft } from '../../services/records/drafts';
import { savePatient } from '../../services/records/patients';
import { listReadings } from '../../services/records/readings';

const patient = aPatient({ name: 'Ada Example' });
const valueOf = label => screen.getByLabelText(label).props.value;

async function openForm() {
  const app = await renderApp({ seed: db => savePatient(db, patient, false) });
  await press('Log visit for Ada Example');
  return app;
}

test('whatever the form takes comes back on reopening, each value under its own eye', async () => {
  const { db } = await openForm();
  for (const key of ['6/6', '6/60', '12', '28', 'Add Pinhole', 'Skip', '6/24', 'Glare']) await press(key);
  for (const choice of ['iCare', 'Post-op', 'Left eye', '0']) await press(choice, 'radio');
  const written = {
    'Visit date': '3 Apr 2024',
    Complaint: 'Blur',
    'Anterior segment': 'Quiet',
    Fundus: 'Flat',
    Assessment: 'Healing',
    Plan: 'Taper',
    'Next review': '1 May 2024',
  };
  await fill(written);
  await press('Save');
  expect(await listReadings(db, patient.id)).toMatchObject([
    { eye: 'OD', value: 0, corrected: true },
    { eye: 'OS', value: 1, corrected: true },
    { eye: 'OS', value: 0.6, pinhole: true },
    { eye: 'OD', value: 12, iopMethod: 'iCare' },
    { eye: 'OS', value: 28, iopMethod: 'iCare' },
  ]);

  await press(/^Ada Example/);
  await press(/Post-op/);
  const cells = { 'Right eye acuity': '6/6', 'Left eye acuity 2': '6/24', 'Right eye IOP': '12', 'Left eye IOP': '28' };
  for (const [label, value] of Object.entries({ ...written, ...cells })) expect(valueOf(label)).toBe(value);
  for (const name of ['iCare', 'Post-op', 'Left eye', '0']) expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('a failed save says why and keeps the form, and the next try makes one visit', async () => {
  const { db, sqlite } = await openForm();
  await press('6/12');
  sqlite.raw.exec('PRAGMA query_only = ON');
  await press('Save');
  expect(screen.getByText(/readonly database/)).toBeOnTheScreen();
  expect(valueOf('Right eye acuity')).toBe('6/12');
  sqlite.raw.exec('PRAGMA query_only = OFF');
  await press('Save');
  expect(await listReadings(db, patient.id)).toHaveLength(1);
});

test('an untouched form asks before it saves an empty visit', async () => {
  const { sqlite } = await openForm();
  for (const name of ['Save', 'Keep editing']) await press(name);
  expect(sqlite.raw.all('SELECT id FROM visit')).toEqual([]);
  for (const name of ['Save', 'Save anyway']) await press(name);
  expect(sqlite.raw.all('SELECT id FROM visit')).toHaveLength(1);
});

test('discarding a visit leaves no draft', async () => {
  const { sqlite } = await openForm();
  const drafts = () => sqlite.raw.all('SELECT id FROM draft');
  const draftIsDue = () => act(() => new Promise(resolve => setTimeout(resolve, 300)));
  await press('6/12');
  await draftIsDue();
  expect(drafts()).toHaveLength(1);
  await press('6/9');
  await press('Back');
  await press('Discard');
  await draftIsDue();
  expect(drafts()).toEqual([]);
});

test('the list marks someone whose visit was left unsaved', async () => {
  const draft = db => saveDraft(db, { patientId: patient.id, visitId: null }, {});
  await renderApp({ seed: db => savePatient(db, patient, false).then(() => draft(db)) });
  expect(screen.getByText('Unsaved visit')).toBeOnTheScreen();
});

test('the keyboard stays down until Type is tapped', async () => {
  await openForm();
  expect(screen.getByLabelText('Right eye acuity')).toHaveProp('showSoftInputOnFocus', false);
  await press('Type');
  expect(screen.getByLabelText('Right eye acuity')).toHaveProp('showSoftInputOnFocus', true);
  expect(screen.getByLabelText('Right eye acuity')).toHaveProp('autoFocus', true);
  expect(screen.getByLabelText('Left eye acuity')).toHaveProp('autoFocus', false);
  expect(screen.queryByRole('button', { name: '6/12' })).toBeNull();
});

test("a day picked in the phone's calendar fills the field, even one before 1970", async () => {
  await openForm();
  await fill({ 'Visit date': '1 Apr 2024' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Open calendar' })[0]);
  const lateEvening = new Date(1965, 3, 3, 23, 30);
  if (Platform.OS === 'android') {
    // Without an earliest day, Android's calendar stops at 1970.
    const { minimumDate = 0, onValueChange } = DateTimePickerAndroid.open.mock.lastCall[0];
    act(() => onValueChange({}, new Date(Math.max(minimumDate, lateEvening))));
    await settle();
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, lateEvening);
    await press('Use this date');
  }
  expect(valueOf('Visit date')).toBe('3 Apr 1965');
});
