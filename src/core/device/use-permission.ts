import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { queryKeys } from '@/core/queries/query-keys';

import { useAdapters } from './adapters';
import type { PermissionKind, PermissionStatus } from './types/permissions';

export interface Permission {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** All callers share one status per `kind`, which is read again when the app returns to the foreground. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useAdapters();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: [...queryKeys.permissions, kind],
    queryFn: () => permissions.getStatus(kind),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void refetch();
      }
    });
    return () => subscription.remove();
  }, [refetch]);

  const requestPermission = useCallback(async (): Promise<PermissionStatus> => {
    const nextStatus = await permissions.requestPermission(kind);
    queryClient.setQueryData([...queryKeys.permissions, kind], nextStatus);
    return nextStatus;
  }, [kind, permissions, queryClient]);

  return { status, requestPermission, openSettings: permissions.openSettings };
}
