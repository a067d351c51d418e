import type { QueryKey } from '@tanstack/react-query';

import { BOOKING_DEPENDENT_KEYS, queryKeys } from '@/core/queries/query-keys';

/** Each event that the server emits, with the queries that it makes stale. */
export const realtimeEvents = [
  { name: 'booking:updated', invalidatedKeys: BOOKING_DEPENDENT_KEYS },
  { name: 'answer:new', invalidatedKeys: [queryKeys.questions] },
  { name: 'question:updated', invalidatedKeys: [queryKeys.questions] },
  {
    name: 'account:updated',
    invalidatedKeys: [queryKeys.account, queryKeys.bookings, queryKeys.vetProfile, queryKeys.reviews],
  },
  { name: 'notification:new', invalidatedKeys: [queryKeys.notifications] },
  { name: 'push:message', invalidatedKeys: [queryKeys.notifications, queryKeys.reminders] },
] as const satisfies { name: string; invalidatedKeys: QueryKey[] }[];

export type RealtimeEventName = (typeof realtimeEvents)[number]['name'];

export type RealtimeListener = (eventName: RealtimeEventName, payload: unknown) => void;
