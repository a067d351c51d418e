import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { joinDetails } from '@/core/format';
import { type Reminder, useReminders } from '@/core/queries/reminders';
import { formatRelativeDateTime, useNow } from '@/core/time';
import { ListRow, ListSkeleton, RowGroup, Section } from '@/ui';

import { AddReminderRow } from './add-reminder-row';
import { ReminderRow } from './reminder-row';
import { isReminderDue } from './reminder-timing';
import { useReminderCompletion } from './use-reminder-completion';

const MAX_ROW_COUNT = 5;

export function DueRemindersSection(): ReactElement {
  const query = useReminders();
  return (
    <Section
      title="Due reminders"
      action={{ label: 'See all', accessibilityLabel: 'See all reminders', onPress: openReminders }}
    >
      <QueryView query={query} skeleton={<ListSkeleton count={2} />} variant="compact">
        {(reminders) => <DueReminderRows reminders={reminders} />}
      </QueryView>
    </Section>
  );
}

function DueReminderRows({ reminders }: { reminders: Reminder[] }): ReactElement {
  const now = useNow();
  const completion = useReminderCompletion();
  const dueReminders = reminders.filter((reminder) => isReminderDue(reminder, now));
  const nextReminder = reminders.find((reminder) => reminder.status === 'active');

  return (
    <RowGroup>
      {dueReminders.slice(0, MAX_ROW_COUNT).map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} now={now} completion={completion} />
      ))}
      {dueReminders.length === 0 && nextReminder && (
        <ListRow
          icon={CheckIcon}
          title="No reminders due"
          subtitle={joinDetails(
            `Next: ${nextReminder.title}`,
            formatRelativeDateTime(nextReminder.occurrenceAt, now),
          )}
          onPress={openReminders}
        />
      )}
      {!nextReminder && <AddReminderRow />}
    </RowGroup>
  );
}

function openReminders(): void {
  router.navigate('/reminders');
}
