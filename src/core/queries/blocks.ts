import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { POST_KEYS, queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Block = Schemas['Block'];

const BLOCK_DEPENDENT_KEYS = [queryKeys.blocks, ...POST_KEYS];

export function useBlocks(): PagedQuery<Block> {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.blocks,
    fetchPage: (cursor) => readData(api.GET('/me/blocks', { params: { query: { cursor } } })),
  });
}

export function useCreateBlock(): ApiMutation<Block, Schemas['CreateBlockRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) => readData(api.POST('/me/blocks', { body })),
    invalidatedKeys: BLOCK_DEPENDENT_KEYS,
  });
}

export function useDeleteBlock(): ApiMutation<unknown, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (id) => api.DELETE('/me/blocks/{id}', { params: { path: { id } } }),
    invalidatedKeys: BLOCK_DEPENDENT_KEYS,
  });
}
