import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import type { RealtimeSocket } from '@/core/device/types/network';
import { invalidateKeys } from '@/core/queries/query-client';
import { queryKeys } from '@/core/queries/query-keys';

import { realtimeEvents, type RealtimeListener } from './events';

const HANDSHAKE_RETRY_DELAY_MS = 5000;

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
  checkSessionAfterRefusal(socket, queryClient);
  const cancelRetry = retryFailedHandshake(socket);

  function reconnectSocket(isAvailable: boolean): void {
    if (isAvailable) socket.connect();
  }
  const unsubscribeFromFocus = focusManager.subscribe(reconnectSocket);
  const unsubscribeFromNetwork = onlineManager.subscribe(reconnectSocket);

  return () => {
    cancelRetry();
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    socket.disconnect();
  };
}

/** The server does not replay the events that it emitted while the socket was down. */
function refetchAfterInterruption(socket: RealtimeSocket, queryClient: QueryClient): void {
  let wasInterrupted = false;

  function markInterrupted(): void {
    wasInterrupted = true;
  }

  socket.on('connect_error', markInterrupted);
  socket.on('disconnect', markInterrupted);
  socket.on('connect', () => {
    if (wasInterrupted) void queryClient.invalidateQueries();
  });
}

/** The server closes or refuses the socket of a revoked session. Refetching the account then receives the 401. */
function checkSessionAfterRefusal(socket: RealtimeSocket, queryClient: QueryClient): void {
  const refetchAccount = (): void => void invalidateKeys(queryClient, [queryKeys.account]);

  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') refetchAccount();
  });
  socket.on('connect_error', (error) => {
    if (error instanceof Error && error.message === 'unauthenticated') refetchAccount();
  });
}

/**
 * The server refuses a handshake while its database is down, and Socket.IO never repeats a refused one.
 * Returns a function that cancels the pending retry.
 */
function retryFailedHandshake(socket: RealtimeSocket): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const cancelRetry = (): void => clearTimeout(timeoutId);

  socket.on('connect_error', (error) => {
    if (error instanceof Error && error.message === 'service_unavailable') {
      cancelRetry();
      timeoutId = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    }
  });
  return cancelRetry;
}
