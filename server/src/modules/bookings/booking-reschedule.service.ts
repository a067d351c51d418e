import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createValidationError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { VetsService } from '../vets/vets.service.js';
import { BookingCreationService } from './booking-creation.service.js';
import { applyTransition, type Transition } from './booking-state.js';
import { BookingTransitionsService } from './booking-transitions.service.js';
import type { Booking } from './bookings.schemas.js';
import { BookingsService } from './bookings.service.js';
import { assertTransitionAllowed } from './transition-rules.js';

const OWNER_CANCELLATION: Transition = { status: 'cancelled', actor: 'owner' };

@Injectable()
export class BookingRescheduleService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
    private readonly bookings: BookingsService,
    private readonly creation: BookingCreationService,
    private readonly transitions: BookingTransitionsService,
    private readonly vets: VetsService,
  ) {}

  /** Cancels the booking and returns its replacement. Repeating the request returns the same replacement. */
  rescheduleBooking(owner: Account, bookingId: string, startsAt: Date): Promise<Booking> {
    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, owner.id);
      const booking = await this.bookings.getBooking(transaction, owner, bookingId);
      const { vetId, petId, reason, rescheduledToId, rescheduledToStartsAt } = booking;
      if (rescheduledToId && rescheduledToStartsAt?.getTime() === startsAt.getTime()) {
        return this.bookings.getBooking(transaction, owner, rescheduledToId);
      }
      if (booking.startsAt.getTime() === startsAt.getTime()) {
        throw createValidationError({ startsAt: "must differ from the booking's startsAt" });
      }
      if (vetId === null || petId === null) {
        throw new AppError('invalid_transition', `The vet or the pet of booking ${bookingId} is deleted`);
      }

      await this.vets.lockVetProfile(transaction, vetId);
      await this.cancelWithoutNotification(transaction, owner.id, bookingId);
      const request = { ownerId: owner.id, vetId, petId, startsAt, reason, rescheduledFrom: booking };
      return this.creation.bookSlot(transaction, request);
    });
  }

  private async cancelWithoutNotification(
    transaction: Transaction,
    ownerId: string,
    bookingId: string,
  ): Promise<void> {
    const now = this.clock.now();
    const booking = await this.transitions.lockBooking(transaction, ownerId, bookingId, now);
    assertTransitionAllowed(booking, OWNER_CANCELLATION, now);
    await this.transitions.saveTransition(transaction, applyTransition(booking, OWNER_CANCELLATION, now));
  }
}
