import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../platform/validation/number.schemas.js';
import {
  createNameSchema,
  createOptionalTextSchema,
  optionalPhoneSchema,
} from '../../platform/validation/text.schemas.js';
import { instantOutputSchema, localeSchema, timeZoneSchema } from '../../platform/validation/time.schemas.js';

const roleSchema = z.enum(['owner', 'vet']).meta({ id: 'Role' });
export const vetStatusSchema = z.enum(['pending', 'verified', 'rejected']).meta({ id: 'VetStatus' });
export const accountNameSchema = createNameSchema(80);

const cityLocationSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const accountSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: roleSchema,
    isModerator: z.boolean(),
    /** Null for an owner, and for a vet who has not submitted a profile. */
    vetStatus: vetStatusSchema.nullable(),
    name: z.string(),
    phone: z.string().nullable(),
    city: z.string().nullable(),
    cityLocation: cityLocationSchema.nullable(),
    timeZone: z.string(),
    locale: z.string().describe('The locale of the dates and times in notifications and emails.'),
    pushEnabled: z.boolean(),
    emailEnabled: z.boolean(),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'Account' });
export type Account = z.input<typeof accountSchema>;

export const createAccountSchema = z
  .object({
    role: roleSchema,
    name: accountNameSchema,
    timeZone: timeZoneSchema,
    phone: optionalPhoneSchema,
    city: createOptionalTextSchema(200).describe(
      'A name or a label from GET /cities. It sets `cityLocation`.',
    ),
  })
  .meta({ id: 'CreateAccountRequest' });
export type CreateAccountRequest = z.output<typeof createAccountSchema>;

export const updateAccountSchema = createAccountSchema
  .omit({ role: true })
  .extend({ locale: localeSchema, pushEnabled: z.boolean(), emailEnabled: z.boolean() })
  .partial()
  .meta({ id: 'UpdateAccountRequest' });
export type UpdateAccountRequest = z.output<typeof updateAccountSchema>;
