import { fireEvent, screen, within } from '@testing-library/react-native';
import { anAcuity, aPatient, aVisit } from '../../../dev/records/builders';
import { fill, press, renderApp, settle } from '../../../test/renderApp';
import { savePatient } from '../../services/records/patients';
import { listSavedQueries } from '../../services/records/research/savedQueries';
import { saveVisit } from '../../services/records/visits';

async function seed(db) {
  for (const [name, acuity] of [
    ['Ada Example', '6/60'],
    ['Bo Example', '6/6'],
  ]) {
    const { id: patientId } = await savePatient(db, aPatient({ name }), true);
    await saveVisit(db, aVisit({ patientId, date: '2024-04-03', measurements: [anAcuity('OS', acuity)] }));
  }
}

async function choose(condition, ...names) {
  for (const name of names) {
    fireEvent.press(within(screen.getByLabelText(`Condition ${condition}`)).getByRole('radio', { name }));
    await settle();
  }
}

test('an unfinished condition gets a message, and a finished one leads to the person', async () => {
  await renderApp({ seed, settings: { mode: 'personal' } });
  await press('Query', 'tab');
  await choose(1, 'Acuity');
  await fill({ Value: '0,5' });
  await press('Add condition');
  await press('Run');
  expect(screen.getByText(/Which notation is this/)).toBeOnTheScreen();
  expect(screen.getByText('Enter a value to finish this condition')).toBeOnTheScreen();

  await press('Remove condition 2');
  await choose(1, 'Decimal');
  await press('Run');
  expect(screen.getByText('1 family member')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Ada Example/ })).toHaveTextContent(/3 Apr 2024.*Left eye.*6\/60/);
  await press(/Ada Example/);
  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
});

test('a query is saved in words that any phone reads the same way, and can be renamed and deleted', async () => {
  const { db } = await renderApp({ seed, settings: { vaUnit: 'logmar' } });
  await press('Query', 'tab');
  await choose(1, 'Acuity');
  await fill({ Value: '0.5' });
  await press('Add condition');
  await choose(2, 'Date');
  await fill({ From: '3 apr 2024', To: 'May 1, 2024' });
  await press('Save query');
  await press('Save');
  expect(screen.getByText('Enter a name for the query')).toBeOnTheScreen();
  await fill({ 'Query name': 'Poor vision' });
  await press('Save');
  expect((await listSavedQueries(db))[0].conditions).toEqual([
    { field: 'va', op: 'gt', value: '0.5 logMAR' },
    { field: 'date', op: 'between', value: '2024-04-03', upper: '2024-05-01' },
  ]);

  await press('Rename Poor vision');
  await fill({ 'Query name': 'April' });
  await press('Save');
  await press('Run April');
  expect(screen.getByText('1 patient')).toBeOnTheScreen();
  await press('Back');
  await press('Delete April');
  fireEvent.press(screen.getByLabelText('Delete'));
  await settle();
  expect(await listSavedQueries(db)).toEqual([]);
});

test('many matches are counted whole and read a page at a time', async () => {
  await renderApp({ seed: db => Promise.all(Array.from({ length: 70 }, () => savePatient(db, aPatient(), true))) });
  await press('Query', 'tab');
  await choose(1, 'Age');
  await fill({ Value: '18' });
  await press('Run');
  expect(screen.getByText('70 patients')).toBeOnTheScreen();
  const list = () => screen.root.findAll(node => node.props.data?.[0]?.evidence)[0];
  for (const rows of [30, 60, 70, 70]) {
    expect(new Set(list().props.data.map(match => match.id)).size).toBe(rows);
    fireEvent(list(), 'endReached');
    await settle();
  }
});
