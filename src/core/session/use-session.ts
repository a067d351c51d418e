import { useMemo } from 'react';
import { useStore } from 'zustand';

import { formatAuthorization } from '@/core/api/client';
import { useServices } from '@/core/services';

import type { Session } from './session';

export function useSession(): Session {
  return useStore(useServices().sessionStore);
}

/** Headers for a request that does not go through the API client, such as an image or a file download. */
export function useAuthorizationHeaders(): Record<string, string> {
  const { token } = useSession();
  return useMemo(
    (): Record<string, string> => (token === null ? {} : { Authorization: formatAuthorization(token) }),
    [token],
  );
}
