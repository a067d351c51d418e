import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { DECISION_DEPENDENT_KEYS, queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';
import type { VetProfile } from './vet-profile';

export type VetSubmission = Schemas['VetSubmission'];

export function usePendingVets(): PagedQuery<VetProfile> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.moderation, 'pendingVets'],
    fetchPage: (cursor) => readData(api.GET('/moderation/pending-vets', { params: { query: { cursor } } })),
  });
}

/** Has no data while `query` is empty. */
export function useVerifiedVetSearch(query: string): PagedQuery<VetProfile> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.moderation, 'verifiedVets', query],
    fetchPage: () => readData(api.GET('/moderation/verified-vets', { params: { query: { query } } })),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
}

export function useVetSubmission(id: string): UseQueryResult<VetSubmission> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.moderation, 'vetSubmission', id],
    queryFn: () => readData(api.GET('/moderation/vets/{id}', { params: { path: { id } } })),
    // A licence check must not start from a cached version.
    gcTime: 0,
  });
}

/** Takes the version of the submission that the moderator checked. */
export function useVerifyVet(id: string): ApiMutation<unknown, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (version) =>
      api.POST('/moderation/vets/{id}/verify', { params: { path: { id } }, body: { version } }),
    invalidatedKeys: DECISION_DEPENDENT_KEYS,
  });
}

/** Takes the reason. Rejects a pending vet, and revokes a verified one. */
export function useRejectVet({ id, status, version }: VetSubmission): ApiMutation<unknown, string> {
  const api = useApi();
  const params = { path: { id } };
  return useApiMutation({
    mutationFn: (reason) =>
      status === 'verified'
        ? api.POST('/moderation/vets/{id}/revoke', { params, body: { reason } })
        : api.POST('/moderation/vets/{id}/reject', { params, body: { reason, version } }),
    invalidatedKeys: DECISION_DEPENDENT_KEYS,
  });
}
