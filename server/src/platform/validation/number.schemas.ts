import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** For query parameters. Unlike z.coerce.number(), it refuses an empty value instead of reading it as 0. */
export function createQueryNumberSchema<Schema extends z.ZodType<number>>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}
