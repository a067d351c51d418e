import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { createNameSchema, idSchema } from '../../platform/validation/text.schemas.js';
import {
  instantInputSchema,
  instantOutputSchema,
  timeZoneSchema,
} from '../../platform/validation/time.schemas.js';

export const reminderRepeatSchema = z
  .enum(['none', 'daily', 'weekly', 'monthly', 'yearly'])
  .meta({ id: 'ReminderRepeat' });
export type ReminderRepeat = z.output<typeof reminderRepeatSchema>;

export const reminderSchema = z
  .object({
    id: z.string(),
    petId: z.string().nullable(),
    petName: z.string().nullable(),
    sourceVaccinationId: z.string().nullable(),
    title: z.string(),
    /** The next occurrence to be sent, or the last one when none follows. */
    dueAt: instantOutputSchema,
    /** The occurrence that the owner has yet to complete. It is in the past after the reminder has fired. */
    occurrenceAt: instantOutputSchema,
    repeat: reminderRepeatSchema,
    timeZone: z.string(),
    status: z.enum(['active', 'done', 'cancelled']).meta({ id: 'ReminderStatus' }),
    lastSentAt: instantOutputSchema.nullable(),
  })
  .meta({ id: 'Reminder' });
export type Reminder = z.input<typeof reminderSchema>;

export const reminderPageSchema = createPageSchema(reminderSchema).meta({ id: 'ReminderPage' });

export const createReminderSchema = z
  .object({
    id: idSchema.optional(),
    title: createNameSchema(120),
    dueAt: instantInputSchema,
    repeat: reminderRepeatSchema,
    petId: idSchema.nullable().optional(),
    timeZone: timeZoneSchema
      .optional()
      .describe("The zone in which `dueAt` repeats. By default, the account's."),
  })
  .meta({ id: 'CreateReminderRequest' });
export type CreateReminderRequest = z.output<typeof createReminderSchema>;

export const updateReminderSchema = createReminderSchema
  .omit({ id: true })
  .partial()
  .meta({ id: 'UpdateReminderRequest' });
export type UpdateReminderRequest = z.output<typeof updateReminderSchema>;

export const occurrenceRequestSchema = z
  .object({ occurrenceAt: instantInputSchema })
  .meta({ id: 'ReminderOccurrenceRequest' });
export type OccurrenceRequest = z.output<typeof occurrenceRequestSchema>;

export const reminderTimeZonesSchema = z
  .object({ timeZones: z.array(z.string()) })
  .meta({ id: 'ReminderTimeZones' });
export type ReminderTimeZones = z.input<typeof reminderTimeZonesSchema>;

export const changeTimeZoneSchema = z
  .object({ timeZone: timeZoneSchema })
  .meta({ id: 'ChangeReminderTimeZoneRequest' });
export type ChangeTimeZoneRequest = z.output<typeof changeTimeZoneSchema>;
