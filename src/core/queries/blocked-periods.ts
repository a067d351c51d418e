import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type BlockedPeriod = Schemas['BlockedPeriod'];
export type LocalPeriod = Omit<BlockedPeriod, 'id'>;
export type AffectedBookings = Schemas['AffectedBookings'];

const BLOCKED_PERIODS_KEY = [...queryKeys.availability, 'blockedPeriods'];

export function useBlockedPeriods(): UseQueryResult<BlockedPeriod[]> {
  const api = useApi();
  return useQuery({
    queryKey: BLOCKED_PERIODS_KEY,
    queryFn: async () => (await readData(api.GET('/me/blocked-periods'))).items,
    meta: { isPersisted: true },
  });
}

export function useAffectedBookings(period: LocalPeriod | undefined): UseQueryResult<AffectedBookings> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.bookings, 'affected', period],
    queryFn: period
      ? () => readData(api.GET('/me/schedule/affected-bookings', { params: { query: period } }))
      : skipToken,
  });
}

export function useCreateBlockedPeriod(): ApiMutation<BlockedPeriod, Schemas['CreateBlockedPeriodRequest']> {
  const api = useApi();

  function createPeriod(body: Schemas['CreateBlockedPeriodRequest'], id: string): Promise<BlockedPeriod> {
    return readData(api.POST('/me/blocked-periods', { body: { ...body, id } }));
  }

  return useApiMutation({
    mutationFn: createPeriod,
    reconcileRecord: async (storedPeriod, body) => {
      if (isSamePeriod(storedPeriod, body)) return storedPeriod;
      await api.DELETE('/me/blocked-periods/{id}', { params: { path: { id: storedPeriod.id } } });
      return createPeriod(body, storedPeriod.id);
    },
    invalidatedKeys: [BLOCKED_PERIODS_KEY, queryKeys.bookings, queryKeys.vets],
  });
}

export function useDeleteBlockedPeriod(): ApiMutation<unknown, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (id) => api.DELETE('/me/blocked-periods/{id}', { params: { path: { id } } }),
    invalidatedKeys: [BLOCKED_PERIODS_KEY, queryKeys.bookings, queryKeys.vets],
  });
}

function isSamePeriod(first: LocalPeriod, second: LocalPeriod): boolean {
  return (
    first.startDate === second.startDate &&
    first.start === second.start &&
    first.endDate === second.endDate &&
    first.end === second.end
  );
}
