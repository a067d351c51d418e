import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { type CalendarDate, formatDate, formatTimeOfDay } from '@/core/time';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { RepeatField } from '@/features/reminders/repeat-field';
import { RowGroup, SwitchRow } from '@/ui';

import type { VaccinationFormControl } from './vaccination-form';

const REMINDER_TIME = '09:00';

interface ReminderOfferProps {
  control: VaccinationFormControl;
  dueOn: CalendarDate;
}

export function ReminderOffer({ control, dueOn }: ReminderOfferProps): ReactElement {
  const { field: reminderField } = useController({ control, name: 'hasReminder' });
  const { field: repeatField } = useController({ control, name: 'reminderRepeat' });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={BellIcon}
          title="Remind me"
          subtitle={`${formatDate(dueOn)} at ${formatTimeOfDay(REMINDER_TIME)}`}
          isOn={reminderField.value}
          onChange={reminderField.onChange}
        />
      </RowGroup>
      {reminderField.value && (
        <>
          <RepeatField value={repeatField.value} onChange={repeatField.onChange} />
          <NotificationPermissionBanner reason="Turn on notifications to get this reminder." />
        </>
      )}
    </>
  );
}
