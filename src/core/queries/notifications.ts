import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type InboxNotification = Schemas['InboxNotification'];
export type NotificationKind = Schemas['NotificationKind'];
export type ScheduledNotification = Schemas['ScheduledNotification'];

const UNREAD_KEY = [...queryKeys.notifications, 'unread'];

export function useNotifications(): PagedQuery<InboxNotification> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.notifications, 'list'],
    meta: { isPersisted: true },
    fetchPage: (cursor) => readData(api.GET('/notifications', { params: { query: { cursor } } })),
  });
}

export function useUnreadSubjectIds(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: UNREAD_KEY,
    queryFn: async () => (await readData(api.GET('/notifications/unread'))).subjectIds,
  });
}

export function useMarkNotificationsRead(): ApiMutation<unknown, Schemas['MarkNotificationsReadRequest']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => api.POST('/notifications/read', { body }),
    invalidatedKeys: [UNREAD_KEY],
    // An open inbox keeps showing which notifications were new.
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.notifications, refetchType: 'none' }),
  });
}

export function useNotificationSchedule(isEnabled: boolean): UseQueryResult<ScheduledNotification[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.notificationSchedule,
    queryFn: async () => (await readData(api.GET('/notifications/schedule'))).items,
    enabled: isEnabled,
    staleTime: 0,
    // Each fetch reschedules, which makes Android's alarms exact once the user has allowed that.
    structuralSharing: false,
  });
}

/**
 * The server pushes only to sessions with a device token. The idempotent request is a query, so that a failure
 * is retried on the next return to the foreground or to the network.
 */
export function useDeviceTokenRegistration(deviceToken: string): void {
  const api = useApi();
  useQuery({
    queryKey: [...queryKeys.deviceToken, deviceToken],
    queryFn: async () => (await api.PUT('/me/device-token', { body: { deviceToken } })).response.ok,
    staleTime: Infinity,
  });
}
