import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';
import { useAccount } from '@/core/session';

import { DECISION_DEPENDENT_KEYS, queryKeys } from './query-keys';
import type { PostTarget } from './reports';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type ModerationQueues = Schemas['ModerationQueues'];
export type Post = Schemas['Post'];
export type ReportedPost = Schemas['ReportedPost'];
export type Decision = Schemas['Decision'];

/** Has no data unless the account is a moderator. */
export function useModerationQueues(): UseQueryResult<ModerationQueues> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.moderation, 'queues'],
    queryFn: () => readData(api.GET('/moderation/queues')),
    enabled: useAccount().isModerator,
  });
}

export function useReportedPosts(): PagedQuery<ReportedPost> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.moderation, 'reportedPosts'],
    fetchPage: (cursor) => readData(api.GET('/moderation/reported-posts', { params: { query: { cursor } } })),
  });
}

export function useDecisions(): PagedQuery<Decision> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.moderation, 'decisions'],
    fetchPage: (cursor) => readData(api.GET('/moderation/decisions', { params: { query: { cursor } } })),
  });
}

export function useHidePost(post: Post): ApiMutation<unknown, Schemas['HidePostRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) =>
      api.POST('/moderation/posts/{targetType}/{targetId}/hide', { params: getPostParams(post), body }),
    invalidatedKeys: DECISION_DEPENDENT_KEYS,
  });
}

export function useRestorePost(): ApiMutation<unknown, Post> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (post) =>
      api.POST('/moderation/posts/{targetType}/{targetId}/restore', { params: getPostParams(post) }),
    invalidatedKeys: DECISION_DEPENDENT_KEYS,
  });
}

export function useDismissReports(): ApiMutation<unknown, Post> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (post) =>
      api.POST('/moderation/posts/{targetType}/{targetId}/dismiss', { params: getPostParams(post) }),
    invalidatedKeys: DECISION_DEPENDENT_KEYS,
  });
}

function getPostParams(post: Post): { path: PostTarget } {
  return { path: { targetType: post.type, targetId: post.id } };
}
