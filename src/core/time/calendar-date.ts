import dayjs from 'dayjs';

import { format24HourTime, formatInstant, type Instant } from './date-time-format';
import { getDeviceTimeZone } from './time-zone';

/** A `YYYY-MM-DD` string. Calendar dates compare correctly with `<` and `>`. */
export type CalendarDate = string;

export function getCalendarDate(instant: Instant, timeZone = getDeviceTimeZone()): CalendarDate {
  const text = formatInstant(instant, 'en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  const [month, day, year] = text.split('/');
  return `${year}-${month}-${day}`;
}

/** The `HH:mm` time that `timeZone` shows at `instant`. */
export function getTimeOfDay(instant: Instant, timeZone = getDeviceTimeZone()): string {
  return format24HourTime(instant, 'en-GB', timeZone);
}

/**
 * The instant at which the phone's zone shows `date` and `timeOfDay` (`HH:mm`). It avoids the local time of
 * `Date`, because Hermes keeps the previous zone's offset after the user travels.
 */
export function convertToInstant(date: CalendarDate, timeOfDay: string): Date {
  const localMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  // Near a DST transition, the offset at `localMs` can differ from the offset at the result.
  const estimatedMs = localMs - getUtcOffsetMs(new Date(localMs));
  return new Date(localMs - getUtcOffsetMs(new Date(estimatedMs)));
}

export function getToday(timeZone?: string): CalendarDate {
  return getCalendarDate(new Date(), timeZone);
}

/** `amount` may be negative. A day that the target month lacks becomes that month's last day. */
export function addToDate(
  date: CalendarDate,
  amount: number,
  unit: 'day' | 'week' | 'month' | 'year',
): CalendarDate {
  return dayjs(date).add(amount, unit).format('YYYY-MM-DD');
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}

/** Monday is 1 and Sunday is 7, as in availability rules. */
export function getWeekday(date: CalendarDate): number {
  return dayjs(date).day() || 7;
}

function getUtcOffsetMs(instant: Date): number {
  return Date.parse(`${getCalendarDate(instant)}T${getTimeOfDay(instant)}:00Z`) - instant.getTime();
}
