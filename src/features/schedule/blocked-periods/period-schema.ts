import { z } from 'zod';

import type { LocalPeriod } from '@/core/queries/blocked-periods';
import type { CalendarDate } from '@/core/time';
import { DAY_END, DAY_START, REVERSED_RANGE_MESSAGE } from '@/features/availability/time-range';

const valuesSchema = z.object({
  isPartOfDay: z.boolean(),
  startDate: z.string().nullable().pipe(z.string('Choose a date.')),
  endDate: z.string().nullable(),
  timeRange: z.object({ start: z.string(), end: z.string() }),
});
export type PeriodFormValues = z.input<typeof valuesSchema>;

export const DEFAULT_PERIOD_VALUES: PeriodFormValues = {
  isPartOfDay: false,
  startDate: null,
  endDate: null,
  timeRange: { start: '13:00', end: '17:00' },
};

export function createPeriodSchema(today: CalendarDate): z.ZodType<LocalPeriod, PeriodFormValues> {
  return valuesSchema
    .transform(convertToPeriod)
    .refine((period) => period.startDate >= today, {
      path: ['startDate'],
      error: 'Choose today or a later date.',
    })
    .refine((period) => period.endDate >= period.startDate, {
      path: ['endDate'],
      error: "The last day can't be before the first.",
    })
    .refine((period) => period.end > period.start, { path: ['timeRange'], error: REVERSED_RANGE_MESSAGE });
}

function convertToPeriod({
  isPartOfDay,
  startDate,
  endDate,
  timeRange,
}: z.output<typeof valuesSchema>): LocalPeriod {
  if (isPartOfDay) return { startDate, endDate: startDate, ...timeRange };
  return { startDate, start: DAY_START, endDate: endDate ?? startDate, end: DAY_END };
}
