import fc from 'fast-check';
import { anAcuity, aPressure, aProcedure, aVisit } from '../../../dev/records/builders';
import { INJECTION } from '../../data/terms';
import { daysBetween, shiftDay } from '../calendar';
import { linkProblems, postOpOffers, suggestLinks } from './opLinks';

// Days count from the operation, which is on the right eye.
const on = days => shiftDay('2024-03-01', { days });
const visit = (days, type = 'review', eyes = ['OD', 'OS']) =>
  aVisit({
    id: `${type} ${days}`,
    patientId: 'p',
    date: on(days),
    type,
    measurements: eyes.map(eye => anAcuity(eye, '6/9')),
  });
const operation = (days, given = {}) => aProcedure({ patientId: 'p', date: on(days), ...given });
const phaco = operation(0);

test.each([
  ['the same day is pre-op', [visit(-20), visit(0)], ['review 0', null]],
  ['unless it is a post-op visit', [visit(-20), visit(0, 'postop')], ['review -20', 'postop 0']],
  ['the last post-op visit is the outcome', [visit(1, 'postop'), visit(30, 'postop'), visit(60)], [null, 'postop 30']],
  ['or else the visit nearest four weeks', [visit(1), visit(35), visit(80)], [null, 'review 35']],
  ['never a home reading', [visit(-1, 'home'), visit(1, 'home')], [null, null]],
  ['never a distant visit', [visit(-200), visit(100), visit(200, 'postop')], [null, null]],
  ['never a visit about the other eye', [visit(-2, 'review', ['OS']), visit(7, 'postop', ['OS'])], [null, null]],
  ['a visit with readings before one without', [visit(-30), visit(-2, 'other', [])], ['review -30', null]],
])('suggested links: %s', (_name, visits, [preVisitId, postVisitId]) => {
  expect(suggestLinks(phaco, visits, [])).toEqual({ preVisitId, postVisitId });
});

test('cataract surgery is linked to visits with an acuity, and glaucoma surgery to visits with a pressure', () => {
  const pressureOnly = (...when) => ({ ...visit(...when), measurements: [aPressure('OD', 18)] });
  const visits = [visit(-20), pressureOnly(-2), visit(28, 'postop'), pressureOnly(40, 'postop'), visit(50)];
  expect(suggestLinks(phaco, visits, [])).toEqual({ preVisitId: 'review -20', postVisitId: 'postop 28' });
  expect(suggestLinks(operation(0, { type: 'Trabeculectomy' }), visits, [])).toEqual({
    preVisitId: 'review -2',
    postVisitId: 'postop 40',
  });
  expect(suggestLinks(phaco, [visit(-20), pressureOnly(0)], []).preVisitId).toBe('review 0');
});

test('suggestions do not reach past other surgery on the eye', () => {
  const visits = [visit(-40), visit(7, 'postop'), visit(50, 'postop')];
  const between = given => suggestLinks(phaco, visits, [operation(-30, given), operation(40, given)]);
  expect(between({})).toEqual({ preVisitId: null, postVisitId: 'postop 7' });
  expect(between({ eye: 'OS' })).toEqual({ preVisitId: 'review -40', postVisitId: 'postop 50' });
  expect(between({ type: INJECTION })).toEqual(between({ eye: 'OS' }));
});

test('a monthly injection lies between its own visit and the next', () => {
  const [before, injection, next] = [-21, 0, 21].map(days => operation(days, { type: INJECTION }));
  expect(suggestLinks(injection, [visit(-21), visit(0), visit(21), visit(28)], [before, next])).toEqual({
    preVisitId: 'review 0',
    postVisitId: 'review 21',
  });
});

test('whatever is suggested can be saved, and is a clinic visit within six months', () => {
  const days = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -300, max: 300 }));
  const visits = fc.uniqueArray(
    fc.tuple(days, fc.constantFrom('review', 'postop', 'home'), fc.subarray(['OD', 'OS'])),
    {
      selector: ([day, type]) => type + day,
    },
  );
  const property = fc.property(visits, fc.array(days, { maxLength: 2 }), (rows, otherDays) => {
    const all = rows.sort((a, b) => a[0] - b[0]).map(row => visit(...row));
    const links = suggestLinks(
      phaco,
      all,
      otherDays.map(day => operation(day)),
    );
    const linked = all.filter(one => Object.values(links).includes(one.id));
    expect(linkProblems(phaco.date, links, all)).toEqual({});
    expect(linked.filter(one => one.type === 'home' || Math.abs(daysBetween(one.date, phaco.date)) > 183)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a post-op visit is offered to an unlinked procedure, or in place of an earlier link only', () => {
  const visits = [visit(1, 'postop'), visit(30, 'postop'), visit(40, 'postop', []), visit(45), visit(0, 'postop')];
  const [dayOne, month, unmeasured, review, sameDay] = visits;
  const replaced = (saved, links = {}) =>
    postOpOffers(saved, [{ ...phaco, ...links }], visits).map(offer => offer.replaces);
  expect(replaced(dayOne)).toEqual([null]);
  expect(replaced(month, { postVisitId: dayOne.id })).toEqual([dayOne]);
  expect(replaced(dayOne, { postVisitId: month.id })).toEqual([]);
  expect(replaced(month, { postVisitId: month.id })).toEqual([]);
  expect(replaced(unmeasured, { postVisitId: month.id })).toEqual([]);
  expect(replaced(sameDay, { preVisitId: sameDay.id })).toEqual([]);
  expect(replaced(review)).toEqual([]);
});

test('after surgery on both eyes, each measured eye is offered, the latest first', () => {
  const eyes = saved =>
    postOpOffers(saved, [phaco, operation(14, { eye: 'OS' })], []).map(offer => offer.procedure.eye);
  expect(eyes(visit(40, 'postop'))).toEqual(['OS', 'OD']);
  expect(eyes(visit(40, 'postop', ['OS']))).toEqual(['OS']);
  expect(eyes(visit(7, 'postop'))).toEqual(['OD']);
});
