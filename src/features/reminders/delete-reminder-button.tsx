import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { type Reminder, useDeleteReminder } from '@/core/queries/reminders';
import { Button, ConfirmSheet, goBack, useSheetState, useToast } from '@/ui';

export function DeleteReminderButton({ reminder }: { reminder: Reminder }): ReactElement {
  const deletion = useDeleteReminder(reminder.id);
  const confirmation = useSheetState();
  const { showToast } = useToast();

  function deleteReminder(): void {
    deletion.mutate(undefined, {
      onSuccess: () => {
        confirmation.close();
        showToast({ message: 'Reminder deleted' });
        goBack('/reminders');
      },
    });
  }

  return (
    <>
      <Button label="Delete reminder" variant="dangerText" onPress={confirmation.open} />
      <ConfirmSheet
        {...confirmation.props}
        title="Delete this reminder?"
        message={`You won't be reminded about “${reminder.title}” again.`}
        confirmLabel="Delete"
        cancelLabel="Keep reminder"
        isDestructive
        isLoading={deletion.isPending}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deleteReminder}
      />
    </>
  );
}
