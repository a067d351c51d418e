import type { ReactElement } from 'react';

import { DeleteSheet } from '@/core/components';
import { type Reminder, useDeleteReminder } from '@/core/queries/reminders';
import { Button, goBack, useSheetState } from '@/ui';

export function DeleteReminderButton({ reminder }: { reminder: Reminder }): ReactElement {
  const deleteReminder = useDeleteReminder(reminder.id);
  const sheet = useSheetState();

  function openSheet(): void {
    deleteReminder.reset();
    sheet.open();
  }

  return (
    <>
      <Button label="Delete reminder" variant="dangerText" onPress={openSheet} />
      {sheet.props.isOpen && (
        <DeleteSheet
          title="Delete this reminder?"
          message={`You won't be reminded about “${reminder.title}” again.`}
          confirmLabel="Delete reminder"
          successMessage="Reminder deleted"
          mutation={deleteReminder}
          onClose={sheet.close}
          onDeleted={() => goBack('/reminders')}
        />
      )}
    </>
  );
}
