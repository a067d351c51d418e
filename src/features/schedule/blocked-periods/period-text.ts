import { joinDetails } from '@/core/format';
import type { LocalPeriod } from '@/core/queries/blocked-periods';
import { countDaysBetween, formatDate } from '@/core/time';
import { DAY_END, DAY_START, formatTimeRange } from '@/features/availability/time-range';

/** "Wed 13 Jan" or "13 Jan – 15 Jan" */
export function formatPeriodDates({ startDate, endDate }: LocalPeriod): string {
  if (startDate === endDate) return formatDate(startDate, 'weekdayMedium');
  return `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonth')}`;
}

/** "13:00 – 17:00", "All day" or "3 days" */
export function formatPeriodDuration(period: LocalPeriod): string {
  if (period.start !== DAY_START || period.end !== DAY_END) return formatTimeRange(period);
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return dayCount === 1 ? 'All day' : `${dayCount} days`;
}

export function formatPeriod(period: LocalPeriod): string {
  return joinDetails(formatPeriodDates(period), formatPeriodDuration(period));
}
