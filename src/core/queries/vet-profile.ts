import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type VetProfile = Schemas['VetProfile'];

/** The signed-in vet's own profile. It is not persisted, because it holds the licence. */
export function useVetProfile(): UseQueryResult<VetProfile> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.vetProfile, queryFn: () => readData(api.GET('/me/vet-profile')) });
}

export function useSaveVetProfile(): ApiMutation<VetProfile, Schemas['SaveVetProfileRequest']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => readData(api.PUT('/me/vet-profile', { body })),
    onSuccess: (profile) => queryClient.setQueryData(queryKeys.vetProfile, profile),
    invalidatedKeys: [queryKeys.account, queryKeys.articles, queryKeys.bookings, queryKeys.vets],
  });
}

export function useUpdateAutoAccept(): ApiMutation<VetProfile, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (isEnabled) => readData(api.PUT('/me/vet-profile/auto-accept', { body: { isEnabled } })),
    onSuccess: (profile) => queryClient.setQueryData(queryKeys.vetProfile, profile),
    invalidatedKeys: [queryKeys.vets],
  });
}
