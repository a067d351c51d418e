import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';
import { useAccount } from '@/core/session';

import { queryKeys } from './query-keys';

export type Schedule = Schemas['Schedule'];
export type ScheduleDay = Schemas['ScheduleDay'];

/** A booking ends, and the date changes, without an event. */
const REFETCH_INTERVAL_MS = 60_000;

/** Has no data for an owner. */
export function useSchedule(): UseQueryResult<Schedule> {
  const api = useApi();
  const { role } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.bookings, 'schedule'],
    queryFn: () => readData(api.GET('/me/schedule')),
    enabled: role === 'vet',
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** The upcoming bookings that lie outside the weekly hours or in a blocked period. */
export function useConflictingBookings(): UseQueryResult<Schemas['Booking'][]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.bookings, 'conflicts'],
    queryFn: async () => (await readData(api.GET('/me/schedule/conflicts'))).items,
  });
}
