import type { Slot, SlotDay } from '@/core/queries/slots';
import { formatDate, getTimeOfDay } from '@/core/time';
import type { DayStripItem } from '@/ui';

const DAY_PERIODS = [
  { label: 'Morning', start: '00:00', end: '12:00' },
  { label: 'Afternoon', start: '12:00', end: '17:00' },
  { label: 'Evening', start: '17:00', end: '24:00' },
];

/** Periods without a slot are omitted. */
export function groupSlotsByPeriod(slots: Slot[], timeZone: string): { label: string; slots: Slot[] }[] {
  const groups = DAY_PERIODS.map(({ label, start, end }) => ({
    label,
    slots: slots.filter((slot) => {
      const time = getTimeOfDay(slot.startsAt, timeZone);
      return time >= start && time < end;
    }),
  }));
  return groups.filter((group) => group.slots.length > 0);
}

/** Returns the day of the first slot at or after `preferredStartsAt`, or else the first day with a slot. */
export function findInitialDay(days: SlotDay[], preferredStartsAt = ''): SlotDay | undefined {
  const freeDays = days.filter(hasFreeSlot);
  return freeDays.find((day) => day.slots.some((slot) => slot.startsAt >= preferredStartsAt)) ?? freeDays[0];
}

export function hasFreeSlot(day: SlotDay): boolean {
  return day.slots.length > 0;
}

/** `days` starts with today. */
export function convertToDayStripItems(days: SlotDay[]): DayStripItem[] {
  return days.map((day, dayIndex) => ({
    date: day.date,
    weekdayLabel: dayIndex === 0 ? 'Today' : formatDate(day.date, 'weekdayShort'),
    dayLabel: formatDate(day.date, 'day'),
    caption: formatDayAvailability(day, dayIndex === 0),
    isMuted: !hasFreeSlot(day),
  }));
}

function formatDayAvailability(day: SlotDay, isToday: boolean): string {
  if (hasFreeSlot(day)) return `${day.slots.length} free`;
  if (!day.isClosed) return 'Full';
  // Today is also closed from an hour before its last slot, while the vet is still working.
  return isToday ? 'None' : 'Off';
}
