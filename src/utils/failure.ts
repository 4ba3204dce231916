import { Refusal } from './parsed';

const OUT_OF_SPACE = /disk is full|SQLITE_FULL|quota|ENOSPC|(no|enough|out of) space/i;
// All that SQLite says when a browser's quota runs out, or a phone's disk fills while it syncs.
const DISK_FAILED = /disk I\/O error/i;

/** Says why something failed, in words that the user can act on. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  if (OUT_OF_SPACE.test(detail)) return 'This device has run out of storage. Free some space, then try again.';
  if (DISK_FAILED.test(detail)) return 'This device may have run out of storage. Free some space, then try again.';
  return `Something went wrong. Please try again. (${detail})`;
}
