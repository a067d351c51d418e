import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { createOptionalTextSchema, idSchema } from '../../platform/validation/text.schemas.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';

export const reviewSchema = z
  .object({
    id: z.string(),
    stars: z.int(),
    comment: z.string().nullable(),
    authorName: z.string().describe('A first name, or "Former user".'),
    isAuthorDeleted: z.boolean(),
    isOwn: z.boolean(),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.input<typeof reviewSchema>;

export const reviewPageSchema = createPageSchema(reviewSchema).meta({ id: 'ReviewPage' });

const starCountSchema = z.object({ stars: z.int(), count: z.int() }).meta({ id: 'StarCount' });
export type StarCount = z.input<typeof starCountSchema>;

export const reviewSummarySchema = z
  .object({
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    distribution: z.array(starCountSchema).describe('One entry for each value, from 5 stars to 1.'),
    latestReviews: z.array(reviewSchema),
    unreviewedBookingId: z
      .string()
      .nullable()
      .describe("The caller's latest completed booking with this vet that has no review."),
  })
  .meta({ id: 'ReviewSummary' });
export type ReviewSummary = z.input<typeof reviewSummarySchema>;

export const createReviewSchema = z
  .object({ id: idSchema.optional(), stars: z.int().min(1).max(5), comment: createOptionalTextSchema(500) })
  .meta({ id: 'CreateReviewRequest' });
export type CreateReviewRequest = z.output<typeof createReviewSchema>;
