import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { OfflineError } from '@/core/api';

import { invalidateKeys } from './query-client';

export type ApiMutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables>;

interface ApiMutationOptions<Data, Variables> {
  /**
   * A create sends `clientId` as the record's `id`. It changes only after a success, so a retry or a double
   * tap cannot duplicate the record. Creates that run in parallel need an id each, in `variables`.
   */
  mutationFn: (variables: Variables, clientId: string) => Promise<Data>;
  /** Refetched after any response: a refusal, such as `slot_taken`, also means that the cache is stale. */
  invalidatedKeys: readonly QueryKey[];
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

export function useApiMutation<Data, Variables = void>({
  mutationFn,
  invalidatedKeys,
  onSuccess,
}: ApiMutationOptions<Data, Variables>): ApiMutation<Data, Variables> {
  const queryClient = useQueryClient();
  const [clientId, setClientId] = useState(randomUUID);

  return useMutation({
    mutationFn: (variables) => mutationFn(variables, clientId),
    onSuccess: (data, variables) => {
      setClientId(randomUUID());
      return onSuccess?.(data, variables);
    },
    onSettled: (_data, error) => {
      // Not awaited: the refetch may unmount the caller, which would drop the callbacks passed to `mutate`.
      if (!(error instanceof OfflineError)) void invalidateKeys(queryClient, invalidatedKeys);
    },
  });
}
