import { Directory, File, Paths } from 'expo-file-system';
import type { PreviewStore } from './previewContract';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'drawings');
  directory.create({ idempotent: true });
  return directory;
}

function existing(name: string): File | null {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

export const previews: PreviewStore = {
  write: async (name, png) => new File(folder(), name).write(png),
  read: async name => existing(name)?.bytes() ?? null,
  uriOf: async name => existing(name)?.uri ?? null,
  list: async () =>
    folder()
      .list()
      .map(entry => entry.name),
  remove: async names => names.forEach(name => existing(name)?.delete()),
};
