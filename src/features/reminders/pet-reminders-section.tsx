import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type Reminder, useReminders } from '@/core/queries/reminders';
import { useNow } from '@/core/time';
import { ListSkeleton, RowGroup, Section } from '@/ui';

import { AddReminderRow, openNewReminder } from './add-reminder-row';
import { ReminderRow } from './reminder-row';
import { useReminderCompletion } from './use-reminder-completion';

export function PetRemindersSection({ petId }: { petId: string }): ReactElement {
  const query = useReminders();
  return (
    <Section
      title="Reminders"
      action={{ label: 'Add', accessibilityLabel: 'Add reminder', onPress: () => openNewReminder(petId) }}
    >
      <QueryView query={query} skeleton={<ListSkeleton count={1} />} variant="compact">
        {(reminders) => <PetReminderRows petId={petId} reminders={reminders} />}
      </QueryView>
    </Section>
  );
}

function PetReminderRows({ petId, reminders }: { petId: string; reminders: Reminder[] }): ReactElement {
  const now = useNow();
  const completion = useReminderCompletion();
  const petReminders = reminders.filter(
    (reminder) => reminder.petId === petId && reminder.status === 'active',
  );

  return (
    <RowGroup>
      {petReminders.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          now={now}
          completion={completion}
          isPetNameHidden
        />
      ))}
      {petReminders.length === 0 && <AddReminderRow petId={petId} />}
    </RowGroup>
  );
}
