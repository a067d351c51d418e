import { convertToInstant } from '../../platform/local-time.js';
import type { LocalPeriod } from './blocked-periods.schemas.js';

/** A half-open range of epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function convertToTimeRange(period: LocalPeriod, timeZone: string): TimeRange {
  return {
    startMs: convertToInstant(period.startDate, period.start, timeZone).getTime(),
    endMs: convertToInstant(period.endDate, period.end, timeZone).getTime(),
  };
}

function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return outer.startMs <= inner.startMs && inner.endMs <= outer.endMs;
}

export function getEnclosingRange(ranges: TimeRange[]): TimeRange {
  return {
    startMs: Math.min(...ranges.map((range) => range.startMs)),
    endMs: Math.max(...ranges.map((range) => range.endMs)),
  };
}

/** Returns the members of `ranges` that overlap no member of `excludedRanges`. */
export function excludeOverlaps(ranges: TimeRange[], excludedRanges: TimeRange[]): TimeRange[] {
  const enclosingRange = getEnclosingRange(ranges);
  const candidates = excludedRanges.filter((excludedRange) => hasOverlap(enclosingRange, excludedRange));
  return ranges.filter((range) => !candidates.some((candidate) => hasOverlap(range, candidate)));
}
