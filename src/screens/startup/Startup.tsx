import { QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Failed } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ServicesContext } from '../../context/services';
import { useStartup } from '../../hooks/useStartup';
import type { Extras } from '../../types/extras';

void preventAutoHideAsync();

/** Holds the splash screen until the records are open, then hands them to the app. */
export function Startup({ extras, children }: { extras: Extras; children: ReactNode }): ReactNode {
  const { db, reads, error } = useStartup();
  const services = useMemo(() => db && { ...extras, db }, [db, extras]);
  useEffect(() => {
    if (db || error) hide();
  }, [db, error]);

  if (error) {
    return (
      <Page>
        <Failed
          title="Your records could not be opened. Nothing has been changed."
          error={error}
          onRetry={() => void reloadAppAsync()}
        />
      </Page>
    );
  }
  return (
    services && (
      <ServicesContext value={services}>
        <QueryClientProvider client={reads}>{children}</QueryClientProvider>
      </ServicesContext>
    )
  );
}
