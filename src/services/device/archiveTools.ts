import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, getRandomValues } from 'expo-crypto';
import type { ArchiveTools } from '../backup/tools';
import { newId } from './ids';
import { previews } from './previews';

export const archiveTools: ArchiveTools = {
  newId,
  previews,
  randomBytes: length => getRandomValues(new Uint8Array(length)),
  async cipherFor(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    return {
      seal: async (plain, additionalData) => (await aesEncryptAsync(plain, key, { additionalData })).combined(),
      async open(combined, additionalData) {
        const sealed = AESSealedData.fromCombined(combined);
        const plain = await aesDecryptAsync(sealed, key, { additionalData });
        // Android returns its whole output buffer, which the system's cipher may make longer than the plaintext.
        return plain.subarray(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize);
      },
    };
  },
};
