import { addMilliseconds, DAY_MS } from '../../platform/clock.js';
import type { Slot } from '../availability/availability.schemas.js';
import type { BookingActor, BookingRow, TransitionBookingRequest } from './bookings.schemas.js';
import { getNextReminderTime } from './booking-reminder-times.js';

const RECORD_ACCESS_DURATION_MS = 7 * DAY_MS;

export interface Transition extends TransitionBookingRequest {
  actor: BookingActor;
}

type AcceptedState = Pick<BookingRow, 'status' | 'acceptedAt' | 'recordAccessEndsAt' | 'nextReminderAt'>;

/** Returns the booking after `transition`. It does not check that the transition is allowed. */
export function applyTransition(booking: BookingRow, transition: Transition, now: Date): BookingRow {
  const { status, actor, reason = null } = transition;
  if (status === 'accepted') {
    return { ...booking, ...getAcceptedState(booking, now) };
  }
  // Completion extends record access, but does not restore access that has ended.
  const isAccessExtended = status === 'completed' && hasRecordAccess(booking, now);
  return {
    ...booking,
    status,
    declineReason: status === 'declined' ? reason : null,
    cancelledBy: status === 'cancelled' ? actor : null,
    cancellationReason: status === 'cancelled' ? reason : null,
    completedAt: status === 'completed' ? now : null,
    closedAt: now,
    recordAccessEndsAt: isAccessExtended ? addMilliseconds(now, RECORD_ACCESS_DURATION_MS) : null,
    nextReminderAt: null,
  };
}

/** A request counts as declined from `expiresAt`, whether or not the expiry job has stored that yet. */
export function applyExpiry(booking: BookingRow, now: Date): BookingRow {
  if (booking.status !== 'requested' || now < booking.expiresAt) {
    return booking;
  }
  return applyTransition(booking, { status: 'declined', actor: 'vet', reason: 'expired' }, booking.expiresAt);
}

/** Compares instants, because a vet can also type "expired" as the decline reason. */
export function isExpired({
  status,
  closedAt,
  expiresAt,
}: Pick<BookingRow, 'status' | 'closedAt' | 'expiresAt'>): boolean {
  return status === 'declined' && closedAt !== null && closedAt >= expiresAt;
}

export function hasRecordAccess({ recordAccessEndsAt }: BookingRow, now: Date): boolean {
  return recordAccessEndsAt !== null && now < recordAccessEndsAt;
}

export function getAcceptedState({ startsAt, endsAt }: Slot, now: Date): AcceptedState {
  return {
    status: 'accepted',
    acceptedAt: now,
    // Without this limit, a visit that the vet never closes would expose the record forever.
    recordAccessEndsAt: addMilliseconds(endsAt, RECORD_ACCESS_DURATION_MS),
    nextReminderAt: getNextReminderTime(startsAt, now),
  };
}
