import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement, ReactNode } from 'react';

import { joinDetails } from '@/core/format';
import type { Reminder } from '@/core/queries/reminders';
import { formatRelativeDateTime } from '@/core/time';
import { BoldText, Checkbox, ListRow } from '@/ui';

import { formatOverdueLabel, isReminderDue } from './reminder-timing';
import { REPEAT_LABELS } from './repeat-options';
import type { ReminderCompletion } from './use-reminder-completion';

interface ReminderRowProps {
  reminder: Reminder;
  now: Date;
  completion: ReminderCompletion;
  isPetNameHidden?: boolean;
}

export function ReminderRow({ reminder, now, completion, isPetNameHidden }: ReminderRowProps): ReactElement {
  const isDone = reminder.status === 'done';
  const activeTone = formatOverdueLabel(reminder, now) ? 'danger' : 'primary';

  function changeCompletion(isChecked: boolean): void {
    if (isChecked) completion.completeOccurrence(reminder);
    else if (isDone) completion.reopenOccurrence(reminder);
  }

  return (
    <ListRow
      title={reminder.title}
      titleColor={reminder.status === 'active' ? 'text' : 'textMuted'}
      subtitle={<ReminderSubtitle reminder={reminder} now={now} isPetNameHidden={isPetNameHidden} />}
      icon={reminder.sourceVaccinationId ? SyringeIcon : BellIcon}
      iconTone={reminder.status === 'active' ? activeTone : 'neutral'}
      onPress={() => router.navigate(`/reminders/${reminder.id}`)}
      trailing={
        (isDone || isReminderDue(reminder, now)) && (
          <Checkbox
            label={`${reminder.title} done`}
            isChecked={isDone || completion.pendingId === reminder.id}
            onChange={changeCompletion}
          />
        )
      }
    />
  );
}

function ReminderSubtitle({
  reminder,
  now,
  isPetNameHidden,
}: Omit<ReminderRowProps, 'completion'>): ReactNode {
  const petName = isPetNameHidden ? null : reminder.petName;
  const overdueLabel = formatOverdueLabel(reminder, now);
  if (overdueLabel) {
    return (
      <>
        {petName && `${petName} · `}
        <BoldText color="danger">{overdueLabel}</BoldText>
      </>
    );
  }
  if (reminder.status === 'cancelled') return joinDetails(petName, 'Replaced by a newer dose');
  const repeatLabel = reminder.repeat !== 'none' && REPEAT_LABELS[reminder.repeat];
  return joinDetails(petName, formatRelativeDateTime(reminder.occurrenceAt, now), repeatLabel);
}
