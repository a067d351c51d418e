import { z } from 'zod';
import { isLocale } from '../date-time-format.js';
import { isIanaTimeZone } from '../local-time.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const YEAR_RANGE_MESSAGE = `must be in the years ${MIN_YEAR} to ${MAX_YEAR}`;

export const calendarDateSchema = z.iso
  .date('must be a date as YYYY-MM-DD')
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:mm');

/** For requests: an ISO 8601 string becomes a Date. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 instant' })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .transform((text) => new Date(text));

/** For responses: a Date becomes an ISO 8601 string in UTC. Take the domain type with z.input. */
export const instantOutputSchema = z
  .date()
  .transform((instant) => instant.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isIanaTimeZone, 'must be an IANA time zone name such as Europe/London');

export const localeSchema = z
  .string()
  .max(64)
  .refine(isLocale, 'must be a BCP 47 language tag such as en-GB');

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}
