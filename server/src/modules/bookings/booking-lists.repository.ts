import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  ACCOUNT_COLUMN_BY_ROLE,
  BOOKING_COLUMNS,
  createActiveCondition,
  VET_BOOKING_COLUMNS,
} from './booking-sql.js';
import type { BookingRow } from './bookings.schemas.js';

const COLUMNS_BY_ROLE = { owner: BOOKING_COLUMNS, vet: VET_BOOKING_COLUMNS };

// $2 is the current time.
const IS_UPCOMING = `(ends_at > $2 AND ${createActiveCondition('$2')})`;

// An owner's history includes declined and cancelled bookings. A vet's has only the visits that stayed booked.
const PAST_CONDITION_BY_ROLE = {
  owner: `owner_id = $1 AND NOT ${IS_UPCOMING}`,
  vet: `vet_id = $1 AND starts_at <= $2 AND NOT ${IS_UPCOMING} AND status IN ('accepted', 'completed', 'no_show')`,
};

@Injectable()
export class BookingListsRepository {
  listUpcoming(
    database: Queryable,
    account: Account,
    now: Date,
    cursor?: InstantCursor,
  ): Promise<BookingRow[]> {
    return database.query(
      `SELECT ${COLUMNS_BY_ROLE[account.role]} FROM bookings
       WHERE ${ACCOUNT_COLUMN_BY_ROLE[account.role]} = $1 AND ${IS_UPCOMING}
         AND (starts_at, id) > (coalesce($3, '-infinity'::timestamptz), $4)
       ORDER BY starts_at, id LIMIT ${PAGE_QUERY_LIMIT}`,
      [account.id, now, cursor?.[0], cursor?.[1]],
    );
  }

  listPast(database: Queryable, account: Account, now: Date, cursor: InstantCursor): Promise<BookingRow[]> {
    return database.query(
      `SELECT ${COLUMNS_BY_ROLE[account.role]} FROM bookings
       WHERE ${PAST_CONDITION_BY_ROLE[account.role]}
         AND (starts_at, id) < (coalesce($3, 'infinity'::timestamptz), $4)
       ORDER BY starts_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
      [account.id, now, cursor?.[0], cursor?.[1]],
    );
  }

  listRequests(database: Queryable, vetId: string, now: Date, cursor: InstantCursor): Promise<BookingRow[]> {
    return database.query(
      `SELECT ${VET_BOOKING_COLUMNS} FROM bookings
       WHERE vet_id = $1 AND status = 'requested' AND expires_at > $2
         AND (expires_at, id) > (coalesce($3, '-infinity'::timestamptz), $4)
       ORDER BY expires_at, id LIMIT ${PAGE_QUERY_LIMIT}`,
      [vetId, now, cursor?.[0], cursor?.[1]],
    );
  }

  listUnclosed(database: Queryable, vetId: string, now: Date, cursor: InstantCursor): Promise<BookingRow[]> {
    return database.query(
      `SELECT ${VET_BOOKING_COLUMNS} FROM bookings
       WHERE vet_id = $1 AND status = 'accepted' AND ends_at <= $2
         AND (starts_at, id) > (coalesce($3, '-infinity'::timestamptz), $4)
       ORDER BY starts_at, id LIMIT ${PAGE_QUERY_LIMIT}`,
      [vetId, now, cursor?.[0], cursor?.[1]],
    );
  }

  listUnreviewed(database: Queryable, ownerId: string, minCompletedAt: Date): Promise<BookingRow[]> {
    return database.query(
      `SELECT ${BOOKING_COLUMNS} FROM bookings
       WHERE owner_id = $1 AND completed_at > $2 AND vet_id IS NOT NULL
         AND NOT EXISTS (SELECT FROM reviews WHERE booking_id = bookings.id)
       ORDER BY completed_at DESC`,
      [ownerId, minCompletedAt],
    );
  }

  listAgenda(database: Queryable, vetId: string, now: Date, from: Date, to: Date): Promise<BookingRow[]> {
    return database.query(
      `SELECT ${VET_BOOKING_COLUMNS} FROM bookings
       WHERE vet_id = $1 AND starts_at >= $3 AND starts_at < $4
         AND (${createActiveCondition('$2')} OR status IN ('completed', 'no_show'))
       ORDER BY starts_at`,
      [vetId, now, from, to],
    );
  }

  listActive(database: Queryable, vetId: string, now: Date, from: Date, to: Date): Promise<BookingRow[]> {
    return database.query(
      `SELECT ${VET_BOOKING_COLUMNS} FROM bookings
       WHERE vet_id = $1 AND ends_at > $3 AND starts_at < $4 AND ${createActiveCondition('$2')}
       ORDER BY starts_at`,
      [vetId, now, from, to],
    );
  }
}
