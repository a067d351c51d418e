import { z } from 'zod';

import { limits } from '@/core/api';

/** At least five digits, with the separators that people type. */
const PHONE_PATTERN = /^\+?[\s()./-]*(\d[\s()./-]*){5,}$/;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Takes `maxLength` from `limits`, so that the form and the server agree. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Parses a blank field to null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => (text === '' ? null : text));
}

export const optionalPhoneSchema = createOptionalTextSchema(limits.CreateAccountRequest.phone).refine(
  (phone) => phone === null || PHONE_PATTERN.test(phone),
  'Enter a phone number with at least 5 digits and no letters.',
);
