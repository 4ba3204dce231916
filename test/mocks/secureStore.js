const keychain = new Map();

module.exports = {
  keychain,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(async key => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
  deleteItemAsync: jest.fn(async key => void keychain.delete(key)),
};
