import { act } from '@testing-library/react-native';

import { OfflineError } from '@/core/api';
import { flushRequests, renderAppHook } from '@dev/testing';

import { useApiMutation } from './use-api-mutation';

async function listClientIdsOfTwoCalls(mutationFn) {
  const { getResult } = await renderAppHook(() => useApiMutation({ mutationFn, invalidatedKeys: [] }));
  act(() => getResult().mutate());
  await flushRequests();
  act(() => getResult().mutate());
  await flushRequests();
  return mutationFn.mock.calls.map(([, clientId]) => clientId);
}

it('repeats the client id on a retry after a failure', async () => {
  const [firstId, secondId] = await listClientIdsOfTwoCalls(jest.fn().mockRejectedValue(new OfflineError()));

  expect(secondId).toMatch(firstId);
});

it('uses a new client id after a success', async () => {
  const [firstId, secondId] = await listClientIdsOfTwoCalls(jest.fn().mockResolvedValue({}));

  expect(secondId).not.toMatch(firstId);
});
