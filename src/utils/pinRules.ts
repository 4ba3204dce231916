import { plainTyping } from './numbers';
import { accept, refuse, type Parsed } from './parsed';
import { counted } from './text';

const MINUTE_MS = 60_000;
const AWAY_LIMIT_MS = 5 * MINUTE_MS;
/** More than the network's own corrections to a phone's clock. */
const CLOCK_SLACK_MS = 2000;
const FREE_MISSES = 4;
const WAITS_MS = [0.5, 1, 2, 5, 15].map(minutes => minutes * MINUTE_MS);
// Crockford's base 32, which has no I, L, O or U to misread.
const CODE_SYMBOLS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const RECOVERY_CODE_CHARS = 16;

export function parsePin(text: string): Parsed<string> {
  const pin = plainTyping(text);
  return /^\d{4,12}$/.test(pin) ? accept(pin) : refuse('A PIN has 4 to 12 digits');
}

/** "7K2M-9QXD-04TB-HW3E", from one random byte a symbol. */
export const recoveryCodeFrom = (random: Uint8Array): string =>
  Array.from(random, byte => CODE_SYMBOLS[byte % CODE_SYMBOLS.length])
    .join('')
    .replace(/.{4}(?=.)/g, '$&-');

/** A code as it is compared, however it was copied from paper. */
export const plainRecoveryCode = (text: string): string =>
  plainTyping(text).replace(/[ -]/g, '').replace(/o/g, '0').replace(/[il]/g, '1');

/** How long the next try must wait after so many wrong PINs in a row. */
export const waitAfter = (misses: number): number => WAITS_MS[Math.min(misses - FREE_MISSES, WAITS_MS.length) - 1] ?? 0;

export function describeWait(waitMs: number): string {
  const seconds = Math.ceil(waitMs / 1000);
  const wait = seconds > 60 ? counted(Math.ceil(seconds / 60), 'minute') : counted(seconds, 'second');
  return `Too many wrong PINs. Try again in ${wait}.`;
}

/** Two clocks: anyone can set the wall clock, and the steady one may pause while the phone sleeps. */
export interface Moment {
  wallMs: number;
  steadyMs: number;
}

/** True after five minutes on either clock, and when the wall clock was set back in the meantime. */
export function locksOnReturn(left: Moment, returned: Moment): boolean {
  const wallMs = returned.wallMs - left.wallMs;
  const steadyMs = returned.steadyMs - left.steadyMs;
  return Math.max(wallMs, steadyMs) >= AWAY_LIMIT_MS || wallMs < steadyMs - CLOCK_SLACK_MS;
}
