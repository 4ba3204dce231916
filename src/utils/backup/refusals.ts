import { MAX_ARCHIVE_BYTES, MIB } from '../../data/archiveLimits';
import { Refusal } from '../parsed';

/** Shown beside the passphrase field. */
export class WrongPassphrase extends Refusal {}

export const damaged = (how: string): Refusal => new Refusal(`This backup is damaged: ${how}. Try another copy.`);

export const fromNewerApp = (what: string): Refusal =>
  new Refusal(`This backup was made by a newer version of Eyefolk (${what}). Update the app to restore it.`);

export const tooLarge = (limit: string): Refusal => new Refusal(`Too large: a backup holds at most ${limit}.`);

export function refuseOversizeArchive(bytes: number): void {
  if (bytes > MAX_ARCHIVE_BYTES) throw tooLarge(`${MAX_ARCHIVE_BYTES / MIB} MB`);
}
