import { newId } from '../records/ids';

/** A login that nobody has used. No mail to its domain is ever delivered. */
export const newLogin = (): { email: string; password: string } => ({
  email: `test-${newId().slice(0, 13)}@example.test`,
  password: newId(),
});
