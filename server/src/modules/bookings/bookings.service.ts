import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS } from '../../platform/clock.js';
import { Database, type Queryable } from '../../platform/database/database.js';
import { addDays, convertToInstant } from '../../platform/local-time.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { VetsService } from '../vets/vets.service.js';
import { BookingListsRepository } from './booking-lists.repository.js';
import { assertBookingVisible, createBookingView } from './booking-view.js';
import { BookingsRepository } from './bookings.repository.js';
import type { Booking, BookingListQuery, BookingRow } from './bookings.schemas.js';

const REVIEW_PROMPT_DURATION_MS = 14 * DAY_MS;

@Injectable()
export class BookingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: BookingsRepository,
    private readonly lists: BookingListsRepository,
    private readonly vets: VetsService,
  ) {}

  async getBooking(database: Queryable, account: Account, bookingId: string): Promise<Booking> {
    const row = await this.repository.findBooking(database, bookingId);
    assertBookingVisible(row, account.id, bookingId);
    return createBookingView(row, account.role, this.clock.now());
  }

  async listBookings(account: Account, { period, cursor }: BookingListQuery): Promise<Page<Booking>> {
    const now = this.clock.now();
    const rows =
      period === 'upcoming'
        ? await this.lists.listUpcoming(this.database, account, now, cursor)
        : await this.lists.listPast(this.database, account, now, cursor);
    return createPage(createViews(rows, account.role, now), (booking) => [booking.startsAt, booking.id]);
  }

  /** Lists unanswered requests, the soonest to expire first. */
  async listRequests(vetId: string, cursor: InstantCursor): Promise<Page<Booking>> {
    const now = this.clock.now();
    const rows = await this.lists.listRequests(this.database, vetId, now, cursor);
    return createPage(createViews(rows, 'vet', now), (booking) => [booking.expiresAt, booking.id]);
  }

  /** Lists the bookings that have ended and are still accepted, oldest first. */
  async listUnclosedBookings(vetId: string, cursor: InstantCursor): Promise<Page<Booking>> {
    const now = this.clock.now();
    const rows = await this.lists.listUnclosed(this.database, vetId, now, cursor);
    return createPage(createViews(rows, 'vet', now), (booking) => [booking.startsAt, booking.id]);
  }

  /** Lists the recently completed bookings that have no review, newest first. */
  async listUnreviewedBookings(ownerId: string): Promise<Booking[]> {
    const now = this.clock.now();
    const minCompletedAt = addMilliseconds(now, -REVIEW_PROMPT_DURATION_MS);
    return createViews(await this.lists.listUnreviewed(this.database, ownerId, minCompletedAt), 'owner', now);
  }

  /** Lists the bookings that start on `date` in the clinic's zone, except declined and cancelled ones. */
  async listAgenda(vetId: string, date: string): Promise<Booking[]> {
    const now = this.clock.now();
    const { timeZone } = await this.vets.getVetProfile(vetId);
    const from = convertToInstant(date, '00:00', timeZone);
    const to = convertToInstant(addDays(date, 1), '00:00', timeZone);
    return createViews(await this.lists.listAgenda(this.database, vetId, now, from, to), 'vet', now);
  }

  /** Lists the vet's active bookings that overlap the range [from, to). */
  async listActiveBookings(database: Queryable, vetId: string, from: Date, to: Date): Promise<Booking[]> {
    const now = this.clock.now();
    return createViews(await this.lists.listActive(database, vetId, now, from, to), 'vet', now);
  }
}

function createViews(rows: BookingRow[], role: Account['role'], now: Date): Booking[] {
  return rows.map((row) => createBookingView(row, role, now));
}
