// A browser prints and downloads from memory, so it leaves no files to clear.

export const pruneOutbox = async (): Promise<void> => undefined;
export const emptyOutbox = pruneOutbox;
