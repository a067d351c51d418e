import type { Dose } from '@/core/queries/doses';
import { type CalendarDate, getCalendarDate } from '@/core/time';

export interface DoseDay {
  date: CalendarDate;
  doses: Dose[];
}

/** Groups by the date on the phone, keeping the order of `doses`. */
export function groupDosesByDay(doses: Dose[]): DoseDay[] {
  const dosesByDate = new Map<CalendarDate, Dose[]>();
  for (const dose of doses) {
    const date = getCalendarDate(dose.dueAt);
    dosesByDate.set(date, [...(dosesByDate.get(date) ?? []), dose]);
  }
  return Array.from(dosesByDate, ([date, dayDoses]) => ({ date, doses: dayDoses }));
}
