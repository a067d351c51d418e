import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import { DAY_MS, HOUR_MS } from './clock.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const MAX_UTC_OFFSET_MS = 15 * HOUR_MS;

/** A zone's UTC offsets shortly before and shortly after a day. */
interface DayOffsets {
  beforeMs: number;
  afterMs: number;
}

// A zone lookup is pure and slow, and most slots and reminders fall on the same few days.
const offsetsByLocalDay = new LRUCache<string, DayOffsets>({ max: 50_000 });

// Constructing a formatter takes 70 times as long as using it. The Swedish date format is YYYY-MM-DD.
const dateFormattersByTimeZone = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
});
const dateTimeFormattersByTimeZone = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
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

/**
 * Returns the instant at which `timeZone` shows `date` (YYYY-MM-DD) and `time` (HH:mm).
 * A time that a DST change skips moves forward by the gap; a repeated time is its first occurrence.
 */
export function convertToInstant(date: string, time: string, timeZone: string): Date {
  const { beforeMs, afterMs } = getDayOffsets(date, timeZone);
  if (beforeMs !== afterMs) {
    return new Date(dayjs.tz(`${date} ${time}`, timeZone).valueOf());
  }
  return new Date(Date.parse(`${date}T${time}Z`) - beforeMs);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** A day that the resulting month does not have becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  const start = new Date(date);
  const monthIndex = start.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(start.getUTCFullYear(), monthIndex, start.getUTCDate());
  const lastDayMs = Date.UTC(start.getUTCFullYear(), monthIndex + 1, 0);
  return new Date(Math.min(sameDayMs, lastDayMs)).toISOString().slice(0, 10);
}

function getDayOffsets(date: string, timeZone: string): DayOffsets {
  const cacheKey = `${date} ${timeZone}`;
  let offsets = offsetsByLocalDay.get(cacheKey);
  if (offsets === undefined) {
    offsets = {
      beforeMs: getUtcOffsetMs(Date.parse(date) - MAX_UTC_OFFSET_MS, timeZone),
      afterMs: getUtcOffsetMs(Date.parse(date) + DAY_MS + MAX_UTC_OFFSET_MS, timeZone),
    };
    offsetsByLocalDay.set(cacheKey, offsets);
  }
  return offsets;
}

function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  return Date.parse(`${dateTimeFormattersByTimeZone.memo(timeZone).format(epochMs)}Z`) - epochMs;
}
