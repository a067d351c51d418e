import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { calendarDateSchema, timeOfDaySchema } from '../../platform/validation/time.schemas.js';
import { endTimeSchema } from './availability.schemas.js';

export const blockedPeriodSchema = z
  .object({ id: z.string(), startDate: z.string(), start: z.string(), endDate: z.string(), end: z.string() })
  .meta({ id: 'BlockedPeriod' });
export type BlockedPeriod = z.input<typeof blockedPeriodSchema>;

export const blockedPeriodPageSchema = createPageSchema(blockedPeriodSchema).meta({
  id: 'BlockedPeriodPage',
});

/** Runs from `start` on `startDate` to `end` on `endDate`, in the clinic's zone. */
export const localPeriodSchema = z.object({
  startDate: calendarDateSchema,
  start: timeOfDaySchema,
  endDate: calendarDateSchema,
  end: endTimeSchema,
});
export type LocalPeriod = z.output<typeof localPeriodSchema>;
