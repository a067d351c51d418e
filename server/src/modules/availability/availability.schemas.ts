import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { instantOutputSchema, timeOfDaySchema } from '../../platform/validation/time.schemas.js';

const MAX_RULE_COUNT = 42;

/** 24:00 is the midnight at which the day ends. */
export const endTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time as HH:mm, at most 24:00');

export const availabilityRuleSchema = z
  .object({
    weekday: z.int().min(1).max(7).describe('Monday is 1.'),
    start: timeOfDaySchema,
    end: endTimeSchema,
    slotMinutes: z.literal([15, 20, 30, 60]).meta({ id: 'SlotMinutes' }),
  })
  .meta({ id: 'AvailabilityRule' });
export type AvailabilityRule = z.input<typeof availabilityRuleSchema>;

export const availabilitySchema = z
  .object({ rules: z.array(availabilityRuleSchema) })
  .meta({ id: 'Availability' });
export type Availability = z.input<typeof availabilitySchema>;

export const replaceAvailabilitySchema = z
  .object({ rules: z.array(z.object(availabilityRuleSchema.shape)).max(MAX_RULE_COUNT) })
  .meta({ id: 'ReplaceAvailabilityRequest' });
export type ReplaceAvailabilityRequest = z.output<typeof replaceAvailabilitySchema>;

// toISOString would take most of the time of a slot list, and all vets share the same few slot boundaries.
const isoTextByEpochMs = new LRUCache<number, string>({
  max: 20_000,
  memoMethod: (epochMs) => new Date(epochMs).toISOString(),
});

const slotBoundarySchema = z
  .date()
  .transform((instant) => isoTextByEpochMs.memo(instant.getTime()))
  .pipe(z.string().meta({ format: 'date-time' }));

export const slotSchema = z
  .object({ startsAt: slotBoundarySchema, endsAt: slotBoundarySchema })
  .meta({ id: 'Slot' });
export type Slot = z.input<typeof slotSchema>;

export const openRangeSchema = z
  .object({ opensAt: instantOutputSchema, closesAt: instantOutputSchema })
  .meta({ id: 'OpenRange' });
export type OpenRange = z.input<typeof openRangeSchema>;

const slotDaySchema = z
  .object({
    date: z.string(),
    isClosed: z.boolean().describe('A day that has no slots and is not closed is fully booked.'),
    slots: z.array(slotSchema),
  })
  .meta({ id: 'SlotDay' });
export type SlotDay = z.input<typeof slotDaySchema>;

export const vetSlotsSchema = z
  .object({ timeZone: z.string(), days: z.array(slotDaySchema) })
  .meta({ id: 'VetSlots' });
export type VetSlots = z.input<typeof vetSlotsSchema>;
