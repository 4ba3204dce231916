// expo-crypto on Node's crypto. jest-expo's own mock gives no UUIDs, all-zero bytes and no AES.
const { createCipheriv, createDecipheriv, randomBytes, randomFillSync, randomUUID } = require('node:crypto');

const [ivSize, tagSize] = [12, 16];

function fromCombined(bytes) {
  if (bytes.length < ivSize + tagSize) throw new Error('Sealed data is too short');
  return { bytes, ivSize, tagSize, combinedSize: bytes.length, combined: async () => bytes };
}

module.exports = {
  randomUUID: () => randomUUID(),
  getRandomValues: array => randomFillSync(array),
  AESEncryptionKey: { import: async bytes => Buffer.from(bytes) },
  AESSealedData: { fromCombined },
  async aesEncryptAsync(plain, key, { additionalData }) {
    const iv = randomBytes(ivSize);
    const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
    return fromCombined(new Uint8Array(Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()])));
  },
  async aesDecryptAsync({ bytes }, key, { additionalData }) {
    const cipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, ivSize));
    cipher.setAAD(additionalData).setAuthTag(bytes.subarray(-tagSize));
    return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(ivSize, -tagSize)), cipher.final()]));
  },
};
