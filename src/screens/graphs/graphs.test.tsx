import { fireEvent, screen, within } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { anAcuity, aPatient, aPressure, aVisit } from '../../../dev/records/builders';
import { fill, layOut, press, renderApp } from '../../../test/renderApp';
import { Measured } from '../../components/charts/Measured';
import { Offstage } from '../../components/charts/Offstage';
import { savePatient } from '../../services/records/patients';
import { listRecords } from '../../services/records/store';
import { saveVisits } from '../../services/records/visits';
import { useGraphView } from '../../stores/graphView';

const patient = aPatient({ mrn: 'A-1042', relation: 'Mother' });
const visit = (date, measurements, rest = {}) => aVisit({ patientId: patient.id, date, measurements, ...rest });
const PRESSURES = [visit('2024-04-03', [aPressure('OS', 24)]), visit('2024-10-03', [aPressure('OS', 16)])];
const PNG = 'file:///cache/graph.png';

async function openGraphs(visits) {
  jest.clearAllMocks();
  useGraphView.setState(useGraphView.getInitialState());
  const app = await renderApp({ seed: db => savePatient(db, patient, true).then(() => saveVisits(db, visits)) });
  fireEvent.press(await screen.findByText(patient.name));
  await press('Graphs', 'tab');
  await layOut(Measured);
  return app;
}

async function saveToPhotos(granted) {
  requestPermissionsAsync.mockResolvedValue({ granted });
  captureRef.mockResolvedValue(PNG);
  await press('Save to Photos');
  const { scene } = screen.UNSAFE_getByType(Offstage).props;
  await layOut(Offstage);
  return scene;
}

test('a person without readings is told how to get a graph', async () => {
  await openGraphs([]);
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  expect(screen.queryByText('Save to Photos')).toBeNull();
});

test('Save to Photos explains a denied permission, then adds a nameless PNG once it is granted', async () => {
  await openGraphs(PRESSURES);
  await saveToPhotos(false);
  expect(screen.getByText(/not allowed to add photos. Open Eyefolk in Settings/)).toBeOnTheScreen();
  expect(captureRef).not.toHaveBeenCalled();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const words = (await saveToPhotos(true)).labels.map(label => label.text).join();
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  expect(captureRef.mock.calls[0][1]).toMatchObject({ format: 'png', fileName: 'eyefolk-iop-graph' });
  expect(Asset.create.mock.calls).toEqual([[PNG]]);
  expect(releaseCapture).toHaveBeenCalledWith(PNG);
  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  expect(words).toContain('Mother');
  expect(words).not.toMatch(/Fictional|1960|A-1042/);
});

test('a failed save says why, and still clears the temporary PNG', async () => {
  await openGraphs(PRESSURES);
  Asset.create.mockRejectedValueOnce(new Error('ENOSPC'));
  await saveToPhotos(true);
  expect(screen.getByText(/run out of storage/)).toBeOnTheScreen();
  expect(releaseCapture).toHaveBeenCalledWith(PNG);
});

test('a tap reads out the nearest visit and leads to it, but a scroll does not', async () => {
  await openGraphs(PRESSURES);
  const touch = (name, pageY) =>
    fireEvent(screen.getByLabelText(/graph, 2 readings/), name, {
      nativeEvent: { pageX: 90, pageY, locationX: 60, locationY: 80 },
    });
  touch('responderGrant', 500);
  touch('responderMove', 470);
  touch('responderRelease', 470);
  expect(screen.getByText('16 mmHg')).toBeOnTheScreen();
  touch('responderGrant', 500);
  touch('responderRelease', 500);
  expect(screen.getByText('24 mmHg')).toBeOnTheScreen();
  await press('Open visit');
  expect(screen.getByLabelText('Left eye IOP')).toHaveDisplayValue('24');
});

test('the table speaks each reading in the range, newest first', async () => {
  await openGraphs([
    ...PRESSURES,
    visit('2024-05-01', [aPressure('OD', 7.5)], { type: 'home', time: '21:00' }),
    visit('2024-05-01', [aPressure('OD', 0)], { type: 'home', time: '08:00' }),
    visit('2024-04-10', [anAcuity('OS', '6/9', 'pinhole'), anAcuity('OD', '6/12'), anAcuity('OS', 'HM', 'unaided')]),
  ]);
  await press('Table', 'checkbox');
  await press('Custom', 'radio');
  await fill({ To: '2 apr 2024' });
  await press('Show range');
  expect(screen.getByText('The last day cannot be before the first')).toBeOnTheScreen();
  await fill({ To: '1 may 2024' });
  await press('Show range');
  expect(screen.getAllByLabelText(/^(Right|Left) eye, /).map(cell => cell.props['aria-label'])).toEqual([
    'Right eye, 1 May 2024, 7.5 mmHg, at home, 21:00',
    'Right eye, 1 May 2024, 0 mmHg, at home, 08:00',
    'Right eye, 10 Apr 2024, 6/12, logMAR 0.30',
    'Left eye, 10 Apr 2024, 6/9, logMAR 0.18, pinhole',
    'Left eye, 10 Apr 2024, HM, logMAR 2.30, unaided',
    'Left eye, 3 Apr 2024, 24 mmHg',
  ]);
});

test('an empty range says where the readings are', async () => {
  await openGraphs(PRESSURES);
  expect(within(screen.getByLabelText('Visual acuity')).getByText('No readings yet')).toBeOnTheScreen();
  await press(/last 3 months/, 'radio');
  expect(screen.getByText('The readings run from 3 Apr 2024 to 3 Oct 2024.')).toBeOnTheScreen();
  expect(screen.queryByText('No readings yet')).toBeNull();
  await press('Show all');
  expect(screen.getByText('16 mmHg')).toBeOnTheScreen();
});

test('targets start blank, and can be added for both eyes, edited and deleted', async () => {
  const { db } = await openGraphs(PRESSURES);
  await press('Add target');
  await press('Save');
  expect(screen.getByText('Choose the eye')).toBeOnTheScreen();
  expect(screen.getByText('Enter the target IOP')).toBeOnTheScreen();
  await press('Both eyes', 'radio');
  await fill({ 'Target IOP': '17,5 mmHg', 'Target date': '3 apr 2024' });
  await press('Save');

  await press('Left eye target 17.5 mmHg from 3 Apr 2024');
  await fill({ 'Target IOP': '15' });
  await press('Save');
  await press('Right eye target 17.5 mmHg from 3 Apr 2024');
  await press('Delete target');
  await press('Delete');
  expect(await listRecords(db, 'target', patient.id)).toMatchObject([{ eye: 'OS', value: 15, date: '2024-04-03' }]);
});
