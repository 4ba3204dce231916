import { archiveOf, previewsIn, SAMPLE_PASSPHRASE } from '../../dev/backup/nodeArchive';
import { openScratchRecords } from '../../dev/sqlite/nodeSqlite';
import { button, fill, startFresh, tab, text } from './app';

/** From a home tab, as far as the passphrase. `archive` is bytes, or the path of a file (which it must be above 50 MB). */
export async function chooseBackup(page, archive) {
  await tab(page, 'Settings').click();
  await button(page, /^Restore from a file/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  const mimeType = 'application/octet-stream';
  const file = typeof archive === 'string' ? archive : { name: 'backup.enc', mimeType, buffer: Buffer.from(archive) };
  await (await chooser).setFiles(file);
}

export async function openBackup(page, passphrase = SAMPLE_PASSPHRASE) {
  await fill(page, { Passphrase: passphrase });
  await button(page, 'Open backup').click();
}

/** A fresh install, filled as a user would fill it: by restoring a file. Ends on the home list. */
export async function startRestored(page, archive, { mode = 'Clinician', timeout = 60_000 } = {}) {
  await startFresh(page, mode);
  await chooseBackup(page, archive);
  await openBackup(page);
  await button(page, 'Restore').click({ timeout });
  await text(page, 'Backup restored').waitFor({ timeout });
}

/** A fresh install with whatever `seed(db, previews)` saves through the record services. Ends on the home list. */
export async function startSeeded(page, seed, mode = 'Clinician') {
  const [db, previews] = [await openScratchRecords(), previewsIn()];
  await seed(db, previews);
  await startRestored(page, await archiveOf(db, previews), { mode });
  await db.close();
}
