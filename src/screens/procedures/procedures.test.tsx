import { screen } from '@testing-library/react-native';
import { anAcuity, aPressure, aProcedure, aVisit } from '../../../dev/records/builders';
import { fill, press } from '../../../test/renderApp';
import { patientId, renderPatientTab } from '../../../test/renderPatientTab';
import { INJECTION } from '../../data/terms';
import { dayOf } from '../../utils/calendar';

const visit = [
  aVisit({
    id: 'listed',
    patientId,
    date: '2024-03-01',
    measurements: [anAcuity('OD', '6/6'), aPressure('OD', 12), anAcuity('OS', '6/60'), aPressure('OS', 28)],
  }),
  aVisit({
    id: 'day one',
    patientId,
    date: '2024-04-04',
    type: 'postop',
    measurements: [anAcuity('OS', '6/18', 'unaided')],
  }),
];
const link = name => screen.getByRole('button', { name: new RegExp(`^${name} visit:`) });

test('suggested links follow the date and eye until the user chooses', async () => {
  const stored = await renderPatientTab('Procedures', { visit });
  await press('Add procedure');
  await fill({ 'Procedure date': '3 Apr 2024', 'Procedure type': 'trabeculectomy', 'Other complication': 'None' });
  await press('Save');
  expect(screen.getByText('Choose which eye')).toBeOnTheScreen();

  await press('Right eye', 'radio');
  expect(link('Pre-op')).toHaveAccessibleName(/Right eye: 6\/6, 12 mmHg/);
  expect(link('Post-op')).toHaveAccessibleName(/Not linked/);
  await press('Left eye', 'radio');
  expect(link('Pre-op')).toHaveAccessibleName(/Left eye: 6\/60, 28 mmHg/);
  expect(link('Post-op')).toHaveAccessibleName(/1 day after.*Left eye: 6\/18 unaided, no IOP/);

  await press(/^Post-op visit/);
  await press(/Not linked/, 'radio');
  await fill({ 'Procedure date': '2 Apr 2024' });
  await press('Save');
  expect(await stored('procedure')).toMatchObject([
    { type: 'Trabeculectomy', eye: 'OS', role: 'primary', complications: [], preVisitId: 'listed', postVisitId: null },
  ]);
});

test('a stored procedure keeps its links, and cannot move past them', async () => {
  const phaco = aProcedure({ patientId, eye: 'OS', postVisitId: 'day one', complications: ['Vitreous loss'] });
  const stored = await renderPatientTab('Procedures', { visit, procedure: [phaco] });
  await press(/^Phaco/);
  await fill({ 'Procedure date': '5 Apr 2024' });
  await press('Save');
  expect(screen.getByText('The post-op visit (4 Apr 2024) cannot be before the procedure')).toBeOnTheScreen();
  await fill({ 'Procedure date': '1 Apr 2024' });
  await press('Save');
  expect(await stored('procedure')).toEqual([{ ...phaco, date: '2024-04-01' }]);

  await press(/^Phaco/);
  await press('Delete procedure');
  await press('Delete');
  expect(await stored('procedure')).toEqual([]);
});

test('"Same again" repeats an injection today without how the last one went, and asks before a second', async () => {
  const same = {
    patientId,
    type: INJECTION,
    eye: 'OS',
    drug: 'Faricimab (Vabysmo)',
    anaesthesia: 'Topical',
    role: null,
  };
  const first = aProcedure({ ...same, complications: ['Raised IOP'], outcome: 'Sore', preVisitId: 'listed' });
  const stored = await renderPatientTab('Procedures', { visit, procedure: [first] });
  for (let tries = 0; tries < 2; tries++) {
    await press('Same again, left eye');
    await press('Save');
  }
  await press('Keep editing');
  expect(await stored('procedure')).toMatchObject([
    first,
    { ...same, date: dayOf(new Date()), complications: [], outcome: '', preVisitId: null },
  ]);
});

test('in Personal mode a new procedure has no role and no eye', async () => {
  await renderPatientTab('Procedures', {}, { mode: 'personal' });
  await press('Add procedure');
  expect(screen.getByRole('radio', { name: 'Primary' })).not.toBeChecked();
  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
});
