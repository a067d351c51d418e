import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { limitUnobservedPages } from './page-limit';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data on the device for offline reading. Never set it on another account's private data. */
      isPersisted?: boolean;
    };
  }
}

const STALE_TIME_MS = 10_000;

/** Stays below 2^31 ms, the largest timer delay. */
const GARBAGE_COLLECTION_TIME_MS = 21 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  // With networkMode "always", an offline request fails at once instead of pausing behind a spinner.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.getQueryCache().subscribe(limitUnobservedPages);
  return queryClient;
}

/** Marks the queries under each key as stale, and resolves when the visible ones have refetched. */
export async function invalidateKeys(queryClient: QueryClient, keys: readonly QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
