import { z } from 'zod';
import { idSchema } from '../../platform/validation/text.schemas.js';
import { localPeriodSchema } from '../availability/blocked-periods.schemas.js';
import { bookingSchema, transitionBookingSchema } from '../bookings/bookings.schemas.js';

// 30 days of 15-minute slots hold 2,880 bookings.
const MAX_AFFECTED_BOOKING_COUNT = 3000;

const scheduleDaySchema = z
  .object({
    date: z.string(),
    bookingCount: z.int().describe("The length of the day's agenda."),
    isClosed: z.boolean().describe('Whether the rules and blocked periods leave the day without slots.'),
  })
  .meta({ id: 'ScheduleDay' });

export const scheduleSchema = z
  .object({
    timeZone: z.string(),
    hasRules: z.boolean(),
    requestCount: z.int(),
    unclosedCount: z.int().describe('The number of bookings that have ended and are still accepted.'),
    days: z.array(scheduleDaySchema).describe('Today and the next 29 days.'),
  })
  .meta({ id: 'Schedule' });
export type Schedule = z.input<typeof scheduleSchema>;

export const affectedBookingsSchema = z
  .object({
    bookingsToEnd: z.array(bookingSchema).describe('Requests to decline and accepted bookings to cancel.'),
    bookingsToKeep: z.array(bookingSchema).describe('Accepted bookings past the cancellation cutoff.'),
  })
  .meta({ id: 'AffectedBookings' });
export type AffectedBookings = z.input<typeof affectedBookingsSchema>;

export const createBlockedPeriodSchema = localPeriodSchema
  .extend({
    id: idSchema.optional(),
    bookingIds: z
      .array(idSchema)
      .max(MAX_AFFECTED_BOOKING_COUNT)
      .default([])
      .describe(
        'The ids of bookingsToEnd as the vet saw them. The request fails if it would end another booking.',
      ),
    reason: transitionBookingSchema.shape.reason,
  })
  .meta({ id: 'CreateBlockedPeriodRequest' });
export type CreateBlockedPeriodRequest = z.output<typeof createBlockedPeriodSchema>;
