import { Refusal } from './parsed';

const OUT_OF_SPACE = /disk is full|SQLITE_FULL|quota|no space|ENOSPC|not enough space/i;

/** Says why something failed, in words that the user can act on. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  if (OUT_OF_SPACE.test(detail)) return 'This device has run out of storage. Free some space, then try again.';
  return `Something went wrong. Please try again. (${detail})`;
}
