import { listOptions } from '@/core/format';
import type { ReminderRepeat } from '@/core/queries/reminders';

export const REPEAT_LABELS: Record<ReminderRepeat, string> = {
  none: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

export const REPEAT_OPTIONS = listOptions(REPEAT_LABELS);
