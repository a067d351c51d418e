import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { idSchema } from '../../platform/validation/text.schemas.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';

const notificationKindSchema = z
  .enum([
    // The subject is a booking.
    'booking_requested',
    'booking_accepted',
    'booking_declined',
    'booking_cancelled',
    'booking_rescheduled',
    'booking_completed',
    'booking_no_show',
    'booking_reminder',
    'visit_summary',
    'review_hidden',
    'review_restored',
    // The subject is a question.
    'answer_new',
    'answer_hidden',
    'answer_restored',
    'question_hidden',
    'question_restored',
    // The subject is an article.
    'article_hidden',
    'article_restored',
    // The subject is a vet.
    'vet_verified',
    'vet_rejected',
    'review_new',
    // The subject is a reminder.
    'reminder_due',
    // The subject is a prescription.
    'dose_due',
  ])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.output<typeof notificationKindSchema>;

const notificationContentSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  subjectId: z.string(),
  title: z.string(),
  body: z.string(),
});
export type NotificationContent = z.input<typeof notificationContentSchema>;

const notificationSchema = notificationContentSchema
  .extend({ isRead: z.boolean(), createdAt: instantOutputSchema })
  .meta({ id: 'InboxNotification' });
export type InboxNotification = z.input<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).meta({ id: 'NotificationPage' });

/** A future notification, which the app schedules on the phone under the id that the server will send. */
const scheduledNotificationSchema = notificationContentSchema
  .extend({ fireAt: instantOutputSchema })
  .meta({ id: 'ScheduledNotification' });
export type ScheduledNotification = z.input<typeof scheduledNotificationSchema>;

export const scheduledNotificationPageSchema = createPageSchema(scheduledNotificationSchema).meta({
  id: 'ScheduledNotificationPage',
});

export const unreadSubjectsSchema = z
  .object({ subjectIds: z.array(z.string()) })
  .meta({ id: 'UnreadSubjects' });
export type UnreadSubjects = z.input<typeof unreadSubjectsSchema>;

export const markReadSchema = z
  .object({ subjectId: idSchema.optional().describe('Without it, every notification is marked read.') })
  .meta({ id: 'MarkNotificationsReadRequest' });
export type MarkReadRequest = z.output<typeof markReadSchema>;

export interface NewNotification extends Omit<NotificationContent, 'id'> {
  /** Random by default. A notification whose id is already stored is ignored. */
  id?: string;
  accountId: string;
  /** The other account whose name, pet or words the text contains. Its deletion removes the notification. */
  mentionedAccountId?: string | null;
}
