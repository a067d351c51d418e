import { getLocalDate } from '../../platform/local-time.js';
import { containsRange, type TimeRange } from './time-range.js';
import { getBlockedRanges, getOpeningRanges, type VetCalendar } from './vet-calendar.js';

/** Returns the opening hours of `date` without the blocked periods. Ranges that touch become one range. */
export function listOpenRanges(calendar: VetCalendar, date: string): TimeRange[] {
  let openRanges = mergeAdjacentRanges(getOpeningRanges(calendar, date));
  for (const blockedRange of getBlockedRanges(calendar)) {
    openRanges = openRanges.flatMap((range) => subtractRange(range, blockedRange));
  }
  return openRanges;
}

export function isWithinOpenRange(calendar: VetCalendar, range: TimeRange): boolean {
  const date = getLocalDate(new Date(range.startMs), calendar.timeZone);
  return listOpenRanges(calendar, date).some((openRange) => containsRange(openRange, range));
}

function mergeAdjacentRanges(sortedRanges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange?.endMs === startMs) {
      previousRange.endMs = endMs;
    } else {
      mergedRanges.push({ startMs, endMs });
    }
  }
  return mergedRanges;
}

function subtractRange(range: TimeRange, excludedRange: TimeRange): TimeRange[] {
  const parts = [
    { startMs: range.startMs, endMs: Math.min(range.endMs, excludedRange.startMs) },
    { startMs: Math.max(range.startMs, excludedRange.endMs), endMs: range.endMs },
  ];
  return parts.filter((part) => part.startMs < part.endMs);
}
