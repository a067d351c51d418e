import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { createPage, type InstantCursor, type Page, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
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
    const reviews = await this.loadReviews(viewerId, vetId, PAGE_QUERY_LIMIT, cursor);
    return createPage(reviews, (review) => [review.createdAt, review.id]);
  }

  /** A block removes reviews from the viewer's list, but the rating is the same for everyone. */
  async getReviewSummary(viewerId: string, vetId: string): Promise<ReviewSummary> {
    const [latestReviews, distribution, unreviewedBookingId] = await Promise.all([
      this.loadReviews(viewerId, vetId, LATEST_REVIEW_COUNT),
      this.repository.countReviewsByStars(this.database, vetId),
      this.repository.findUnreviewedBookingId(this.database, viewerId, vetId),
    ]);
    return { ...calculateRating(distribution), distribution, latestReviews, unreviewedBookingId };
  }

  async assertReviewReadable(viewerId: string, reviewId: string): Promise<void> {
    const vetId = await this.repository.findReviewedVetId(this.database, reviewId);
    if (!vetId) {
      throw createNotFoundError('Review', reviewId);
    }
    await this.assertVetVisible(viewerId, vetId);
  }

  private async loadReviews(
    viewerId: string,
    vetId: string,
    limit: number,
    cursor?: InstantCursor,
  ): Promise<Review[]> {
    const [, rows] = await Promise.all([
      this.assertVetVisible(viewerId, vetId),
      this.repository.listVisibleReviews(this.database, viewerId, vetId, limit, cursor),
    ]);
    return rows.map((row) => createReviewView(row, viewerId));
  }

  private async assertVetVisible(viewerId: string, vetId: string): Promise<void> {
    if (!(await this.repository.isVetVisible(this.database, viewerId, vetId))) {
      throw createNotFoundError('Vet', vetId);
    }
  }
}
