import dayjs from 'dayjs';

import { formatCount } from '@/core/format';

import { type CalendarDate, countDaysBetween } from './calendar-date';

/** "12 days", "5 months", "1 year 2 months"; "about 3 years" when the birth date is an estimate. */
export function formatPetAge(birthDate: CalendarDate, today: CalendarDate, isEstimated = false): string {
  const ageParts = listAgeParts(birthDate, today);
  return isEstimated ? `about ${ageParts[0]}` : ageParts.join(' ');
}

/** Only the largest unit: "5 months", "9 years". */
export function formatShortPetAge(birthDate: CalendarDate, today: CalendarDate): string {
  return listAgeParts(birthDate, today)[0];
}

function listAgeParts(birthDate: CalendarDate, today: CalendarDate): [string, ...string[]] {
  const totalMonthCount = dayjs(today).diff(birthDate, 'month');
  if (totalMonthCount < 1) return [formatCount(Math.max(0, countDaysBetween(birthDate, today)), 'day')];

  const yearCount = Math.floor(totalMonthCount / 12);
  const monthCount = totalMonthCount % 12;
  if (yearCount === 0) return [formatCount(monthCount, 'month')];
  if (monthCount === 0) return [formatCount(yearCount, 'year')];
  return [formatCount(yearCount, 'year'), formatCount(monthCount, 'month')];
}
