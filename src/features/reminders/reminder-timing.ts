import { formatCount } from '@/core/format';
import type { Reminder } from '@/core/queries/reminders';
import { countDaysBetween, getCalendarDate } from '@/core/time';

/** A reminder is due from the start of its day until the owner completes it. */
export function isReminderDue(reminder: Reminder, now: Date): boolean {
  return reminder.status === 'active' && countOverdueDays(reminder, now) >= 0;
}

/** "2 days overdue", or null unless the reminder is active and its day has passed. */
export function formatOverdueLabel(reminder: Reminder, now: Date): string | null {
  const dayCount = countOverdueDays(reminder, now);
  return reminder.status === 'active' && dayCount > 0 ? `${formatCount(dayCount, 'day')} overdue` : null;
}

function countOverdueDays({ occurrenceAt }: Reminder, now: Date): number {
  return countDaysBetween(getCalendarDate(occurrenceAt), getCalendarDate(now));
}
