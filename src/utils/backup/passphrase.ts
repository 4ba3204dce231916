import { object, type Schema } from 'yup';
import { MIN_PASSPHRASE_CHARS } from '../../data/archiveLimits';
import { requiredLineRule } from '../fieldRules';

export interface PassphraseValues {
  passphrase: string;
  repeated: string;
}

/** Keyboards differ in how they compose accents, and some add a space after a word. Neither may lock anyone out. */
export const normalPassphrase = (typed: string): string => typed.normalize('NFKC').trim();

const typedOnce = requiredLineRule('Enter the passphrase');

export const knownPassphraseSchema: Schema = object({ passphrase: typedOnce });

export const newPassphraseSchema: Schema = object({
  passphrase: typedOnce.min(MIN_PASSPHRASE_CHARS, `Use at least ${MIN_PASSPHRASE_CHARS} characters`),
  repeated: requiredLineRule('Enter the passphrase again').test(
    'same',
    'The two passphrases do not match',
    (repeated, { parent }) => !repeated || normalPassphrase(repeated) === normalPassphrase(parent.passphrase ?? ''),
  ),
});
