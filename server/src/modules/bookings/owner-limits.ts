import { DAY_MS } from '../../platform/clock.js';
import { AppError } from '../../platform/errors.js';
import type { Slot } from '../availability/availability.schemas.js';
import type { BookedSlot } from './bookings.repository.js';

const MAX_ACTIVE_BOOKING_COUNT = 3;

/** A visit that the vet never closes stops counting toward the limit this long after its end. */
export const UNCLOSED_BOOKING_TIMEOUT_MS = 7 * DAY_MS;

export function assertWithinOwnerLimits(bookedSlots: BookedSlot[], petId: string, slot: Slot): void {
  if (bookedSlots.length >= MAX_ACTIVE_BOOKING_COUNT) {
    throw new AppError(
      'booking_limit_reached',
      `The owner already has ${MAX_ACTIVE_BOOKING_COUNT} active bookings`,
    );
  }
  const isPetBooked = bookedSlots.some(
    (booked) => booked.petId === petId && booked.startsAt < slot.endsAt && slot.startsAt < booked.endsAt,
  );
  if (isPetBooked) {
    throw new AppError(
      'pet_already_booked',
      `Pet ${petId} has a booking that overlaps the slot at ${slot.startsAt.toISOString()}`,
    );
  }
}
