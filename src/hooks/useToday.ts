import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Day } from '../types/records';
import { dayOf } from '../utils/calendar';

function onResume(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** The device's local day, read again whenever the app comes back to the front. */
export const useToday = (): Day => useSyncExternalStore(onResume, () => dayOf(new Date()));
