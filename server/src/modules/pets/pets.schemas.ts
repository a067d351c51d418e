import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import {
  createNameSchema,
  createOptionalTextSchema,
  idSchema,
} from '../../platform/validation/text.schemas.js';
import { calendarDateSchema, instantOutputSchema } from '../../platform/validation/time.schemas.js';

export const speciesSchema = z
  .enum(['dog', 'cat', 'bird', 'rabbit', 'fish', 'reptile', 'other'])
  .meta({ id: 'Species' });

const sexSchema = z.enum(['male', 'female', 'unknown']).meta({ id: 'Sex' });

export const weightKgSchema = z.number().min(0.001).max(2000);

export const petSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    species: speciesSchema,
    breed: z.string().nullable(),
    sex: sexSchema,
    birthDate: z.string().nullable(),
    isBirthDateEstimated: z.boolean(),
    weightKg: z.number().nullable().describe('The latest of the dated weights.'),
    allergies: z.string().nullable(),
    microchipNo: z.string().nullable(),
    notes: z.string().nullable(),
    coverPhotoPath: z.string().nullable(),
    nextVaccinationDueOn: z
      .string()
      .nullable()
      .describe('The earliest nextDueOn of the vaccinations that are not superseded.'),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'Pet' });
export type Pet = z.input<typeof petSchema>;

export const petPageSchema = createPageSchema(petSchema).meta({ id: 'PetPage' });

const petDetailsSchema = z.object({
  name: createNameSchema(60),
  species: speciesSchema,
  breed: createOptionalTextSchema(60),
  sex: sexSchema.optional(),
  birthDate: calendarDateSchema.nullish(),
  isBirthDateEstimated: z.boolean().optional(),
  allergies: createOptionalTextSchema(300),
  microchipNo: createOptionalTextSchema(30),
  notes: createOptionalTextSchema(1000),
});

export const createPetSchema = petDetailsSchema
  .extend({
    id: idSchema.optional(),
    weightKg: weightKgSchema.nullish().describe("Stored as today's weight."),
  })
  .meta({ id: 'CreatePetRequest' });
export type CreatePetRequest = z.output<typeof createPetSchema>;

export const updatePetSchema = petDetailsSchema
  .extend({ weightKg: weightKgSchema.describe("Stored as today's weight if it differs from the latest.") })
  .partial()
  .meta({ id: 'UpdatePetRequest' });
export type UpdatePetRequest = z.output<typeof updatePetSchema>;
