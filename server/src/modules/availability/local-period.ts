import { createValidationError } from '../../platform/errors.js';
import { addDays } from '../../platform/local-time.js';
import type { LocalPeriod } from './blocked-periods.schemas.js';

const DAY_START = '00:00';
const DAY_END = '24:00';

export function createWholeDayPeriod(date: string): LocalPeriod {
  return { startDate: date, start: DAY_START, endDate: date, end: DAY_END };
}

export function assertValidPeriod({ startDate, start, endDate, end }: LocalPeriod, today: string): void {
  if (startDate < today) {
    throw createValidationError({ startDate: `must not be before today, ${today}` });
  }
  if (endDate < startDate) {
    throw createValidationError({ endDate: `must not be before startDate ${startDate}` });
  }
  if (endDate === startDate && end <= start) {
    throw createValidationError({ end: `must be after start ${start}` });
  }
}

export function includesDate(period: LocalPeriod, date: string): boolean {
  return period.startDate <= date && date <= period.endDate;
}

export function coversWholeDate(period: LocalPeriod, date: string): boolean {
  return (
    `${period.startDate} ${period.start}` <= `${date} ${DAY_START}` &&
    `${date} ${DAY_END}` <= `${period.endDate} ${period.end}`
  );
}

/** Returns the parts of `period` before and after `date`, which it includes. */
export function subtractDate({ startDate, start, endDate, end }: LocalPeriod, date: string): LocalPeriod[] {
  const parts = [
    { startDate, start, endDate: addDays(date, -1), end: DAY_END },
    { startDate: addDays(date, 1), start: DAY_START, endDate, end },
  ];
  return parts.filter((part) => part.startDate <= part.endDate);
}
