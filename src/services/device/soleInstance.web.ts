import { Refusal } from '../../utils/parsed';

// Long enough for the page that a reload replaces to let go.
const HANDOVER_MS = 1500;

/** The browser gives the database file to one tab. This one holds a lock for as long as it lives. */
export const claimRecords = (): Promise<void> =>
  new Promise((resolve, reject) => {
    // Otherwise the browser may clear the records when it is short of space.
    void navigator.storage.persist();
    navigator.locks
      .request('eyefolk-records', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new Refusal('Eyefolk is open in another tab. Close that tab, then try again.')));
  });
