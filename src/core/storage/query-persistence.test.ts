import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { ApiError, OfflineError } from '@/core/api';
import { MAX_RETAINED_PAGE_COUNT } from '@/core/queries/page-limit';
import { createQueryClient } from '@/core/queries/query-client';
import { createFakeDevice } from '@dev/testing/fake-device';

import { WRITE_DELAY_MS } from './deferred-writer';
import { createQueryPersistence } from './query-persistence';

const PET_QUERY = { queryKey: ['pets'], queryFn: () => 'Biscuit', meta: { isPersisted: true } };

async function failRefetch(queryClient, error) {
  await queryClient.prefetchQuery({ ...PET_QUERY, staleTime: 0, queryFn: () => Promise.reject(error) });
}

async function readAfterRestart(queryClient, saveOverrides = {}) {
  const { keyValueStore } = createFakeDevice();
  await persistQueryClientSave({ ...createQueryPersistence(queryClient, keyValueStore), ...saveOverrides });
  jest.advanceTimersByTime(WRITE_DELAY_MS);
  const restoredClient = createQueryClient();
  await persistQueryClientRestore(createQueryPersistence(restoredClient, keyValueStore));
  return restoredClient.getQueryState(PET_QUERY.queryKey);
}

jest.useFakeTimers();

it('restores a query that opted in', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery(PET_QUERY);

  expect(await readAfterRestart(queryClient)).toMatchObject({ data: 'Biscuit' });
});

it('does not store a query that did not opt in', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ ...PET_QUERY, meta: undefined });

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});

it('keeps the data, without the error, when a refetch failed offline', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery(PET_QUERY);
  await failRefetch(queryClient, new OfflineError());

  expect(await readAfterRestart(queryClient)).toMatchObject({ data: 'Biscuit', error: null });
});

it('drops the data when a refetch returned 404', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery(PET_QUERY);
  await failRefetch(queryClient, new ApiError(404, { code: 'not_found', message: 'Pet was not found' }));

  expect(await readAfterRestart(queryClient)).toBeUndefined();
});

it('stores only the first pages of a long list', async () => {
  const queryClient = createQueryClient();
  const pages = [1, 2, 3, 4, 5];
  await queryClient.prefetchQuery({ ...PET_QUERY, queryFn: () => ({ pages, pageParams: pages }) });

  const { data } = await readAfterRestart(queryClient);

  expect(data.pages).toHaveLength(MAX_RETAINED_PAGE_COUNT);
});

it('discards a cache that another app version wrote', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery(PET_QUERY);

  expect(await readAfterRestart(queryClient, { buster: '0.9.0' })).toBeUndefined();
});
