import type { Page } from '@playwright/test';
import { archiveOf, previewsIn, SAMPLE_PASSPHRASE } from '../../dev/backup/nodeArchive';
import { openScratchRecords } from '../../dev/sqlite/nodeSqlite';
import type { Db } from '../../src/services/records/connection';
import { button, fill, startFresh, tab, text } from './app';

/** Bytes, or the path of a file (which it must be above 50 MB). */
type Archive = Uint8Array | string;
type Seed = (db: Db, previews: ReturnType<typeof previewsIn>) => Promise<unknown>;

/** From a home tab, as far as the passphrase. */
export async function chooseBackup(page: Page, archive: Archive) {
  await tab(page, 'Settings').click();
  await button(page, /^Restore from a file/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  const mimeType = 'application/octet-stream';
  const file = typeof archive === 'string' ? archive : { name: 'backup.enc', mimeType, buffer: Buffer.from(archive) };
  await (await chooser).setFiles(file);
}

export async function openBackup(page: Page, passphrase = SAMPLE_PASSPHRASE) {
  await fill(page, { Passphrase: passphrase });
  await button(page, 'Open backup').click();
}

/** From a home tab of an app with no records. Ends on the home list. */
export async function restoreBackup(page: Page, archive: Archive, timeout: number) {
  await chooseBackup(page, archive);
  await openBackup(page);
  await button(page, 'Restore').click({ timeout });
  await text(page, 'Backup restored').waitFor({ timeout });
}

/** A fresh install, filled as a user would fill it: by restoring a file. Ends on the home list. */
export async function startRestored(page: Page, archive: Archive, { mode = 'Clinician', timeout = 60_000 } = {}) {
  await startFresh(page, mode);
  await restoreBackup(page, archive, timeout);
}

/** A fresh install with whatever `seed(db, previews)` saves through the record services. Ends on the home list. */
export async function startSeeded(page: Page, seed: Seed, mode = 'Clinician') {
  const [db, previews] = [await openScratchRecords(), previewsIn()];
  await seed(db, previews);
  await startRestored(page, await archiveOf(db, previews), { mode });
  await db.close();
}
