import { randomUUID } from 'expo-crypto';

import type { InboxNotification, ScheduledNotification } from '@/core/queries/notifications';
import type { Reminder } from '@/core/queries/reminders';

import type { Router } from '../route-types';

interface NotificationState {
  inbox: InboxNotification[];
  deviceTokens: Set<string>;
}

export function buildNotification(overrides: Partial<InboxNotification> = {}): InboxNotification {
  return {
    id: randomUUID(),
    kind: 'booking_accepted',
    subjectId: randomUUID(),
    title: 'Booking confirmed',
    body: "Biscuit's visit is confirmed.",
    isRead: false,
    createdAt: '2027-01-12T08:00:00.000Z',
    ...overrides,
  };
}

export function buildScheduledNotification({ id, title, dueAt }: Reminder): ScheduledNotification {
  return {
    id: `${id} ${dueAt}`,
    kind: 'reminder_due',
    subjectId: id,
    title,
    body: 'Your reminder is due.',
    fireAt: dueAt,
  };
}

export function registerNotificationRoutes(router: Router, reminders: Reminder[]): NotificationState {
  const inbox: InboxNotification[] = [];
  const deviceTokens = new Set<string>();

  router.get('/notifications', () => ({ items: inbox, nextCursor: null }));

  router.get('/notifications/unread', () => ({
    subjectIds: inbox.filter(({ isRead }) => !isRead).map(({ subjectId }) => subjectId),
  }));

  router.post('/notifications/read', ({ body }) => {
    for (const notification of inbox) {
      if (body.subjectId === undefined || body.subjectId === notification.subjectId)
        notification.isRead = true;
    }
  });

  router.get('/notifications/schedule', () => ({
    items: reminders.filter(({ status }) => status === 'active').map(buildScheduledNotification),
    nextCursor: null,
  }));

  router.put('/me/device-token', ({ body }) => {
    deviceTokens.add(body.deviceToken);
  });

  return { inbox, deviceTokens };
}
