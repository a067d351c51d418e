import { deviceLocale } from '@/core/format';

import { addToDate, type CalendarDate, countDaysBetween } from './calendar-date';
import { formatInstant } from './date-time-format';

const DATE_STYLES = {
  /** 13 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 13 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 13 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Wednesday 13 January */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 13 Jan */
  weekdayMedium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday */
  weekday: { weekday: 'long' },
  /** Wed */
  weekdayShort: { weekday: 'short' },
  /** 13 */
  day: { day: 'numeric' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES | 'weekdayDay';

const DAY_NAMES_BY_OFFSET: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const REFERENCE_MONDAY = '2024-01-01';

/** For an instant, pass `getCalendarDate(instant, timeZone)`. */
export function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
  // "Wed 13". Intl's own pattern for these two fields gives "13 Wed" in en-US.
  if (style === 'weekdayDay') return `${formatDate(date, 'weekdayShort')} ${formatDate(date, 'day')}`;
  // A date-only string parses as midnight UTC, so any other zone could shift the day.
  return formatInstant(date, deviceLocale, { ...DATE_STYLES[style], timeZone: 'UTC' });
}

/** "Yesterday", "Today", "Tomorrow", or the date in `style`. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
  style: DateStyle = 'weekdayMedium',
): string {
  return DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date, style);
}

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort' = 'weekday'): string {
  return formatDate(addToDate(REFERENCE_MONDAY, weekday - 1, 'day'), style);
}
