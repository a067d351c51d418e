import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { type CalendarDate, formatDate, formatTimeOfDay, getToday } from '@/core/time';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { REPEAT_LABELS, REPEAT_OPTIONS } from '@/features/reminders/repeat-options';
import { IconLabel, ListRow, OptionSheet, RowGroup, SwitchRow, useSheetState } from '@/ui';

import type { VaccinationFormControl } from './vaccination-form';

const REMINDER_TIME = '09:00';

interface ReminderOfferProps {
  control: VaccinationFormControl;
  dueOn: CalendarDate | null;
}

export function ReminderOffer({ control, dueOn }: ReminderOfferProps): ReactElement {
  const { field: reminderField } = useController({ control, name: 'hasReminder' });
  const { field: repeatField } = useController({ control, name: 'reminderRepeat' });
  const repeatSheet = useSheetState();

  if (dueOn === null) return <IconLabel icon={BellIcon} label="Set the next due date to get a reminder" />;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={BellIcon}
          title="Remind me"
          subtitle={formatReminderTime(dueOn)}
          isOn={reminderField.value}
          onChange={reminderField.onChange}
        />
        {reminderField.value && (
          <ListRow
            icon={ArrowsClockwiseIcon}
            title="Repeat"
            value={REPEAT_LABELS[repeatField.value]}
            onPress={repeatSheet.open}
          />
        )}
      </RowGroup>
      {reminderField.value && <NotificationPermissionBanner trigger="when this vaccine is due" />}
      <OptionSheet
        {...repeatSheet.props}
        title="Repeat"
        options={REPEAT_OPTIONS}
        value={repeatField.value}
        onChange={repeatField.onChange}
      />
    </>
  );
}

function formatReminderTime(dueOn: CalendarDate): string {
  if (dueOn < getToday()) return "Right away, as it's overdue";
  return `${formatDate(dueOn)} at ${formatTimeOfDay(REMINDER_TIME)}`;
}
