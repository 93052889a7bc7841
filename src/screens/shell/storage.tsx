import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../../watch/settings.ts';
import { useServices } from './services.ts';
import { useToast } from './toast.tsx';

// The database is on the phone: nothing waits for a network, and nothing deleted lingers in a cache.
const LOCAL = { networkMode: 'always', retry: false, gcTime: 0 } as const;

/** Lets screens query the database, and reads again whatever they show when it changes. */
export function StorageProvider({ children }: PropsWithChildren): ReactNode {
  const { storageRevision } = useServices();
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }));
  useEffect(() => {
    const subscription = storageRevision.subscribe(() => void client.invalidateQueries());
    return () => subscription.unsubscribe();
  }, [client, storageRevision]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Follows a write to the database, and tells the user if it fails. */
export function useSave(): (write: Promise<void>, onSaved?: () => void) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    (write, onSaved) => void write.then(onSaved, () => toast(t('common.saveFailed'))),
    [t, toast],
  );
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { settings } = useServices();
  const toast = useToast();
  return (changes) => void settings.change(changes).catch(() => toast(t('settings.saveFailed')));
}
