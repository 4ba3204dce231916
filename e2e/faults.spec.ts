import { contentsOf } from '../dev/backup/contents';
import { saveEveryKind } from '../dev/backup/everyKind';
import { archiveOf, previewsIn } from '../dev/backup/nodeArchive';
import { anAcuity, aPatient, aVisit } from '../dev/records/builders';
import { openScratchRecords } from '../dev/sqlite/nodeSqlite';
import { savePatient } from '../src/services/records/patients';
import { saveVisits } from '../src/services/records/visits';
import { answer, back, button, expect, test, text } from './support/app';
import { contentsOfApp } from './support/backups';
import { chooseBackup, openBackup, startRestored } from './support/seed';

async function manyVisits(name, count) {
  const [db, previews] = [await openScratchRecords(), previewsIn()];
  await saveEveryKind(db, previews);
  const { id: patientId } = await savePatient(db, aPatient({ name }), true);
  const visits = Array.from({ length: count }, () => aVisit({ patientId, measurements: [anAcuity('OD', '6/9')] }));
  await saveVisits(db, visits);
  return { archive: await archiveOf(db, previews), contents: await contentsOf(db, previews) };
}

/** Leaves the app with one set of records, asking whether to replace them with a larger set. */
async function readyToReplace(page) {
  const old = await manyVisits('Old Example', 1000);
  await startRestored(page, old.archive);
  await chooseBackup(page, (await manyVisits('New Example', 5000)).archive);
  await openBackup(page);
  await button(page, 'Restore').click();
  return old.contents;
}

/** Runs in SQLite's worker, and hangs it when it has overwritten part of the database file. */
function hangMidWrite() {
  const { write } = FileSystemSyncAccessHandle.prototype;
  let pagesLeft = 100;
  FileSystemSyncAccessHandle.prototype.write = function (...args) {
    const start = new Uint8Array(8192);
    this.read(start, { at: 0 });
    const isDatabase = /^[^\0]*eyefolk\.db\0/.test(new TextDecoder().decode(start));
    if (isDatabase && --pagesLeft === 0) for (console.log('hung'); ;);
    return write.apply(this, args);
  };
}

/** Leaves the site only `room` more bytes. */
async function limitStorage(page, room) {
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + room });
}

test('closing the page with a restore half written brings back the old records', async ({ page, context }) => {
  const old = await readyToReplace(page);
  await page.workers()[0].evaluate(hangMidWrite);
  await Promise.all([page.waitForEvent('console', message => message.text() === 'hung'), answer(page, 'Replace')]);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(text(reopened, 'Old Example')).toBeVisible();
  expect(await contentsOfApp(reopened)).toEqual(old);
});

test('storage that fills during a restore says so, and keeps the old records', async ({ page }) => {
  const old = await readyToReplace(page);
  await limitStorage(page, 100_000);
  await answer(page, 'Replace');
  await expect(text(page, 'run out of storage')).toBeVisible();
  await back(page);
  expect(await contentsOfApp(page)).toEqual(old);
});
