import { randomUUID } from 'expo-crypto';

import type { Account, Schemas } from '@/core/api';
import type { Booking } from '@/core/queries/bookings';
import type { VetSlots } from '@/core/queries/slots';
import { getCalendarDate } from '@/core/time';

import { getRecordById, RouteError } from '../route-error';
import type { Router } from '../route-types';
import { buildSlot, takeSlot } from './slots';

type Permissions = Booking['permissions'];

const MAX_ACTIVE_BOOKING_COUNT = 3;

const PERMISSION_BY_STATUS = {
  accepted: 'canAccept',
  declined: 'canDecline',
  cancelled: 'canCancel',
  completed: 'canClose',
  no_show: 'canClose',
} as const;

export function buildPermissions(overrides: Partial<Permissions> = {}): Permissions {
  return {
    canAccept: false,
    canDecline: false,
    canCancel: false,
    canReschedule: false,
    canClose: false,
    canReview: false,
    ...overrides,
  };
}

/** A request for Wednesday 13 January 2027 at 10:30 that permits nothing. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  const vetId = overrides.vetId ?? randomUUID();
  const petId = overrides.petId ?? randomUUID();
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    vetId,
    petId,
    owner: { name: 'Maya Rossi', phone: '07700 900123' },
    vet: {
      id: vetId,
      name: 'Dr Amara Okafor',
      specialty: 'small_animals',
      clinicName: 'Elm Street Vets',
      photoPath: null,
      isVerified: true,
      address: '14 Elm Street, Bristol',
      lat: 51.46,
      lng: -2.6,
      clinicPhone: '0117 496 0142',
    },
    pet: { name: 'Biscuit', species: 'dog', hasAllergies: false },
    ...buildSlot(overrides.startsAt ?? '2027-01-13T10:30:00.000Z'),
    timeZone: 'Europe/London',
    reason: null,
    status: 'requested',
    isExpired: false,
    declineReason: null,
    cancelledBy: null,
    cancellationReason: null,
    createdAt: '2027-01-12T08:12:00.000Z',
    expiresAt: '2027-01-13T08:12:00.000Z',
    acceptedAt: null,
    completedAt: null,
    closedAt: null,
    recordAccessEndsAt: null,
    rescheduledFromStartsAt: null,
    rescheduledToId: null,
    rescheduledToStartsAt: null,
    reviewStars: null,
    permissions: buildPermissions(),
    ...overrides,
  };
}

/** Changes `booking` in place. Time limits are fixture data: a booking's permissions decide what is refused. */
export function applyTransition(
  booking: Booking,
  { status, reason = null }: Schemas['TransitionBookingRequest'],
  role: Account['role'],
): Booking {
  if (booking.status === status) return booking;
  if (!booking.permissions[PERMISSION_BY_STATUS[status]]) throw new RouteError(409, 'invalid_transition');
  const now = new Date().toISOString();
  if (status === 'accepted') {
    return Object.assign(booking, {
      status,
      acceptedAt: now,
      permissions: buildPermissions({ canCancel: true }),
    });
  }
  return Object.assign(booking, {
    status,
    declineReason: status === 'declined' ? reason : null,
    cancelledBy: status === 'cancelled' ? role : null,
    cancellationReason: status === 'cancelled' ? reason : null,
    completedAt: status === 'completed' ? now : null,
    closedAt: now,
    recordAccessEndsAt: status === 'completed' ? booking.recordAccessEndsAt : null,
    permissions: buildPermissions(),
  });
}

export function registerBookingRoutes(router: Router, slots: VetSlots): Booking[] {
  const bookings: Booking[] = [];

  function listBookings(isIncluded: (booking: Booking) => boolean): Schemas['BookingPage'] {
    return { items: bookings.filter(isIncluded), nextCursor: null };
  }

  function insertRequest(fields: Partial<Booking>, startsAt: string): Booking {
    const permissions = buildPermissions({ canCancel: true, canReschedule: true });
    const booking = buildBooking({ ...fields, ...takeSlot(slots, startsAt), permissions });
    bookings.push(booking);
    return booking;
  }

  router.get('/bookings', ({ query }) =>
    listBookings((booking) => (query.period === 'past' ? !isUpcoming(booking) : isUpcoming(booking))),
  );
  router.get('/bookings/requests', () => listBookings(({ status }) => status === 'requested'));
  router.get('/bookings/unreviewed', () => listBookings(({ permissions }) => permissions.canReview));
  router.get('/bookings/unclosed', () =>
    listBookings((booking) => booking.status === 'accepted' && !isUpcoming(booking)),
  );
  router.get('/bookings/agenda', ({ query }) =>
    listBookings(
      ({ startsAt, timeZone, status }) =>
        getCalendarDate(startsAt, timeZone) === query.date && status !== 'declined' && status !== 'cancelled',
    ),
  );
  router.get('/bookings/{id}', ({ params }) => getRecordById(bookings, params.id));

  router.post('/bookings', ({ body }) => {
    const storedBooking = bookings.find(({ id }) => id === body.id);
    if (storedBooking) return storedBooking;
    const activeBookings = bookings.filter(isActive);
    if (activeBookings.length >= MAX_ACTIVE_BOOKING_COUNT) throw new RouteError(409, 'booking_limit_reached');
    if (activeBookings.some(({ petId, startsAt }) => petId === body.petId && startsAt === body.startsAt)) {
      throw new RouteError(409, 'pet_already_booked');
    }
    return insertRequest(body, body.startsAt);
  });
  router.post('/bookings/{id}/transition', ({ account, params, body }) =>
    applyTransition(getRecordById(bookings, params.id), body, account.role),
  );
  router.post('/bookings/{id}/reschedule', ({ params, body }) => {
    const booking = getRecordById(bookings, params.id);
    if (booking.rescheduledToId) return getRecordById(bookings, booking.rescheduledToId);
    const { vetId, petId, reason, startsAt } = booking;
    const replacement = insertRequest(
      { vetId, petId, reason, rescheduledFromStartsAt: startsAt },
      body.startsAt,
    );
    applyTransition(booking, { status: 'cancelled' }, 'owner');
    Object.assign(booking, { rescheduledToId: replacement.id, rescheduledToStartsAt: replacement.startsAt });
    return replacement;
  });

  return bookings;
}

function isActive({ status }: Booking): boolean {
  return status === 'requested' || status === 'accepted';
}

function isUpcoming(booking: Booking): boolean {
  return isActive(booking) && Date.parse(booking.endsAt) > Date.now();
}
