import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { useMarkNotificationsRead } from '@/core/queries/notifications';

interface MarkReadOptions {
  /** Without it, every notification is marked read. */
  subjectId?: string;
  hasUnread: boolean;
}

/** A screen that is covered, or whose app is in the background, marks nothing. */
export function useMarkReadWhenVisible({ subjectId, hasUnread }: MarkReadOptions): void {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate: markRead } = useMarkNotificationsRead();

  useFocusEffect(
    useCallback(() => {
      if (hasUnread && isAppActive) markRead({ subjectId });
    }, [hasUnread, isAppActive, markRead, subjectId]),
  );
}
