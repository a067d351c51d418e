import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Article = Schemas['Article'];
export type Category = Schemas['Category'];

const LISTS_KEY = [...queryKeys.articles, 'list'];
const DETAILS_KEY = [...queryKeys.articles, 'detail'];

export function useArticles(filters: { category?: Category; search?: string } = {}): PagedQuery<Article> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'published', filters],
    fetchPage: (cursor) => readData(api.GET('/articles', { params: { query: { ...filters, cursor } } })),
    meta: { isPersisted: !filters.search },
    placeholderData: filters.search ? keepPreviousData : undefined,
  });
}

export function useVetArticles(id: string): PagedQuery<Article> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'vet', id],
    fetchPage: (cursor) =>
      readData(api.GET('/vets/{id}/articles', { params: { path: { id }, query: { cursor } } })),
  });
}

export function useOwnArticles(): PagedQuery<Article> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'own'],
    fetchPage: (cursor) => readData(api.GET('/me/articles', { params: { query: { cursor } } })),
    meta: { isPersisted: true },
  });
}

/** Starts from the copy in a cached list, so a listed article opens at once, and offline. */
export function useArticle(id: string): UseQueryResult<Article> {
  const api = useApi();
  const listedCopy = findListedCopy(useQueryClient(), id);
  return useQuery({
    queryKey: [...DETAILS_KEY, id],
    queryFn: () => readData(api.GET('/articles/{id}', { params: { path: { id } } })),
    initialData: listedCopy?.article,
    initialDataUpdatedAt: listedCopy?.dataUpdatedAt,
    meta: { isPersisted: true },
  });
}

export function useCreateArticle(): ApiMutation<Article, Schemas['CreateArticleRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body, clientId) => readData(api.POST('/articles', { body: { ...body, id: clientId } })),
    invalidatedKeys: [queryKeys.articles],
  });
}

export function useUpdateArticle(): ApiMutation<Article, Schemas['UpdateArticleRequest'] & { id: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ id, ...body }) =>
      readData(api.PATCH('/articles/{id}', { params: { path: { id } }, body })),
    onSuccess: (article) => queryClient.setQueryData([...DETAILS_KEY, article.id], article),
    invalidatedKeys: [queryKeys.articles],
  });
}

export function useDeleteArticle(): ApiMutation<unknown, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (id) => api.DELETE('/articles/{id}', { params: { path: { id } } }),
    invalidatedKeys: [queryKeys.articles],
  });
}

function findListedCopy(
  queryClient: QueryClient,
  id: string,
): { article: Article; dataUpdatedAt?: number } | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<Schemas['ArticlePage']>>({ queryKey: LISTS_KEY });
  for (const [listKey, list] of lists) {
    const article = list?.pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (article) return { article, dataUpdatedAt: queryClient.getQueryState(listKey)?.dataUpdatedAt };
  }
  return undefined;
}
