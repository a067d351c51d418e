import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { postSchema, postTargetSchema } from '../posts/posts.schemas.js';

export const reportReasonSchema = z
  .enum(['spam', 'abuse', 'unsafe_advice', 'false_information', 'personal_details', 'other'])
  .meta({ id: 'ReportReason' });
export type ReportReason = z.output<typeof reportReasonSchema>;

export const createReportSchema = postTargetSchema.extend({ reason: reportReasonSchema }).meta({
  id: 'CreateReportRequest',
  description: "An account's second report of a target returns its first report.",
});
export type CreateReportRequest = z.output<typeof createReportSchema>;

export const reportSchema = z
  .object({ id: z.string(), reason: reportReasonSchema, resolved: z.boolean() })
  .meta({ id: 'Report' });
export type Report = z.input<typeof reportSchema>;

const reportedPostSchema = z
  .object({
    post: postSchema,
    reportCount: z.int(),
    reasonCounts: z
      .array(z.object({ reason: reportReasonSchema, count: z.int() }))
      .describe('Most frequent first.'),
    firstReportedAt: instantOutputSchema,
  })
  .meta({ id: 'ReportedPost' });
export type ReportedPost = z.input<typeof reportedPostSchema>;

export const reportedPostPageSchema = createPageSchema(reportedPostSchema).meta({ id: 'ReportedPostPage' });

export const hidePostSchema = z.object({ reason: reportReasonSchema }).meta({ id: 'HidePostRequest' });
export type HidePostRequest = z.output<typeof hidePostSchema>;
