import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { type ArticleFilters, filterArticles } from './article-search';
import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { useIsOnline } from './use-is-online';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Article = Schemas['Article'];
export type Category = Schemas['Category'];

type CachedList = InfiniteData<Schemas['ArticlePage'], string | null>;

/** The query options that start a query from data that another query fetched. */
interface InitialDataOptions<Data> {
  initialData: Data;
  initialDataUpdatedAt: number | undefined;
}

const LISTS_KEY = [...queryKeys.articles, 'list'];
const DETAILS_KEY = [...queryKeys.articles, 'detail'];

/** A filtered list starts from its matches in the cached unfiltered list, so filters also work offline. */
export function useArticles(filters: ArticleFilters = {}): PagedQuery<Article> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return usePagedQuery({
    ...findCachedMatches(queryClient, filters, isOnline),
    queryKey: getPublishedListKey(filters),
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
  const queryClient = useQueryClient();
  return useQuery({
    ...findCachedArticle(queryClient, id),
    queryKey: [...DETAILS_KEY, id],
    queryFn: () => readData(api.GET('/articles/{id}', { params: { path: { id } } })),
    meta: { isPersisted: true },
  });
}

/** A request that repeats an `id` updates that article. */
export function useCreateArticle(): ApiMutation<Article, Schemas['CreateArticleRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) => readData(api.POST('/articles', { body })),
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

export function useDeleteArticle(id: string): ApiMutation<unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.DELETE('/articles/{id}', { params: { path: { id } } }),
    // The reader may still be open, and a refetch of its article would return 404.
    invalidatedKeys: [LISTS_KEY],
  });
}

function getPublishedListKey(filters: ArticleFilters): QueryKey {
  return [...LISTS_KEY, 'published', filters];
}

/** Online, a search and a category without cached articles wait for the server instead. */
function findCachedMatches(
  queryClient: QueryClient,
  filters: ArticleFilters,
  isOnline: boolean,
): InitialDataOptions<CachedList> | undefined {
  const state = queryClient.getQueryState<CachedList>(getPublishedListKey({}));
  if (!state?.data || (isOnline && filters.search)) return undefined;

  // Both lists have the same sort order, so the cursors stay valid.
  const pages = state.data.pages.map((page) => ({ ...page, items: filterArticles(page.items, filters) }));
  if (isOnline && pages.every((page) => page.items.length === 0)) return undefined;
  return { initialData: { ...state.data, pages }, initialDataUpdatedAt: state.dataUpdatedAt };
}

function findCachedArticle(queryClient: QueryClient, id: string): InitialDataOptions<Article> | undefined {
  for (const [listKey, list] of queryClient.getQueriesData<CachedList>({ queryKey: LISTS_KEY })) {
    const article = list?.pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (article) {
      return {
        initialData: article,
        initialDataUpdatedAt: queryClient.getQueryState(listKey)?.dataUpdatedAt,
      };
    }
  }
  return undefined;
}
