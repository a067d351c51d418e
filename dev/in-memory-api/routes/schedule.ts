import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/core/api';
import type { AffectedBookings, BlockedPeriod } from '@/core/queries/blocked-periods';
import type { Booking } from '@/core/queries/bookings';
import type { ScheduleDay } from '@/core/queries/schedule';

import { deleteRecordById, insertRecordOnce } from '../record-writes';
import { RouteError } from '../route-error';
import type { Router } from '../route-types';
import { applyTransition } from './bookings';

/** Everything but `blockedPeriods` is fixture data. */
interface ScheduleState {
  blockedPeriods: BlockedPeriod[];
  days: ScheduleDay[];
  affectedBookings: AffectedBookings;
  conflictingBookings: Booking[];
}

export function registerScheduleRoutes(
  router: Router,
  availability: Schemas['Availability'],
  bookings: Booking[],
): ScheduleState {
  const state: ScheduleState = {
    blockedPeriods: [],
    days: [{ date: '2027-01-12', bookingCount: 0, isClosed: false }],
    affectedBookings: { bookingsToEnd: [], bookingsToKeep: [] },
    conflictingBookings: [],
  };

  router.get('/me/schedule', () => ({
    timeZone: 'Europe/London',
    hasRules: availability.rules.length > 0,
    requestCount: bookings.filter(({ status }) => status === 'requested').length,
    unclosedCount: bookings.filter(({ permissions }) => permissions.canClose).length,
    days: state.days,
  }));
  router.get('/me/schedule/conflicts', () => ({ items: state.conflictingBookings, nextCursor: null }));
  router.get('/me/schedule/affected-bookings', () => state.affectedBookings);

  router.get('/me/blocked-periods', () => ({ items: state.blockedPeriods, nextCursor: null }));
  router.delete('/me/blocked-periods/{id}', ({ params }) =>
    deleteRecordById(state.blockedPeriods, params.id),
  );
  router.post(
    '/me/blocked-periods',
    ({ body: { id = randomUUID(), bookingIds = [], reason, ...period } }) => {
      const { bookingsToEnd } = state.affectedBookings;
      if (bookingsToEnd.some((booking) => !bookingIds.includes(booking.id)))
        throw new RouteError(409, 'affected_bookings_changed');
      for (const booking of bookingsToEnd.splice(0)) {
        applyTransition(
          booking,
          { status: booking.status === 'requested' ? 'declined' : 'cancelled', reason },
          'vet',
        );
      }
      return insertRecordOnce(state.blockedPeriods, { id, ...period });
    },
  );

  // Unlike the server, these routes neither merge nor split periods: the date is its period's id.
  router.put('/me/blocked-dates/{date}', ({ params: { date } }) => {
    insertRecordOnce(state.blockedPeriods, {
      id: date,
      startDate: date,
      start: '00:00',
      endDate: date,
      end: '24:00',
    });
  });
  router.delete('/me/blocked-dates/{date}', ({ params: { date } }) => {
    state.blockedPeriods = state.blockedPeriods.filter(({ id }) => id !== date);
  });

  return state;
}
