import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { petRecordSchema } from '../health-records/pet-records.schemas.js';
import { doseLogSchema } from '../reminders/doses.schemas.js';
import { vetSummarySchema } from '../vets/vets.schemas.js';

export const sharedPetRecordSchema = petRecordSchema
  .extend({ doseLogs: z.array(doseLogSchema) })
  .meta({ id: 'SharedPetRecord' });
export type SharedPetRecord = z.input<typeof sharedPetRecordSchema>;

const recordReaderSchema = z
  .object({
    vet: vetSummarySchema,
    bookingId: z.string().describe("Of the vet's bookings for the pet, the one whose access ends last."),
    accessEndsAt: instantOutputSchema,
    lastOpenedAt: instantOutputSchema.nullable(),
  })
  .meta({ id: 'RecordReader' });
export type RecordReader = z.input<typeof recordReaderSchema>;

export const recordReaderPageSchema = createPageSchema(recordReaderSchema).meta({ id: 'RecordReaderPage' });
