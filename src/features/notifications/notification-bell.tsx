import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';

import { useUnreadSubjectIds } from '@/core/queries/notifications';
import { IconButton } from '@/ui';

export function NotificationBell(): ReactElement {
  const { data: unreadSubjectIds = [] } = useUnreadSubjectIds();
  const hasUnread = unreadSubjectIds.length > 0;
  return (
    <IconButton
      icon={BellIcon}
      label={hasUnread ? 'Notifications, unread' : 'Notifications'}
      hasDot={hasUnread}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
