import type { ReactElement } from 'react';

import { TabNavigator } from '@/core/navigation/tab-navigator';
import { useModerationQueues } from '@/core/queries/moderation';
import { usePetRecordPrefetch } from '@/core/queries/pets';
import { useSchedule } from '@/core/queries/schedule';
import { useAccount } from '@/core/session';
import { useNotificationDelivery } from '@/features/notifications/use-notification-delivery';
import { TimeZonePrompt } from '@/features/reminders/time-zone-prompt';

export default function TabsLayout(): ReactElement {
  const { role } = useAccount();
  const { data: schedule } = useSchedule();
  const { data: queues } = useModerationQueues();
  const queuedItemCount = queues && queues.pendingVets.count + queues.reportedPosts.count;
  useNotificationDelivery();
  usePetRecordPrefetch();
  return (
    <>
      <TabNavigator badgeCounts={{ schedule: schedule?.requestCount, moderation: queuedItemCount }} />
      {role === 'owner' && <TimeZonePrompt />}
    </>
  );
}
