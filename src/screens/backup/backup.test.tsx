import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { contentsOf } from '../../../dev/backup/contents';
import { saveEveryKind } from '../../../dev/backup/everyKind';
import { archiveOf, previewsIn, restoreInto, SAMPLE_PASSPHRASE } from '../../../dev/backup/nodeArchive';
import { aPatient } from '../../../dev/records/builders';
import { openScratchRecords } from '../../../dev/sqlite/nodeSqlite';
import { closeNextFolderPicker, pickNext, savedFiles } from '../../../test/backupPickers';
import { fill, press, renderApp } from '../../../test/renderApp';
import { keyForBackup } from '../../services/backup/key';
import { archiveTools } from '../../services/device/archiveTools';
import { previews } from '../../services/device/previews';
import { savePatient } from '../../services/records/patients';
import { isOwnBackup } from '../../stores/backups';
import { useSettings } from '../../stores/settings';
import { readHeader } from '../../utils/backup/container';

jest.mock('@noble/hashes/argon2.js', () => jest.requireActual('../../../test/mocks/quickArgon2'));

const OLD_PASSPHRASE = 'an earlier passphrase';
const twice = passphrase => ({ Passphrase: passphrase, 'Repeat passphrase': passphrase });
const withOldPassphrase = async () => ({
  lastBackupAt: new Date().toISOString(),
  passphraseCheck: (await keyForBackup(OLD_PASSPHRASE, null, archiveTools)).check,
});

async function openFromSettings(row, options) {
  const app = await renderApp({ seed: db => savePatient(db, aPatient({ name: 'Bo Example' }), true), ...options });
  await press('Settings', 'tab');
  await press(row);
  return app;
}

async function backUpWith(fields) {
  await fill(fields);
  await press('Back up');
}

async function openAnotherDevicesBackup(madeAt) {
  const [source, pngs] = [await openScratchRecords(), previewsIn()];
  await saveEveryKind(source, pngs);
  const archive = await archiveOf(source, pngs, madeAt);
  pickNext(archive);
  await press('Choose file');
  await fill({ Passphrase: SAMPLE_PASSPHRASE });
  await press('Open backup');
  return { id: readHeader(archive).id, contents: await contentsOf(source, pngs) };
}

test('the first backup warns, takes the passphrase twice, and saves a file that restores', async () => {
  const { db } = await openFromSettings(/Back up to a file/, { seed: records => saveEveryKind(records, previews) });
  expect(await screen.findByText(/cannot be recovered/)).toBeOnTheScreen();
  await backUpWith({ Passphrase: 'short', 'Repeat passphrase': 'shirt' });
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(screen.getByText('The two passphrases do not match')).toBeOnTheScreen();

  await backUpWith(twice(SAMPLE_PASSPHRASE));
  await screen.findByText('Backed up 2 patients');
  const [{ name, bytes }] = savedFiles();
  const [copy, pngs] = [await openScratchRecords(), previewsIn()];
  await restoreInto(copy, bytes, pngs);
  expect(await contentsOf(copy, pngs)).toEqual(await contentsOf(db, previews));
  expect(isOwnBackup('file', readHeader(bytes).id)).toBe(true);
  expect(await AsyncStorage.getItem('eyefolk.settings')).not.toContain(SAMPLE_PASSPHRASE);

  await press('Send a copy');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(name), expect.anything());
  await press('Done');
  expect(screen.getByText('Last backup')).toBeOnTheScreen();
});

test('a later backup refuses a mistyped passphrase, and a forgotten one can be replaced after a question', async () => {
  await openFromSettings(/Back up to a file/, { settings: await withOldPassphrase() });
  await backUpWith({ Passphrase: 'an earlier passphrose' });
  await screen.findByText(/^Wrong passphrase/);
  expect(savedFiles()).toEqual([]);

  await press('Forgot passphrase?');
  expect(screen.getByText(/replaces the old backup/)).toBeOnTheScreen();
  await press('Set a new one');
  await backUpWith(twice(SAMPLE_PASSPHRASE));
  await press('Done');

  await press(/Back up to a file/);
  await backUpWith({ Passphrase: OLD_PASSPHRASE });
  await screen.findByText(/^Wrong passphrase/);
  await backUpWith({ Passphrase: SAMPLE_PASSPHRASE });
  await screen.findByText('Backed up 1 patient');
  expect(savedFiles()).toHaveLength(2);
});

test('a backup that is called off or fails does not count, and sets no passphrase', async () => {
  await openFromSettings(/Back up to a file/);
  closeNextFolderPicker();
  await backUpWith(twice(SAMPLE_PASSPHRASE));
  await screen.findByRole('button', { name: 'Back up', busy: false });
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('You can’t save the file because the volume is out of space.');
  });
  await press('Back up');
  await screen.findByText(/run out of storage/);
  expect(useSettings.getState()).toMatchObject({ lastBackupAt: null, passphraseCheck: null });
});

test('an empty app cannot make a backup', async () => {
  await openFromSettings(/Back up to a file/, { seed: undefined });
  await screen.findByText('Nothing to back up yet');
  expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
});

test('a restore shows both counts, asks, and changes the records but no other setting', async () => {
  const settings = { ...(await withOldPassphrase()), vaUnit: 'logmar', entitled: false };
  const { db } = await openFromSettings(/Restore from a file/, { settings });
  const madeAt = new Date(2024, 3, 3, 14, 5);
  const { id, contents } = await openAnotherDevicesBackup(madeAt);
  await screen.findByText('Backup of 3 Apr 2024 at 14:05');
  expect(screen.getByLabelText('Patients: 1 on this device, 2 in the backup')).toBeOnTheScreen();
  expect(isOwnBackup('file', id)).toBe(false);

  await press('Restore');
  await press('Replace');
  await screen.findByText('Ada Fictional');
  expect(screen.queryByText('Bo Example')).toBeNull();
  expect(await contentsOf(db, previews)).toEqual(contents);
  expect(useSettings.getState()).toMatchObject({ ...settings, lastBackupAt: madeAt.toISOString() });
  expect(isOwnBackup('file', id)).toBe(true);
});

test('Back waits for a restore, and one that fails says why and can be tried again', async () => {
  await openFromSettings(/Restore from a file/, { seed: undefined });
  await openAnotherDevicesBackup();
  let fail;
  jest.spyOn(previews, 'write').mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await press('Restore');
  await press('Back');
  expect(screen.getByRole('progressbar', { name: 'Restoring the records' })).toBeOnTheScreen();

  fail(new Error('ENOSPC'));
  await screen.findByText(/run out of storage/);
  expect(useSettings.getState().lastBackupAt).toBeNull();
  await press('Restore');
  await screen.findByText('Ada Fictional');
});

test('the list reminds of a backup after 7 days, until one is made', async () => {
  await renderApp({ seed: db => savePatient(db, aPatient(), true, new Date(Date.now() - 8 * 86_400_000)) });
  await press('Back up now');
  await backUpWith(twice(SAMPLE_PASSPHRASE));
  await press('Done');
  expect(screen.getByText('Fictional Person')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back up now' })).toBeNull();
});
