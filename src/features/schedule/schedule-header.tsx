import { router } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format';
import type { Schedule } from '@/core/queries/schedule';
import { formatDate, getCalendarDate } from '@/core/time';
import { NotificationBell } from '@/features/notifications/notification-bell';
import { Button, TabHeader } from '@/ui';

interface ScheduleHeaderProps {
  schedule: Schedule | undefined;
  now: Date;
}

export function ScheduleHeader({ schedule, now }: ScheduleHeaderProps): ReactElement {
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
            icon={ClockIcon}
            variant="soft"
            size="small"
            onPress={() => router.push('/hours')}
          />
          <NotificationBell />
        </>
      }
    />
  );
}
