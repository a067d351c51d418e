import type { Query, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { isUnavailableError } from '@/core/api';
import type { KeyValueStore } from '@/core/device/types/storage';
import { limitPages } from '@/core/queries/page-limit';

import { appVersion } from './app-version';
import { createDeferredWriter } from './deferred-writer';

/** Bounds the size of the cache: data that no screen has fetched for this long is not written again. */
const MAX_DATA_AGE_MS = 180 * 24 * 60 * 60 * 1000;

interface QueryCacheState {
  persistedClient: PersistedClient | undefined;
}

export function createQueryPersistence(
  queryClient: QueryClient,
  keyValueStore: KeyValueStore,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createPersister(keyValueStore),
    // A cache that another version wrote may have another shape, so it is discarded.
    buster: appVersion,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

/** Tests the data, not the status: a query whose refetch failed offline must stay in the cache. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true &&
    state.data !== undefined &&
    !isUnavailableError(state.error) &&
    Date.now() - state.dataUpdatedAt < MAX_DATA_AGE_MS
  );
}

function createPersister(keyValueStore: KeyValueStore): Persister {
  const store = createStore(
    persist<QueryCacheState>(() => ({ persistedClient: undefined }), {
      name: 'query-cache',
      storage: createJSONStorage(() => keyValueStore),
    }),
  );

  // A write serializes the whole cache, so a burst of responses must cause only one.
  const writer = createDeferredWriter((client: PersistedClient) => {
    const hasChanged = getFingerprint(client) !== getFingerprint(store.getState().persistedClient);
    if (hasChanged) store.setState({ persistedClient: prepareForStorage(client) });
  });
  return {
    restoreClient: () => store.getState().persistedClient,
    removeClient: () => {
      writer.cancelWrite();
      store.setState({ persistedClient: undefined });
    },
    persistClient: writer.scheduleWrite,
  };
}

function getFingerprint(client: PersistedClient | undefined): string {
  const queries = client?.clientState.queries ?? [];
  return queries.map(({ queryHash, state }) => `${queryHash}:${state.dataUpdateCount}`).join();
}

/** An Error does not survive JSON, so each query is stored in the state of its last success. */
function prepareForStorage(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: limitPages(query.state.data),
      status: 'success' as const,
      error: null,
      fetchFailureReason: null,
    },
  }));
  return { ...client, clientState: { ...client.clientState, queries } };
}
