import type { ReactElement } from 'react';

import { type Reminder, useUpdateReminder } from '@/core/queries/reminders';
import { FormSkeleton, goBack, StackHeader, useToast } from '@/ui';

import { ReminderForm } from './reminder-form';
import {
  getDueFields,
  getLocalDateTime,
  isSameDateTime,
  type ReminderFormValues,
} from './reminder-form-schema';
import { ReminderLoader } from '../reminder-loader';

export function EditReminderScreen({ reminderId }: { reminderId: string }): ReactElement {
  return (
    <ReminderLoader
      reminderId={reminderId}
      header={<StackHeader title="Edit reminder" variant="close" fallbackHref="/reminders" />}
      skeleton={<FormSkeleton />}
    >
      {(reminder) => <EditReminderForm reminder={reminder} />}
    </ReminderLoader>
  );
}

function EditReminderForm({ reminder }: { reminder: Reminder }): ReactElement {
  const update = useUpdateReminder(reminder.id);
  const { showToast } = useToast();
  const { title, petId, repeat } = reminder;
  const defaultValues = { title, petId, repeat, ...getLocalDateTime(reminder.occurrenceAt) };

  function updateReminder({ date, time, ...fields }: ReminderFormValues): void {
    // dueAt restarts the series, which would keep a reminder for the 31st on the 28th after February.
    const isMoved = !isSameDateTime({ date, time }, defaultValues);
    update.mutate(isMoved ? { ...fields, ...getDueFields({ date, time }) } : fields, {
      onSuccess: () => {
        showToast({ message: 'Reminder saved' });
        goBack('/reminders');
      },
    });
  }

  return (
    <ReminderForm
      heading="Edit reminder"
      defaultValues={defaultValues}
      isPetFixed={reminder.sourceVaccinationId !== null}
      mutation={update}
      onSubmit={updateReminder}
    />
  );
}
