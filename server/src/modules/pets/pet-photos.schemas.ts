import { z } from 'zod';
import { idSchema } from '../../platform/validation/text.schemas.js';
import { imagePathSchema } from '../images/images.schemas.js';

export const MAX_PET_PHOTO_COUNT = 10;

export const petPhotoSchema = z
  .object({ id: z.string(), path: z.string(), sortOrder: z.number() })
  .meta({ id: 'PetPhoto' });
export type PetPhoto = z.input<typeof petPhotoSchema>;

export const createPetPhotoSchema = z
  .object({ id: idSchema.optional(), path: imagePathSchema })
  .meta({ id: 'CreatePetPhotoRequest' });
export type CreatePetPhotoRequest = z.output<typeof createPetPhotoSchema>;
