import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { useNotifications, useUnreadSubjectIds } from '@/core/queries/notifications';
import { useAccount } from '@/core/session';
import { useNow } from '@/core/time';
import { EmptyState, ListSkeleton, StackHeader } from '@/ui';

import { NotificationCard } from './notification-card';
import { NotificationPermissionBanner } from './notification-permission-banner';
import { openSubject } from './open-subject';
import { useMarkReadWhenVisible } from './use-mark-read-when-visible';

const EMPTY_MESSAGES = {
  owner: 'Booking updates, answers from vets and your reminders will appear here.',
  vet: 'Booking requests, changes and new reviews will appear here.',
};

export function InboxScreen(): ReactElement {
  const { role } = useAccount();
  const now = useNow();
  const query = useNotifications();
  const { data: unreadSubjectIds = [] } = useUnreadSubjectIds();

  // Marking before the list has loaded would hide which notifications are new.
  const isListCurrent = query.isSuccess && !query.isFetching;
  const hasUnread = unreadSubjectIds.length > 0 || query.data?.some(({ isRead }) => !isRead) === true;
  useMarkReadWhenVisible({ hasUnread: isListCurrent && hasUnread });

  return (
    <PagedListScreen
      query={query}
      header={<StackHeader title="Notifications" fallbackHref="/profile" />}
      banner={<NotificationPermissionBanner trigger="as soon as something changes" />}
      skeleton={<ListSkeleton count={5} variant="cards" />}
      renderItem={(notification) => (
        <NotificationCard
          notification={notification}
          now={now}
          onPress={() => openSubject(notification, role)}
        />
      )}
      getItemKey={(notification) => notification.id}
      empty={<EmptyState artwork="reminders" title="You're all caught up" message={EMPTY_MESSAGES[role]} />}
    />
  );
}
