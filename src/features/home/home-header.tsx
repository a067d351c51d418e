import type { ReactElement } from 'react';

import { useAccount } from '@/core/session';
import { formatDate, getCalendarDate, useNow } from '@/core/time';
import { NotificationBell } from '@/features/notifications/notification-bell';
import { TabHeader } from '@/ui';

import { formatGreeting } from './greeting';

export function HomeHeader(): ReactElement {
  const { name } = useAccount();
  const now = useNow();
  return (
    <TabHeader
      title={formatGreeting(name, now.getHours())}
      subtitle={formatDate(getCalendarDate(now), 'weekdayLong')}
      actions={<NotificationBell />}
    />
  );
}
