import type { SecretStore } from './secretsContract';

/** A browser has no keychain. */
export const secrets: SecretStore = {
  get: async key => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async key => localStorage.removeItem(key),
};
