/** Where drawings' PNG previews are kept. A name is a drawing's `previewPath`. */
export interface PreviewStore {
  write(name: string, png: Uint8Array<ArrayBuffer>): Promise<void>;
  read(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Something that expo-image can show. */
  uriOf(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(names: readonly string[]): Promise<void>;
}
