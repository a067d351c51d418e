import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useAdapters } from '@/core/device/adapters';
import { formatTimeOfDay } from '@/core/time';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { Field, IconButton, ListRow, RowGroup, useSheetState } from '@/ui';

import { type PrescriptionFormControl, prescriptionLimits } from './prescription-form';

const MORNING_TIME = '08:00';
const EVENING_TIME = '20:00';

export function DoseTimesField({ control }: { control: PrescriptionFormControl }): ReactElement {
  const { DateTimePicker } = useAdapters();
  const picker = useSheetState();
  const { field } = useController({ control, name: 'doseTimes' });
  const times = field.value;

  const addTime = (time: string): void => field.onChange([...new Set([...times, time])].sort());
  const removeTime = (time: string): void => field.onChange(times.filter((otherTime) => otherTime !== time));

  return (
    <>
      <Field label="Dose times (optional)" hint="Get a daily reminder and tick off each dose.">
        <RowGroup>
          {times.map((time) => (
            <ListRow
              key={time}
              icon={ClockIcon}
              iconTone="neutral"
              title={formatTimeOfDay(time)}
              trailing={
                <IconButton
                  icon={XIcon}
                  label={`Remove ${formatTimeOfDay(time)}`}
                  variant="plain"
                  onPress={() => removeTime(time)}
                />
              }
            />
          ))}
          {times.length < prescriptionLimits.doseTimes && (
            <ListRow
              icon={PlusIcon}
              title="Add a time"
              titleColor="primary"
              hasChevron={false}
              onPress={picker.open}
            />
          )}
        </RowGroup>
      </Field>
      {times.length > 0 && <NotificationPermissionBanner trigger="when a dose is due" />}
      <DateTimePicker
        {...picker.props}
        mode="time"
        title="Dose time"
        initialValue={times.length === 0 ? MORNING_TIME : EVENING_TIME}
        onConfirm={addTime}
      />
    </>
  );
}
