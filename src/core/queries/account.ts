import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type Account, type ApiClient, hasErrorCode, readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';
import { useSession } from '@/core/session/use-session';
import { getDeviceTimeZone } from '@/core/time';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

type NewAccount = Omit<Schemas['CreateAccountRequest'], 'timeZone'>;

/** `data` is null until setup has created the account. Screens call `useAccount` instead. */
export function useAccountQuery(): UseQueryResult<Account | null> {
  const api = useApi();
  const { token } = useSession();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => fetchAccount(api),
    enabled: token !== null,
    meta: { isPersisted: true },
  });
}

export function useCreateAccount(): ApiMutation<Account, NewAccount> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (newAccount) =>
      readData(api.POST('/me', { body: { ...newAccount, timeZone: getDeviceTimeZone() } })),
    reconcileRecord: (_account, { name, phone, city }) =>
      readData(api.PATCH('/me', { body: { name, phone, city } })),
    onSuccess: (account) => queryClient.setQueryData(queryKeys.account, account),
    // After account_exists, the refetch finds the account that was created with the other role.
    invalidatedKeys: [queryKeys.account],
  });
}

export function useUpdateAccount(): ApiMutation<Account, Schemas['UpdateAccountRequest']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => readData(api.PATCH('/me', { body })),
    onSuccess: (account) => queryClient.setQueryData(queryKeys.account, account),
    invalidatedKeys: [queryKeys.notificationSchedule],
  });
}

async function fetchAccount(api: ApiClient): Promise<Account | null> {
  try {
    return await readData(api.GET('/me'));
  } catch (error) {
    if (hasErrorCode(error, 'account_required')) return null;
    throw error;
  }
}
