import type { Vet } from '@/core/queries/vets';
import { formatTimeOfDay, getCalendarDate, getTimeOfDay, getWeekday } from '@/core/time';

/** "Open until 17:00", "Opens at 13:30" or "Closed now". Null when the vet has set no hours. */
export function formatOpeningStatus(
  { openingHours, timeZone }: Pick<Vet, 'openingHours' | 'timeZone'>,
  now: Date,
): string | null {
  if (openingHours.length === 0) return null;
  const weekday = getWeekday(getCalendarDate(now, timeZone));
  const timeOfDay = getTimeOfDay(now, timeZone);
  const nextRule = openingHours.find((rule) => rule.weekday === weekday && rule.end > timeOfDay);

  if (nextRule === undefined) return 'Closed now';
  if (nextRule.start > timeOfDay) return `Opens at ${formatTimeOfDay(nextRule.start)}`;
  return `Open until ${formatTimeOfDay(nextRule.end)}`;
}
