import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import { type ApiClient, createApiClient } from './api/client';
import type { Adapters } from './device/adapters';
import { createQueryClient } from './queries/query-client';
import type { RealtimeListener } from './realtime/events';
import { createSessionStore, type Session } from './session/session';
import { type AccountStore, createAccountStore } from './storage/account-store';

/** The objects that live as long as the app. */
interface Services {
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: StoreApi<Session>;
  accountStore: AccountStore;
  realtimeListeners: Set<RealtimeListener>;
}

export function createServices(adapters: Adapters): Services {
  const queryClient = createQueryClient();
  const accountStore = createAccountStore(adapters.keyValueStore);
  const sessionStore = createSessionStore(adapters, queryClient, accountStore);
  const api = createApiClient({
    apiUrl: adapters.apiUrl,
    fetch: adapters.fetch,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: () => sessionStore.getState().endRefusedSession(),
  });
  return { api, queryClient, sessionStore, accountStore, realtimeListeners: new Set() };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside CoreProvider');
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}
