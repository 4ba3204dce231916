import { fireEvent, screen } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';
import { aPatient } from '../../../dev/records/builders';
import { fill, press, renderApp, settle } from '../../../test/renderApp';
import { previews } from '../../services/device/previews';
import { savePatient } from '../../services/records/patients';
import { listRecords } from '../../services/records/store';
import { DRAWING_DATE } from '../../utils/drawing/drawingForm';
import * as strokes from '../../utils/drawing/strokes';

const patient = aPatient();
const canvas = () => screen.getByLabelText(/^Drawing area/);
/** The canvas is 250 wide, 20 from the screen's left and 100 from its top. */
const touchAt = ([x, y], identifier = 0) => ({ identifier, locationX: x, locationY: y, pageX: x + 20, pageY: y + 100 });

async function drag(from, to, otherTouches = []) {
  fireEvent(canvas(), 'responderGrant', { nativeEvent: touchAt(from) });
  fireEvent(canvas(), 'responderMove', { nativeEvent: { touches: [...otherTouches, touchAt(to)] } });
  fireEvent(canvas(), 'responderRelease');
  await settle();
}

async function openEditor() {
  const { db } = await renderApp({ seed: records => savePatient(records, patient, false) });
  await press(/^(FP ?)?Fictional Person/);
  await press('Drawings', 'tab');
  await press('Add drawing');
  fireEvent(canvas(), 'layout', { nativeEvent: { layout: { width: 250, height: 400 } } });
  return db;
}

afterEach(() => jest.restoreAllMocks());

test('a drawing needs its eye, survives a failed capture, and is saved as strokes and a PNG', async () => {
  const capture = jest.fn(done => done('AQID')).mockImplementationOnce(done => done());
  const db = await openEditor();
  canvas().findAllByType(Svg)[0].instance.toDataURL = capture;
  await press('Fundus', 'radio');
  await press('Red pen', 'radio');
  await drag([25, 50], [100, 50], [touchAt([240, 240], 1)]);
  await drag([25, 150], [100, 150]);
  await press('Undo');
  await press('Save');
  expect(screen.getByText('Choose the eye')).toBeOnTheScreen();

  await press('Left eye', 'radio');
  await press('Save');
  expect(screen.getByText(/The picture could not be made/)).toBeOnTheScreen();
  await press('Save');
  const [saved, ...others] = await listRecords(db, 'drawing', patient.id);
  const points = [100, 400].map(x => [x, 200]);
  expect(others).toEqual([]);
  expect(saved).toMatchObject({ template: 'fundus', eye: 'OS', strokes: [{ color: '#DC2626', width: 11, points }] });
  expect([...(await previews.read(saved.previewPath))]).toEqual([1, 2, 3]);
});

test('a new stroke draws none of the finished ones again', async () => {
  await openEditor();
  const traced = jest.spyOn(strokes, 'pathOf');
  const counts = [];
  for (let y = 10; y <= 100; y += 10) {
    traced.mockClear();
    await drag([10, y], [200, y]);
    counts.push(traced.mock.calls.length);
  }
  expect(counts).toEqual(Array(10).fill(3));
});

test('the date is changed in a sheet', async () => {
  await openEditor();
  await press(/^Date and visit/);
  await fill({ [DRAWING_DATE]: '3 apr 2024' });
  await press('Done');
  expect(screen.getByLabelText('Date and visit: 3 Apr 2024')).toBeOnTheScreen();
});
