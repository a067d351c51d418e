import { useEffect } from 'react';

import { useAdapters } from '@/core/device/adapters';
import { useServices } from '@/core/services';
import { useOptionalAccount, useSession } from '@/core/session';

import { attachSocket } from './connection';

/** Holds one socket open for as long as an account is signed in. */
export function useRealtimeConnection(): void {
  const { createSocket } = useAdapters();
  const { queryClient, realtimeListeners } = useServices();
  const { token } = useSession();
  const hasAccount = useOptionalAccount() !== null;

  useEffect(() => {
    if (token === null || !hasAccount) return;
    return attachSocket(createSocket({ token }), queryClient, realtimeListeners);
  }, [createSocket, hasAccount, queryClient, realtimeListeners, token]);
}
