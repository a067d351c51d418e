import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import type { Reminder } from '@/core/queries/reminders';
import { Button } from '@/ui';

import { isReminderDue } from './reminder-timing';
import { useReminderCompletion } from './use-reminder-completion';

export function CompletionButton({ reminder, now }: { reminder: Reminder; now: Date }): ReactElement {
  const completion = useReminderCompletion();

  if (reminder.status === 'done') {
    return (
      <Button
        label="Mark as not done"
        icon={ArrowCounterClockwiseIcon}
        variant="outline"
        onPress={() => completion.reopenOccurrence(reminder)}
      />
    );
  }

  const isDue = isReminderDue(reminder, now);
  return (
    <Button
      label={isDue ? 'Mark as done' : 'Mark as done early'}
      icon={CheckIcon}
      variant={isDue ? 'primary' : 'soft'}
      isLoading={completion.pendingId === reminder.id}
      onPress={() => completion.completeOccurrence(reminder)}
    />
  );
}
