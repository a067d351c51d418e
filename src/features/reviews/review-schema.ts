import { z } from 'zod';

import { limits } from '@/core/api';
import { createOptionalTextSchema } from '@/core/forms';

export const reviewSchema = z.object({
  stars: z.int().min(1, 'Choose from 1 to 5 stars.').max(5),
  comment: createOptionalTextSchema(limits.CreateReviewRequest.comment),
});

/** Returns 0, which selects no star, for an absent or invalid route parameter. */
export function parseStarsParameter(parameter: string | undefined): number {
  return reviewSchema.shape.stars.catch(0).parse(Number(parameter));
}
