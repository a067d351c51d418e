import { z } from 'zod';

import { limits } from '@/core/api';
import { collapseWhitespace } from '@/core/format';
import { createRequiredTextSchema } from '@/core/forms';
import { categorySchema } from '@/features/categories/category-field';
import { photoSchema } from '@/features/photos/photo';

export const questionFormSchema = z.object({
  title: createRequiredTextSchema(
    limits.CreateQuestionRequest.title,
    'Sum up your question in a few words.',
  ).overwrite(collapseWhitespace),
  body: createRequiredTextSchema(limits.CreateQuestionRequest.body, 'Describe what you have noticed.'),
  category: categorySchema,
  petId: z.string().nullable(),
  photos: z.array(photoSchema),
});
export type QuestionFormValues = z.output<typeof questionFormSchema>;
