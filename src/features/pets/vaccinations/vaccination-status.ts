import type { Vaccination } from '@/core/queries/vaccinations';
import { type CalendarDate, countDaysBetween } from '@/core/time';

import type { RecordStatus } from '../record-list';

const DUE_SOON_DAY_COUNT = 14;
const MAX_DATE = '9999-12-31';

type DueState = 'overdue' | 'dueSoon' | 'upToDate';

export function getDueState(dueOn: CalendarDate | null, today: CalendarDate): DueState {
  if (dueOn === null || countDaysBetween(today, dueOn) > DUE_SOON_DAY_COUNT) return 'upToDate';
  return dueOn < today ? 'overdue' : 'dueSoon';
}

export function isVaccinationDue({ isSuperseded, nextDueOn }: Vaccination, today: CalendarDate): boolean {
  return !isSuperseded && getDueState(nextDueOn, today) !== 'upToDate';
}

export function getVaccinationStatus(
  { isSuperseded, nextDueOn }: Vaccination,
  today: CalendarDate,
): RecordStatus {
  if (isSuperseded) return { label: 'Earlier dose', tone: 'neutral' };
  if (nextDueOn === null) return { label: 'No due date', tone: 'neutral' };

  switch (getDueState(nextDueOn, today)) {
    case 'overdue':
      return { label: 'Overdue', tone: 'danger' };
    case 'dueSoon':
      return { label: formatDueLabel(countDaysBetween(today, nextDueOn)), tone: 'warning' };
    case 'upToDate':
      return { label: 'Up to date', tone: 'primary' };
  }
}

/** Current vaccinations by due date, then the rest in their given order. */
export function sortByDueDate(vaccinations: Vaccination[]): Vaccination[] {
  return [...vaccinations].sort((first, second) => getSortDate(first).localeCompare(getSortDate(second)));
}

function getSortDate({ isSuperseded, nextDueOn }: Vaccination): CalendarDate {
  return isSuperseded || nextDueOn === null ? MAX_DATE : nextDueOn;
}

function formatDueLabel(dayCount: number): string {
  if (dayCount === 0) return 'Due today';
  return dayCount === 1 ? 'Due tomorrow' : `Due in ${dayCount} days`;
}
