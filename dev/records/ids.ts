/** Node cannot load expo-crypto, and has its own. So does the browser. */
export const newId = (): string => crypto.randomUUID();
