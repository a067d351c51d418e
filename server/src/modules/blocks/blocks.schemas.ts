import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { postTargetSchema } from '../posts/posts.schemas.js';

export const blockSchema = z
  .object({
    id: z.string().describe("The block's own id. The blocked account's id is never returned."),
    name: z.string().describe("The name on the blocked account's posts."),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'Block' });
export type Block = z.input<typeof blockSchema>;

export const blockPageSchema = createPageSchema(blockSchema).meta({ id: 'BlockPage' });

export const createBlockSchema = postTargetSchema.meta({
  id: 'CreateBlockRequest',
  description: "Blocks the post's author. A repeated request returns the stored block.",
});
