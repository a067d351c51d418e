import type { ReactElement } from 'react';

import { usePets } from '@/core/queries/pets';
import { useCreateReminder } from '@/core/queries/reminders';
import { addToDate, getToday } from '@/core/time';
import { useNotificationPrompt } from '@/features/notifications/use-notification-prompt';
import { goBack, useToast } from '@/ui';

import { ReminderForm } from './reminder-form';
import { getDueFields, type ReminderFormValues } from './reminder-form-schema';

const DEFAULT_TIME = '09:00';

export function NewReminderScreen({ petId }: { petId?: string }): ReactElement {
  const creation = useCreateReminder();
  const promptForNotifications = useNotificationPrompt();
  const { showToast } = useToast();
  const { data: pets = [] } = usePets();
  const onlyPet = pets.length === 1 ? pets[0] : undefined;

  function createReminder({ date, time, ...fields }: ReminderFormValues): void {
    creation.mutate(
      { ...fields, ...getDueFields({ date, time }) },
      {
        onSuccess: () => {
          showToast({ message: 'Reminder added' });
          goBack('/reminders');
          promptForNotifications();
        },
      },
    );
  }

  return (
    <ReminderForm
      heading="Add reminder"
      defaultValues={{
        title: '',
        petId: petId ?? onlyPet?.id ?? null,
        date: addToDate(getToday(), 1, 'day'),
        time: DEFAULT_TIME,
        repeat: 'none',
      }}
      mutation={creation}
      onSubmit={createReminder}
    />
  );
}
