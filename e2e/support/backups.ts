import { readFileSync } from 'node:fs';
import { contentsOf } from '../../dev/backup/contents';
import { previewsIn, restoreInto, SAMPLE_PASSPHRASE } from '../../dev/backup/nodeArchive';
import { openScratchRecords } from '../../dev/sqlite/nodeSqlite';
import { button, fill, tab } from './app';

export async function openBackupForm(page) {
  await tab(page, 'Settings').click();
  await button(page, /^Back up to a file/).click();
}

export async function download(page, fields) {
  await fill(page, fields);
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Back up').click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

/** Every record and drawing of an app that was filled by a restore, read by backing it up. Starts on a home tab. */
export async function contentsOfApp(page) {
  await openBackupForm(page);
  const { bytes } = await download(page, { Passphrase: SAMPLE_PASSPHRASE });
  const [db, previews] = [await openScratchRecords(), previewsIn()];
  await restoreInto(db, bytes, previews);
  return contentsOf(db, previews);
}
