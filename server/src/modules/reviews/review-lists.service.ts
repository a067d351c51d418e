import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import { calculateRating } from './rating.js';
import { createReviewView } from './review-view.js';
import { ReviewsRepository } from './reviews.repository.js';
import type { Review, ReviewSummary } from './reviews.schemas.js';

const LATEST_REVIEW_COUNT = 3;

@Injectable()
export class ReviewListsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ReviewsRepository,
  ) {}

  async listReviews(viewerId: string, vetId: string, cursor?: InstantCursor): Promise<Page<Review>> {
    await this.assertVetVisible(viewerId, vetId);
    const rows = await this.repository.listVisibleReviews(this.database, viewerId, vetId, cursor);
    const reviews = rows.map((row) => createReviewView(row, viewerId));
    return createPage(reviews, (review) => [review.createdAt, review.id]);
  }

  /** A block removes reviews from the viewer's list, but the rating is the same for everyone. */
  async getReviewSummary(viewerId: string, vetId: string): Promise<ReviewSummary> {
    const [firstPage, distribution, unreviewedBookingId] = await Promise.all([
      this.listReviews(viewerId, vetId),
      this.repository.countReviewsByStars(this.database, vetId),
      this.repository.findUnreviewedBookingId(this.database, viewerId, vetId),
    ]);
    const latestReviews = firstPage.items.slice(0, LATEST_REVIEW_COUNT);
    return { ...calculateRating(distribution), distribution, latestReviews, unreviewedBookingId };
  }

  async assertReviewReadable(viewerId: string, reviewId: string): Promise<void> {
    const vetId = await this.repository.findReviewedVetId(this.database, reviewId);
    if (!vetId) {
      throw createNotFoundError('Review', reviewId);
    }
    await this.assertVetVisible(viewerId, vetId);
  }

  private async assertVetVisible(viewerId: string, vetId: string): Promise<void> {
    if (!(await this.repository.isVetVisible(this.database, viewerId, vetId))) {
      throw createNotFoundError('Vet', vetId);
    }
  }
}
