import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { hideInAppSwitcher } from '../services/device/appSwitcher';
import { loadLock, noteInFront, useLock, waitLeftMs } from '../stores/lock';
import { attempt } from '../stores/prompts';

const TICK_MS = 250;

/** Keeps the lock in step with the device, for as long as the gate is mounted. */
export function useLockWatch(): void {
  useEffect(() => {
    void loadLock();
    const subscription = AppState.addEventListener('change', state => noteInFront(state === 'active'));
    return () => {
      subscription.remove();
      // Nothing times an absence without the gate, so the next gate starts as at opening.
      useLock.setState(useLock.getInitialState());
    };
  }, []);

  const hasPin = useLock(lock => lock.hasPin);
  useEffect(() => {
    if (!hasPin) return;
    void attempt('Could not hide the app in the app switcher', () => hideInAppSwitcher(true));
    return () => void hideInAppSwitcher(false).catch(() => undefined);
  }, [hasPin]);
}

function everyTick(notify: () => void): () => void {
  const timer = setInterval(notify, TICK_MS);
  return () => clearInterval(timer);
}

/** The time until a PIN can be tried again, rounded up to a second. */
export const usePinWaitMs = (): number => useSyncExternalStore(everyTick, () => Math.ceil(waitLeftMs() / 1000) * 1000);
