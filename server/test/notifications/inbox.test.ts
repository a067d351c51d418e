import { expect, it } from 'vitest';
import { AccountsService } from '../../src/modules/accounts/accounts.service.js';
import { DAY_MS, MINUTE_MS } from '../../src/platform/clock.js';
import { PAGE_SIZE } from '../../src/platform/paging.js';
import { createTestOwner } from '../support/accounts.js';
import { createTestNotification, listNotifications } from '../support/notifications.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

it('lists notifications newest first', async () => {
  const owner = await createTestOwner(server);
  await createTestNotification(server, owner.id, { title: 'Older' });
  server.clock.advanceTime(MINUTE_MS);
  await createTestNotification(server, owner.id, { title: 'Newer' });

  expect(await listNotifications(owner)).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

it("omits another account's notifications", async () => {
  const owner = await createTestOwner(server);
  await createTestNotification(server, owner.id);

  expect(await listNotifications(await createTestOwner(server))).toEqual([]);
});

it('continues from the cursor among notifications of the same instant', async () => {
  const owner = await createTestOwner(server);
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createTestNotification(server, owner.id)));
  const firstPage = await owner.get('/notifications');

  const secondPage = await owner.get(`/notifications?cursor=${firstPage.body.nextCursor}`);

  expect(secondPage.body.items).toHaveLength(1);
  expect(firstPage.body.items).not.toContainEqual(secondPage.body.items[0]);
});

it("marks only one subject's notifications read", async () => {
  const owner = await createTestOwner(server);
  const viewed = await createTestNotification(server, owner.id);
  const other = await createTestNotification(server, owner.id);

  await owner.post('/notifications/read', { subjectId: viewed.subjectId });

  expect((await owner.get('/notifications/unread')).body).toEqual({ subjectIds: [other.subjectId] });
});

it("marks all of the caller's notifications read, and no other account's", async () => {
  const owner = await createTestOwner(server);
  const otherOwner = await createTestOwner(server);
  await createTestNotification(server, owner.id);
  await createTestNotification(server, otherOwner.id);

  await owner.post('/notifications/read', {});

  expect(await listNotifications(owner)).toMatchObject([{ isRead: true }]);
  expect(await listNotifications(otherOwner)).toMatchObject([{ isRead: false }]);
});

it('deletes a notification with the account that it mentions', async () => {
  const recipient = await createTestOwner(server);
  const mentioned = await createTestOwner(server);
  await createTestNotification(server, recipient.id, { mentionedAccountId: mentioned.id });

  await server.database.runInTransaction((transaction) =>
    server.app.get(AccountsService).deleteAccount(transaction, mentioned.id),
  );

  expect(await listNotifications(recipient)).toEqual([]);
});

it('purges a notification after 90 days', async () => {
  const owner = await createTestOwner(server);
  server.clock.advanceTime(-91 * DAY_MS);
  await createTestNotification(server, owner.id, { title: '91 days old' });
  server.clock.advanceTime(2 * DAY_MS);
  await createTestNotification(server, owner.id, { title: '89 days old' });
  server.clock.advanceTime(89 * DAY_MS);

  await server.runJobs();

  expect(await listNotifications(owner)).toMatchObject([{ title: '89 days old' }]);
});
