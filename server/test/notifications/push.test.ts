import { expect, it, vi } from 'vitest';
import { NotificationsService } from '../../src/modules/notifications/notifications.service.js';
import { OutboxRepository } from '../../src/modules/notifications/outbox.repository.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/platform/clock.js';
import { createTestOwner } from '../support/accounts.js';
import { buildNotification, createTestNotification, listNotifications } from '../support/notifications.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

async function createUnsentNotification(accountId: string) {
  server.pushSender.isFailing = true;
  const notification = await createTestNotification(server, accountId);
  server.pushSender.isFailing = false;
  return notification;
}

/** Leaves the outbox as a process does that crashes while it sends. */
function leaseDueMessages() {
  const startsAt = server.clock.now();
  const endsAt = addMilliseconds(startsAt, MINUTE_MS);
  return server.app
    .get(OutboxRepository)
    .leaseDueMessages(server.database, { channel: 'push', startsAt, endsAt }, 1);
}

it('pushes a notification after its transaction commits', async () => {
  const owner = await createTestOwner(server);

  const { id, kind, subjectId, title, body } = await createTestNotification(server, owner.id);

  expect(server.pushSender.messages).toEqual([
    { accountId: owner.id, title, body, data: { id, kind, subjectId } },
  ]);
});

it("emits notification:new to the account's sockets", async () => {
  const owner = await createTestOwner(server);
  const event = waitForEvent(await connectSocket(owner), 'notification:new');

  await createTestNotification(server, owner.id);

  expect(await event).toEqual({});
});

it('pushes nothing when the transaction rolls back', async () => {
  const owner = await createTestOwner(server);

  const transactionResult = server.database.runInTransaction(async (transaction) => {
    await server.app.get(NotificationsService).createNotification(transaction, buildNotification(owner.id));
    throw new Error('Rollback');
  });
  await expect(transactionResult).rejects.toThrow('Rollback');
  await server.runJobs();

  expect(server.pushSender.messages).toEqual([]);
});

it('does not push a sent notification again', async () => {
  const owner = await createTestOwner(server);
  await createTestNotification(server, owner.id);
  server.clock.advanceTime(HOUR_MS);

  await server.runJobs();

  expect(server.pushSender.messages).toHaveLength(1);
});

it('retries a failed push on the next run', async () => {
  const owner = await createTestOwner(server);
  const { id } = await createUnsentNotification(owner.id);

  await server.runJobs();

  expect(server.pushSender.messages).toMatchObject([{ data: { id } }]);
});

it('sends the rest of a batch when one push fails', async () => {
  const owner = await createTestOwner(server);
  await createUnsentNotification(owner.id);
  await createUnsentNotification(owner.id);
  vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('The gateway refused the message'));

  await server.runJobs();

  expect(server.pushSender.messages).toHaveLength(1);
});

it('stops retrying a push after 24 hours', async () => {
  const owner = await createTestOwner(server);
  await createUnsentNotification(owner.id);
  server.clock.advanceTime(25 * HOUR_MS);

  await server.runJobs();

  expect(server.pushSender.messages).toEqual([]);
});

it('skips a message that another process has leased', async () => {
  const owner = await createTestOwner(server);
  await createUnsentNotification(owner.id);
  await leaseDueMessages();

  await server.runJobs();

  expect(server.pushSender.messages).toEqual([]);
});

it('sends a message under the same id after its lease expires', async () => {
  const owner = await createTestOwner(server);
  const { id } = await createUnsentNotification(owner.id);
  await leaseDueMessages();
  server.clock.advanceTime(MINUTE_MS);

  await server.runJobs();

  expect(server.pushSender.messages).toMatchObject([{ data: { id } }]);
});

it('only adds to the inbox when pushEnabled is false', async () => {
  const owner = await createTestOwner(server);
  await owner.patch('/me', { pushEnabled: false });

  await createTestNotification(server, owner.id);

  expect(server.pushSender.messages).toEqual([]);
  expect(await listNotifications(owner)).toHaveLength(1);
});

it('completes a push that is in flight at shutdown', async () => {
  const closingServer = await startTestServer();
  const owner = await createTestOwner(closingServer);
  await closingServer.database.runInTransaction((transaction) =>
    closingServer.app.get(NotificationsService).createNotification(transaction, buildNotification(owner.id)),
  );

  await closingServer.stopServer();

  expect(closingServer.pushSender.messages).toHaveLength(1);
});
