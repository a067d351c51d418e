import type { ReactElement } from 'react';

import { TabNavigator } from '@/core/navigation/tab-navigator';
import { usePetRecordPrefetch } from '@/core/queries/pets';
import { useAccount } from '@/core/session';
import { useNotificationDelivery } from '@/features/notifications/use-notification-delivery';
import { TimeZonePrompt } from '@/features/reminders/time-zone-prompt';

export default function TabsLayout(): ReactElement {
  const { role } = useAccount();
  useNotificationDelivery();
  usePetRecordPrefetch();
  return (
    <>
      <TabNavigator />
      {role === 'owner' && <TimeZonePrompt />}
    </>
  );
}
