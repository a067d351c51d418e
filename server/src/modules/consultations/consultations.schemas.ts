import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../platform/paging.js';
import {
  createNameSchema,
  createRequiredTextSchema,
  idSchema,
} from '../../platform/validation/text.schemas.js';
import { instantOutputSchema } from '../../platform/validation/time.schemas.js';
import { categorySchema, searchTextSchema } from '../articles/articles.schemas.js';
import { imagePathSchema } from '../images/images.schemas.js';
import { speciesSchema } from '../pets/pets.schemas.js';
import { vetSummarySchema } from '../vets/vets.schemas.js';

const petSnapshotSchema = z
  .object({ species: speciesSchema, ageInDays: z.number().nullable(), weightKg: z.number().nullable() })
  .meta({ id: 'PetSnapshot', description: 'The pet on the day of the question.' });
export type PetSnapshot = z.input<typeof petSnapshotSchema>;

export const answerSchema = z
  .object({
    id: z.string(),
    questionId: z.string(),
    vet: vetSummarySchema.nullable().describe("Null after the deletion of the vet's account."),
    body: z.string(),
    hidden: z.boolean(),
    createdAt: instantOutputSchema,
  })
  .meta({ id: 'Answer' });
export type Answer = z.input<typeof answerSchema>;

const questionBaseSchema = z.object({
  id: z.string(),
  title: z.string(),
  category: categorySchema,
  petSnapshot: petSnapshotSchema.nullable(),
  photoPaths: z.array(z.string()),
  status: z.enum(['open', 'answered', 'closed']).meta({ id: 'QuestionStatus' }),
  hidden: z.boolean(),
  createdAt: instantOutputSchema,
});

export const questionSchema = questionBaseSchema
  .extend({
    body: z.string(),
    askerName: z.string().describe('The first name, or "Former user".'),
    isAskerDeleted: z.boolean(),
    isOwn: z.boolean().describe('Whether the caller asked the question.'),
    petId: z.string().nullable().describe('Null for everyone but the asker.'),
    helpfulAnswerId: z.string().nullable(),
    answers: z.array(answerSchema).describe('Oldest first.'),
    permissions: z.object({ canAnswer: z.boolean(), canClose: z.boolean(), canMarkHelpful: z.boolean() }),
  })
  .meta({ id: 'Question' });
export type Question = z.input<typeof questionSchema>;

const questionSummarySchema = questionBaseSchema
  .extend({
    excerpt: z.string(),
    answerCount: z.number(),
    topAnswer: z
      .object({ vet: vetSummarySchema.nullable(), excerpt: z.string(), isHelpful: z.boolean() })
      .nullable()
      .describe('The helpful answer, else the first one.'),
  })
  .meta({ id: 'QuestionSummary' });
export type QuestionSummary = z.input<typeof questionSummarySchema>;

export const questionPageSchema = createPageSchema(questionSummarySchema).meta({ id: 'QuestionPage' });

export const questionQuerySchema = pageQuerySchema.extend({ category: categorySchema.optional() });
export type QuestionQuery = z.output<typeof questionQuerySchema>;

export const questionSearchQuerySchema = questionQuerySchema.extend({ search: searchTextSchema.optional() });
export type QuestionSearchQuery = z.output<typeof questionSearchQuerySchema>;

export const createQuestionSchema = z
  .object({
    id: idSchema.optional(),
    title: createNameSchema(120),
    body: createRequiredTextSchema(2000),
    category: categorySchema,
    petId: idSchema.nullish(),
    photoPaths: z.array(imagePathSchema).max(3).optional(),
  })
  .meta({ id: 'CreateQuestionRequest' });
export type CreateQuestionRequest = z.output<typeof createQuestionSchema>;

export const createAnswerSchema = z
  .object({ id: idSchema.optional(), body: createRequiredTextSchema(3000) })
  .meta({ id: 'CreateAnswerRequest' });
export type CreateAnswerRequest = z.output<typeof createAnswerSchema>;

export const setHelpfulAnswerSchema = z
  .object({ answerId: idSchema.nullable().describe('Null removes the mark.') })
  .meta({ id: 'SetHelpfulAnswerRequest' });
export type SetHelpfulAnswerRequest = z.output<typeof setHelpfulAnswerSchema>;
