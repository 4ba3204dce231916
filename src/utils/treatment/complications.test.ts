import { COMPLICATIONS } from '../../data/terms';
import { complicationNames, realComplications } from './complications';

test('ways of saying "none" are not complications', () => {
  const none = [
    'None',
    'nil',
    ' NIL. ',
    'N/A',
    'n.a.',
    '-',
    '—',
    '',
    '0',
    'No complications',
    'none noted',
    'Uneventful',
  ];
  const more = ['nil intra-op', 'No intraoperative complications', 'Not applicable', 'None so far', 'nil of note'];
  const denied = [
    'no PCR',
    'Nil vitreous loss.',
    'No PCR or vitreous loss',
    'Routine, no PC tear',
    'without hyphema',
    'no PCR and no CMO',
  ];
  expect(realComplications([...none, ...more, ...denied])).toEqual([]);
});

test('anything else is kept', () => {
  const real = [
    ...COMPLICATIONS,
    'No red reflex',
    'PCR, no vitreous loss',
    'Complication',
    'Not routine',
    'Отёк',
    '出血',
  ];
  expect(realComplications(['None', ...real])).toEqual(real);
});

test.each([
  [' pcr ', ['Posterior capsule rupture']],
  ['PC tear with vitreous loss', ['Posterior capsule rupture', 'Vitreous loss']],
  ['PCR, no vitreous loss', ['Posterior capsule rupture']],
  ['PCR with no vitreous loss', ['Posterior capsule rupture']],
  ['PCR without vitreous loss', ['Posterior capsule rupture']],
  ['PCR (no vitreous loss)', ['Posterior capsule rupture']],
  ['PCR - no vitreous loss', ['Posterior capsule rupture']],
  ['Nil intra-op; CMO at 6 weeks', ['Cystoid macular oedema']],
  ['No PCR but iris trauma', ['Iris trauma']],
  ['CME, slow to settle', ['Cystoid macular oedema', 'slow to settle']],
  ['Nausea and vomiting', ['Nausea and vomiting']],
  ['Suspected PCR', ['Suspected PCR']],
])('"%s" counts as %j', (entry, names) => {
  expect(complicationNames(entry)).toEqual(names);
});
