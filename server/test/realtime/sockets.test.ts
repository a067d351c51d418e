import { expect, it } from 'vitest';
import { SocketPushSender } from '../../src/modules/realtime/socket-push-sender.js';
import { PushSender } from '../../src/platform/push-sender.js';
import { createTestOwner } from '../support/accounts.js';
import { connectSocket, openSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer({ adapters: [{ provide: PushSender, useClass: SocketPushSender }] });
const pushSender = server.app.get(PushSender);

it('refuses a socket without a token', async () => {
  const socket = openSocket(server.anonymous);

  expect(await waitForEvent(socket, 'connect_error')).toMatchObject({ message: 'unauthenticated' });
});

it("closes the session's socket on sign-out", async () => {
  const owner = await createTestOwner(server);
  const disconnection = waitForEvent(await connectSocket(owner), 'disconnect');

  await owner.post('/auth/sign-out');

  expect(await disconnection).toBe('io server disconnect');
});

it('sends a push message to a registered device', async () => {
  const owner = await createTestOwner(server);
  await owner.put('/me/device-token', { deviceToken: 'phone' });
  const message = waitForEvent(await connectSocket(owner), 'push:message');

  await pushSender.send(owner.id, 'Rabies booster', 'Due today', { id: '1' });

  expect(await message).toEqual({ title: 'Rabies booster', body: 'Due today', data: { id: '1' } });
});

it('does not broadcast the message of an account that has no device', async () => {
  const ownerWithoutDevice = await createTestOwner(server);
  const owner = await createTestOwner(server);
  await owner.put('/me/device-token', { deviceToken: 'phone' });
  const firstMessage = waitForEvent(await connectSocket(owner), 'push:message');

  await pushSender.send(ownerWithoutDevice.id, 'For another account', '', {});
  await pushSender.send(owner.id, 'For this account', '', {});

  expect(await firstMessage).toMatchObject({ title: 'For this account' });
});

it("sends each of two concurrent messages to its own account's device", async () => {
  const firstOwner = await createTestOwner(server);
  const secondOwner = await createTestOwner(server);
  await firstOwner.put('/me/device-token', { deviceToken: 'first phone' });
  await secondOwner.put('/me/device-token', { deviceToken: 'second phone' });
  const firstMessage = waitForEvent(await connectSocket(firstOwner), 'push:message');
  const secondMessage = waitForEvent(await connectSocket(secondOwner), 'push:message');

  await Promise.all([
    pushSender.send(firstOwner.id, 'First', '', {}),
    pushSender.send(secondOwner.id, 'Second', '', {}),
  ]);

  expect([await firstMessage, await secondMessage]).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});
