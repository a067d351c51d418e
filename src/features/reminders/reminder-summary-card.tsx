import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import type { Reminder } from '@/core/queries/reminders';
import { formatRelativeDateTime } from '@/core/time';
import { AppText, Badge, Column, FocusCard } from '@/ui';

import { formatOverdueLabel, isReminderDue } from './reminder-timing';

interface ReminderSummaryProps {
  reminder: Reminder;
  now: Date;
}

export function ReminderSummaryCard({ reminder, now }: ReminderSummaryProps): ReactElement {
  return (
    <FocusCard>
      <ReminderBadge reminder={reminder} now={now} />
      <Column gap="xxs">
        <AppText variant="titleSmall" color="onPrimary" role="heading">
          {reminder.title}
        </AppText>
        <AppText color="onPrimaryMuted">{formatRelativeDateTime(reminder.occurrenceAt, now)}</AppText>
      </Column>
    </FocusCard>
  );
}

function ReminderBadge({ reminder, now }: ReminderSummaryProps): ReactElement {
  const overdueLabel = formatOverdueLabel(reminder, now);
  if (overdueLabel) return <Badge label={overdueLabel} tone="danger" />;
  if (isReminderDue(reminder, now)) return <Badge label="Due today" tone="warning" />;
  if (reminder.status === 'done') return <Badge label="Done" icon={CheckIcon} />;
  if (reminder.status === 'cancelled') return <Badge label="Replaced by a newer dose" tone="neutral" />;
  return <Badge label="Upcoming" />;
}
