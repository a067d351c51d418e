import { z } from 'zod';

/** The payload of a pushed or scheduled notification, which the system returns on a tap. */
export const notificationDataSchema = z.object({
  id: z.string(),
  kind: z.string(),
  subjectId: z.string(),
});

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
});
export type PushMessage = z.output<typeof pushMessageSchema>;
