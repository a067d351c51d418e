import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useAdapters } from './device/adapters';
import { useRefetchTriggers } from './queries/use-refetch-triggers';
import { useRealtimeConnection } from './realtime/use-realtime-connection';
import { createServices, ServicesContext } from './services';
import { AccountProvider } from './session/account-context';
import { useRevocationRetry } from './session/token-revocation';
import { useTimeSettingsSync } from './session/use-time-settings-sync';

/** Provides the API client, the query cache and the session, and keeps them in step with the server. */
export function CoreProvider({ children }: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const [services] = useState(() => createServices(adapters));

  useEffect(() => {
    void services.sessionStore.getState().restoreSession();
    void adapters.notifications.configurePresentation();
  }, [adapters, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <AccountProvider>
          <ServerSynchronization />
          {children}
        </AccountProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function ServerSynchronization(): null {
  useRefetchTriggers();
  useRealtimeConnection();
  useTimeSettingsSync();
  useRevocationRetry();
  return null;
}
