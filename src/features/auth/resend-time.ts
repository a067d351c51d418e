import { ApiError } from '@/core/api';

const RESEND_DELAY_MS = 30_000;

/** Returns when the next code may be requested, given the error of the latest request or null for a success. */
export function getResendTime(error: Error | null): Date {
  const nextAllowedAt = error instanceof ApiError ? error.body.nextAllowedAt : undefined;
  return new Date(nextAllowedAt ?? Date.now() + RESEND_DELAY_MS);
}
