import { randomBytes, randomUUID, subtle } from 'node:crypto';
import { deriveKey, keyForBackup } from '../../src/services/backup/key';
import { openArchive } from '../../src/services/backup/openArchive';
import { swapIn } from '../../src/services/backup/swapIn';
import type { ArchiveTools } from '../../src/services/backup/tools';
import { writeArchive } from '../../src/services/backup/writeArchive';
import type { Db } from '../../src/services/records/connection';
import type { Bytes } from '../../src/types/backup';
import { readContainer } from '../../src/utils/backup/container';

/** For archives of fictional and public records. */
export const SAMPLE_PASSPHRASE = 'fictional records only';

const NONCE_BYTES = 12;
type Previews = ArchiveTools['previews'];

export const previewsIn = (pngs = new Map<string, Bytes>()): Previews => ({
  read: async name => pngs.get(name) ?? null,
  write: async (name, png) => void pngs.set(name, png),
});

export const nodeTools = (previews = previewsIn()): ArchiveTools => ({
  previews,
  randomBytes,
  newId: randomUUID,
  async cipherFor(bytes) {
    const name = 'AES-GCM';
    const key = await subtle.importKey('raw', bytes, name, false, ['encrypt', 'decrypt']);
    return {
      async seal(plain, additionalData) {
        const iv = randomBytes(NONCE_BYTES);
        return Buffer.concat([iv, new Uint8Array(await subtle.encrypt({ name, iv, additionalData }, key, plain))]);
      },
      async open(sealed, additionalData) {
        const iv = sealed.subarray(0, NONCE_BYTES);
        return new Uint8Array(await subtle.decrypt({ name, iv, additionalData }, key, sealed.subarray(NONCE_BYTES)));
      },
    };
  },
});

/** A backup of `db` that the app restores with `SAMPLE_PASSPHRASE`. */
export async function archiveOf(db: Db, previews?: Previews, madeAt?: Date): Promise<Bytes> {
  const tools = nodeTools(previews);
  const key = await keyForBackup(SAMPLE_PASSPHRASE, null, tools);
  return (await writeArchive(db, key, tools, undefined, madeAt)).bytes;
}

/** Replaces the records in `db` with those of a backup that has `SAMPLE_PASSPHRASE`. */
export async function restoreInto(db: Db, archive: Uint8Array, previews?: Previews): Promise<void> {
  const tools = nodeTools(previews);
  const container = readContainer(archive);
  await swapIn(db, await openArchive(container, await deriveKey(SAMPLE_PASSPHRASE, container.recipe, tools)), tools);
}
