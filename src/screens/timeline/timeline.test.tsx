import { screen } from '@testing-library/react-native';
import { aDrawing, aMedication, aNote, aTarget } from '../../../dev/records/builders';
import { press } from '../../../test/renderApp';
import { patientId, renderPatientTab } from '../../../test/renderPatientTab';

test('the history has a card for each kind of record, and a target leads to its form', async () => {
  await renderPatientTab('Timeline', {
    target: [aTarget({ patientId, eye: 'OD', value: 16 })],
    medication: [aMedication({ patientId, name: 'Timolol' })],
    drawing: [aDrawing({ patientId, template: 'fundus', eye: 'OS' })],
    annotation: [aNote({ patientId, text: 'RNFL 71 microns' })],
  });
  for (const name of [/^Timolol/, /RNFL 71 microns/]) expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /Fundus.*Left eye/ })).toBeOnTheScreen();
  await press(/Target IOP 16/);
  expect(screen.getByDisplayValue('16')).toBeOnTheScreen();
});
