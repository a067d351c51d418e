import { createNotFoundError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { applyExpiry, hasRecordAccess, isExpired, type Transition } from './booking-state.js';
import type { Booking, BookingPermissions, BookingRow } from './bookings.schemas.js';
import { findViolation } from './transition-rules.js';

/** Only its owner and its vet may see a booking. */
export function assertBookingVisible(
  booking: BookingRow | undefined,
  accountId: string,
  bookingId: string,
): asserts booking is BookingRow {
  if (booking?.ownerId !== accountId && booking?.vetId !== accountId) {
    throw createNotFoundError('Booking', bookingId);
  }
}

/** Returns the booking as its owner or its vet sees it at `now`. */
export function createBookingView(row: BookingRow, role: Account['role'], now: Date): Booking {
  const booking = applyExpiry(row, now);
  const { pet, vet } = booking;
  const isRecordShared = pet !== null && vet !== null && hasRecordAccess(booking, now);
  return {
    ...booking,
    pet:
      pet && role === 'vet'
        ? { name: pet.name, species: pet.species, hasAllergies: isRecordShared && pet.hasAllergies }
        : pet,
    isExpired: isExpired(booking),
    recordAccessEndsAt: isRecordShared ? booking.recordAccessEndsAt : null,
    permissions: getPermissions(booking, role, now),
  };
}

function getPermissions(booking: BookingRow, role: Account['role'], now: Date): BookingPermissions {
  const canTransitionTo = (status: Transition['status']): boolean =>
    findViolation(booking, { status, actor: role }, now) === undefined;
  const { status, vet, reviewStars } = booking;
  const isOwner = role === 'owner';
  return {
    canAccept: canTransitionTo('accepted'),
    canDecline: canTransitionTo('declined'),
    canCancel: canTransitionTo('cancelled'),
    canReschedule: isOwner && canTransitionTo('cancelled') && vet !== null && vet.isVerified,
    canClose: canTransitionTo('completed'),
    canReview: isOwner && status === 'completed' && vet !== null && reviewStars === null,
  };
}
