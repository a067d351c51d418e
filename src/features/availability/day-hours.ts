import { limits } from '@/core/api';
import type { AvailabilityRule } from '@/core/queries/availability';

import { formatTimeRange, getDurationMinutes, REVERSED_RANGE_MESSAGE, type TimeRange } from './time-range';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MAX_RANGE_COUNT = limits.ReplaceAvailabilityRequest.rules / WEEKDAYS.length;

/** The rules of one weekday, as the editor shows them. */
export interface DayHours {
  ranges: TimeRange[];
  slotMinutes: AvailabilityRule['slotMinutes'];
}

export const DEFAULT_DAY_HOURS: DayHours = { ranges: [{ start: '09:00', end: '17:00' }], slotMinutes: 30 };

/** Returns null when the vet is closed on `weekday`. */
export function findDayHours(rules: AvailabilityRule[], weekday: number): DayHours | null {
  const dayRules = rules.filter((rule) => rule.weekday === weekday);
  const slotMinutes = dayRules[0]?.slotMinutes;
  if (slotMinutes === undefined) return null;
  return { ranges: dayRules.map(({ start, end }) => ({ start, end })), slotMinutes };
}

/** A closed weekday starts with the hours of the first open one. */
export function getInitialDayHours(rules: AvailabilityRule[], weekday: number): DayHours {
  const candidates = [weekday, ...WEEKDAYS].map((candidate) => findDayHours(rules, candidate));
  return candidates.find((hours) => hours !== null) ?? DEFAULT_DAY_HOURS;
}

export function replaceDayHours(
  rules: AvailabilityRule[],
  weekdays: number[],
  { ranges, slotMinutes }: DayHours,
): AvailabilityRule[] {
  return [
    ...rules.filter((rule) => !weekdays.includes(rule.weekday)),
    ...weekdays.flatMap((weekday) => ranges.map((range) => ({ weekday, ...range, slotMinutes }))),
  ];
}

export function countSlots({ ranges, slotMinutes }: DayHours): number {
  return ranges.reduce(
    (slotCount, range) => slotCount + Math.floor(getDurationMinutes(range) / slotMinutes),
    0,
  );
}

/** Returns the error text of each range, or undefined for a valid one. */
export function listRangeErrors({ ranges, slotMinutes }: DayHours): (string | undefined)[] {
  return ranges.map((range, rangeIndex) => {
    if (range.end <= range.start) return REVERSED_RANGE_MESSAGE;
    if (getDurationMinutes(range) < slotMinutes)
      return `This is too short for a ${slotMinutes}-minute visit.`;
    const overlappingRange = ranges
      .slice(0, rangeIndex)
      .find((other) => other.start < range.end && range.start < other.end);
    return overlappingRange && `This overlaps ${formatTimeRange(overlappingRange)}.`;
  });
}
