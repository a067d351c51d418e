import type { Account } from '@/core/api';
import type { Booking } from '@/core/queries/bookings';

import { deleteRecordById } from '../record-writes';
import { getRecordById, RouteError } from '../route-error';
import type { Router } from '../route-types';
import type { AuthState } from './auth';

export function registerAccountDataRoutes(
  router: Router,
  accounts: Account[],
  auth: AuthState,
  bookings: Booking[],
): void {
  // The sharing adapter downloads the zip file, and no screen reads it, so the response has no body.
  router.get('/me/export', ({ account }) => {
    getRecordById(accounts, account.id);
  });

  router.delete('/me', ({ account, session }) => {
    const bookingIds = bookings
      .filter(({ status, startsAt }) => status === 'accepted' && Date.parse(startsAt) > Date.now())
      .map(({ id }) => id);
    if (account.role === 'vet' && bookingIds.length > 0) {
      throw new RouteError(409, 'vet_has_future_bookings', { bookingIds });
    }
    deleteRecordById(accounts, account.id);
    auth.emailsByToken.delete(session.token);
  });
}
