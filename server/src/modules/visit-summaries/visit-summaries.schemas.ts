import { z } from 'zod';
import { createOptionalTextSchema } from '../../platform/validation/text.schemas.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { prescriptionSchema, updatePrescriptionSchema } from '../health-records/prescriptions.schemas.js';
import { updateVaccinationSchema, vaccinationSchema } from '../health-records/vaccinations.schemas.js';
import { weightKgSchema } from '../pets/pets.schemas.js';

const MAX_NOTE_LENGTH = 2000;
const MAX_ENTRY_COUNT = 10;

const VACCINATION_FIELDS = { name: true, nextDueOn: true, batchNo: true } as const;
const PRESCRIPTION_FIELDS = { drug: true, dose: true, frequency: true, endOn: true } as const;

export const visitSummarySchema = z
  .object({
    bookingId: z.string(),
    petId: z.string(),
    visitedOn: z
      .string()
      .describe('The date of the weight and vaccinations, and the start of the prescriptions.'),
    note: z.string().nullable(),
    weightKg: z.number().nullable(),
    vaccinations: z.array(vaccinationSchema.pick(VACCINATION_FIELDS).meta({ id: 'SummaryVaccination' })),
    prescriptions: z.array(prescriptionSchema.pick(PRESCRIPTION_FIELDS).meta({ id: 'SummaryPrescription' })),
    appliedAt: instantOutputSchema
      .nullable()
      .describe("When the owner added the entries to the pet's record."),
  })
  .meta({ id: 'VisitSummary' });
export type VisitSummary = z.input<typeof visitSummarySchema>;

export const visitSummaryResultSchema = z
  .object({ summary: visitSummarySchema.nullable() })
  .meta({ id: 'VisitSummaryResult' });
export type VisitSummaryResult = z.input<typeof visitSummaryResultSchema>;

export const createVisitSummarySchema = z
  .object({
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    weightKg: weightKgSchema.nullish(),
    vaccinations: z.array(updateVaccinationSchema.pick(VACCINATION_FIELDS)).max(MAX_ENTRY_COUNT).optional(),
    prescriptions: z
      .array(updatePrescriptionSchema.pick(PRESCRIPTION_FIELDS))
      .max(MAX_ENTRY_COUNT)
      .optional(),
  })
  .refine(
    ({ note, weightKg, vaccinations, prescriptions }) =>
      note || weightKg || vaccinations?.length || prescriptions?.length,
    { path: ['note'], error: 'is required when weightKg, vaccinations and prescriptions are empty' },
  )
  .meta({ id: 'CreateVisitSummaryRequest' });
export type CreateVisitSummaryRequest = z.output<typeof createVisitSummarySchema>;
