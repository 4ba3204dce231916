const keychain = new Map();

function valid(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

module.exports = {
  keychain,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(async key => keychain.get(valid(key)) ?? null),
  setItemAsync: jest.fn(async (key, value) => void keychain.set(valid(key), value)),
  deleteItemAsync: jest.fn(async key => void keychain.delete(valid(key))),
};
