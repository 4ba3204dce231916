import { getDocumentAsync } from 'expo-document-picker';
import { File, listFiles } from 'expo-file-system';
import { randomBytes } from 'node:crypto';
import { closeNextFolderPicker, pickNext, savedFiles } from '../../../test/backupPickers';
import { MAX_ARCHIVE_BYTES, MIB } from '../../data/archiveLimits';
import { backupFiles } from './backupFiles';

const bytes = Uint8Array.of(1, 2, 3);

test('a backup is written to the folder that the user picks', async () => {
  expect(await backupFiles.save('a.enc', bytes)).toBe(true);
  expect(savedFiles()).toEqual([{ name: 'a.enc', bytes }]);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('%s is not a failure, nor a backup', async code => {
  closeNextFolderPicker(code);
  expect(await backupFiles.save('a.enc', bytes)).toBe(false);
});

test('a picker that fails is reported', async () => {
  closeNextFolderPicker('ERR_PICKING_IN_PROGRESS');
  await expect(backupFiles.save('a.enc', bytes)).rejects.toMatchObject({ code: 'ERR_PICKING_IN_PROGRESS' });
});

test('a failed write leaves no half file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(backupFiles.save('a.enc', bytes)).rejects.toThrow('ENOSPC');
  expect(savedFiles()).toEqual([]);
});

test('a picked file is read whole, and its copy is cleared', async () => {
  const large = randomBytes(2.5 * MIB);
  pickNext(large);
  expect(large.equals(await backupFiles.pick())).toBe(true);
  expect(listFiles()).toEqual([]);
});

test('a file over the limit is refused unread', async () => {
  pickNext({ length: MAX_ARCHIVE_BYTES + 1 });
  await expect(backupFiles.pick()).rejects.toThrow('Too large: a backup holds at most 256 MB.');
  expect(listFiles()).toEqual([]);
});

test('closing the file picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await backupFiles.pick()).toBeNull();
});
