import { z } from 'zod';
import { calendarDateSchema } from '../../platform/validation/time.schemas.js';
import { weightKgSchema } from './pets.schemas.js';

export const petWeightSchema = z
  .object({
    id: z.string(),
    measuredOn: z.string(),
    weightKg: z.number(),
    vetName: z.string().nullable().describe('Set when the weight comes from a visit summary.'),
  })
  .meta({ id: 'PetWeight' });
export type PetWeight = z.input<typeof petWeightSchema>;

export const createPetWeightSchema = z
  .object({
    measuredOn: calendarDateSchema.describe('A second weight for a date replaces the first.'),
    weightKg: weightKgSchema,
  })
  .meta({ id: 'CreatePetWeightRequest' });
export type CreatePetWeightRequest = z.output<typeof createPetWeightSchema>;
