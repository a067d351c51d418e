import { getPublicOwnerName } from '../accounts/public-name.js';
import type { ReviewRow } from './reviews.repository.js';
import type { Review } from './reviews.schemas.js';

export function createReviewView(review: ReviewRow, viewerId: string): Review {
  return {
    ...review,
    authorName: getPublicOwnerName(review.ownerName),
    isAuthorDeleted: review.ownerId === null,
    isOwn: review.ownerId === viewerId,
  };
}
