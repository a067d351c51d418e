import { MINUTE_MS } from '../../platform/clock.js';
import type { Mail } from '../../platform/mail/mailer.js';
import type { NotificationContent, NotificationKind } from './notifications.schemas.js';

/** A notification of an emailed kind goes out by email when it is still unread after this delay. */
export const EMAIL_DELAY_MS = 5 * MINUTE_MS;

export const EMAILED_KINDS: NotificationKind[] = [
  'booking_requested',
  'booking_accepted',
  'booking_declined',
  'booking_cancelled',
  'booking_rescheduled',
  'booking_completed',
  'booking_no_show',
  'visit_summary',
  'answer_new',
  'vet_verified',
  'vet_rejected',
];

export function composeNotificationMail(email: string, notification: NotificationContent): Mail {
  return {
    id: notification.id,
    to: email,
    subject: notification.title,
    text: [
      notification.body,
      'Open Tailwell to see the details.',
      "You can turn these emails off in the app's settings.",
    ].join('\n\n'),
  };
}
