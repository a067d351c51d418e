import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/core/components';
import { type Reminder, useReminders } from '@/core/queries/reminders';
import { useNow } from '@/core/time';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { FocusCardSkeleton, IconButton, Screen, StackHeader } from '@/ui';

import { CompletionButton } from './completion-button';
import { DeleteReminderButton } from './delete-reminder-button';
import { ReminderDetailRows } from './reminder-detail-rows';
import { ReminderLoader } from './reminder-loader';
import { ReminderSummaryCard } from './reminder-summary-card';
import { VaccinationLinks } from './vaccination-links';

export function ReminderScreen({ reminderId }: { reminderId: string }): ReactElement {
  useMarkSubjectRead(reminderId);
  return (
    <ReminderLoader
      reminderId={reminderId}
      header={<StackHeader title="Reminder" fallbackHref="/reminders" />}
      skeleton={<FocusCardSkeleton />}
    >
      {(reminder) => <ReminderDetail reminder={reminder} />}
    </ReminderLoader>
  );
}

function ReminderDetail({ reminder }: { reminder: Reminder }): ReactElement {
  const query = useReminders();
  const now = useNow();
  const { petId, sourceVaccinationId, status } = reminder;

  const editButton = (
    <IconButton
      icon={PencilSimpleIcon}
      label="Edit reminder"
      onPress={() => router.navigate(`/reminders/${reminder.id}/edit`)}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Reminder"
          fallbackHref="/reminders"
          actions={status !== 'cancelled' && editButton}
        />
      }
      banner={<OfflineBanner query={query} />}
      footer={status !== 'cancelled' && <CompletionButton reminder={reminder} now={now} />}
      onRefresh={query.refetch}
    >
      <ReminderSummaryCard reminder={reminder} now={now} />
      {status === 'active' && petId !== null && sourceVaccinationId !== null && (
        <VaccinationLinks petId={petId} vaccinationId={sourceVaccinationId} />
      )}
      <ReminderDetailRows reminder={reminder} now={now} />
      <DeleteReminderButton reminder={reminder} />
    </Screen>
  );
}
