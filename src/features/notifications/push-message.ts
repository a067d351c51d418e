import { z } from 'zod';

import type { NotificationKind } from '@/core/queries/notifications';

import { NOTIFICATION_KINDS } from './notification-kinds';

/** The payload of a pushed or scheduled notification, which the system returns on a tap. */
export const notificationDataSchema = z.object({
  id: z.string(),
  kind: z.custom<NotificationKind>((kind) => typeof kind === 'string' && kind in NOTIFICATION_KINDS),
  subjectId: z.string(),
});

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
});
export type PushMessage = z.output<typeof pushMessageSchema>;
