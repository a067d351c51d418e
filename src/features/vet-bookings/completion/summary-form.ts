import { z } from 'zod';

import { limits } from '@/core/api';
import { createOptionalTextSchema } from '@/core/forms';
import type {
  BookingCompletion,
  SummaryPrescription,
  SummaryVaccination,
} from '@/core/queries/visit-summaries';
import { optionalWeightSchema } from '@/features/pets/weights/weight-schema';
import { hasRecordEntries } from '@/features/visit-summaries/summary-entries';

export const summaryLimits = limits.CreateVisitSummaryRequest;

/** Each entry was validated by its sheet. A blank form parses to a null summary. */
export const optionalSummarySchema = z
  .object({
    note: createOptionalTextSchema(summaryLimits.note),
    weightKg: optionalWeightSchema.transform((weightKg) => weightKg ?? null),
    vaccinations: z.array(z.custom<SummaryVaccination>()),
    prescriptions: z.array(z.custom<SummaryPrescription>()),
  })
  .transform((summary): BookingCompletion => ({
    summary: summary.note !== null || hasRecordEntries(summary) ? summary : null,
  }));

export const requiredSummarySchema = optionalSummarySchema.refine(({ summary }) => summary !== null, {
  path: ['note'],
  message: 'Write a note, or add something below.',
});
