import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  ACCOUNT_COLUMN_BY_ROLE,
  BOOKING_COLUMNS,
  createActiveCondition,
  selectOwner,
  selectPet,
  selectVet,
} from './booking-sql.js';
import type { BookingRow } from './bookings.schemas.js';
import type { BookingParties, NewBooking, SlotRequest } from './new-booking.js';

export type BookedSlot = Pick<BookingRow, 'petId' | 'startsAt' | 'endsAt'>;

@Injectable()
export class BookingsRepository {
  async findBooking(database: Queryable, bookingId: string): Promise<BookingRow | undefined> {
    const [booking] = await database.query<BookingRow>(
      `SELECT ${BOOKING_COLUMNS} FROM bookings WHERE id = $1`,
      [bookingId],
    );
    return booking;
  }

  /** Lists the owner's active bookings that end after `minEndsAt` and whose vet still has an account. */
  listBookedSlots(database: Queryable, ownerId: string, minEndsAt: Date, now: Date): Promise<BookedSlot[]> {
    // No slot is longer than an hour, so the condition on starts_at only ends the index scan early.
    return database.query(
      `SELECT pet_id, starts_at, ends_at FROM bookings
       WHERE owner_id = $1 AND ends_at > $2 AND starts_at > $2 - interval '1 hour'
         AND vet_id IS NOT NULL AND ${createActiveCondition('$3')}`,
      [ownerId, minEndsAt, now],
    );
  }

  /**
   * Locks the owner's account, the vet's profile and the pet, in that order. After waiting for a lock,
   * PostgreSQL rechecks only the locked rows, so the pet's lock detects a concurrent deletion.
   * Returns undefined unless the pet is the owner's and the vet is verified.
   */
  async lockParties(transaction: Transaction, request: SlotRequest): Promise<BookingParties | undefined> {
    const [parties] = await transaction.query<BookingParties>(
      `SELECT ${selectOwner('$1')} AS owner, ${selectVet('$2')} AS vet, ${selectPet('$3')} AS pet,
              vet_profiles.time_zone, is_auto_accept_enabled
       FROM accounts JOIN pets ON owner_id = accounts.id, vet_profiles
       WHERE accounts.id = $1 AND account_id = $2 AND pets.id = $3 AND status = 'verified'
       FOR NO KEY UPDATE OF accounts, vet_profiles, pets`,
      [request.ownerId, request.vetId, request.petId],
    );
    return parties;
  }

  async lockBooking(transaction: Transaction, bookingId: string): Promise<BookingRow | undefined> {
    const [booking] = await transaction.query<BookingRow>(
      `SELECT ${BOOKING_COLUMNS} FROM bookings WHERE id = $1 FOR NO KEY UPDATE`,
      [bookingId],
    );
    return booking;
  }

  lockActiveBookings(transaction: Transaction, bookingIds: string[], now: Date): Promise<BookingRow[]> {
    return transaction.query(
      `SELECT ${BOOKING_COLUMNS} FROM bookings WHERE id = ANY($1) AND ${createActiveCondition('$2')}
       ORDER BY id FOR NO KEY UPDATE`,
      [bookingIds, now],
    );
  }

  lockUpcomingBookings(
    transaction: Transaction,
    account: Pick<Account, 'id' | 'role'>,
    now: Date,
  ): Promise<BookingRow[]> {
    return transaction.query(
      `SELECT ${BOOKING_COLUMNS} FROM bookings
       WHERE ${ACCOUNT_COLUMN_BY_ROLE[account.role]} = $1 AND ends_at > $2 AND ${createActiveCondition('$2')}
       ORDER BY id FOR NO KEY UPDATE`,
      [account.id, now],
    );
  }

  /** Locks the expired requests of the vet and of the pet. */
  lockExpiredRequests(
    transaction: Transaction,
    vetId: string,
    petId: string,
    now: Date,
  ): Promise<BookingRow[]> {
    return transaction.query(
      `SELECT ${BOOKING_COLUMNS} FROM bookings
       WHERE (vet_id = $1 OR pet_id = $2) AND status = 'requested' AND expires_at <= $3
       ORDER BY id FOR NO KEY UPDATE`,
      [vetId, petId, now],
    );
  }

  lockExpiryBatch(transaction: Transaction, now: Date, batchSize: number): Promise<BookingRow[]> {
    return transaction.query(
      `SELECT ${BOOKING_COLUMNS} FROM bookings WHERE status = 'requested' AND expires_at <= $1
       ORDER BY expires_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED`,
      [now, batchSize],
    );
  }

  lockReminderBatch(transaction: Transaction, now: Date, batchSize: number): Promise<BookingRow[]> {
    return transaction.query(
      `SELECT ${BOOKING_COLUMNS} FROM bookings WHERE next_reminder_at <= $1
       ORDER BY next_reminder_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED`,
      [now, batchSize],
    );
  }

  /** Returns false when the id is in use, or the booking overlaps an active booking of its vet or its pet. */
  async insertBooking(transaction: Transaction, booking: NewBooking): Promise<boolean> {
    const rows = await transaction.query(
      `INSERT INTO bookings (id, owner_id, vet_id, pet_id, starts_at, ends_at, time_zone, reason, status, created_at,
                             expires_at, accepted_at, record_access_ends_at, next_reminder_at, rescheduled_from_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
       ON CONFLICT DO NOTHING
       RETURNING id`,
      [
        booking.id,
        booking.ownerId,
        booking.vetId,
        booking.petId,
        booking.startsAt,
        booking.endsAt,
        booking.timeZone,
        booking.reason,
        booking.status,
        booking.createdAt,
        booking.expiresAt,
        booking.acceptedAt,
        booking.recordAccessEndsAt,
        booking.nextReminderAt,
        booking.rescheduledFromId,
      ],
    );
    return rows.length > 0;
  }

  async updateState(transaction: Transaction, booking: BookingRow): Promise<void> {
    await transaction.query(
      `UPDATE bookings
       SET status = $2, decline_reason = $3, cancelled_by = $4, cancellation_reason = $5, accepted_at = $6,
           completed_at = $7, closed_at = $8, record_access_ends_at = $9, next_reminder_at = $10
       WHERE id = $1`,
      [
        booking.id,
        booking.status,
        booking.declineReason,
        booking.cancelledBy,
        booking.cancellationReason,
        booking.acceptedAt,
        booking.completedAt,
        booking.closedAt,
        booking.recordAccessEndsAt,
        booking.nextReminderAt,
      ],
    );
  }

  async updateReminderTimes(
    transaction: Transaction,
    bookings: Pick<BookingRow, 'id' | 'nextReminderAt'>[],
  ): Promise<void> {
    await transaction.query(
      `UPDATE bookings SET next_reminder_at = input."nextReminderAt"
       FROM json_to_recordset($1) AS input (id uuid, "nextReminderAt" timestamptz) WHERE bookings.id = input.id`,
      [JSON.stringify(bookings)],
      { isPrepared: false },
    );
  }

  async revokeRecordAccess(transaction: Transaction, vetId: string, now: Date): Promise<void> {
    await transaction.query(
      'UPDATE bookings SET record_access_ends_at = NULL WHERE vet_id = $1 AND record_access_ends_at > $2',
      [vetId, now],
    );
  }

  async clearReasons(transaction: Transaction, ownerId: string): Promise<void> {
    await transaction.query(
      'UPDATE bookings SET reason = NULL, cancellation_reason = NULL WHERE owner_id = $1',
      [ownerId],
    );
  }
}
