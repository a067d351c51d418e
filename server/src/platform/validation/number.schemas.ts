import { z } from 'zod';

// About 0.1 mm. PostgreSQL's distance functions raise an underflow error for far smaller values.
const MIN_NONZERO_DEGREES = 1e-9;

const degreesSchema = z
  .number()
  .overwrite((degrees) => (Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees));

export const latitudeSchema = degreesSchema.min(-90).max(90);
export const longitudeSchema = degreesSchema.min(-180).max(180);

/** For query parameters. Unlike z.coerce.number(), it refuses an empty value instead of reading it as 0. */
export function createQueryNumberSchema<Schema extends z.ZodType<number>>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}
