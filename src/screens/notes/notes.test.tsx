import { screen } from '@testing-library/react-native';
import { aVisit } from '../../../dev/records/builders';
import { fill, press } from '../../../test/renderApp';
import { patientId, renderPatientTab } from '../../../test/renderPatientTab';
import { shiftDay } from '../../utils/calendar';

test('a note links to the nearest of 200 visits, comes back whole, and can be deleted', async () => {
  const weekly = Array.from({ length: 200 }, (_, weeks) =>
    aVisit({ patientId, date: shiftDay('2020-01-01', { weeks }) }),
  );
  const home = aVisit({ patientId, date: '2020-01-16', type: 'home', time: '08:00' });
  const stored = await renderPatientTab('Notes', { visit: [...weekly, home] });
  await press('Add note');
  await fill({ Note: '  ', 'Note date': '16 Jan 2020' });
  await press('Save');
  expect(screen.getByText('Write the note')).toBeOnTheScreen();

  await fill({ Note: 'OCT: <b>RNFL</b> 78\nFields full' });
  await press('Investigation', 'radio');
  await press(/^Linked visit/);
  const choices = screen.getAllByRole('radio', { name: /2020/ });
  expect(choices).toHaveLength(6);
  expect(choices[0]).toHaveTextContent(/15 Jan 2020 · Review.*1 day before/);
  await press(/15 Jan 2020/, 'radio');
  await press('Save');
  expect(await stored('annotation')).toMatchObject([
    { category: 'investigation', date: '2020-01-16', visitId: weekly[2].id },
  ]);

  await press(/^Investigation note/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('OCT: <b>RNFL</b> 78\nFields full');
  expect(screen.getByLabelText(/^Linked visit: 15 Jan 2020/)).toBeOnTheScreen();
  await press('Delete note');
  await press('Delete');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});
