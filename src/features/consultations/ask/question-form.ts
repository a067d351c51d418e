import { z } from 'zod';

import { limits } from '@/core/api';
import { createRequiredTextSchema } from '@/core/forms';
import { categorySchema } from '@/features/categories/category-field';
import { photoSchema } from '@/features/photos/photo';

export const questionFormSchema = z.object({
  title: createRequiredTextSchema(
    limits.CreateQuestionRequest.title,
    'Sum up your question in a few words.',
  ).overwrite((title) => title.replace(/\s+/g, ' ')),
  body: createRequiredTextSchema(limits.CreateQuestionRequest.body, 'Describe what you have noticed.'),
  category: categorySchema,
  petId: z.string().nullable(),
  photos: z.array(photoSchema),
});
export type QuestionFormValues = z.output<typeof questionFormSchema>;
