import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { invalidateKeys } from './query-client';
import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type Dose = Schemas['Dose'];
export type DoseLog = Schemas['DoseLog'];
export type DoseOutcome = Schemas['DoseOutcome'];

// A dose becomes due, and then missed, without any event from the server.
const REFETCH_INTERVAL_MS = 5 * 60_000;

/** Each medication course that has a dose today, with those doses. */
export function useTodaysDoses(): UseQueryResult<DoseLog[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.doses, 'today'],
    meta: { isPersisted: true },
    queryFn: async () => (await readData(api.GET('/doses/today'))).items,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useDoseLog(prescriptionId: string): UseQueryResult<DoseLog> {
  return useQuery({ ...createDoseLogQuery(useApi(), prescriptionId), refetchInterval: REFETCH_INTERVAL_MS });
}

/** Keeps the logs in the persisted cache, so that they are readable offline without having been opened. */
export function useDoseLogPrefetch(prescriptionIds: string[]): void {
  const api = useApi();
  useQueries({
    queries: prescriptionIds.map((id) => ({ ...createDoseLogQuery(api, id), notifyOnChangeProps: [] })),
  });
}

export function useRecordDose(): ApiMutation<
  unknown,
  Schemas['RecordDoseRequest'] & { prescriptionId: string }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ prescriptionId, ...body }) =>
      api.PUT('/prescriptions/{id}/doses', { params: { path: { id: prescriptionId } }, body }),
    invalidatedKeys: [queryKeys.notifications, queryKeys.notificationSchedule],
    // The mutation stays pending until the doses show the new outcome.
    onSuccess: () => invalidateKeys(queryClient, [queryKeys.doses]),
  });
}

function createDoseLogQuery(api: ApiClient, id: string): UseQueryOptions<DoseLog> {
  return {
    queryKey: [...queryKeys.doses, 'log', id],
    queryFn: () => readData(api.GET('/prescriptions/{id}/doses', { params: { path: { id } } })),
    meta: { isPersisted: true },
  };
}
