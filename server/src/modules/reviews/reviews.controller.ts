import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { ReviewListsService } from './review-lists.service.js';
import {
  type CreateReviewRequest,
  createReviewSchema,
  type Review,
  reviewPageSchema,
  reviewSchema,
  type ReviewSummary,
  reviewSummarySchema,
} from './reviews.schemas.js';
import { ReviewsService } from './reviews.service.js';

@Controller()
export class ReviewsController {
  constructor(
    private readonly reviews: ReviewsService,
    private readonly reviewLists: ReviewListsService,
  ) {}

  @Post('bookings/:id/review')
  @Access('owner')
  @CreatedResponse(reviewSchema)
  createReview(
    @CurrentAccount() owner: Account,
    @IdParam() bookingId: string,
    @Body({ schema: createReviewSchema }) request: CreateReviewRequest,
  ): Promise<Review> {
    return this.reviews.createReview(owner, bookingId, request);
  }

  @Get('vets/:id/reviews')
  @JsonResponse(reviewPageSchema)
  listReviews(
    @CurrentAccount() viewer: Account,
    @IdParam() vetId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Review>> {
    return this.reviewLists.listReviews(viewer.id, vetId, query.cursor);
  }

  @Get('vets/:id/review-summary')
  @JsonResponse(reviewSummarySchema)
  getReviewSummary(@CurrentAccount() viewer: Account, @IdParam() vetId: string): Promise<ReviewSummary> {
    return this.reviewLists.getReviewSummary(viewer.id, vetId);
  }
}
