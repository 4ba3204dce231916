import { contentsOf } from '../../dev/backup/contents';
import { saveEveryKind } from '../../dev/backup/everyKind';
import { previewsIn, restoreInto, SAMPLE_PASSPHRASE } from '../../dev/backup/nodeArchive';
import { openScratchRecords } from '../../dev/sqlite/nodeSqlite';
import { addPatient, answer, back, button, expect, field, fill, startFresh, text } from '../support/app';
import { openBackup, startSeeded } from '../support/seed';
import { API, newAccount, openSetting, signIn, signInByCode, storedBytes, test } from './support';

async function backUp(page, fields = { Passphrase: SAMPLE_PASSPHRASE }) {
  await fill(page, fields);
  await button(page, 'Back up').click();
}

async function backedUpAccount(page) {
  const account = await newAccount();
  await startSeeded(page, saveEveryKind);
  await signIn(page, account.login);
  await openSetting(page, 'Back up to the cloud');
  await backUp(page);
  await button(page, 'Done').click();
  return { ...account, first: await storedBytes(account) };
}

test('a backup restores whole on a new phone in another time zone, and nothing readable is sent', async ({
  newDevice,
}) => {
  const account = await newAccount();
  const old = await newDevice({ timezoneId: 'Pacific/Auckland' });
  const fresh = await newDevice({ timezoneId: 'America/Los_Angeles' });
  const sent = [];
  for (const page of [old, fresh]) page.on('request', request => sent.push(request));

  let contents;
  await startSeeded(old, async (db, previews) => {
    await saveEveryKind(db, previews);
    contents = await contentsOf(db, previews);
  });
  await openSetting(old, 'Back up to the cloud');
  await signInByCode(old, account.login);
  await backUp(old);
  await expect(text(old, 'Backed up 2 patients')).toBeVisible();
  const first = await storedBytes(account);

  // An empty phone is offered no way to replace it.
  await startFresh(fresh);
  await openSetting(fresh, 'Back up to the cloud');
  await signInByCode(fresh, account.login);
  await button(fresh, 'Restore it').waitFor();
  await expect(button(fresh, /^(Replace it|Back up)$/)).toHaveCount(0);
  await button(fresh, 'Restore it').click();
  await button(fresh, 'Download backup').click();
  await openBackup(fresh);
  await button(fresh, 'Restore').click();
  await expect(text(fresh, 'Ada Fictional')).toBeVisible();
  expect(await storedBytes(account)).toEqual(first);

  // Its own backup shows what the new phone now holds.
  await fresh.reload();
  await openSetting(fresh, 'Back up to the cloud');
  await backUp(fresh);
  await expect(text(fresh, 'Backed up 2 patients')).toBeVisible();
  const [second, db, previews] = [await storedBytes(account), await openScratchRecords(), previewsIn()];
  expect(second).not.toEqual(first);
  await restoreInto(db, second, previews);
  expect(await contentsOf(db, previews)).toEqual(contents);

  const traffic = sent.map(each => [each.url(), JSON.stringify(each.headers()), each.postDataBuffer()]).join();
  expect(traffic).toContain('EYEFOLK');
  for (const secret of ['Fictional', 'Иванова', 'Penicillin', 'Glaucoma', '1960-03-01', 'IHDR', SAMPLE_PASSPHRASE]) {
    expect(traffic).not.toContain(secret);
  }
});

test('a failed upload says so, and the old backup still restores', async ({ page }) => {
  const account = await backedUpAccount(page);
  await page.reload();
  await addPatient(page, 'Bo Example');
  await back(page);
  const settings = () => page.evaluate(() => localStorage['eyefolk.settings']);
  const before = await settings();
  await page.route(`${API}/**/object/backups/**`, route => route.abort('connectionreset'));
  await openSetting(page, 'Back up to the cloud');
  await backUp(page);
  await expect(text(page, 'Offline — try later')).toBeVisible();
  expect(await settings()).toBe(before);
  expect(await storedBytes(account)).toEqual(account.first);

  await back(page);
  await openSetting(page, 'Restore from the cloud');
  await button(page, 'Download backup').click();
  await openBackup(page);
  await button(page, 'Restore').click();
  await answer(page, 'Replace');
  await expect(text(page, '2 / 15')).toBeVisible();
});

test('two phones replace each other’s backup only after a confirmation', async ({ page, newDevice }) => {
  const account = await backedUpAccount(page);
  await openSetting(page, 'Back up to the cloud');
  await field(page, 'Passphrase').waitFor();

  const second = await newDevice();
  await startFresh(second);
  await addPatient(second, 'Bo Example');
  await back(second);
  await signIn(second, account.login);
  await openSetting(second, 'Back up to the cloud');
  await button(second, 'Replace it').click();
  await answer(second, 'Replace');
  await backUp(second, { Passphrase: SAMPLE_PASSPHRASE, 'Repeat passphrase': SAMPLE_PASSPHRASE });
  await expect(text(second, 'Backed up 1 patient')).toBeVisible();
  const replacement = await storedBytes(account);

  // The first phone's form was opened before that.
  await backUp(page);
  await expect(text(page, 'Another device has just backed up')).toBeVisible();
  expect(await storedBytes(account)).toEqual(replacement);
});

test('restoring from an account without a backup says so', async ({ page }) => {
  await startFresh(page);
  await signIn(page, (await newAccount()).login);
  await openSetting(page, 'Restore from the cloud');
  await button(page, 'Download backup').click();
  await expect(text(page, 'This account has no cloud backup.')).toBeVisible();
});
