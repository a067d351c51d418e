import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { NewNotification } from '../notifications/notifications.schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { composeTransitionNotification } from './booking-notifications.js';
import { BookingNotifier } from './booking-notifier.js';
import { applyExpiry, applyTransition } from './booking-state.js';
import { assertBookingVisible, createBookingView } from './booking-view.js';
import { BookingsRepository } from './bookings.repository.js';
import type { Booking, BookingRow, TransitionBookingRequest } from './bookings.schemas.js';
import { assertTransitionAllowed, isRepeatedTransition } from './transition-rules.js';

@Injectable()
export class BookingTransitionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: BookingsRepository,
    private readonly notifications: NotificationsService,
    private readonly notifier: BookingNotifier,
  ) {}

  requestTransition(
    account: Account,
    bookingId: string,
    request: TransitionBookingRequest,
  ): Promise<Booking> {
    return this.database.runInTransaction((transaction) =>
      this.transitionBooking(transaction, account, bookingId, request),
    );
  }

  /** Repeating a transition changes nothing and returns the booking. */
  async transitionBooking(
    transaction: Transaction,
    account: Account,
    bookingId: string,
    request: TransitionBookingRequest,
    { hasNotification = true } = {},
  ): Promise<Booking> {
    const now = this.clock.now();
    const booking = await this.lockBooking(transaction, account.id, bookingId, now);
    const transition = { ...request, actor: account.role };
    if (isRepeatedTransition(booking, transition)) {
      return createBookingView(booking, account.role, now);
    }
    assertTransitionAllowed(booking, transition, now);
    const changedBooking = applyTransition(booking, transition, now);
    const notification = hasNotification ? composeTransitionNotification(changedBooking) : undefined;
    await this.saveTransition(transaction, changedBooking, notification);
    return createBookingView(changedBooking, account.role, now);
  }

  /** The access check for a write. */
  async lockBooking(
    transaction: Transaction,
    accountId: string,
    bookingId: string,
    now: Date,
  ): Promise<BookingRow> {
    const booking = await this.repository.lockBooking(transaction, bookingId);
    assertBookingVisible(booking, accountId, bookingId);
    return applyExpiry(booking, now);
  }

  /** Stores the new state of a locked booking. `notification` replaces those about its earlier states. */
  async saveTransition(
    transaction: Transaction,
    booking: BookingRow,
    notification?: NewNotification,
  ): Promise<void> {
    // The statements run in this order, so the deletion does not remove the new notification.
    await Promise.all([
      this.repository.updateState(transaction, booking),
      this.notifications.deleteNotifications(transaction, [booking.id]),
      this.notifier.notifyParties(transaction, booking, notification),
    ]);
  }
}
