import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../platform/paging.js';
import {
  createNameSchema,
  createTrimmedTextSchema,
  idSchema,
} from '../../platform/validation/text.schemas.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { imagePathSchema } from '../images/images.schemas.js';
import { vetSummarySchema } from '../vets/vets.schemas.js';

export const categorySchema = z
  .enum(['nutrition', 'vaccination', 'behaviour', 'grooming', 'diseases', 'first_aid'])
  .meta({ id: 'Category' });
export type Category = z.output<typeof categorySchema>;

export const searchTextSchema = createTrimmedTextSchema(100).describe(
  'Every word must occur, the last one as a prefix. Case and accents are ignored.',
);

export const articleSchema = z
  .object({
    id: z.string(),
    vet: vetSummarySchema,
    category: categorySchema,
    title: z.string(),
    coverPath: z.string().nullable(),
    body: z.string().describe('Plain text. A line that starts with "# " or "## " is a heading.'),
    status: z.enum(['draft', 'published', 'hidden']).meta({ id: 'ArticleStatus' }),
    publishedAt: instantOutputSchema.nullable().describe('The time of the first publication.'),
    updatedAt: instantOutputSchema,
  })
  .meta({ id: 'Article' });
export type Article = z.input<typeof articleSchema>;

export const articlePageSchema = createPageSchema(articleSchema).meta({ id: 'ArticlePage' });

export const articleQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  search: searchTextSchema.optional(),
});
export type ArticleQuery = z.output<typeof articleQuerySchema>;

const articleFieldsSchema = z.object({
  title: createNameSchema(120),
  category: categorySchema,
  coverPath: imagePathSchema.nullish(),
  body: createTrimmedTextSchema(20_000).describe('Only a draft may have an empty body.'),
  status: z.enum(['draft', 'published']).optional().describe('A new article is a draft by default.'),
});

export const createArticleSchema = articleFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateArticleRequest' });
export type CreateArticleRequest = z.output<typeof createArticleSchema>;

export const updateArticleSchema = articleFieldsSchema.partial().meta({ id: 'UpdateArticleRequest' });
export type UpdateArticleRequest = z.output<typeof updateArticleSchema>;
