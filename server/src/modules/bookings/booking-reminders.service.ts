import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { NewNotification, ScheduledNotification } from '../notifications/notifications.schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { BookingListsRepository } from './booking-lists.repository.js';
import { composeBookingReminder } from './booking-notifications.js';
import { BookingsRepository } from './bookings.repository.js';
import type { BookingRow } from './bookings.schemas.js';
import { findDueReminderTime, getNextReminderTime, listReminderTimes } from './booking-reminder-times.js';

const BATCH_SIZE = 500;

/** Reminds owners of their accepted bookings. */
@Injectable()
export class BookingRemindersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: BookingsRepository,
    private readonly lists: BookingListsRepository,
    private readonly notifications: NotificationsService,
  ) {}

  /** Returns one list for each upcoming visit, sorted by time. */
  async listFutureNotifications(account: Account): Promise<ScheduledNotification[][]> {
    if (account.role !== 'owner') {
      return [];
    }
    const now = this.clock.now();
    const bookings = await this.lists.listUpcoming(this.database, account, now);
    return bookings
      .filter((booking) => booking.status === 'accepted')
      .map((booking) =>
        listReminderTimes(booking.startsAt)
          .filter((fireAt) => fireAt > now)
          .map((fireAt) => composeBookingReminder(booking, fireAt, account.locale)),
      );
  }

  async enqueueDueReminders(): Promise<void> {
    await this.database.runInBatches(BATCH_SIZE, (transaction) => this.enqueueBatch(transaction));
  }

  private async enqueueBatch(transaction: Transaction): Promise<number> {
    const now = this.clock.now();
    const bookings = await this.repository.lockReminderBatch(transaction, now, BATCH_SIZE);
    if (bookings.length === 0) {
      return 0;
    }
    await this.notifications.enqueueNotifications(
      transaction,
      bookings.flatMap((booking) => findDueReminder(booking, now) ?? []),
    );
    await this.repository.updateReminderTimes(
      transaction,
      bookings.map(({ id, startsAt }) => ({ id, nextReminderAt: getNextReminderTime(startsAt, now) })),
    );
    return bookings.length;
  }
}

function findDueReminder(booking: BookingRow, now: Date): NewNotification | undefined {
  const fireAt = findDueReminderTime(booking.startsAt, now);
  if (!fireAt || !booking.ownerId || !booking.owner) {
    return undefined;
  }
  return {
    ...composeBookingReminder(booking, fireAt, booking.owner.locale),
    accountId: booking.ownerId,
    mentionedAccountId: booking.vetId,
  };
}
