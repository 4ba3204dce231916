import { argon2idAsync } from '@noble/hashes/argon2.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { LEAST_KEY_COST } from '../../data/archiveLimits';
import type { KeyRecipe, OnProgress, PassphraseCheck } from '../../types/backup';
import { normalPassphrase } from '../../utils/backup/passphrase';
import { WrongPassphrase } from '../../utils/backup/refusals';
import type { ArchiveTools, Cipher } from './tools';

export interface ArchiveKey {
  cipher: Cipher;
  check: PassphraseCheck;
}

const YIELD_EVERY_MS = 100;

export async function deriveKey(
  passphrase: string,
  recipe: KeyRecipe,
  tools: ArchiveTools,
  onProgress?: OnProgress,
): Promise<ArchiveKey> {
  const key = await argon2idAsync(normalPassphrase(passphrase), hexToBytes(recipe.salt), {
    m: recipe.memoryKiB,
    t: recipe.passes,
    p: recipe.lanes,
    dkLen: 32,
    asyncTick: YIELD_EVERY_MS,
    onProgress,
  });
  const proof = bytesToHex(hmac(sha256, key, utf8ToBytes('Eyefolk passphrase check')));
  return { cipher: await tools.cipherFor(key), check: { recipe, proof } };
}

/**
 * The key for a new backup, from a passphrase that is new or that matches `known`.
 * A passphrase keeps its salt, so one derivation, which takes seconds on a phone, both checks it and gives the key.
 */
export async function keyForBackup(
  passphrase: string,
  known: PassphraseCheck | null,
  tools: ArchiveTools,
  onProgress?: OnProgress,
): Promise<ArchiveKey> {
  const recipe = known?.recipe ?? { ...LEAST_KEY_COST, salt: bytesToHex(tools.randomBytes(16)) };
  const key = await deriveKey(passphrase, recipe, tools, onProgress);
  if (known && key.check.proof !== known.proof) {
    throw new WrongPassphrase('Wrong passphrase. Enter the one that you set for backups.');
  }
  return key;
}
