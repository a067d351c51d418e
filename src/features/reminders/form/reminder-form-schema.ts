import { z } from 'zod';

import { limits, type Schemas } from '@/core/api';
import { createRequiredTextSchema } from '@/core/forms';
import type { ReminderRepeat } from '@/core/queries/reminders';
import { convertToInstant, getCalendarDate, getDeviceTimeZone, getTimeOfDay, getToday } from '@/core/time';

const fieldsSchema = z.object({
  title: createRequiredTextSchema(limits.CreateReminderRequest.title, 'Give the reminder a title.'),
  petId: z.string().nullable(),
  date: z.string(),
  time: z.string(),
  repeat: z.custom<ReminderRepeat>(),
});

export type ReminderFormValues = z.output<typeof fieldsSchema>;

type LocalDateTime = Pick<ReminderFormValues, 'date' | 'time'>;

/** An overdue reminder can be edited without moving it, so only a changed time has to be in the future. */
export function createReminderFormSchema(defaultValues: ReminderFormValues): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const isInFuture = convertToInstant(values.date, values.time) > new Date();
    if (isInFuture || isSameDateTime(values, defaultValues)) return;
    if (values.date < getToday()) {
      context.addIssue({ code: 'custom', path: ['date'], message: 'Choose today or a later date.' });
    } else {
      context.addIssue({
        code: 'custom',
        path: ['time'],
        message: 'That time has passed. Choose a later one.',
      });
    }
  });
}

export function isSameDateTime(first: LocalDateTime, second: LocalDateTime): boolean {
  return first.date === second.date && first.time === second.time;
}

export function getLocalDateTime(instant: string): LocalDateTime {
  return { date: getCalendarDate(instant), time: getTimeOfDay(instant) };
}

export function getDueFields({
  date,
  time,
}: LocalDateTime): Pick<Schemas['CreateReminderRequest'], 'dueAt' | 'timeZone'> {
  return { dueAt: convertToInstant(date, time).toISOString(), timeZone: getDeviceTimeZone() };
}
