import { addMilliseconds, DAY_MS, HOUR_MS } from '../../platform/clock.js';
import { addDays, convertToInstant, getLocalDate } from '../../platform/local-time.js';
import type { CourseRow, Dose, DoseOutcome } from './doses.schemas.js';
import type { Recurrence } from './recurrence.js';

/** A dose without an outcome counts as missed this long after its time. It can still be recorded. */
const MISSED_AFTER_MS = 4 * HOUR_MS;
const LOG_HISTORY_MS = 60 * DAY_MS;
const LOG_LOOKAHEAD_MS = 14 * DAY_MS;

/** The local date and time identify a dose, so its outcome survives a change of time zone. */
export interface CourseDose {
  dueOn: string;
  timeOfDay: string;
  dueAt: Date;
  outcome: DoseOutcome | null;
}

/** Includes both ends. */
export interface DosePeriod {
  from: Date;
  to: Date;
}

/** Lists the doses of a course's daily reminders in order. A stored dose replaces the scheduled one. */
export function listCourseDoses(
  reminders: Recurrence[],
  storedDoses: CourseDose[],
  period: DosePeriod,
): CourseDose[] {
  const doses = [...reminders.flatMap((reminder) => generateDoses(reminder, period)), ...storedDoses];
  return [...new Map(doses.map((dose) => [`${dose.dueOn} ${dose.timeOfDay}`, dose])).values()]
    .filter((dose) => dose.dueAt >= period.from && dose.dueAt <= period.to)
    .toSorted((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
}

/**
 * Returns the `doseTimes` that take the place of one day's recorded doses at other times. Scheduling them on
 * that day too would add a dose: one given at 08:00 would be due again after the time is changed to 09:00.
 */
export function listReplacementTimes(doseTimes: string[], storedDoses: CourseDose[]): string[] {
  const replacedDoses = storedDoses.filter(
    (dose) => dose.outcome !== null && !doseTimes.includes(dose.timeOfDay),
  );
  return doseTimes
    .filter((timeOfDay) => !storedDoses.some((dose) => dose.timeOfDay === timeOfDay))
    .slice(0, replacedDoses.length);
}

export function getDoseStatus({ dueAt, outcome }: CourseDose, now: Date): Dose['status'] {
  if (outcome !== null) {
    return outcome;
  }
  if (dueAt > now) {
    return 'upcoming';
  }
  return addMilliseconds(dueAt, MISSED_AFTER_MS) < now ? 'missed' : 'due';
}

/** Shortly after midnight, the period also covers yesterday's doses that are not yet missed. */
export function getTodayPeriod(now: Date, timeZone: string): DosePeriod {
  const today = getLocalDate(now, timeZone);
  const midnight = convertToInstant(today, '00:00', timeZone);
  return {
    from: new Date(Math.min(midnight.getTime(), now.getTime() - MISSED_AFTER_MS)),
    to: convertToInstant(today, '23:59', timeZone),
  };
}

/** A course can last for years, so its log covers the weeks around the day of the course nearest to `now`. */
export function getLogPeriod({ startOn, lastDoseOn }: CourseRow, now: Date): DosePeriod {
  const endMs = lastDoseOn === null ? Infinity : Date.parse(lastDoseOn);
  const nearestMs = Math.min(Math.max(now.getTime(), Date.parse(startOn)), endMs);
  return { from: new Date(nearestMs - LOG_HISTORY_MS), to: new Date(nearestMs + LOG_LOOKAHEAD_MS) };
}

/** Returns local dates that cover `period` in every time zone. */
export function getCoveringDates({ from, to }: DosePeriod): { firstDate: string; lastDate: string } {
  return { firstDate: addDays(from.toISOString(), -1), lastDate: addDays(to.toISOString(), 1) };
}

function generateDoses(
  { startOn, endOn, timeOfDay, timeZone }: Recurrence,
  period: DosePeriod,
): CourseDose[] {
  const { firstDate, lastDate } = getCoveringDates(period);
  const firstDueOn = startOn > firstDate ? startOn : firstDate;
  const lastDueOn = endOn !== null && endOn < lastDate ? endOn : lastDate;
  const doses: CourseDose[] = [];
  for (let dueOn = firstDueOn; dueOn <= lastDueOn; dueOn = addDays(dueOn, 1)) {
    doses.push({ dueOn, timeOfDay, dueAt: convertToInstant(dueOn, timeOfDay, timeZone), outcome: null });
  }
  return doses;
}
