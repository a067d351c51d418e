import { type ApiClient, hasErrorCode, OfflineError } from '@/core/api';
import { useAdapters } from '@/core/device/adapters';
import { useApi } from '@/core/services';
import { useAuthorizationHeaders, useSession } from '@/core/session';
import { getToday } from '@/core/time';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { useIsOnline } from './use-is-online';

/** Downloads the account's zip file and opens the system's share sheet with it. */
export function useExportAccountData(): ApiMutation<void> {
  const { apiUrl, sharing } = useAdapters();
  const headers = useAuthorizationHeaders();
  const isOnline = useIsOnline();
  return useApiMutation({
    mutationFn: async () => {
      // The adapter's errors do not distinguish a network failure from any other.
      if (!isOnline) throw new OfflineError('GET /me/export requires a network connection');
      await sharing.shareRemoteFile({
        url: `${apiUrl}/me/export`,
        headers,
        fileName: `tailwell-data-${getToday()}.zip`,
        mimeType: 'application/zip',
      });
    },
    invalidatedKeys: [],
  });
}

export function useDeleteAccount(): ApiMutation<void> {
  const api = useApi();
  const { deleteAccount } = useSession();
  return useApiMutation({
    mutationFn: () => deleteAccount(() => requestDeletion(api)),
    // After vet_has_future_bookings, the refetch lists the bookings that prevent the deletion.
    invalidatedKeys: [queryKeys.bookings],
  });
}

async function requestDeletion(api: ApiClient): Promise<void> {
  try {
    await api.DELETE('/me');
  } catch (error) {
    // A retry receives 401 if an attempt whose response was lost has deleted the account.
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
}
