import { useEffect } from 'react';

import { useAdapters } from '@/core/device/adapters';
import { useServices } from '@/core/services';
import { useOptionalAccount, useSession } from '@/core/session';

import { attachSocket } from './connection';

/** Holds one socket open for as long as an account is signed in. */
export function useRealtimeConnection(): void {
  const { createSocket } = useAdapters();
  const { queryClient, realtimeListeners } = useServices();
  const { token, isDeletingAccount } = useSession();
  const hasAccount = useOptionalAccount() !== null;

  useEffect(() => {
    // The server closes a deleted account's sockets, which would start a session check that fails with 401.
    if (token === null || !hasAccount || isDeletingAccount) return;
    return attachSocket(createSocket({ token }), queryClient, realtimeListeners);
  }, [createSocket, hasAccount, isDeletingAccount, queryClient, realtimeListeners, token]);
}
