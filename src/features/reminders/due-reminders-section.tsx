import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { joinDetails } from '@/core/format';
import { type Reminder, useReminders } from '@/core/queries/reminders';
import { formatRelativeDateTime, useNow } from '@/core/time';
import { ListRow, ListSkeleton, Section } from '@/ui';

import { AddReminderRow } from './add-reminder-row';
import { openReminders, ReminderGroup } from './reminder-group';
import { isReminderDue } from './reminder-timing';

export function DueRemindersSection(): ReactElement {
  const query = useReminders();
  const now = useNow();
  return (
    <Section
      title="Due reminders"
      action={{ label: 'See all', accessibilityLabel: 'See all reminders', onPress: openReminders }}
    >
      <QueryView query={query} skeleton={<ListSkeleton count={2} />} variant="compact">
        {(reminders) => (
          <ReminderGroup
            reminders={reminders.filter((reminder) => isReminderDue(reminder, now))}
            emptyRow={<NextReminderRow reminders={reminders} now={now} />}
          />
        )}
      </QueryView>
    </Section>
  );
}

function NextReminderRow({ reminders, now }: { reminders: Reminder[]; now: Date }): ReactElement {
  const nextReminder = reminders.find((reminder) => reminder.status === 'active');
  if (!nextReminder) return <AddReminderRow />;
  return (
    <ListRow
      icon={CheckIcon}
      title="No reminders due"
      subtitle={joinDetails(
        `Next: ${nextReminder.title}`,
        formatRelativeDateTime(nextReminder.occurrenceAt, now),
      )}
      onPress={openReminders}
    />
  );
}
