import { router } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatCount } from '@/core/format';
import type { Schedule } from '@/core/queries/schedule';
import { formatDate, getCalendarDate } from '@/core/time';
import { NotificationBell } from '@/features/notifications/notification-bell';
import { Button, TabHeader } from '@/ui';

// In a narrower window, the button's icon would push the actions under the title.
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

interface ScheduleHeaderProps {
  schedule: Schedule | undefined;
  now: Date;
}

export function ScheduleHeader({ schedule, now }: ScheduleHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  const today = getCalendarDate(now, schedule?.timeZone);
  const bookingCount = schedule?.days.find((day) => day.date === today)?.bookingCount ?? 0;

  return (
    <TabHeader
      title="Schedule"
      subtitle={
        bookingCount > 0 ? `${formatCount(bookingCount, 'visit')} today` : formatDate(today, 'weekdayMedium')
      }
      actions={
        <>
          <Button
            label="Hours"
            icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? ClockIcon : undefined}
            variant="soft"
            size="small"
            onPress={() => router.navigate('/hours')}
          />
          <NotificationBell />
        </>
      }
    />
  );
}
