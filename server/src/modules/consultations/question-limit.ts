import { addMilliseconds, DAY_MS } from '../../platform/clock.js';
import { AppError } from '../../platform/errors.js';

export const MAX_QUESTION_COUNT_PER_DAY = 5;

/** `creationTimes` belong to the owner's latest questions, newest first. The 24 hours are a rolling window. */
export function assertBelowQuestionLimit(creationTimes: Date[], now: Date): void {
  const oldestCountedTime = creationTimes[MAX_QUESTION_COUNT_PER_DAY - 1];
  if (!oldestCountedTime) {
    return;
  }
  const nextAllowedAt = addMilliseconds(oldestCountedTime, DAY_MS);
  if (nextAllowedAt > now) {
    const message = `The account has created ${MAX_QUESTION_COUNT_PER_DAY} questions in the last 24 hours`;
    throw new AppError('question_limit_reached', message, { nextAllowedAt });
  }
}
