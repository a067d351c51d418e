import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/**
 * Refetches the stale queries under `queryKey`, a constant, when the screen gains focus. A tab stays mounted,
 * so it needs this for data that changes without a socket event.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
