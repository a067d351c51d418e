import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/core/device/adapters';
import { useMarkNotificationsRead } from '@/core/queries/notifications';
import { useAccount } from '@/core/session';

import { getSubjectHref } from './notification-kinds';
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
        router.navigate(getSubjectHref(notification, role));
      }),
    [markRead, notifications, role],
  );
}
