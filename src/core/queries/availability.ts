import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type AvailabilityRule = Schemas['AvailabilityRule'];

const RULES_KEY = [...queryKeys.availability, 'rules'];

export function useAvailabilityRules(): UseQueryResult<AvailabilityRule[]> {
  const api = useApi();
  return useQuery({
    queryKey: RULES_KEY,
    queryFn: async () => (await readData(api.GET('/me/availability'))).rules,
    meta: { isPersisted: true },
  });
}

export function useReplaceAvailabilityRules(): ApiMutation<Schemas['Availability'], AvailabilityRule[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (rules) => readData(api.PUT('/me/availability', { body: { rules } })),
    onSuccess: ({ rules }) => queryClient.setQueryData(RULES_KEY, rules),
    invalidatedKeys: [queryKeys.bookings, queryKeys.vets],
  });
}
