import { createValidationError } from '../../platform/errors.js';

/** `today` is the calendar date in the owner's time zone. */
export function assertNotFutureDate(fieldName: string, date: string | null | undefined, today: string): void {
  if (date && date > today) {
    throw createValidationError({
      [fieldName]: `must not be after ${today}, today in the account's time zone`,
    });
  }
}
