import { formatTimeOfDay } from '@/core/time';

export const DAY_START = '00:00';
export const DAY_END = '24:00';
export const REVERSED_RANGE_MESSAGE = 'The end must be after the start.';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** Two `HH:mm` times of one day. */
export interface TimeRange {
  start: string;
  end: string;
}

/** "09:00 – 12:30" */
export function formatTimeRange({ start, end }: TimeRange): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

export function getDurationMinutes({ start, end }: TimeRange): number {
  return convertToMinutes(end) - convertToMinutes(start);
}

/** Returns a range of 2 hours that starts 1 hour after the last of `ranges`, clamped to the day. */
export function createNextRange(ranges: TimeRange[]): TimeRange {
  const lastEndMinute = Math.max(...ranges.map((range) => convertToMinutes(range.end)));
  const startMinute = Math.min(lastEndMinute + HOUR_MINUTES, DAY_MINUTES - HOUR_MINUTES);
  const endMinute = Math.min(startMinute + 2 * HOUR_MINUTES, DAY_MINUTES);
  return { start: convertToTime(startMinute), end: convertToTime(endMinute) };
}

function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MINUTES + Number(time.slice(3));
}

function convertToTime(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / HOUR_MINUTES), minuteOfDay % HOUR_MINUTES];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
