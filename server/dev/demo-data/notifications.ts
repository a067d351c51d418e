import { randomUUID } from 'node:crypto';
import {
  composeCreationNotification,
  composeTransitionNotification,
} from '../../src/modules/bookings/booking-notifications.js';
import { BookingsRepository } from '../../src/modules/bookings/bookings.repository.js';
import type { NewNotification } from '../../src/modules/notifications/notifications.schemas.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

const UNREAD_HOUR_COUNT = 24;

const BOOKING_KEYS = [
  'biscuit-confirmed',
  'biscuit-completed',
  'miso-declined',
  'rufus-requested',
  'pepper-requested',
  'miso-requested',
];

export async function seedNotifications(seeder: DemoSeeder): Promise<void> {
  for (const bookingKey of BOOKING_KEYS) {
    await insertBookingNotification(seeder, bookingKey);
  }
  await insertDemoNotification(seeder, seeder.getInstant(-2, '09:00'), {
    accountId: getDemoId('maya'),
    kind: 'reminder_due',
    subjectId: getDemoId('miso-rabies-reminder'),
    title: 'Rabies booster',
    body: "Miso's vaccination is due.",
  });
  await insertDemoNotification(seeder, seeder.getInstantHoursAgo(0.7), {
    accountId: getDemoId('maya'),
    mentionedAccountId: getDemoId('tomas'),
    kind: 'answer_new',
    subjectId: getDemoId('question-thirst'),
    title: 'New answer',
    body: 'Dr Tomas Lind answered “Drinking far more water than usual”',
  });
}

/** Adds a notification to the inbox only: it is neither pushed nor emailed. */
function insertDemoNotification(
  seeder: DemoSeeder,
  createdAt: Date,
  notification: NewNotification,
): Promise<void> {
  return seeder.insertRow('notifications', {
    id: randomUUID(),
    account_id: notification.accountId,
    mentioned_account_id: notification.mentionedAccountId,
    kind: notification.kind,
    subject_id: notification.subjectId,
    title: notification.title,
    body: notification.body,
    is_read: createdAt < seeder.getInstantHoursAgo(UNREAD_HOUR_COUNT),
    created_at: createdAt,
  });
}

async function insertBookingNotification(seeder: DemoSeeder, bookingKey: string): Promise<void> {
  const booking = await seeder.app
    .get(BookingsRepository)
    .findBooking(seeder.transaction, getDemoId(bookingKey));
  const composeNotification =
    booking?.status === 'requested' ? composeCreationNotification : composeTransitionNotification;
  const notification = booking && composeNotification(booking);
  if (!notification) {
    throw new Error(`Demo booking ${bookingKey} does not exist`);
  }
  await insertDemoNotification(
    seeder,
    booking.completedAt ?? booking.acceptedAt ?? booking.createdAt,
    notification,
  );
}
