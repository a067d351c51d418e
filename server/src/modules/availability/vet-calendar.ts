import { addDays, getLocalDate } from '../../platform/local-time.js';
import type { AvailabilityRule } from './availability.schemas.js';
import type { LocalPeriod } from './blocked-periods.schemas.js';
import { convertToTimeRange, type TimeRange } from './time-range.js';

const BOOKABLE_DAY_COUNT = 30;

/** Everything that decides which slots a vet offers. */
export interface VetCalendar {
  timeZone: string;
  /** Sorted by weekday and start. */
  rules: AvailabilityRule[];
  blockedPeriods: LocalPeriod[];
  bookedRanges: TimeRange[];
}

export interface OpeningRange extends TimeRange {
  slotMinutes: number;
}

/** Yields today and the 29 following dates in `timeZone`. */
export function* generateBookableDates(now: Date, timeZone: string): Generator<string> {
  const today = getLocalDate(now, timeZone);
  for (let dayOffset = 0; dayOffset < BOOKABLE_DAY_COUNT; dayOffset++) {
    yield addDays(today, dayOffset);
  }
}

export function isBookableDate(date: string, now: Date, timeZone: string): boolean {
  const today = getLocalDate(now, timeZone);
  return today <= date && date < addDays(today, BOOKABLE_DAY_COUNT);
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getOpeningRanges({ rules, timeZone }: VetCalendar, date: string): OpeningRange[] {
  const weekday = getWeekday(date);
  return rules
    .filter((rule) => rule.weekday === weekday)
    .map(({ start, end, slotMinutes }) => ({
      ...convertToTimeRange({ startDate: date, start, endDate: date, end }, timeZone),
      slotMinutes,
    }));
}

export function getBlockedRanges({ blockedPeriods, timeZone }: VetCalendar): TimeRange[] {
  return blockedPeriods.map((period) => convertToTimeRange(period, timeZone));
}
