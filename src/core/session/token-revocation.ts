import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type ApiClient, hasErrorCode } from '@/core/api';
import { formatAuthorization } from '@/core/api/client';
import { useAdapters } from '@/core/device/adapters';
import type { SecureStore } from '@/core/device/types/storage';
import { useIsOnline } from '@/core/queries/use-is-online';
import { useApi } from '@/core/services';

const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

/** Keeps `token` in `secureStore` until the server confirms that its session has ended. */
export async function revokeToken(api: ApiClient, secureStore: SecureStore, token: string): Promise<void> {
  await secureStore.setItem(UNREVOKED_TOKEN_KEY, token);
  try {
    await api.POST('/auth/sign-out', { headers: { Authorization: formatAuthorization(token) } });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
  await secureStore.removeItem(UNREVOKED_TOKEN_KEY);
}

/** Repeats a revocation that failed, at each start and each return of the network. */
export function useRevocationRetry(): void {
  const api = useApi();
  const { secureStore } = useAdapters();
  const isOnline = useIsOnline();
  const { mutate: retryRevocation } = useMutation({
    mutationFn: async () => {
      const token = await secureStore.getItem(UNREVOKED_TOKEN_KEY);
      if (token !== null) await revokeToken(api, secureStore, token);
    },
  });

  useEffect(() => {
    if (isOnline) retryRevocation();
  }, [isOnline, retryRevocation]);
}
