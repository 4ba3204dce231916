/** Short strings kept apart from the records. A key has letters, digits, ".", "-" and "_" only. */
export interface SecretStore {
  /** Null when there is none. Rejects when the store cannot be read, which is not the same. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
