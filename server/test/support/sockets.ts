import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { ApiClient } from './api-client.js';

/** Opens a socket with the client's token. It closes when the test ends. */
export function openSocket(client: ApiClient) {
  const socket = io(client.baseUrl, {
    auth: { token: client.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

export async function connectSocket(client: ApiClient) {
  const socket = openSocket(client);
  await waitForEvent(socket, 'connect');
  return socket;
}

/** Resolves with the payload of the next `event`. Call it before the action that causes the event. */
export function waitForEvent(socket: Socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}
