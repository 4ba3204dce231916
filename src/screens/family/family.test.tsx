import { screen, within } from '@testing-library/react-native';
import { anAcuity, aPatient, aVisit } from '../../../dev/records/builders';
import { loadSampleFamily } from '../../../dev/records/sampleFamily';
import { fill, layOut, press, renderApp } from '../../../test/renderApp';
import { Measured } from '../../components/charts/Measured';
import { savePatient } from '../../services/records/patients';
import { saveVisit } from '../../services/records/visits';
import { dayOf } from '../../utils/calendar';

const settings = { mode: 'personal' };
const openFamily = () => renderApp({ settings, seed: db => loadSampleFamily(db, dayOf(new Date())) });

async function readsFor(members) {
  let reads;
  await renderApp({
    settings,
    async seed(db, sqlite) {
      for (let index = 0; index < members; index++) {
        const { id } = await savePatient(db, aPatient({ name: `Child ${index}`, relation: 'Son' }), false);
        await saveVisit(db, aVisit({ patientId: id, nextReview: '2024-10-01', measurements: [anAcuity('OD', '6/9')] }));
      }
      reads = jest.spyOn(sqlite, 'prepareAsync');
    },
  });
  expect(screen.getByText(`${members} / 15`)).toBeOnTheScreen();
  expect(screen.getByText('Child 0')).toBeOnTheScreen();
  screen.unmount();
  return reads.mock.calls.length;
}

test('the family home makes as many reads for 15 members as for 2', async () => {
  expect(await readsFor(15)).toBe(await readsFor(2));
});

test('the empty home invites adding yourself', async () => {
  await renderApp({ settings });
  await press('Add yourself');
  expect(screen.getByRole('radio', { name: 'Me' })).toBeChecked();
});

test("a member's card has a graph", async () => {
  await openFamily();
  await layOut(Measured);
  expect(screen.getByRole('img', { name: 'Graph for Mother' })).toBeOnTheScreen();
});

test("a member's page gives the change, the treatment and what the numbers mean", async () => {
  await openFamily();
  await press(/^Rosa Fictional/);
  expect(screen.getByText(/^2 lines better than/)).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Latest IOP')).getByText(/^3 mmHg lower than/)).toBeOnTheScreen();
  expect(screen.getByText('Dorzolamide')).toBeOnTheScreen();
  expect(screen.queryByText('Brimonidine')).toBeNull();
  await press('Father · Tomas Fictional', 'tab');
  expect(screen.getByText(/^10 injections, last 5 weeks ago/)).toBeOnTheScreen();
  await press('What the numbers mean');
  expect(screen.getByText(/pressure inside the eye/)).toBeOnTheScreen();
});

test('a home reading needs a pressure and a time', async () => {
  await openFamily();
  await press('Home reading for Nadia Fictional');
  await press('Save');
  expect(screen.getByText('Enter the pressure of at least one eye.')).toBeOnTheScreen();
  await fill({ 'Left eye IOP': '31', Time: '25:00' });
  await press('Save');
  expect(screen.getByText(/Type a time such as/)).toBeOnTheScreen();
  await fill({ Time: '7.30 am' });
  await press('Save');
  expect(screen.getByText('31 mmHg')).toBeOnTheScreen();
});

test('switching mode changes the labels and loses nothing', async () => {
  await openFamily();
  await press('Settings', 'tab');
  await press(/Clinician/, 'radio');
  await press('Patients', 'tab');
  await press(/^Rosa Fictional/);
  await press('Edit');
  await press('Save');
  expect(screen.getByText('Mother')).toBeOnTheScreen();
});
