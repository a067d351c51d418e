import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import type { InstantCursor } from '../../platform/paging.js';
import { createVetVisibilityCondition } from '../vets/vets.repository.js';
import type { StarCount } from './reviews.schemas.js';

export interface ReviewRow {
  id: string;
  vetId: string;
  ownerId: string | null;
  ownerName: string | null;
  stars: number;
  comment: string | null;
  createdAt: Date;
}

type NewReview = Omit<ReviewRow, 'ownerName'> & { bookingId: string };

const REVIEW_COLUMNS = `
  id, vet_id, owner_id, stars, comment, created_at, (SELECT name FROM accounts WHERE id = owner_id) AS owner_name`;

@Injectable()
export class ReviewsRepository {
  async insertReview(transaction: Transaction, review: NewReview): Promise<ReviewRow> {
    const { id, bookingId, vetId, ownerId, stars, comment, createdAt } = review;
    const rows = await transaction.query<ReviewRow>(
      `INSERT INTO reviews (id, booking_id, vet_id, owner_id, stars, comment, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING ${REVIEW_COLUMNS}`,
      [id, bookingId, vetId, ownerId, stars, comment, createdAt],
    );
    return getOnlyRow(rows);
  }

  async findReviewedVetId(database: Queryable, reviewId: string): Promise<string | undefined> {
    const [review] = await database.query<{ vetId: string }>('SELECT vet_id FROM reviews WHERE id = $1', [
      reviewId,
    ]);
    return review?.vetId;
  }

  async findReviewByBooking(database: Queryable, bookingId: string): Promise<ReviewRow | undefined> {
    const [review] = await database.query<ReviewRow>(
      `SELECT ${REVIEW_COLUMNS} FROM reviews WHERE booking_id = $1`,
      [bookingId],
    );
    return review;
  }

  listVisibleReviews(
    database: Queryable,
    viewerId: string,
    vetId: string,
    limit: number,
    cursor?: InstantCursor,
  ): Promise<ReviewRow[]> {
    return database.query(
      `SELECT ${REVIEW_COLUMNS} FROM reviews
       WHERE vet_id = $2 AND NOT hidden AND (created_at, id) < (coalesce($3, 'infinity'::timestamptz), $4)
         AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = reviews.owner_id)
       ORDER BY created_at DESC, id DESC
       LIMIT ${limit}`,
      [viewerId, vetId, cursor?.[0], cursor?.[1]],
    );
  }

  countReviewsByStars(database: Queryable, vetId: string): Promise<StarCount[]> {
    return database.query(
      `SELECT stars, count(id)
       FROM generate_series(1, 5) AS stars
       LEFT JOIN (SELECT id, stars FROM reviews WHERE vet_id = $1 AND NOT hidden) AS visible USING (stars)
       GROUP BY stars
       ORDER BY stars DESC`,
      [vetId],
    );
  }

  async updateHiddenFlag(transaction: Transaction, reviewId: string, isHidden: boolean): Promise<void> {
    await transaction.query('UPDATE reviews SET hidden = $2 WHERE id = $1', [reviewId, isHidden]);
  }

  async isVetVisible(database: Queryable, viewerId: string, vetId: string): Promise<boolean> {
    const rows = await database.query(
      `SELECT FROM vet_profiles WHERE account_id = $2 AND ${createVetVisibilityCondition('$1')}`,
      [viewerId, vetId],
    );
    return rows.length > 0;
  }

  async findUnreviewedBookingId(database: Queryable, ownerId: string, vetId: string): Promise<string | null> {
    const [booking] = await database.query<{ id: string }>(
      `SELECT id FROM bookings
       WHERE owner_id = $1 AND vet_id = $2 AND status = 'completed'
         AND NOT EXISTS (SELECT FROM reviews WHERE booking_id = bookings.id)
       ORDER BY starts_at DESC
       LIMIT 1`,
      [ownerId, vetId],
    );
    return booking?.id ?? null;
  }
}
