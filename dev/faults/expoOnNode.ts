import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, join } from 'node:path';

// What the app's services use of expo-crypto and expo-file-system, on real files. tsconfig.json here swaps it in.

let idsMade = 0;

/** The same ids in every run, so that a run that is killed writes exactly what a whole one does. */
export const randomUUID = (): string => createHash('sha256').update(String(idsMade++)).digest('hex').slice(0, 36);

export const Paths = { document: { uri: process.cwd() } };

export class File {
  uri: string;
  constructor(parent: { uri: string }, name: string) {
    this.uri = join(parent.uri, name);
  }
  get name(): string {
    return basename(this.uri);
  }
  get exists(): boolean {
    return fs.existsSync(this.uri);
  }
  /** In two calls, so that a kill can leave the file empty. */
  write(content: Uint8Array): void {
    const descriptor = fs.openSync(this.uri, 'w');
    fs.writeSync(descriptor, content);
    fs.closeSync(descriptor);
  }
  bytes = (): Promise<Uint8Array> => fs.promises.readFile(this.uri);
  delete = (): void => fs.unlinkSync(this.uri);
}

export class Directory extends File {
  create = (): unknown => fs.mkdirSync(this.uri, { recursive: true });
  list = (): File[] => fs.readdirSync(this.uri).map(name => new File(this, name));
}
