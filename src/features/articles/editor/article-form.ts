import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createRequiredTextSchema, createTextSchema } from '@/core/forms';
import type { Article } from '@/core/queries/articles';
import { categorySchema } from '@/features/categories/category-field';
import { convertToPhoto, photoSchema } from '@/features/photos/photo';

export const articleFormSchema = z.object({
  title: createRequiredTextSchema(limits.CreateArticleRequest.title, 'Give your article a title.'),
  category: categorySchema,
  cover: photoSchema.nullable(),
  body: createTextSchema(limits.CreateArticleRequest.body),
});
export type ArticleFormValues = z.output<typeof articleFormSchema>;

export type EditableStatus = Exclude<Article['status'], 'hidden'>;

export function getDefaultValues(article: Article | undefined): DefaultValues<ArticleFormValues> {
  return {
    title: article?.title ?? '',
    category: article?.category,
    cover: convertToPhoto(article?.coverPath),
    body: article?.body ?? '',
  };
}
