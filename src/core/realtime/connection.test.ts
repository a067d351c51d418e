/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';

import { createSocket } from '@/core/device/create-socket';
import { createQueryClient } from '@/core/queries/query-client';
import { queryKeys } from '@/core/queries/query-keys';

import { attachSocket } from './connection';

let connection;

function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

async function connectToLocalServer() {
  const httpServer = createServer();
  const server = new Server(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const queryClient = createQueryClient();
  const listeners = new Set();
  const socket = createSocket(`http://127.0.0.1:${httpServer.address().port}`, { token: 'session-token' });
  const detachSocket = attachSocket(socket, queryClient, listeners);
  const [serverSocket] = await Promise.all([
    waitForEvent(server, 'connection'),
    waitForEvent(socket, 'connect'),
  ]);
  return { server, serverSocket, socket, queryClient, listeners, detachSocket };
}

beforeEach(async () => {
  connection = await connectToLocalServer();
});

afterEach(async () => {
  connection.detachSocket();
  connection.queryClient.clear();
  await connection.server.close();
  jest.useRealTimers();
});

it('sends the session token in the handshake', () => {
  expect(connection.serverSocket.handshake.auth).toEqual({ token: 'session-token' });
});

it.each([
  ['booking:updated', queryKeys.bookings],
  ['answer:new', queryKeys.questions],
  ['question:updated', queryKeys.questions],
  ['account:updated', queryKeys.account],
  ['notification:new', queryKeys.notifications],
])('on %s invalidates the queries under %j', async (eventName, queryKey) => {
  const { queryClient, serverSocket, socket } = connection;
  queryClient.setQueryData(queryKey, 'cached');

  serverSocket.emit(eventName, {});
  await waitForEvent(socket, eventName);

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

it("passes an event's payload to the listeners", async () => {
  const { listeners, serverSocket, socket } = connection;
  const listener = jest.fn();
  listeners.add(listener);

  serverSocket.emit('push:message', { title: 'Rabies booster' });
  await waitForEvent(socket, 'push:message');

  expect(listener).toHaveBeenCalledWith('push:message', { title: 'Rabies booster' });
});

it('reconnects after the transport drops, and invalidates every query', async () => {
  const { queryClient, serverSocket, socket } = connection;
  queryClient.setQueryData(queryKeys.pets, 'cached');

  serverSocket.conn.close();
  await waitForEvent(socket, 'connect');

  expect(queryClient.getQueryState(queryKeys.pets).isInvalidated).toBe(true);
});

it('connects again after a handshake is refused with service_unavailable', async () => {
  const { server, socket } = connection;
  const checkHandshake = jest.fn().mockReturnValueOnce(new Error('service_unavailable'));
  server.use((_socket, next) => next(checkHandshake()));
  socket.disconnect();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await waitForEvent(socket.connect(), 'connect_error');

  jest.advanceTimersByTime(5000);
  await waitForEvent(socket, 'connect');

  expect(checkHandshake).toHaveBeenCalledTimes(2);
});
