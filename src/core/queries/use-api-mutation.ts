import { hashKey, type QueryKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { OfflineError } from '@/core/api';
import { useServices } from '@/core/services';

import { invalidateKeys } from './query-client';

export type ApiMutation<Data, Variables = void> = UseMutationResult<Data, Error, Variables>;

interface ApiMutationOptions<Data, Variables> {
  /**
   * A create sends `clientId` as the record's `id`. It changes only after a success, so a retry or a double
   * tap cannot duplicate the record. Creates that run in parallel need an id each, in `variables`.
   */
  mutationFn: (variables: Variables, clientId: string) => Promise<Data>;
  /**
   * Called when a create succeeds with other variables than an earlier attempt had. If that attempt's response
   * was lost, `record` holds its values, so this applies `variables` to it, or throws if that is impossible.
   */
  reconcileRecord?: (record: Data, variables: Variables) => Data | Promise<Data>;
  /** Refetched after any response: a refusal, such as `slot_taken`, also means that the cache is stale. */
  invalidatedKeys: readonly QueryKey[];
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

export function useApiMutation<Data, Variables = void>({
  mutationFn,
  reconcileRecord,
  invalidatedKeys,
  onSuccess,
}: ApiMutationOptions<Data, Variables>): ApiMutation<Data, Variables> {
  const { queryClient, sessionStore } = useServices();
  const [clientId, setClientId] = useState(randomUUID);
  const attemptHashes = useRef(new Set<string>());

  return useMutation({
    mutationFn: async (variables: Variables): Promise<Data> => {
      attemptHashes.current.add(hashKey([variables]));
      const hasChangedVariables = attemptHashes.current.size > 1;
      const data = await mutationFn(variables, clientId);
      return reconcileRecord && hasChangedVariables ? reconcileRecord(data, variables) : data;
    },
    onMutate: () => sessionStore.getState().token,
    onSuccess: (data, variables, requestToken) => {
      setClientId(randomUUID());
      attemptHashes.current.clear();
      // A response that arrives after sign-out must not put the account's data back in the cache.
      const isSameSession = requestToken === sessionStore.getState().token;
      return isSameSession ? onSuccess?.(data, variables) : undefined;
    },
    onSettled: (_data, error) => {
      // Not awaited: the refetch may unmount the caller, which would drop the callbacks passed to `mutate`.
      if (!(error instanceof OfflineError)) void invalidateKeys(queryClient, invalidatedKeys);
    },
  });
}
