import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { type Reminder, useReminders } from '@/core/queries/reminders';
import { useNow } from '@/core/time';
import { ExactAlarmBanner } from '@/features/notifications/exact-alarm-banner';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { Button, EmptyState, ListScreen, ListSkeleton, RowGroup, Section, StackHeader } from '@/ui';

import { openNewReminder } from './add-reminder-row';
import { ReminderRow } from './reminder-row';
import { isReminderDue } from './reminder-timing';
import { useReminderCompletion } from './use-reminder-completion';

interface ListItem {
  reminder: Reminder;
  /** Set on the first reminder of each section. */
  sectionTitle: string | null;
}

const ADD_ACTION = { label: 'Add reminder', icon: PlusIcon, onPress: () => openNewReminder() };

export function RemindersScreen(): ReactElement {
  const query = useReminders();
  const now = useNow();
  const completion = useReminderCompletion();
  const items = buildListItems(query.data ?? [], now);

  function renderItem({ reminder, sectionTitle }: ListItem): ReactElement {
    const card = (
      <RowGroup>
        <ReminderRow reminder={reminder} now={now} completion={completion} />
      </RowGroup>
    );
    return sectionTitle ? <Section title={sectionTitle}>{card}</Section> : card;
  }

  return (
    <ListScreen
      header={<StackHeader title="Reminders" fallbackHref="/profile" />}
      banner={
        <>
          <OfflineBanner query={query} />
          <NotificationPermissionBanner trigger="when a reminder is due" />
          <ExactAlarmBanner />
        </>
      }
      footer={items.length > 0 && <Button {...ADD_ACTION} />}
      onRefresh={query.refetch}
      items={items}
      renderItem={renderItem}
      getItemKey={({ reminder }) => reminder.id}
      empty={
        <QueryView query={query} skeleton={<ListSkeleton count={5} variant="cards" />}>
          {() => (
            <EmptyState
              artwork="reminders"
              title="No reminders yet"
              message="Flea treatment, worming, grooming: we'll tell you when each one is due."
              action={ADD_ACTION}
            />
          )}
        </QueryView>
      }
    />
  );
}

function buildListItems(reminders: Reminder[], now: Date): ListItem[] {
  const activeReminders = reminders.filter((reminder) => reminder.status === 'active');
  const remindersBySection = {
    Due: activeReminders.filter((reminder) => isReminderDue(reminder, now)),
    Upcoming: activeReminders.filter((reminder) => !isReminderDue(reminder, now)),
    Done: reminders.filter((reminder) => reminder.status !== 'active').reverse(),
  };
  return Object.entries(remindersBySection).flatMap(([title, sectionReminders]) =>
    sectionReminders.map((reminder, index) => ({ reminder, sectionTitle: index === 0 ? title : null })),
  );
}
