const keychain = new Map();

module.exports = {
  keychain,
  getItemAsync: jest.fn(async key => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
  deleteItemAsync: jest.fn(async key => void keychain.delete(key)),
};
