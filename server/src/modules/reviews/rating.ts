import type { VetRating } from '../vets/vets.schemas.js';
import type { StarCount } from './reviews.schemas.js';

/** Rounds the average half up to one decimal. */
export function calculateRating(distribution: StarCount[]): VetRating {
  const ratingCount = distribution.reduce((sum, { count }) => sum + count, 0);
  const starTotal = distribution.reduce((sum, { stars, count }) => sum + stars * count, 0);
  // Scale before dividing: 43.5 is exact in binary floating point, and 4.35 is not.
  const ratingAvg = ratingCount === 0 ? null : Math.round((starTotal * 10) / ratingCount) / 10;
  return { ratingAvg, ratingCount };
}
