/** A phone runs one copy of the app, so the records are always free. */
export const claimRecords = (): Promise<void> => Promise.resolve();
