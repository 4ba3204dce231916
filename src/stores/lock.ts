import { create } from 'zustand';
import { forgetPin, isPin, isPinSet, isRecoveryCode, readPin, storePin, writePin } from '../services/pinStorage';
import { Refusal, valueOf } from '../utils/parsed';
import { describeWait, locksOnReturn, parsePin, waitAfter, type Moment } from '../utils/pinRules';

export { newRecoveryCode } from '../services/pinStorage';

interface Lock {
  /** Null until it is known, and the app stays covered until then. */
  hasPin: boolean | null;
  /** Why `hasPin` could not be read. */
  error: unknown;
  locked: boolean;
  /** When the unlocked app left the front. */
  leftAt: Moment | null;
  misses: number;
  /** The last miss, or else this start of the app, on the steady clock: setting the time never shortens a wait. */
  waitFromMs: number;
}

export const useLock = create<Lock>(() => ({
  hasPin: null,
  error: null,
  locked: false,
  leftAt: null,
  misses: 0,
  waitFromMs: 0,
}));

const now = (): Moment => ({ wallMs: Date.now(), steadyMs: performance.now() });

export async function loadLock(): Promise<void> {
  try {
    const hasPin = await isPinSet();
    // Checking a PIN reads the keychain again, and reports its failure then.
    const stored = hasPin ? await readPin().catch(() => null) : null;
    useLock.setState({ hasPin, error: null, locked: hasPin, misses: stored?.misses ?? 0, waitFromMs: now().steadyMs });
  } catch (error) {
    useLock.setState({ error });
  }
}

/** The app is covered as it leaves, because on its return a frame is drawn before any code runs. */
export function noteInFront(inFront: boolean): void {
  const { hasPin, locked, leftAt } = useLock.getState();
  if (inFront && leftAt)
    useLock.setState({ leftAt: null, locked: !!hasPin && (locked || locksOnReturn(leftAt, now())) });
  else if (!inFront && hasPin && !leftAt) useLock.setState({ leftAt: now() });
}

export function waitLeftMs(): number {
  const { misses, waitFromMs } = useLock.getState();
  return Math.max(0, waitFromMs + waitAfter(misses) - now().steadyMs);
}

/** Rejects, with the reason, unless this is the PIN and no wait is running. */
export async function verifyPin(text: string): Promise<void> {
  const pin = valueOf(parsePin(text));
  const stored = await readPin();
  // The count in memory holds when the keychain cannot be written.
  const missed = Math.max(stored.misses, useLock.getState().misses);
  useLock.setState({ misses: missed });
  if (waitLeftMs() > 0) throw new Refusal(describeWait(waitLeftMs()));

  const misses = isPin(stored, pin) ? 0 : missed + 1;
  useLock.setState({ misses, waitFromMs: now().steadyMs });
  if (misses !== stored.misses) await writePin({ ...stored, misses }).catch(() => undefined);
  if (misses !== 0) throw new Refusal('Wrong PIN');
}

export async function unlock(pin: string): Promise<void> {
  await verifyPin(pin);
  useLock.setState({ locked: false });
}

export async function setPin(pin: string, recoveryCode: string): Promise<void> {
  await storePin(pin, recoveryCode);
  useLock.setState({ hasPin: true, misses: 0 });
}

export async function removePin(): Promise<void> {
  await forgetPin();
  useLock.setState({ hasPin: false, locked: false, misses: 0 });
}

/** The code has 80 random bits, so it needs no waits, and it works during one. */
export async function recover(code: string): Promise<void> {
  if (!(await isRecoveryCode(code)))
    throw new Refusal('That is not the recovery code. Check each of its 16 characters.');
  await removePin();
}
