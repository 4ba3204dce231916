import { aProcedure } from '../../../dev/records/builders';
import { INJECTION, PROCEDURE_TYPES } from '../../data/terms';
import { describeInjections, isInjection, placesInCourse, summariseInjections } from './procedures';

const injection = (eye, date, drug = '') => aProcedure({ patientId: 'p', type: INJECTION, eye, date, drug });

test('an intravitreal injection is known however it is typed', () => {
  const typed = ['injection', ' IVT ', 'anti-VEGF', 'Eylea injection', 'intra-vitreal triamcinolone', 'Ozurdex'];
  const others = [
    "Sub-Tenon's injection",
    'Botox injection',
    'Trabeculectomy with Avastin',
    'Vitrectomy with intravitreal gas',
  ];
  expect([...PROCEDURE_TYPES, ...typed, ...others].filter(type => isInjection({ type }))).toEqual([
    INJECTION,
    ...typed,
  ]);
});

test('injections are summed up in each eye, in whatever order they were entered', () => {
  const last = injection('OD', '2024-02-21', 'Faricimab');
  const all = [last, injection('OD', '2024-01-10', 'Aflibercept'), aProcedure({ patientId: 'p', eye: 'OS' })];
  const { OD, OS } = summariseInjections(all);
  expect(OD).toEqual({ count: 2, first: '2024-01-10', last: '2024-02-21', lastDrug: 'Faricimab', lastId: last.id });
  expect(OS).toBeNull();
  expect(describeInjections(OD, '2024-04-03')).toBe('2 injections, last 6 weeks ago');
  expect([...placesInCourse(all).values()]).toEqual(['Injection 1', 'Injection 2 · 6 weeks after the one before']);
});

test.each([
  ['2024-01-28', '4 weeks'],
  ['2024-05-20', '20 weeks'],
  ['2024-09-01', '8 months'],
])('an injection on %s is %s after one on 1 January', (date, gap) => {
  const [, place] = placesInCourse([injection('OD', '2024-01-01'), injection('OD', date)]).values();
  expect(place).toBe(`Injection 2 · ${gap} after the one before`);
});
