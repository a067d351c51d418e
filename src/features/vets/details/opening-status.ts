import type { Vet } from '@/core/queries/vets';
import { formatTime } from '@/core/time';

/** "Open until 17:00", "Opens at 13:30", "Closed now" or "Closed today". Null when the vet has set no hours. */
export function formatOpeningStatus(
  { openingHours, openRangesToday, timeZone }: Vet,
  now: Date,
): string | null {
  if (openingHours.length === 0) return null;
  if (openRangesToday.length === 0) return 'Closed today';

  const nextRange = openRangesToday.find(({ closesAt }) => new Date(closesAt) > now);
  if (nextRange === undefined) return 'Closed now';
  if (new Date(nextRange.opensAt) > now) return `Opens at ${formatTime(nextRange.opensAt, timeZone)}`;
  return `Open until ${formatTime(nextRange.closesAt, timeZone)}`;
}
