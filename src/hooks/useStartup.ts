import { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { openRecords } from '../services/device/openRecords';
import type { Db } from '../services/records/connection';
import { useSettings } from '../stores/settings';
import { FONT_FILES } from '../theme/fonts';

// Reads are local: they never wait for a network, change only after a write, and are dropped with their screen.
const LOCAL_READS = { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } as const;

async function start(): Promise<Db> {
  // Without the fonts the app is plainer, but it works.
  const fonts = loadAsync(FONT_FILES).catch(() => undefined);
  const [db] = await Promise.all([openRecords(), useSettings.persist.rehydrate(), fonts]);
  return db;
}

/** Opens the records, and loads the settings and fonts. */
export function useStartup(): { db: Db | null; reads: QueryClient; error: unknown } {
  const [reads] = useState(() => new QueryClient({ defaultOptions: { queries: LOCAL_READS } }));
  const [db, setDb] = useState<Db | null>(null);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => void start().then(setDb, setError), []);
  return { db, reads, error };
}
