import { useReminders } from '@/core/queries/reminders';
import { useNow } from '@/core/time';

import { isReminderDue } from './reminder-timing';

export function useDueReminderCount(): number {
  const now = useNow();
  const { data: reminders = [] } = useReminders();
  return reminders.filter((reminder) => isReminderDue(reminder, now)).length;
}
