import { HOUR_MS, MINUTE_MS } from '../../platform/clock.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { Slot, SlotDay } from './availability.schemas.js';
import { excludeOverlaps, type TimeRange } from './time-range.js';
import {
  generateBookableDates,
  getBlockedRanges,
  getOpeningRanges,
  isBookableDate,
  type OpeningRange,
  type VetCalendar,
} from './vet-calendar.js';

const MIN_LEAD_TIME_MS = HOUR_MS;

export function generateSlotDays(calendar: VetCalendar, now: Date): SlotDay[] {
  return Array.from(generateBookableDates(now, calendar.timeZone), (date) =>
    generateSlotDay(calendar, date, now),
  );
}

export function generateNextSlots(calendar: VetCalendar, now: Date, slotCount: number): Slot[] {
  const slots: Slot[] = [];
  for (const date of generateBookableDates(now, calendar.timeZone)) {
    slots.push(...generateSlotDay(calendar, date, now).slots);
    if (slots.length >= slotCount) {
      break;
    }
  }
  return slots.slice(0, slotCount);
}

export function findSlot(calendar: VetCalendar, now: Date, startsAt: Date): Slot | undefined {
  const date = getLocalDate(startsAt, calendar.timeZone);
  if (!isBookableDate(date, now, calendar.timeZone)) {
    return undefined;
  }
  return generateSlotDay(calendar, date, now).slots.find(
    (slot) => slot.startsAt.getTime() === startsAt.getTime(),
  );
}

/** Returns the slots of `date` that no blocked period overlaps, including past and booked ones. */
export function generateOpenSlotRanges(calendar: VetCalendar, date: string): TimeRange[] {
  return excludeOverlaps(splitOpeningRanges(getOpeningRanges(calendar, date)), getBlockedRanges(calendar));
}

function generateSlotDay(calendar: VetCalendar, date: string, now: Date): SlotDay {
  const earliestStartMs = now.getTime() + MIN_LEAD_TIME_MS;
  const upcomingRanges = generateOpenSlotRanges(calendar, date).filter(
    (range) => range.startMs >= earliestStartMs,
  );
  const slots = excludeOverlaps(upcomingRanges, calendar.bookedRanges).map((range) => ({
    startsAt: new Date(range.startMs),
    endsAt: new Date(range.endMs),
  }));
  return { date, isClosed: upcomingRanges.length === 0, slots };
}

function splitOpeningRanges(openingRanges: OpeningRange[]): TimeRange[] {
  const slotRanges: TimeRange[] = [];
  let startMs = 0;
  for (const openingRange of openingRanges) {
    const slotMs = openingRange.slotMinutes * MINUTE_MS;
    // An end that a DST change skips moves forward, possibly past the start of the next range.
    startMs = Math.max(startMs, openingRange.startMs);
    while (startMs + slotMs <= openingRange.endMs) {
      slotRanges.push({ startMs, endMs: startMs + slotMs });
      startMs += slotMs;
    }
  }
  return slotRanges;
}
