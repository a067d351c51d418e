import { z } from 'zod';

import { formatWeight, parseWeight } from '@/core/format';

const MAX_WEIGHT_KG = 2000;

const weightKgSchema = z
  .number('Enter a weight above 0 kg, such as 4.5.')
  .max(MAX_WEIGHT_KG, `Enter a weight of at most ${formatWeight(MAX_WEIGHT_KG)}.`);

export const weightSchema = z.string().transform(parseWeight).pipe(weightKgSchema);

/** Parses a blank field to undefined. */
export const optionalWeightSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? undefined : parseWeight(text)))
  .pipe(weightKgSchema.optional());
