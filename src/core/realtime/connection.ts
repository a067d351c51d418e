import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import type { RealtimeSocket } from '@/core/device/types/network';
import { invalidateKeys } from '@/core/queries/query-client';
import { queryKeys } from '@/core/queries/query-keys';

import { realtimeEvents, type RealtimeListener } from './events';

/** Keeps the query cache current from the socket's events. Returns a function that closes the socket. */
export function attachSocket(
  socket: RealtimeSocket,
  queryClient: QueryClient,
  listeners: ReadonlySet<RealtimeListener>,
): () => void {
  for (const { name, invalidatedKeys } of realtimeEvents) {
    socket.on(name, (payload) => {
      void invalidateKeys(queryClient, invalidatedKeys);
      listeners.forEach((listener) => listener(name, payload));
    });
  }
  refetchAfterInterruption(socket, queryClient);

  function reconnectSocket(isAvailable: boolean): void {
    if (isAvailable) socket.connect();
  }
  const unsubscribeFromFocus = focusManager.subscribe(reconnectSocket);
  const unsubscribeFromNetwork = onlineManager.subscribe(reconnectSocket);

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    socket.disconnect();
  };
}

/** The server does not replay the events that it emitted while the socket was down. */
function refetchAfterInterruption(socket: RealtimeSocket, queryClient: QueryClient): void {
  let wasInterrupted = false;

  socket.on('connect_error', () => {
    wasInterrupted = true;
  });
  socket.on('disconnect', (reason) => {
    wasInterrupted = true;
    // The server closes the sockets of a revoked session; the refetch then receives the 401.
    if (reason === 'io server disconnect') void invalidateKeys(queryClient, [queryKeys.account]);
  });
  socket.on('connect', () => {
    if (wasInterrupted) void queryClient.invalidateQueries();
  });
}
