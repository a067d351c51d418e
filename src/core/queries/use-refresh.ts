import { type QueryKey, useQueryClient } from '@tanstack/react-query';

import { invalidateKeys } from './query-client';

/** Returns a screen's pull-to-refresh handler, which refetches the visible queries under `keys`. */
export function useRefresh(...keys: QueryKey[]): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateKeys(queryClient, keys);
}
