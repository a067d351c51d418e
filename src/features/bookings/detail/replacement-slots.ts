import type { Booking } from '@/core/queries/bookings';
import type { Slot, VetSlots } from '@/core/queries/slots';
import { countDaysBetween, getCalendarDate } from '@/core/time';

const REPLACEMENT_COUNT = 4;

/** Returns the first free slot of each of the days nearest to the booking's, in chronological order. */
export function listReplacementSlots(
  { days, timeZone }: VetSlots,
  { startsAt }: Pick<Booking, 'startsAt'>,
): Slot[] {
  const bookingDate = getCalendarDate(startsAt, timeZone);
  const getDayDistance = (date: string): number => Math.abs(countDaysBetween(bookingDate, date));
  return [...days]
    .sort((first, second) => getDayDistance(first.date) - getDayDistance(second.date))
    .flatMap((day) => day.slots.find((slot) => slot.startsAt !== startsAt) ?? [])
    .slice(0, REPLACEMENT_COUNT)
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
}
