import { HOUR_MS } from '../../platform/clock.js';
import { AppError, type ErrorCode } from '../../platform/errors.js';
import { isExpired, type Transition } from './booking-state.js';
import type { BookingActor, BookingRow, BookingStatus } from './bookings.schemas.js';

const CANCELLATION_CUTOFF_MS = 2 * HOUR_MS;

/** Who may make each transition, by current status and then by target status. */
const ACTORS_BY_TRANSITION: Partial<Record<BookingStatus, Partial<Record<BookingStatus, BookingActor[]>>>> = {
  requested: { accepted: ['vet'], declined: ['vet'], cancelled: ['owner'] },
  accepted: { cancelled: ['owner', 'vet'], completed: ['vet'], no_show: ['vet'] },
};

const MESSAGES_BY_VIOLATION = {
  booking_expired: 'expiresAt has passed',
  invalid_transition: 'no such transition exists',
  forbidden: 'only the other party can',
  vet_not_verified: 'the vet is not verified',
  cancellation_cutoff_passed: 'startsAt is less than 2 hours after the current time',
  booking_not_started: 'startsAt is after the current time',
} satisfies Partial<Record<ErrorCode, string>>;

type Violation = keyof typeof MESSAGES_BY_VIOLATION;

/** The fields of a booking that decide which transitions are allowed. */
export interface BookingState extends Pick<
  BookingRow,
  'status' | 'startsAt' | 'expiresAt' | 'closedAt' | 'cancelledBy' | 'rescheduledToId'
> {
  vet: { isVerified: boolean } | null;
}

/** Returns undefined when the transition is allowed. `booking` is a result of applyExpiry. */
export function findViolation(
  booking: BookingState,
  { status, actor }: Transition,
  now: Date,
): Violation | undefined {
  const allowedActors = ACTORS_BY_TRANSITION[booking.status]?.[status];
  const timeUntilStartMs = booking.startsAt.getTime() - now.getTime();

  if (!allowedActors) {
    return isExpired(booking) ? 'booking_expired' : 'invalid_transition';
  }
  if (!allowedActors.includes(actor)) {
    return 'forbidden';
  }
  if (status === 'accepted' && !booking.vet?.isVerified) {
    return 'vet_not_verified';
  }
  if (status === 'cancelled' && booking.status === 'accepted' && timeUntilStartMs < CANCELLATION_CUTOFF_MS) {
    return 'cancellation_cutoff_passed';
  }
  if ((status === 'completed' || status === 'no_show') && timeUntilStartMs > 0) {
    return 'booking_not_started';
  }
  return undefined;
}

export function assertTransitionAllowed(booking: BookingRow, transition: Transition, now: Date): void {
  const violation = findViolation(booking, transition, now);
  if (violation) {
    const change = `booking ${booking.id} from ${booking.status} to ${transition.status}`;
    throw new AppError(
      violation,
      `The ${transition.actor} cannot change ${change}: ${MESSAGES_BY_VIOLATION[violation]}`,
    );
  }
}

/** Whether the same actor has already made this transition, as when a request is retried. */
export function isRepeatedTransition(booking: BookingState, { status, actor }: Transition): boolean {
  const previousActor = booking.cancelledBy ?? 'vet';
  return (
    booking.status === status &&
    previousActor === actor &&
    !isExpired(booking) &&
    booking.rescheduledToId === null
  );
}
