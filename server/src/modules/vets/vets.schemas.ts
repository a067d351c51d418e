import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../platform/validation/number.schemas.js';
import {
  createNameSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalPhoneSchema,
} from '../../platform/validation/text.schemas.js';
import { instantOutputSchema, timeZoneSchema } from '../../platform/validation/time.schemas.js';
import { accountNameSchema, vetStatusSchema } from '../accounts/accounts.schemas.js';
import { imagePathSchema } from '../images/images.schemas.js';

export const specialtySchema = z
  .enum(['general', 'small_animals', 'birds', 'exotics', 'livestock', 'surgery', 'dermatology'])
  .meta({ id: 'Specialty' });

export const vetSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    specialty: specialtySchema,
    clinicName: z.string(),
    photoPath: z.string().nullable(),
    isVerified: z.boolean(),
  })
  .meta({ id: 'VetSummary' });
export type VetSummary = z.input<typeof vetSummarySchema>;

/** The whole profile, which only its vet and moderators may read. */
export const vetProfileSchema = vetSummarySchema
  .omit({ isVerified: true })
  .extend({
    status: vetStatusSchema,
    rejectionReason: z.string().nullable(),
    submittedAt: instantOutputSchema,
    licenceNo: z.string(),
    licencePhotoPath: z.string(),
    clinicPhone: z.string().nullable(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
    feeNote: z.string().nullable(),
    bio: z.string(),
    isAutoAcceptEnabled: z.boolean(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
  })
  .meta({ id: 'VetProfile' });
export type VetProfile = z.input<typeof vetProfileSchema>;

export type VetRating = Pick<VetProfile, 'ratingAvg' | 'ratingCount'>;
export type VetVerification = Pick<VetProfile, 'status' | 'rejectionReason'>;

export const saveVetProfileSchema = z
  .object({
    name: accountNameSchema.optional().describe('Without it, the account keeps its name.'),
    specialty: specialtySchema,
    licenceNo: createRequiredTextSchema(40),
    licencePhotoPath: imagePathSchema,
    clinicName: createNameSchema(100),
    clinicPhone: optionalPhoneSchema,
    address: createRequiredTextSchema(300),
    lat: latitudeSchema,
    lng: longitudeSchema,
    timeZone: timeZoneSchema,
    feeNote: createOptionalTextSchema(120),
    bio: createRequiredTextSchema(1000),
    photoPath: imagePathSchema.nullable().default(null),
  })
  .meta({ id: 'SaveVetProfileRequest' });
export type SaveVetProfileRequest = z.output<typeof saveVetProfileSchema>;

export const updateAutoAcceptSchema = z
  .object({ isEnabled: z.boolean() })
  .meta({ id: 'UpdateAutoAcceptRequest' });
export type UpdateAutoAcceptRequest = z.output<typeof updateAutoAcceptSchema>;
