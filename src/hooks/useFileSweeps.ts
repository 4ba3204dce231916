import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/services';
import { emptyOutbox, pruneOutbox } from '../services/device/outbox';
import { sweepPreviews } from '../services/drawings/sweep';

/** Clears shared files and stray PNGs. A file that cannot be removed now is tried again at the next start. */
export function useFileSweeps(): void {
  const { db } = useServices();
  useEffect(() => {
    void Promise.allSettled([emptyOutbox(), sweepPreviews(db)]);
    const subscription = AppState.addEventListener('change', () => void pruneOutbox().catch(() => undefined));
    return () => subscription.remove();
  }, [db]);
}
