import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import { DAY_MS } from './clock.js';

dayjs.extend(utc);
dayjs.extend(timezone);

// The conversion is pure and slow, and slot generation repeats it for the same few opening times.
const epochMsByLocalTime = new LRUCache<string, number>({ max: 50_000 });

// Constructing a formatter takes 70 times as long as using it. The Swedish date format is YYYY-MM-DD.
const dateFormattersByTimeZone = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});

export function isIanaTimeZone(name: string): boolean {
  try {
    // Intl also accepts offsets such as +03:00, which have no DST rules.
    return /^[A-Z]/.test(dateFormattersByTimeZone.memo(name).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return dateFormattersByTimeZone.memo(timeZone).format(instant);
}

/** Returns the time of day (HH:mm) of `instant` in `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format('HH:mm');
}

/** Returns text such as "Wed 13 Jan, 10:30", for notifications and emails. */
export function formatLocalDateTime(instant: Date, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format('ddd D MMM, HH:mm');
}

/**
 * Returns the instant at which `timeZone` shows `date` (YYYY-MM-DD) and `time` (HH:mm).
 * A time that a DST change skips moves forward by the gap; a repeated time is its first occurrence.
 */
export function convertToInstant(date: string, time: string, timeZone: string): Date {
  const cacheKey = `${date} ${time} ${timeZone}`;
  let epochMs = epochMsByLocalTime.get(cacheKey);
  if (epochMs === undefined) {
    epochMs = dayjs.tz(`${date} ${time}`, timeZone).valueOf();
    epochMsByLocalTime.set(cacheKey, epochMs);
  }
  return new Date(epochMs);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
