import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../platform/paging.js';
import { createOptionalTextSchema, idSchema } from '../../platform/validation/text.schemas.js';
import {
  calendarDateSchema,
  instantInputSchema,
  instantOutputSchema,
} from '../../platform/validation/time.schemas.js';
import { speciesSchema } from '../pets/pets.schemas.js';
import { vetSummarySchema } from '../vets/vets.schemas.js';

const MAX_REASON_LENGTH = 300;

const bookingStatusSchema = z
  .enum(['requested', 'accepted', 'declined', 'cancelled', 'completed', 'no_show'])
  .meta({ id: 'BookingStatus' });
export type BookingStatus = z.output<typeof bookingStatusSchema>;

const bookingActorSchema = z.enum(['owner', 'vet', 'moderator']).meta({ id: 'BookingActor' });
export type BookingActor = z.output<typeof bookingActorSchema>;

const bookingVetSchema = vetSummarySchema
  .extend({ address: z.string(), lat: z.number(), lng: z.number(), clinicPhone: z.string().nullable() })
  .meta({ id: 'BookingVet' });

const bookingOwnerSchema = z
  .object({ name: z.string(), phone: z.string().nullable() })
  .meta({ id: 'BookingOwner' });

const bookingPetSchema = z
  .object({
    name: z.string(),
    species: speciesSchema,
    hasAllergies: z.boolean().describe('False for a vet who cannot read the record.'),
    coverPhotoPath: z.string().nullable().optional().describe('Absent for the vet.'),
  })
  .meta({ id: 'BookingPet' });

const bookingPermissionsSchema = z
  .object({
    canAccept: z.boolean(),
    canDecline: z.boolean(),
    canCancel: z.boolean(),
    canReschedule: z.boolean(),
    canClose: z.boolean().describe('Whether the caller can set the status completed or no_show.'),
    canReview: z.boolean(),
  })
  .meta({ id: 'BookingPermissions' });
export type BookingPermissions = z.input<typeof bookingPermissionsSchema>;

export const bookingSchema = z
  .object({
    id: z.string(),
    // Each party is null after its deletion.
    ownerId: z.string().nullable(),
    vetId: z.string().nullable(),
    petId: z.string().nullable(),
    owner: bookingOwnerSchema.nullable(),
    vet: bookingVetSchema.nullable(),
    pet: bookingPetSchema.nullable(),
    startsAt: instantOutputSchema,
    endsAt: instantOutputSchema,
    timeZone: z.string().describe("The clinic's zone."),
    reason: z.string().nullable(),
    status: bookingStatusSchema,
    isExpired: z.boolean().describe('Whether the request was declined because the vet did not answer it.'),
    declineReason: z.string().nullable(),
    cancelledBy: bookingActorSchema.nullable(),
    cancellationReason: z.string().nullable(),
    createdAt: instantOutputSchema,
    expiresAt: instantOutputSchema,
    acceptedAt: instantOutputSchema.nullable(),
    completedAt: instantOutputSchema.nullable(),
    closedAt: instantOutputSchema.nullable().describe('When the booking reached its final status.'),
    recordAccessEndsAt: instantOutputSchema.nullable().describe('Null when the vet cannot read the record.'),
    rescheduledFromStartsAt: instantOutputSchema.nullable(),
    rescheduledToId: z.string().nullable(),
    rescheduledToStartsAt: instantOutputSchema.nullable(),
    reviewStars: z.int().nullable(),
    permissions: bookingPermissionsSchema,
  })
  .meta({ id: 'Booking' });
export type Booking = z.input<typeof bookingSchema>;

/** A booking as it is stored, without the fields that depend on the viewer and the current time. */
export interface BookingRow extends Omit<Booking, 'isExpired' | 'permissions'> {
  owner: (Booking['owner'] & { locale: string }) | null;
  vet: (Booking['vet'] & { locale: string }) | null;
  nextReminderAt: Date | null;
}

export const bookingPageSchema = createPageSchema(bookingSchema).meta({ id: 'BookingPage' });

export const bookingListQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;

export const agendaQuerySchema = z.object({ date: calendarDateSchema });
export type AgendaQuery = z.output<typeof agendaQuerySchema>;

export const createBookingSchema = z
  .object({
    id: idSchema.optional(),
    vetId: idSchema,
    petId: idSchema,
    startsAt: instantInputSchema,
    reason: createOptionalTextSchema(MAX_REASON_LENGTH),
  })
  .meta({ id: 'CreateBookingRequest' });
export type CreateBookingRequest = z.output<typeof createBookingSchema>;

export const transitionBookingSchema = z
  .object({
    status: bookingStatusSchema.exclude(['requested']),
    reason: createOptionalTextSchema(MAX_REASON_LENGTH),
  })
  .refine(({ status, reason }) => status !== 'declined' || Boolean(reason), {
    path: ['reason'],
    error: 'is required when status is declined',
  })
  .meta({ id: 'TransitionBookingRequest' });
export type TransitionBookingRequest = z.output<typeof transitionBookingSchema>;

export const rescheduleBookingSchema = z
  .object({ startsAt: instantInputSchema })
  .meta({ id: 'RescheduleBookingRequest' });
export type RescheduleBookingRequest = z.output<typeof rescheduleBookingSchema>;
