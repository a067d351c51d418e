import { act } from '@testing-library/react-native';

import { OfflineError } from '@/core/api';
import { useSession } from '@/core/session';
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

it('skips onSuccess when the session ends before the response', async () => {
  const onSuccess = jest.fn();
  const { getResult, getPathname } = await renderAppHook(() => {
    const { endSession } = useSession();
    return useApiMutation({ mutationFn: () => endSession('signedOut'), invalidatedKeys: [], onSuccess });
  });

  act(() => getResult().mutate());
  await flushRequests();

  expect(getPathname()).toBe('/welcome');
  expect(onSuccess).not.toHaveBeenCalled();
});
