import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../platform/paging.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { postSchema, postTypeSchema } from '../posts/posts.schemas.js';
import { vetSummarySchema } from '../vets/vets.schemas.js';
import { reportReasonSchema } from './reports.schemas.js';

export const MAX_QUEUE_COUNT = 100;

const queueSizeSchema = z
  .object({
    count: z.int().describe(`Counting stops at ${MAX_QUEUE_COUNT}.`),
    oldestItemAt: instantOutputSchema.nullable(),
  })
  .meta({ id: 'QueueSize' });
export type QueueSize = z.input<typeof queueSizeSchema>;

export const moderationQueuesSchema = z
  .object({ pendingVets: queueSizeSchema, reportedPosts: queueSizeSchema })
  .meta({ id: 'ModerationQueues' });
export type ModerationQueues = z.input<typeof moderationQueuesSchema>;

const decisionSchema = z
  .object({
    id: z.int(),
    action: z
      .enum(['verify', 'reject', 'revoke', 'hide', 'dismiss', 'restore'])
      .meta({ id: 'DecisionAction' }),
    moderatorName: z.string(),
    vet: vetSummarySchema.nullable().describe('Null for a decision about a post, and for a deleted vet.'),
    rejectionReason: z.string().nullable(),
    postType: postTypeSchema.nullable().describe('Null for a decision about a vet.'),
    post: postSchema.nullable().describe('Also null for a deleted or unpublished post.'),
    hideReason: reportReasonSchema.nullable(),
    canRestore: z.boolean(),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'Decision' });
export type Decision = z.input<typeof decisionSchema>;

export const decisionPageSchema = createPageSchema(decisionSchema).meta({ id: 'DecisionPage' });

export const decisionQuerySchema = z.object({ cursor: createCursorSchema(z.tuple([z.int()])) });
export type DecisionQuery = z.output<typeof decisionQuerySchema>;
