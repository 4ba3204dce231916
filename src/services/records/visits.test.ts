import { anAcuity, aNote, aPatient, aPressure, aProcedure, aVisit } from '../../../dev/records/builders';
import { openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { describeVisitDeletion } from '../../utils/deletion';
import { reviewsInDoubt } from '../../utils/visits/reviews';
import { getDraft, saveDraft } from './drafts';
import { listPatients } from './patientList';
import { savePatient } from './patients';
import { listMainReadings, listReadings } from './readings';
import { clearReview, listOpenReviews } from './reviews';
import { deleteRecord, listRecords, putRecords } from './store';
import { listTimeline } from './timeline';
import { countVisitLinks, listClinicDays } from './visitHistory';
import { getVisit, saveVisit } from './visits';

let db, patientId;
beforeEach(async () => {
  db = await openScratchRecords();
  patientId = (await savePatient(db, aPatient(), false)).id;
});

async function log(given) {
  const visit = aVisit({ patientId, ...given });
  await saveVisit(db, visit);
  return visit;
}
const atHome = (date, time, reading) => log({ type: 'home', date, time, measurements: [reading] });

test('moving a visit moves its readings', async () => {
  const visit = await log({ measurements: [anAcuity('OD', '6/6'), aPressure('OS', 28)] });
  await log({ ...visit, date: '2020-02-29' });
  expect(await listReadings(db, patientId)).toMatchObject([
    { date: '2020-02-29', eye: 'OD', value: 0 },
    { date: '2020-02-29', eye: 'OS', value: 28 },
  ]);
});

test.each([
  [{ date: '2150-01-01' }, 'cannot be in the future'],
  [{ date: '1960-02-29' }, 'before the date of birth'],
  [{ nextReview: '2024-04-02' }, 'before the visit'],
])('%j is refused', (given, cause) => expect(log(given)).rejects.toThrow(cause));

test('a failed save changes nothing, keeps the draft, and takes no other write with it', async () => {
  const visit = await log({ plan: 'First', measurements: [aPressure('OD', 18)] });
  const owner = { patientId, visitId: visit.id };
  await saveDraft(db, owner, { plan: 'Second' });
  const [failed, other] = await Promise.allSettled([
    saveVisit(db, { ...visit, plan: 'Second', measurements: [aPressure('OD', 95)] }, owner),
    log({}),
  ]);
  expect(failed.reason.message).toMatch(/CHECK/);
  expect(await getVisit(db, visit.id)).toMatchObject(visit);
  expect(await getVisit(db, other.value.id)).toMatchObject(other.value);
  expect(await getDraft(db, owner)).toEqual({ plan: 'Second' });
});

test('home readings are all kept in order of time, and are not the last visit', async () => {
  await log({});
  await atHome('2024-05-01', '19:00', aPressure('OD', 14));
  await atHome('2024-05-01', '07:00', aPressure('OD', 21));
  expect((await listReadings(db, patientId)).map(reading => reading.value)).toEqual([21, 14]);
  const times = async withHome =>
    (await listTimeline(db, { patientId, withHome }, 0, 30)).map(entry => entry.record.time);
  expect([await times(true), await times(false)]).toEqual([['19:00', '07:00', null], [null]]);
  expect(await listPatients(db, '', 0, 30)).toMatchObject([{ lastVisit: '2024-04-03' }]);
});

test("one eye's many home readings do not push out the other's last one, or the clinic's", async () => {
  await log({ measurements: [aPressure('OD', 30)] });
  await atHome('2024-04-04', '08:00', aPressure('OS', 40));
  for (let minute = 10; minute < 50; minute++) await atHome('2024-05-01', `08:${minute}`, aPressure('OD', minute));
  const values = (await listMainReadings(db, [patientId])).map(reading => reading.value);
  expect([values.length, ...values.slice(0, 3), values.at(-1)]).toEqual([32, 30, 40, 20, 49]);
});

test('a linked visit cannot cross its procedure, and deleting it warns, unlinks and keeps', async () => {
  const visit = await log({});
  await putRecords(db, 'procedure', [aProcedure({ patientId, date: '2024-04-10', preVisitId: visit.id })]);
  await putRecords(db, 'annotation', [aNote({ patientId, text: 'Biometry', visitId: visit.id })]);
  await expect(log({ ...visit, date: '2024-04-11' })).rejects.toThrow('cannot move after');
  expect(describeVisitDeletion(await countVisitLinks(db, visit.id))).toMatch(
    '1 procedure and 1 note linked to it will be kept',
  );

  await deleteRecord(db, 'visit', visit.id);
  expect(await listRecords(db, 'procedure', patientId)).toMatchObject([{ preVisitId: null }]);
  expect(await listRecords(db, 'annotation', patientId)).toMatchObject([{ visitId: null }]);
});

describe('a next review', () => {
  const due = async () => (await listOpenReviews(db)).map(review => review.due);
  const doubts = async visit =>
    reviewsInDoubt(await listOpenReviews(db, patientId), visit, await listClinicDays(db, patientId));
  beforeEach(() => log({ date: '2024-01-10', nextReview: '2024-07-10' }));

  test('is met by a clinic visit on its day, never by a home reading or by someone else', async () => {
    await atHome('2024-07-11', '08:00', aPressure('OD', 14));
    await log({ patientId: (await savePatient(db, aPatient(), false)).id, date: '2024-07-10' });
    expect(await due()).toEqual(['2024-07-10']);
    const visit = await log({ date: '2024-07-10' });
    expect(await due()).toEqual([]);
    await deleteRecord(db, 'visit', visit.id);
    expect(await due()).toEqual(['2024-07-10']);
  });

  test('is put in doubt by an earlier visit, whichever was entered first, but not by one before it was asked for', async () => {
    expect(await doubts(await log({ date: '2023-05-01' }))).toEqual([]);
    expect(await doubts(await log({ date: '2024-07-09', nextReview: '2024-12-01' }))).toEqual([
      { due: '2024-07-10', visitDate: '2024-07-09' },
    ]);
    expect(await doubts(await log({ date: '2023-08-01', nextReview: '2024-08-01' }))).toEqual([
      { due: '2024-08-01', visitDate: '2024-07-09' },
    ]);
    expect(await due()).toEqual(['2024-07-10', '2024-08-01', '2024-12-01']);
  });

  test('stays cleared through an edit, until its date is changed', async () => {
    const [visit] = await listRecords(db, 'visit', patientId);
    await clearReview(db, { patientId, due: '2024-07-10' });
    await log({ ...visit, plan: 'Edited' });
    expect(await due()).toEqual([]);
    await log({ ...visit, nextReview: '2024-08-10' });
    expect(await due()).toEqual(['2024-08-10']);
  });
});
