import type { ScheduledNotification } from '../notifications/notifications.schemas.js';
import { getOccurrenceId } from '../notifications/occurrence-id.js';
import { generateOccurrences } from './recurrence.js';
import type { StoredReminder } from './reminders.repository.js';

export function composeReminderNotification(reminder: StoredReminder, fireAt: Date): ScheduledNotification {
  const subjectId = reminder.sourcePrescriptionId ?? reminder.id;
  return {
    id: getOccurrenceId(subjectId, fireAt),
    kind: reminder.sourcePrescriptionId ? 'dose_due' : 'reminder_due',
    subjectId,
    title: reminder.title,
    body: composeBody(reminder),
    fireAt,
  };
}

/** Yields the notification of each occurrence after `now` that is not completed, in order. */
export function* generateFutureNotifications(
  reminder: StoredReminder,
  now: Date,
): Generator<ScheduledNotification> {
  if (reminder.dueAt > now) {
    yield composeReminderNotification(reminder, reminder.dueAt);
  }
  const cutoff = reminder.dueAt > now ? reminder.dueAt : now;
  for (const fireAt of generateOccurrences(reminder, cutoff)) {
    if (fireAt > cutoff) {
      yield composeReminderNotification(reminder, fireAt);
    }
  }
}

function composeBody({ petName, sourcePrescriptionId, sourceVaccinationId }: StoredReminder): string {
  if (petName === null) {
    return 'Your reminder is due.';
  }
  if (sourcePrescriptionId) {
    return `It's time for ${petName}'s dose.`;
  }
  return sourceVaccinationId ? `${petName}'s vaccination is due.` : `Your reminder for ${petName} is due.`;
}
