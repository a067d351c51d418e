import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { getPublicOwnerName } from '../accounts/public-name.js';
import type { Booking } from '../bookings/bookings.schemas.js';
import { BookingsService } from '../bookings/bookings.service.js';
import type { NewNotification } from '../notifications/notifications.schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { VetsService } from '../vets/vets.service.js';
import { calculateRating } from './rating.js';
import { createReviewView } from './review-view.js';
import { type ReviewRow, ReviewsRepository } from './reviews.repository.js';
import type { CreateReviewRequest, Review } from './reviews.schemas.js';

/** Every write holds the lock of the vet profile, so the stored rating always matches the reviews. */
@Injectable()
export class ReviewsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: ReviewsRepository,
    private readonly accounts: AccountsService,
    private readonly bookings: BookingsService,
    private readonly vets: VetsService,
    private readonly notifications: NotificationsService,
  ) {}

  createReview(owner: Account, bookingId: string, request: CreateReviewRequest): Promise<Review> {
    const { id = randomUUID(), stars, comment = null } = request;
    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, owner.id);
      const vetId = getReviewableVetId(await this.bookings.getBooking(transaction, owner, bookingId));
      await this.vets.lockVetProfile(transaction, vetId);

      const storedReview = await this.repository.findReviewByBooking(transaction, bookingId);
      if (storedReview?.id === id) {
        return createReviewView(storedReview, owner.id);
      }
      if (storedReview) {
        throw new AppError('review_exists', `Booking ${bookingId} already has a review`);
      }

      const newReview = {
        id,
        bookingId,
        vetId,
        ownerId: owner.id,
        stars,
        comment,
        createdAt: this.clock.now(),
      };
      const review = await this.repository.insertReview(transaction, newReview);
      await this.recomputeRating(transaction, vetId);
      await this.notifications.createNotification(transaction, composeReviewNotification(review));
      return createReviewView(review, owner.id);
    });
  }

  async setReviewHidden(transaction: Transaction, reviewId: string, isHidden: boolean): Promise<void> {
    const vetId = await this.repository.findReviewedVetId(transaction, reviewId);
    if (!vetId) {
      throw createNotFoundError('Review', reviewId);
    }
    await this.vets.lockVetProfile(transaction, vetId);
    await this.repository.updateHiddenFlag(transaction, reviewId, isHidden);
    await this.recomputeRating(transaction, vetId);
  }

  /** The caller holds the lock of the vet profile. */
  async recomputeRating(transaction: Transaction, vetId: string): Promise<void> {
    const distribution = await this.repository.countReviewsByStars(transaction, vetId);
    await this.vets.updateRating(transaction, vetId, calculateRating(distribution));
  }
}

function getReviewableVetId({ id, status, vet }: Booking): string {
  if (status !== 'completed') {
    throw new AppError('booking_not_completed', `Booking ${id} has status ${status}, not completed`);
  }
  if (!vet) {
    throw createNotFoundError('The vet of booking', id);
  }
  return vet.id;
}

/** The text omits the comment, which a moderator may hide later. */
function composeReviewNotification({ vetId, ownerId, ownerName, stars }: ReviewRow): NewNotification {
  return {
    accountId: vetId,
    kind: 'review_new',
    subjectId: vetId,
    title: 'New review',
    body: `${getPublicOwnerName(ownerName)} rated their visit ${stars} out of 5.`,
    mentionedAccountId: ownerId,
  };
}
