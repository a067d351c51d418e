import { joinDetails } from '@/core/format';
import type { Vet } from '@/core/queries/vets';
import { formatRelativeDateTime, formatTimeZoneLabel } from '@/core/time';

/** "Tomorrow, 09:00", with the clinic's zone when the phone's differs. */
export function formatNextSlot(
  { nextSlots, timeZone }: Pick<Vet, 'nextSlots' | 'timeZone'>,
  now: Date,
): string {
  if (nextSlots.length === 0) return 'None in 30 days';

  // The offline cache can hold slots that have passed since it was written.
  const startsAt = nextSlots.find((slot) => new Date(slot.startsAt) > now)?.startsAt;
  if (startsAt === undefined) return 'Shown when online';

  return joinDetails(
    formatRelativeDateTime(startsAt, now, timeZone),
    formatTimeZoneLabel(startsAt, timeZone),
  );
}
