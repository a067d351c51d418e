import { useErrorToast } from '@/core/components';
import { type Reminder, useCompleteOccurrence, useReopenOccurrence } from '@/core/queries/reminders';
import { formatRelativeDateTime } from '@/core/time';
import { useToast } from '@/ui';

export interface ReminderCompletion {
  /** The id of the reminder whose completion is in flight. */
  pendingId: string | null;
  completeOccurrence: (reminder: Reminder) => void;
  reopenOccurrence: (reminder: Reminder) => void;
}

/** Uses `mutateAsync`, because the toast and its Undo outlive the screen, and `mutate`'s callbacks do not. */
export function useReminderCompletion(): ReminderCompletion {
  const completion = useCompleteOccurrence();
  const reopening = useReopenOccurrence();
  const { showToast } = useToast();
  const showError = useErrorToast();

  function completeOccurrence(reminder: Reminder): void {
    const action = { label: 'Undo', onPress: () => reopenOccurrence(reminder) };
    completion
      .mutateAsync(reminder)
      .then((savedReminder) => showToast({ message: formatConfirmation(savedReminder), action }), showError);
  }

  function reopenOccurrence(reminder: Reminder): void {
    reopening.mutateAsync(reminder).catch(showError);
  }

  return {
    pendingId: completion.isPending ? completion.variables.id : null,
    completeOccurrence,
    reopenOccurrence,
  };
}

function formatConfirmation({ status, occurrenceAt }: Reminder): string {
  return status === 'active'
    ? `Done. Next: ${formatRelativeDateTime(occurrenceAt, new Date())}`
    : 'Marked as done';
}
