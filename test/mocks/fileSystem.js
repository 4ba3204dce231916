// expo-file-system in memory. Like the real one, it throws for a missing file or folder, and moves nothing onto a file.
const FOLDER = Symbol('folder');
const ROOTS = ['file:///documents', 'file:///cache'];
/** Bytes, or FOLDER, by URI. */
const disk = new Map();

const parentOf = uri => uri.slice(0, uri.lastIndexOf('/'));
const exists = uri => ROOTS.includes(uri) || disk.has(uri);
function mustExist(uri) {
  if (!exists(uri)) throw new Error(`${uri} does not exist`);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get exists() {
    return exists(this.uri);
  }
  delete() {
    mustExist(this.uri);
    for (const uri of disk.keys()) if (uri === this.uri || uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  write(content, { encoding } = {}) {
    mustExist(parentOf(this.uri));
    if (typeof content !== 'string' && !ArrayBuffer.isView(content))
      throw new TypeError('Neither text nor a typed array');
    disk.set(this.uri, Uint8Array.from(Buffer.from(content, encoding)));
  }
  async bytes() {
    mustExist(this.uri);
    return disk.get(this.uri).slice();
  }
  async move(destination) {
    const bytes = await this.bytes();
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(bytes);
    this.delete();
    this.uri = destination.uri;
  }
}

class Directory extends Entry {
  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    const parent = new Directory(parentOf(this.uri));
    if (intermediates && !parent.exists) parent.create({ intermediates });
    mustExist(parent.uri);
    disk.set(this.uri, FOLDER);
  }
  list() {
    mustExist(this.uri);
    return [...disk]
      .filter(([uri]) => parentOf(uri) === this.uri)
      .map(([uri, content]) => (content === FOLDER ? new Directory(uri) : new File(uri)));
  }
}

const [document, cache] = ROOTS.map(root => new Directory(root));

module.exports = {
  disk,
  listFiles: () => [...disk.keys()].filter(uri => disk.get(uri) !== FOLDER),
  File,
  Directory,
  Paths: { document, cache },
};
