import { useEffect } from 'react';

import { useAdapters } from '@/core/device/adapters';
import { useMarkNotificationsRead } from '@/core/queries/notifications';
import { useAccount } from '@/core/session';
import { closeAllSheets } from '@/ui';

import { openSubject } from './open-subject';
import { notificationDataSchema } from './push-message';

/** Opens the subject of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  const { role } = useAccount();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(
    () =>
      notifications.subscribeToTaps((payload) => {
        const { data: notification } = notificationDataSchema.safeParse(payload);
        if (!notification) return;
        markRead({ subjectId: notification.subjectId });
        closeAllSheets();
        openSubject(notification, role);
      }),
    [markRead, notifications, role],
  );
}
