import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type Reminder, useReminders } from '@/core/queries/reminders';
import { EmptyState, Screen } from '@/ui';

interface ReminderLoaderProps {
  reminderId: string;
  header: ReactElement;
  skeleton: ReactElement;
  children: (reminder: Reminder) => ReactElement;
}

/** Renders the screen of one reminder, or its loading, error or not-found state. */
export function ReminderLoader({
  reminderId,
  header,
  skeleton,
  children,
}: ReminderLoaderProps): ReactElement {
  const query = useReminders();
  const reminder = query.data?.find(({ id }) => id === reminderId);
  if (reminder) return children(reminder);

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={skeleton}>
        {() =>
          query.isFetching ? (
            skeleton
          ) : (
            <EmptyState
              artwork="reminders"
              title="We can't find this reminder"
              message="It may have been deleted."
              action={{ label: 'See all reminders', onPress: () => router.replace('/reminders') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
