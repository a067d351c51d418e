import { readData, type Schemas } from '@/core/api';
import { useAdapters } from '@/core/device/adapters';
import { useApi } from '@/core/services';
import { useSession } from '@/core/session';
import { revokeToken } from '@/core/session/token-revocation';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useRequestCode(): ApiMutation<unknown, Schemas['SendCodeRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) => api.POST('/auth/code', { body }),
    invalidatedKeys: [],
  });
}

export function useSignIn(): ApiMutation<void, Schemas['VerifyCodeRequest']> {
  const api = useApi();
  const { startSession } = useSession();
  return useApiMutation({
    mutationFn: async (body) => {
      const { token, account } = await readData(api.POST('/auth/verify', { body }));
      await startSession(token, account);
    },
    invalidatedKeys: [],
  });
}

/** Signs out on the device at once, even offline. useRevocationRetry repeats a revocation that fails. */
export function useSignOut(): ApiMutation<unknown> {
  const api = useApi();
  const { secureStore } = useAdapters();
  const { token, endSession } = useSession();
  return useApiMutation({
    mutationFn: () =>
      Promise.allSettled([token && revokeToken(api, secureStore, token), endSession('signedOut')]),
    invalidatedKeys: [],
  });
}
