import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY_MS } from '../../platform/clock.js';
import { convertToInstant } from '../../platform/local-time.js';
import type { ReminderRepeat } from './reminders.schemas.js';

dayjs.extend(utc);

export interface Recurrence {
  /** The first local date, as YYYY-MM-DD. */
  startOn: string;
  /** The local time, as HH:mm. */
  timeOfDay: string;
  timeZone: string;
  repeat: ReminderRepeat;
  endOn: string | null;
}

const INTERVALS = {
  daily: { unit: 'day', maxDurationMs: DAY_MS },
  weekly: { unit: 'week', maxDurationMs: 7 * DAY_MS },
  monthly: { unit: 'month', maxDurationMs: 31 * DAY_MS },
  yearly: { unit: 'year', maxDurationMs: 366 * DAY_MS },
} as const;

/** Returns the first occurrence after `instant`. */
export function findNextOccurrence(recurrence: Recurrence, instant: Date): Date | null {
  return findAdjacentOccurrences(recurrence, instant).next;
}

/** Returns the last occurrence at or before `instant`, and the first one after it. */
export function findAdjacentOccurrences(
  recurrence: Recurrence,
  instant: Date,
): { latest: Date | null; next: Date | null } {
  let index = estimateEarlierIndex(recurrence, instant);
  let latest: Date | null = null;
  let next = getOccurrence(recurrence, index);
  while (next !== null && next <= instant) {
    index += 1;
    latest = next;
    next = getOccurrence(recurrence, index);
  }
  return { latest, next };
}

/** Counts from the first date: stepping from the previous occurrence would stay on the 28th after February. */
function getOccurrence(
  { startOn, timeOfDay, timeZone, repeat, endOn }: Recurrence,
  index: number,
): Date | null {
  if (repeat === 'none') {
    return index === 0 ? convertToInstant(startOn, timeOfDay, timeZone) : null;
  }
  const date = dayjs.utc(startOn).add(index, INTERVALS[repeat].unit).toISOString().slice(0, 10);
  return endOn === null || date <= endOn ? convertToInstant(date, timeOfDay, timeZone) : null;
}

/** Returns 0, or the index of an occurrence shortly before `instant`. */
function estimateEarlierIndex({ startOn, repeat, endOn }: Recurrence, instant: Date): number {
  if (repeat === 'none') {
    return 0;
  }
  // In every zone, an occurrence is less than two days after midnight UTC of its date.
  const latestDateMs = Math.min(
    instant.getTime() - 2 * DAY_MS,
    endOn === null ? Infinity : Date.parse(endOn),
  );
  return Math.max(0, Math.floor((latestDateMs - Date.parse(startOn)) / INTERVALS[repeat].maxDurationMs));
}
