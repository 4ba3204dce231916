// expo-crypto on Node's crypto. jest-expo's own mock gives no UUIDs and all-zero bytes.
const { randomUUID, randomFillSync } = require('node:crypto');

module.exports = { randomUUID: () => randomUUID(), getRandomValues: array => randomFillSync(array) };
