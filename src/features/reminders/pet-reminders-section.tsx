import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { useReminders } from '@/core/queries/reminders';
import { ListSkeleton, Section } from '@/ui';

import { AddReminderRow, openNewReminder } from './add-reminder-row';
import { ReminderGroup } from './reminder-group';

export function PetRemindersSection({ petId }: { petId: string }): ReactElement {
  const query = useReminders();
  return (
    <Section
      title="Reminders"
      action={{ label: 'Add', accessibilityLabel: 'Add reminder', onPress: () => openNewReminder(petId) }}
    >
      <QueryView query={query} skeleton={<ListSkeleton count={1} />} variant="compact">
        {(reminders) => (
          <ReminderGroup
            reminders={reminders.filter(
              (reminder) => reminder.petId === petId && reminder.status === 'active',
            )}
            emptyRow={<AddReminderRow petId={petId} />}
            isPetNameHidden
          />
        )}
      </QueryView>
    </Section>
  );
}
