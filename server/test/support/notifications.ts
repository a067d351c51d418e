import { randomUUID } from 'node:crypto';
import { NotificationDispatcher } from '../../src/modules/notifications/notification-dispatcher.js';
import type { NewNotification } from '../../src/modules/notifications/notifications.schemas.js';
import { NotificationsService } from '../../src/modules/notifications/notifications.service.js';
import { type ApiClient, getSuccessBody } from './api-client.js';
import type { TestServer } from './test-server.js';

/** Returns the first page of the client's inbox, newest first. */
export async function listNotifications(client: ApiClient) {
  const { items } = await getSuccessBody(client.get('/notifications'));
  return items;
}

export function buildNotification(accountId: string, fields: Partial<NewNotification> = {}): NewNotification {
  return {
    id: randomUUID(),
    accountId,
    kind: 'booking_accepted',
    subjectId: randomUUID(),
    title: 'Booking confirmed',
    body: "Biscuit's visit is confirmed.",
    ...fields,
  };
}

/** Resolves after the first push attempt. */
export async function createTestNotification(
  server: TestServer,
  accountId: string,
  fields: Partial<NewNotification> = {},
) {
  const notification = buildNotification(accountId, fields);
  await server.database.runInTransaction((transaction) =>
    server.app.get(NotificationsService).createNotification(transaction, notification),
  );
  await server.app.get(NotificationDispatcher).waitForBackgroundPushes();
  return notification;
}
