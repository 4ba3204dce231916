import { summariseAudit } from '../../src/services/records/research/audit';
import { openScratchRecords } from '../sqlite/nodeSqlite';
import { countCohort } from './counts';
import { loadCohort } from './load';
import { parseCohort } from './parse';

const TODAY = '2024-04-03';
const HEADER = 'patient,sex,age,diagnosis,eye,day,letters,iop,injection';
const FICTIONAL = `${HEADER}
F1,F,70,Glaucoma,OD,0,,21.5,0
F1,F,70,Glaucoma,OS,0,,0,0
F2,M,61,Diabetic retinopathy,OS,28,84,21,1
F2,M,61,Diabetic retinopathy,OS,0,34,,1
F2,M,61,Diabetic retinopathy,OD,7,70,,0
F3,M,55,Diabetic retinopathy,OD,0,35,,0`;

test('a cohort is counted by the app’s own query and audit code', async () => {
  const db = await openScratchRecords();
  await loadCohort(db, parseCohort(FICTIONAL), TODAY);
  expect(await countCohort(db, TODAY)).toEqual({
    patients: 3,
    readings: 7,
    'IOP > 21': 1,
    'worse than 6/60': 1,
    procedures: 2,
  });
  expect(await summariseAudit(db, { from: '2024-03-06', to: TODAY, type: null })).toMatchObject({
    unlinked: 1,
    acuity: { n: 1, mean: -1 },
  });
});

test('a spreadsheet’s title, semicolons, decimal commas and line ends read the same', () => {
  const saved = `Export\n\n${FICTIONAL}\n,,,,,,,,\n`.replace(/,/g, ';').replace(/\./g, ',').replace(/\n/g, '\r\n');
  expect(parseCohort(saved)).toEqual(parseCohort(FICTIONAL));
});

test.each([
  [FICTIONAL.replace('iop', 'iop_mmhg'), 'exactly one column named "iop"'],
  [`${HEADER},iop`, 'exactly one column named "iop"'],
  [`${HEADER}\nF1,F,70,Glaucoma,OD,0,40,1`, 'Line 2 has fewer cells'],
  [`${HEADER}\nF1,F,70,Glaucoma,OD,0,,21,5,0`, 'Line 2 has more cells'],
  [`${HEADER}\nF1,F,70,Glaucoma,OD,0,,95,0`, 'Line 2, iop "95": IOP must be 0–80 mmHg'],
  [`${HEADER}\nF1,F,70,Glaucoma,OU,0,,15,0`, 'Line 2, eye "OU"'],
  [`${HEADER}\nF1,F,70,Glaucoma,OD,1.009,,15,0`, 'thousands or a decimal'],
])('a file that could be misread is refused with the cause: %#', (csv, cause) => {
  expect(() => parseCohort(csv)).toThrow(cause);
});
