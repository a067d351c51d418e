import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../platform/paging.js';
import { createQueryNumberSchema } from '../../platform/validation/number.schemas.js';
import { createTrimmedTextSchema, idSchema } from '../../platform/validation/text.schemas.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { availabilityRuleSchema, openRangeSchema, slotSchema } from '../availability/availability.schemas.js';
import { positionQuerySchema } from '../geocoding/geocoding.schemas.js';
import { specialtySchema, vetSummarySchema } from '../vets/vets.schemas.js';

const MIN_RADIUS_KM = 0.001;
const MAX_RADIUS_KM = 50;

const vetListingSchema = vetSummarySchema.extend({
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  isAutoAcceptEnabled: z.boolean(),
  nextSlots: z.array(slotSchema),
});

/** A vet as the repositories read it. The availability module supplies the omitted fields. */
export type WithoutAvailability<Listing> = Omit<Listing, 'nextSlots' | 'openRangesToday'>;

const nearbyVetSchema = vetListingSchema.extend({ distanceKm: z.number() }).meta({ id: 'NearbyVet' });
export type NearbyVet = z.input<typeof nearbyVetSchema>;
export const nearbyVetPageSchema = createPageSchema(nearbyVetSchema).meta({ id: 'NearbyVetPage' });

export const vetSchema = vetListingSchema
  .extend({
    distanceKm: z.number().nullable().describe('Null when the request has no position.'),
    address: z.string(),
    clinicPhone: z.string().nullable(),
    feeNote: z.string().nullable(),
    bio: z.string(),
    openingHours: z.array(availabilityRuleSchema),
    openRangesToday: z.array(openRangeSchema).describe("Today's opening hours without the blocked periods."),
    isSaved: z.boolean(),
  })
  .meta({ id: 'Vet' });
export type Vet = z.input<typeof vetSchema>;

const favouriteVetSchema = vetListingSchema
  .extend({
    isSaved: z.boolean(),
    lastBookingAt: instantOutputSchema.nullable().describe('The start of the latest completed booking.'),
    lastBookingPetId: z.string().nullable(),
  })
  .meta({ id: 'FavouriteVet' });
export type FavouriteVet = z.input<typeof favouriteVetSchema>;
export const favouriteVetPageSchema = createPageSchema(favouriteVetSchema).meta({ id: 'FavouriteVetPage' });

export const vetSearchQuerySchema = positionQuerySchema.extend({
  radius: createQueryNumberSchema(z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM)).describe(
    'In kilometres.',
  ),
  specialty: specialtySchema.optional(),
  minRating: createQueryNumberSchema(z.number().min(0).max(5)).optional(),
  name: createTrimmedTextSchema(100)
    .optional()
    .describe("Each word must occur in the vet's or the clinic's name."),
  sort: z.enum(['distance', 'earliestSlot']).default('distance'),
  cursor: createCursorSchema(z.tuple([z.number(), idSchema])),
});
export type VetSearchQuery = z.output<typeof vetSearchQuerySchema>;

export const vetQuerySchema = positionQuerySchema.partial();
export type VetQuery = z.output<typeof vetQuerySchema>;
