import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import type { Transaction } from '../../platform/database/database.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { composeDeletionNotification, composeTransitionNotification } from './booking-notifications.js';
import { applyTransition, type Transition } from './booking-state.js';
import { BookingTransitionsService } from './booking-transitions.service.js';
import { BookingsRepository } from './bookings.repository.js';
import type { BookingRow } from './bookings.schemas.js';

/** Ends several bookings as part of another use case. The cancellation cutoff does not apply here. */
@Injectable()
export class BookingCancellationService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: BookingsRepository,
    private readonly transitions: BookingTransitionsService,
  ) {}

  /** Ends the bookings on behalf of their vet. Those that are no longer active are skipped. */
  async endBookings(transaction: Transaction, bookingIds: string[], reason: string | null): Promise<void> {
    const now = this.clock.now();
    for (const activeBooking of await this.repository.lockActiveBookings(transaction, bookingIds, now)) {
      const booking = endBooking(activeBooking, { actor: 'vet', reason }, now);
      await this.transitions.saveTransition(transaction, booking, composeTransitionNotification(booking));
    }
  }

  /** Also ends the record access that past bookings give. The caller has locked the vet profile. */
  async endRejectedVetBookings(transaction: Transaction, vetId: string): Promise<void> {
    const now = this.clock.now();
    const vet = { id: vetId, role: 'vet' } as const;
    for (const activeBooking of await this.repository.lockUpcomingBookings(transaction, vet, now)) {
      const booking = endBooking(activeBooking, { actor: 'moderator' }, now);
      await this.transitions.saveTransition(transaction, booking, composeTransitionNotification(booking));
    }
    await this.repository.revokeRecordAccess(transaction, vetId, now);
  }

  /** Also clears the reasons in an owner's bookings. The caller then deletes the account. */
  async endDeletedAccountBookings(transaction: Transaction, account: Account): Promise<void> {
    const now = this.clock.now();
    for (const activeBooking of await this.repository.lockUpcomingBookings(transaction, account, now)) {
      const booking = endBooking(activeBooking, { actor: account.role }, now);
      await this.transitions.saveTransition(transaction, booking, composeDeletionNotification(booking));
    }
    await this.repository.clearReasons(transaction, account.id);
  }
}

function endBooking(booking: BookingRow, cause: Omit<Transition, 'status'>, now: Date): BookingRow {
  const status = booking.status === 'requested' && cause.actor === 'vet' ? 'declined' : 'cancelled';
  return applyTransition(booking, { ...cause, status }, now);
}
