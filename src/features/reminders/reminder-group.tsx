import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Reminder } from '@/core/queries/reminders';
import { useNow } from '@/core/time';
import { Button, RowGroup } from '@/ui';

import { ReminderRow } from './reminder-row';
import { useReminderCompletion } from './use-reminder-completion';

const MAX_ROW_COUNT = 5;

interface ReminderGroupProps {
  reminders: Reminder[];
  emptyRow: ReactElement;
  isPetNameHidden?: boolean;
}

/** The first few of `reminders` in one card, with a link to the rest. */
export function ReminderGroup({ reminders, emptyRow, isPetNameHidden }: ReminderGroupProps): ReactElement {
  const now = useNow();
  const completion = useReminderCompletion();
  const hiddenCount = reminders.length - MAX_ROW_COUNT;

  return (
    <RowGroup>
      {reminders.length === 0 && emptyRow}
      {reminders.slice(0, MAX_ROW_COUNT).map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          now={now}
          completion={completion}
          isPetNameHidden={isPetNameHidden}
        />
      ))}
      {hiddenCount > 0 && <Button label={`See ${hiddenCount} more`} variant="text" onPress={openReminders} />}
    </RowGroup>
  );
}

export function openReminders(): void {
  router.navigate('/reminders');
}
