import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../platform/clock.js';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const CODE_LIMIT_WINDOW_MS = HOUR_MS;
const MAX_CODE_COUNT_PER_WINDOW = 5;
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function isCodeExpired(createdAt: Date, now: Date): boolean {
  return now >= addMilliseconds(createdAt, CODE_LIFETIME_MINUTES * MINUTE_MS);
}

/** `creationTimes` are those of the address's earlier codes, newest first. */
export function getNextCodeAllowedAt(creationTimes: Date[]): Date {
  const newestMs = creationTimes[0]?.getTime() ?? 0;
  const oldestInLimitMs = creationTimes[MAX_CODE_COUNT_PER_WINDOW - 1]?.getTime() ?? 0;
  return new Date(Math.max(newestMs + RESEND_DELAY_MS, oldestInLimitMs + CODE_LIMIT_WINDOW_MS));
}
