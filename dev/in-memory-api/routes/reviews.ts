import { randomUUID } from 'expo-crypto';

import type { Block } from '@/core/queries/blocks';
import type { Booking } from '@/core/queries/bookings';
import type { Review, ReviewSummary } from '@/core/queries/reviews';

import { getRecordById, RouteError } from '../route-error';
import type { Router } from '../route-types';

interface ReviewState {
  /** Every vet has these reviews. */
  items: Review[];
  rating: Pick<ReviewSummary, 'ratingAvg' | 'ratingCount' | 'distribution'>;
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    stars: 5,
    comment: 'Calm and thorough.',
    authorName: 'Daniel',
    isAuthorDeleted: false,
    isOwn: false,
    createdAt: '2027-01-09T09:00:00.000Z',
    ...overrides,
  };
}

export function registerReviewRoutes(router: Router, bookings: Booking[], blocks: Block[]): ReviewState {
  const state: ReviewState = { items: [], rating: { ratingAvg: null, ratingCount: 0, distribution: [] } };

  function listVisibleReviews(): Review[] {
    return state.items.filter((review) => !blocks.some((block) => block.id === review.id));
  }

  router.get('/vets/{id}/reviews', () => ({ items: listVisibleReviews(), nextCursor: null }));
  router.get('/vets/{id}/review-summary', ({ params }) => ({
    ...state.rating,
    latestReviews: listVisibleReviews(),
    unreviewedBookingId:
      bookings.find(({ vetId, permissions }) => vetId === params.id && permissions.canReview)?.id ?? null,
  }));

  router.post('/bookings/{id}/review', ({ params, body }) => {
    const booking = getRecordById(bookings, params.id);
    const storedReview = state.items.find(({ id }) => id === body.id);
    if (storedReview) return storedReview;
    if (!booking.permissions.canReview) throw new RouteError(409, 'review_exists');
    booking.reviewStars = body.stars;
    booking.permissions.canReview = false;
    const review = buildReview({ ...body, isOwn: true });
    state.items.unshift(review);
    return review;
  });

  return state;
}
