import { render, screen } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Directory, disk, File, listFiles, Paths } from '../../../test/mocks/fileSystem';
import { layOut, press, renderApp } from '../../../test/renderApp';
import { saveOneVisit } from '../../../test/reportSamples';
import { Measured } from '../../components/charts/Measured';
import { ReportView } from '../../components/reports/ReportView';

async function openPatient() {
  await renderApp({ seed: saveOneVisit });
  await press(/^(МИ ?)?Мария Иванова/);
}

function writePrinted(content) {
  const folder = new Directory(Paths.cache, 'Print');
  folder.create({ idempotent: true });
  const file = new File(folder, 'random.pdf');
  file.write(content);
  return { uri: file.uri };
}

test('sharing a visit report hands the share sheet a PDF with the header and the findings', async () => {
  let shared;
  printToFileAsync.mockImplementation(async ({ html }) => writePrinted(html));
  shareAsync.mockImplementation(async uri => (shared = Buffer.from(disk.get(uri)).toString()));
  await openPatient();
  await press(/^Report/);
  expect(screen.getByRole('heading', { name: 'Report preview' })).toBeOnTheScreen();
  await layOut(Measured);
  expect(screen.getByRole('img', { name: /IOP/ })).toBeOnTheScreen();
  await press('Share');

  const pdf = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/outbox\/[\da-f-]+\/Visit report\.pdf$/), pdf);
  for (const words of [
    'Мария Иванова',
    'Born 3 Apr 1952',
    'Penicillin',
    'Nuclear sclerosis, left',
    'Cup to disc 0.7',
  ]) {
    expect(shared).toContain(words);
  }
  expect(listFiles()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('Print gives each phone its margins once, and only a real failure is reported', async () => {
  await openPatient();
  await press('Summary');
  expect(screen.getByText('Left eye · 1 drop · Twice a day')).toBeOnTheScreen();

  printAsync.mockRejectedValueOnce(Object.assign(new Error('Did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await press('Print');
  expect(screen.queryByText('Could not print the report')).toBeNull();
  const [{ html, margins }] = printAsync.mock.lastCall;
  expect([html.match(/margin: (\d+)pt/)[1], margins?.left]).toEqual(
    Platform.OS === 'ios' ? ['0', 36] : ['36', undefined],
  );

  printAsync.mockRejectedValueOnce(new Error('No print service'));
  await press('Print');
  expect(screen.getByText('Could not print the report')).toBeOnTheScreen();
});

test('start-up clears a PDF that an earlier run left', async () => {
  writePrinted('left behind');
  await renderApp();
  expect(listFiles()).toEqual([]);
});

test('the preview of a long table draws only its first rows', () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => [`Case ${index}`]);
  const blocks = [{ kind: 'table', columns: [{ label: 'Name' }], rows }];
  render(<ReportView report={{ title: 'Audit', subject: 'All', details: '', footer: 'End', blocks }} />);
  expect(screen.getAllByText(/^Case /).length).toBeLessThan(100);
});
