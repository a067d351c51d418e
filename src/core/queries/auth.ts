import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';
import { useAuthorizationHeaders, useSession } from '@/core/session';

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

/** Signs out on the device at once, even offline. The server revokes the token if the request reaches it. */
export function useSignOut(): ApiMutation<unknown> {
  const api = useApi();
  const headers = useAuthorizationHeaders();
  const { endSession } = useSession();
  return useApiMutation({
    mutationFn: () => Promise.allSettled([api.POST('/auth/sign-out', { headers }), endSession('signedOut')]),
    invalidatedKeys: [],
  });
}
