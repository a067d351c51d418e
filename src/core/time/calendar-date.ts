import dayjs from 'dayjs';

import { getDateTimeFormat } from './date-time-format';
import { getDeviceTimeZone } from './time-zone';

/** A `YYYY-MM-DD` string. Calendar dates compare correctly with `<` and `>`. */
export type CalendarDate = string;

/** A point in time: a Date or an ISO 8601 string from the API. */
export type Instant = Date | string;

export function getCalendarDate(instant: Instant, timeZone = getDeviceTimeZone()): CalendarDate {
  const format = getDateTimeFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit', timeZone });
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** The `HH:mm` time that `timeZone` shows at `instant`. */
export function getTimeOfDay(instant: Instant, timeZone = getDeviceTimeZone()): string {
  const format = getDateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  return format.format(new Date(instant));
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
