import { z } from 'zod';

const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;
const PHONE_PATTERN = /^\+?[\d\s()./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 5;

export const idSchema = z.guid('must be a UUID').toLowerCase();

/** Trimmed text that may be empty. It excludes the characters that PostgreSQL cannot store. */
export function createTrimmedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine(
      (text) => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text),
      'must not contain a NUL character or a lone surrogate',
    );
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTrimmedTextSchema(maxLength).min(1, 'must not be empty');
}

/** Required text in which each run of whitespace becomes one space. */
export function createNameSchema(maxLength: number): z.ZodString {
  return createRequiredTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Blank text becomes null. An absent field stays undefined, so a PATCH leaves it unchanged. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTrimmedTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

export const optionalPhoneSchema = createOptionalTextSchema(30).refine(
  (phone) =>
    !phone || (PHONE_PATTERN.test(phone) && phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT),
  `must be a phone number with at least ${MIN_PHONE_DIGIT_COUNT} digits`,
);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('must be an email address'));
