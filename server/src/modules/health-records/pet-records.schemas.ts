import { z } from 'zod';
import { petPhotoSchema } from '../pets/pet-photos.schemas.js';
import { petWeightSchema } from '../pets/pet-weights.schemas.js';
import { petSchema } from '../pets/pets.schemas.js';
import { prescriptionSchema } from './prescriptions.schemas.js';
import { vaccinationSchema } from './vaccinations.schemas.js';

export const petRecordSchema = z
  .object({
    pet: petSchema,
    photos: z.array(petPhotoSchema).describe('The cover photo is first.'),
    weights: z.array(petWeightSchema).describe('Oldest first.'),
    vaccinations: z.array(vaccinationSchema).describe('Newest first.'),
    prescriptions: z.array(prescriptionSchema).describe('Newest first.'),
  })
  .meta({ id: 'PetRecord' });
export type PetRecord = z.input<typeof petRecordSchema>;
