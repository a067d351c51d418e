import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

import { deviceLocale, formatCount } from '@/core/format';

import { countDaysBetween, getCalendarDate } from './calendar-date';
import { format24HourTime, formatInstant, type Instant } from './date-time-format';
import { formatDate, formatRelativeDate } from './format-date';
import { getDeviceTimeZone } from './time-zone';

const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

const NO_BREAK_SPACE = '\u00A0';
const TWELVE_HOUR_STYLE = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;
const LOCALE_TIME_STYLE = { timeStyle: 'short' } as const;

/** "14:30" or "2:30 PM". The phone's clock setting, where it has one, overrides the default of its locale. */
export function formatTime(instant: Instant, timeZone = getDeviceTimeZone()): string {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock) return format24HourTime(instant, deviceLocale, timeZone);
  const style = uses24hourClock === null ? LOCALE_TIME_STYLE : TWELVE_HOUR_STYLE;
  return formatInstant(instant, deviceLocale, { ...style, timeZone }).replace(/\s/g, NO_BREAK_SPACE);
}

/** Formats an `HH:mm` time of day, such as an opening hour or a dose time. */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(`2000-01-01T${timeOfDay}:00Z`, 'UTC');
}

/** "Wed 13 Jan, 10:30" */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDate(getCalendarDate(instant, timeZone), 'weekdayMedium')}, ${formatTime(instant, timeZone)}`;
}

/** "Tomorrow, 10:30", "Wed 13 Jan, 10:30", or "2 May 2028, 09:00" when the year is not obvious. */
export function formatRelativeDateTime(instant: Instant, now: Date, timeZone?: string): string {
  const date = getCalendarDate(instant, timeZone);
  const today = getCalendarDate(now, timeZone);
  const needsYear = Math.abs(countDaysBetween(today, date)) > MAX_DAY_COUNT_WITHOUT_YEAR;
  const dateText = formatRelativeDate(date, today, needsYear ? 'medium' : 'weekdayMedium');
  return `${dateText}, ${formatTime(instant, timeZone)}`;
}

/** "just now", "5 min ago", "2 h ago", "3 days ago", then the date. Hermes has no Intl.RelativeTimeFormat. */
export function formatTimeAgo(instant: Instant, now: Date): string {
  const minuteCount = dayjs(now).diff(instant, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  const date = getCalendarDate(instant);
  const dayCount = countDaysBetween(date, getCalendarDate(now));
  if (hourCount < 24 || dayCount < 1) return `${hourCount} h ago`;
  if (dayCount < 30) return `${formatCount(dayCount, 'day')} ago`;
  return formatDate(date);
}

/** "New York time", or null when the phone's zone has the same offset as `timeZone` at `instant`. */
export function formatTimeZoneLabel(instant: Instant, timeZone: string): string | null {
  if (formatDateTime(instant, timeZone) === formatDateTime(instant)) return null;
  return formatTimeZoneName(timeZone);
}

/** "New York time" for America/New_York. */
export function formatTimeZoneName(timeZone: string): string {
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${cityName} time`;
}
