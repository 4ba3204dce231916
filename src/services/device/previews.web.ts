import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PreviewStore } from './previewContract';

const store = createStore('eyefolk-drawings', 'previews');

const asDataUri = (png: Uint8Array<ArrayBuffer>): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([png], { type: 'image/png' }));
  });

export const previews: PreviewStore = {
  write: (name, png) => set(name, png.slice(), store),
  read: async name => (await get<Uint8Array<ArrayBuffer>>(name, store)) ?? null,
  uriOf: name => previews.read(name).then(png => png && asDataUri(png)),
  list: () => keys<string>(store),
  remove: names => delMany([...names], store),
};
