import { DAY_MS } from '../../platform/clock.js';
import { addDays, addMonths, convertToInstant } from '../../platform/local-time.js';
import type { ReminderRepeat } from './reminders.schemas.js';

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
  daily: { addUnits: addDays, unitCount: 1, maxDurationMs: DAY_MS },
  weekly: { addUnits: addDays, unitCount: 7, maxDurationMs: 7 * DAY_MS },
  monthly: { addUnits: addMonths, unitCount: 1, maxDurationMs: 31 * DAY_MS },
  yearly: { addUnits: addMonths, unitCount: 12, maxDurationMs: 366 * DAY_MS },
};

/** Returns the first occurrence after `instant`. */
export function findNextOccurrence(recurrence: Recurrence, instant: Date): Date | null {
  return findAdjacentOccurrences(recurrence, instant).next;
}

/** Returns the last occurrence at or before `instant`, and the first one after it. */
export function findAdjacentOccurrences(
  recurrence: Recurrence,
  instant: Date,
): { latest: Date | null; next: Date | null } {
  let latest: Date | null = null;
  for (const occurrence of generateOccurrences(recurrence, instant)) {
    if (occurrence > instant) {
      return { latest, next: occurrence };
    }
    latest = occurrence;
  }
  return { latest, next: null };
}

/** Yields the occurrences in order, starting with the first of all or with one shortly before `instant`. */
export function* generateOccurrences(recurrence: Recurrence, instant: Date): Generator<Date> {
  let index = estimateEarlierIndex(recurrence, instant);
  let occurrence = getOccurrence(recurrence, index);
  while (occurrence !== null) {
    yield occurrence;
    index += 1;
    occurrence = getOccurrence(recurrence, index);
  }
}

/** Counts from the first date: stepping from the previous occurrence would stay on the 28th after February. */
function getOccurrence(
  { startOn, timeOfDay, timeZone, repeat, endOn }: Recurrence,
  index: number,
): Date | null {
  if (repeat === 'none') {
    return index === 0 ? convertToInstant(startOn, timeOfDay, timeZone) : null;
  }
  const { addUnits, unitCount } = INTERVALS[repeat];
  const date = addUnits(startOn, index * unitCount);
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
