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
