import { z } from 'zod';
import { instantOutputSchema } from './validation/time.schemas.js';

const HTTP_STATUS_BY_ERROR_CODE = {
  // General
  validation_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Sign-in and access
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  account_required: 403,
  vet_not_verified: 403,
  account_exists: 409,
  vet_has_future_bookings: 409,
  code_limit_reached: 429,
  mail_unavailable: 503,

  // Images
  image_invalid: 400,
  image_not_attachable: 400,
  upload_limit_reached: 429,
  storage_unavailable: 503,

  // Pets
  pet_limit_reached: 409,
  photo_limit_reached: 409,
  record_limit_reached: 409,
  pet_has_upcoming_booking: 409,

  // Availability
  blocked_period_limit_reached: 409,
  affected_bookings_changed: 409,

  // Bookings
  slot_taken: 409,
  booking_limit_reached: 409,
  pet_already_booked: 409,
  booking_expired: 409,
  booking_not_started: 409,
  cancellation_cutoff_passed: 409,
  invalid_transition: 409,

  // Visit summaries
  record_access_ended: 409,

  // Reminders
  reminder_limit_reached: 409,

  // Consultations and articles
  question_closed: 409,
  answer_limit_reached: 409,
  article_hidden: 409,
  question_limit_reached: 429,

  // Reviews and moderation
  booking_not_completed: 409,
  review_exists: 409,
  submission_changed: 409,
  decision_conflict: 409,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    nextAllowedAt: instantOutputSchema.optional(),
    bookingIds: z.array(z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

type ErrorDetails = Omit<z.input<typeof errorResponseSchema>, 'code' | 'message'>;

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get httpStatus(): number {
    return HTTP_STATUS_BY_ERROR_CODE[this.code];
  }
}

/** Also the answer for a resource that exists but that the caller may not see. */
export function createNotFoundError(resourceName: string, id: string): AppError {
  return new AppError('not_found', `${resourceName} ${id} was not found`);
}

export function createValidationError(fieldErrors: Record<string, string>): AppError {
  const messages = Object.entries(fieldErrors).map(([field, message]) => `${field}: ${message}`);
  return new AppError('validation_failed', messages.join('; '), { fieldErrors });
}
