import { getDocumentAsync } from 'expo-document-picker';
import { Directory, disk, File, listFiles, Paths } from 'expo-file-system';

// The system's folder and file pickers, over the in-memory file system.

const FOLDER = 'file:///documents/chosen';

Directory.pickDirectoryAsync = jest.fn(async () => {
  const folder = new Directory(FOLDER);
  folder.create({ idempotent: true });
  return folder;
});

Directory.prototype.createFile = function (name) {
  const file = new File(this, name);
  if (file.exists) throw new Error(`${file.uri} already exists`);
  disk.set(file.uri, new Uint8Array());
  return file;
};

File.prototype.open = function () {
  let offset = 0;
  return { readBytes: length => disk.get(this.uri).slice(offset, (offset += length)), close() {} };
};

export const savedFiles = () =>
  listFiles()
    .filter(uri => uri.startsWith(FOLDER))
    .map(uri => ({ name: new File(uri).name, bytes: disk.get(uri) }));

export const closeNextFolderPicker = (code = 'ERR_PICKER_CANCELLED') =>
  Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code }));

/** The user will pick a file with these bytes, which the picker copies to the cache. */
export function pickNext(bytes) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const { uri } = new File(Paths.cache, 'picked.enc');
    disk.set(uri, bytes);
    return { canceled: false, assets: [{ uri }] };
  });
}
