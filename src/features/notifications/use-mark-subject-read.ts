import { useUnreadSubjectIds } from '@/core/queries/notifications';

import { useMarkReadWhenVisible } from './use-mark-read-when-visible';

/** For a screen that shows `subjectId`: its notifications count as read, which cancels their emails. */
export function useMarkSubjectRead(subjectId: string): void {
  const { data: unreadSubjectIds = [] } = useUnreadSubjectIds();
  useMarkReadWhenVisible({ subjectId, hasUnread: unreadSubjectIds.includes(subjectId) });
}
