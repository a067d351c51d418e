import { addMilliseconds, HOUR_MS } from '../../platform/clock.js';

const LEAD_TIMES_MS = [24 * HOUR_MS, 3 * HOUR_MS];

/** Returns the reminder times of a visit in ascending order. */
export function listReminderTimes(startsAt: Date): Date[] {
  return LEAD_TIMES_MS.map((leadTimeMs) => addMilliseconds(startsAt, -leadTimeMs));
}

export function getNextReminderTime(startsAt: Date, now: Date): Date | null {
  return listReminderTimes(startsAt).find((time) => time > now) ?? null;
}

/** After downtime, only the latest missed reminder is due, and none once the visit has started. */
export function findDueReminderTime(startsAt: Date, now: Date): Date | undefined {
  return now < startsAt ? listReminderTimes(startsAt).findLast((time) => time <= now) : undefined;
}
