import { contentsOf } from '../dev/backup/contents';
import { saveEveryKind } from '../dev/backup/everyKind';
import { archiveOf, previewsIn, SAMPLE_PASSPHRASE } from '../dev/backup/nodeArchive';
import { aPatient } from '../dev/records/builders';
import { openScratchRecords } from '../dev/sqlite/nodeSqlite';
import { savePatient } from '../src/services/records/patients';
import { doubleTextSize, expectAccessible, expectNothingClipped } from './support/access';
import { addPatient, answer, back, button, expect, field, fill, startFresh, tab, test, text } from './support/app';
import { contentsOfApp, download, openBackupForm } from './support/backups';
import { chooseBackup, openBackup, startRestored, startSeeded } from './support/seed';

async function everyKind() {
  const [db, previews] = [await openScratchRecords(), previewsIn()];
  await saveEveryKind(db, previews);
  return { archive: await archiveOf(db, previews), contents: await contentsOf(db, previews) };
}

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('every row and drawing is equal after a restore, a reload and a backup', async ({ page }) => {
      const { archive, contents } = await everyKind();
      const sent = [];
      page.on('request', request => request.method() !== 'GET' && sent.push(request.url()));
      await startRestored(page, archive);
      await expect(text(page, 'Ada Fictional')).toBeVisible();
      await page.reload();
      expect(await contentsOfApp(page)).toEqual(contents);
      expect(sent).toEqual([]);
    });
  });
}

test('a restore shows both counts, and changes nothing until it is confirmed', async ({ page }) => {
  await startFresh(page);
  await addPatient(page, 'Bo Example');
  await back(page);
  const { archive } = await everyKind();
  await chooseBackup(page, archive);
  await openBackup(page, 'not the passphrase');
  await expect(text(page, 'Wrong passphrase')).toBeVisible();
  await openBackup(page);
  await expect(page.getByLabel('Patients: 1 on this device, 2 in the backup')).toBeVisible();
  await button(page, 'Restore').click();
  await answer(page, 'Cancel');
  await page.reload();
  await expect(text(page, 'Bo Example')).toBeVisible();

  await chooseBackup(page, archive);
  await openBackup(page);
  await button(page, 'Restore').click();
  await answer(page, 'Replace');
  await expect(text(page, '2 / 15')).toBeVisible();
  await expect(text(page, 'Bo Example')).toBeHidden();
});

test('restoring more than 15 patients restores them all, and blocks only additions', async ({ page }) => {
  await startSeeded(page, async db => {
    for (let n = 10; n < 30; n++) await savePatient(db, aPatient({ name: `Fictional ${n}` }), true);
  });
  await expect(text(page, '20 / 15')).toBeVisible();
  await button(page, /^Fictional 10/).click();
  await button(page, 'Edit').click();
  await fill(page, { Allergies: 'Latex' });
  await button(page, 'Save').click();
  await expect(text(page, 'Allergies: Latex')).toBeVisible();
  await back(page);
  await button(page, 'Add patient').click();
  await expect(page.getByRole('dialog')).toContainText('15');
  await expect(field(page, 'Name')).toBeHidden();
});

for (const large of [false, true]) {
  test(`the backup screens are accessible and whole ${large ? 'at 200% text' : 'at 320 wide'}`, async ({ page }) => {
    await (large ? doubleTextSize(page) : page.setViewportSize({ width: 320, height: 640 }));
    const expectUsable = async words => {
      await expect(text(page, words)).toBeVisible();
      await expectNothingClipped(page);
      if (!large) await expectAccessible(page);
    };
    await startFresh(page);
    await openBackupForm(page);
    await expectUsable('Nothing to back up yet');
    await back(page);
    await chooseBackup(page, Buffer.from('name,dob\n'));
    await expectUsable('This is not an Eyefolk backup.');
    await back(page);

    await tab(page, 'Patients').click();
    await addPatient(page, 'Bo Example');
    await back(page);
    await openBackupForm(page);
    await fill(page, { Passphrase: SAMPLE_PASSPHRASE, 'Repeat passphrase': 'something else' });
    await button(page, 'Back up').click();
    await expectUsable('The two passphrases do not match');
    const { name, bytes } = await download(page, { 'Repeat passphrase': SAMPLE_PASSPHRASE });
    expect(name).toMatch(/^eyefolk-backup-[\d-]{15}-[\da-f]{4}\.enc$/);
    await expectUsable('Backed up 1 patient');
    await button(page, 'Done').click();

    await chooseBackup(page, bytes);
    await expectUsable('Enter the passphrase that');
    await openBackup(page);
    await expectUsable('Every record in the backup has been checked');
  });
}
