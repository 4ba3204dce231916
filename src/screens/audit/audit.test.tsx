import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { aPatient, aProcedure } from '../../../dev/records/builders';
import { fill, press, renderApp } from '../../../test/renderApp';
import { saveGlaucomaPatient } from '../../../test/reportSamples';
import { savePatient } from '../../services/records/patients';
import { putRecords } from '../../services/records/store';

async function openMarch() {
  await renderApp({
    async seed(db) {
      const { id: patientId } = await savePatient(db, aPatient({ name: 'Ada Example', mrn: 'A-1042' }), true);
      await putRecords(db, 'procedure', [
        aProcedure({ patientId, date: '2024-03-01', complications: ['Vitreous loss'] }),
        aProcedure({ patientId, date: '2024-03-31', type: 'SLT' }),
      ]);
    },
  });
  await press('Audit', 'tab');
  await fill({ From: '1 Mar 2024', To: '31 Mar 2024' });
}

test('without procedures it says how to add one, in the mode’s words', async () => {
  await renderApp({ settings: { mode: 'personal' } });
  await press('Audit', 'tab');
  expect(screen.getByText(/Open a family member/)).toBeOnTheScreen();
});

test('the figures follow the period and the type, and a case leads to its record', async () => {
  await openMarch();
  expect(screen.getByLabelText('Complication rate: 50%, 1 of 2 cases')).toBeOnTheScreen();
  await fill({ To: '1 Feb 2024' });
  expect(screen.getByText('Choose a period')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Complication rate|Export PDF/)).toBeNull();

  await press('All time', 'radio');
  await press('SLT', 'radio');
  expect(screen.getByLabelText('Complication rate: 0%, 0 of 1 case')).toBeOnTheScreen();
  await press(/No pre-op or post-op link/);
  expect(screen.getByLabelText('Procedure date')).toHaveDisplayValue('31 Mar 2024');
});

test('the printed audit names people only when asked', async () => {
  await openMarch();
  await press('Export PDF');
  await press('Print');
  expect(printAsync.mock.lastCall[0].html).toContain('Vitreous loss');
  expect(printAsync.mock.lastCall[0].html).not.toMatch(/Ada Example|Mar 1960|A-1042/);
  await press(/Include names/, 'checkbox');
  await press('Print');
  expect(printAsync.mock.lastCall[0].html).toContain('Ada Example');
});

test('a linked case shows its eye’s readings before and after', async () => {
  await renderApp({ seed: saveGlaucomaPatient });
  await press('Audit', 'tab');
  await press('All time', 'radio');
  expect(screen.getByRole('button', { name: /Corneal oedema/ })).toHaveTextContent(
    /Pre-op:6\/24.*24 mmHg.*Post-op:6\/7.5.*18 mmHg/,
  );
});
