import { Refusal } from './parsed';

const FREE_SPACE = 'Free some space, then try again.';

const KNOWN_CAUSES: [pattern: RegExp, message: string][] = [
  [
    /disk is full|SQLITE_FULL|quota|ENOSPC|(no|enough|out of) space/i,
    `This device has run out of storage. ${FREE_SPACE}`,
  ],
  // All that SQLite says when a browser's quota runs out.
  [/disk I\/O error/i, `This device may have run out of storage. ${FREE_SPACE}`],
  // A page that is closed in the middle of a long statement keeps the file until the browser has stopped its worker.
  [/NoModificationAllowedError/, 'The last page is still closing the records. Wait a few seconds, then try again.'],
];

/** Says why something failed, in words that the user can act on. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  const known = KNOWN_CAUSES.find(([pattern]) => pattern.test(detail));
  return known?.[1] ?? `Something went wrong. Please try again. (${detail})`;
}
