import type { PreviewStore } from '../device/previewContract';

/** AES-256-GCM under one key. Sealed bytes are a random 12-byte nonce, the ciphertext, and a 16-byte tag. */
export interface Cipher {
  seal(plain: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless the key, the bytes and the context are all as they were. */
  open(sealed: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
}

/** What archives need from the platform. They are passed in, so that Node tools can write and read archives too. */
export interface ArchiveTools {
  cipherFor(key: Uint8Array): Promise<Cipher>;
  randomBytes(length: number): Uint8Array;
  newId(): string;
  previews: Pick<PreviewStore, 'read' | 'write'>;
}
