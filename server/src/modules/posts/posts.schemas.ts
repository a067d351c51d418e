import { z } from 'zod';
import { idSchema } from '../../platform/validation/text.schemas.js';
import type { Account } from '../accounts/accounts.schemas.js';

/** A post is any content that an account can report. */
export const postTypeSchema = z.enum(['review', 'question', 'answer', 'article']).meta({ id: 'PostType' });
export type PostType = z.output<typeof postTypeSchema>;

export const postTargetSchema = z.object({ targetType: postTypeSchema, targetId: idSchema });
export type PostTarget = z.output<typeof postTargetSchema>;

export const postSchema = z
  .object({
    type: postTypeSchema,
    id: z.string(),
    authorName: z.string(),
    parentName: z
      .string()
      .nullable()
      .describe("The name of a review's vet, or the title of an answer's question."),
    title: z.string().nullable(),
    body: z.string().nullable(),
    stars: z.int().nullable(),
    photoPaths: z.array(z.string()),
    isHidden: z.boolean(),
  })
  .meta({ id: 'Post' });
export type Post = z.input<typeof postSchema>;

export type PostAuthor = Pick<Account, 'id' | 'name' | 'role'>;

export interface PostRow extends Omit<Post, 'authorName'> {
  /** Null after the account's deletion. */
  author: PostAuthor | null;
  /** The author and, for a review, the reviewed vet. */
  involvedAccountIds: string[];
  /** The booking, question or article that a notification about the post opens. */
  subjectId: string;
}
