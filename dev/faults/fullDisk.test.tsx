import { screen } from '@testing-library/react-native';
import { countPatients } from '../../src/services/records/patients';
import { fill, press, renderApp } from '../../test/renderApp';

test('a full disk gives a clear message and keeps the form, which saves once there is room', async () => {
  const { db, sqlite } = await renderApp();
  const history = 'Glaucoma in several fictional aunts. '.repeat(300);
  await press('Add patient');
  await fill({ Name: 'Ada Example', 'Date of birth': '1 Mar 1960', 'Family history': history });
  // SQLite raises a limit that is too low to the size that the file has now.
  sqlite.raw.exec('PRAGMA max_page_count = 1');
  await press('Save');
  await screen.findByText('This device has run out of storage. Free some space, then try again.');
  expect(screen.getByLabelText('Family history')).toHaveDisplayValue(history);
  expect(await countPatients(db)).toBe(0);

  sqlite.raw.exec('PRAGMA max_page_count = 100000');
  await press('Save');
  await screen.findByRole('tab', { name: 'Timeline' });
  expect(await countPatients(db)).toBe(1);
});
