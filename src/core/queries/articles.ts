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

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Article = Schemas['Article'];
export type Category = Schemas['Category'];

type CachedList = InfiniteData<Schemas['ArticlePage'], string | null>;

interface ArticleFilters {
  category?: Category;
  search?: string;
}

/** The query options that start a query from data that another query fetched. */
interface InitialDataOptions<Data> {
  initialData: Data;
  initialDataUpdatedAt: number | undefined;
}

const LISTS_KEY = [...queryKeys.articles, 'list'];
const DETAILS_KEY = [...queryKeys.articles, 'detail'];

/** A category starts from its articles in the cached unfiltered list, so it opens at once, and offline. */
export function useArticles(filters: ArticleFilters = {}): PagedQuery<Article> {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePagedQuery({
    ...findCachedCategory(queryClient, filters),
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
    invalidatedKeys: [queryKeys.articles],
  });
}

function getPublishedListKey(filters: ArticleFilters): QueryKey {
  return [...LISTS_KEY, 'published', filters];
}

function findCachedCategory(
  queryClient: QueryClient,
  { category, search }: ArticleFilters,
): InitialDataOptions<CachedList> | undefined {
  const state = queryClient.getQueryState<CachedList>(getPublishedListKey({}));
  if (!category || search || !state?.data) return undefined;

  // Both lists have the same sort order, so the cursors stay valid.
  const pages = state.data.pages.map((page) => ({
    ...page,
    items: page.items.filter((article) => article.category === category),
  }));
  if (pages.every((page) => page.items.length === 0)) return undefined;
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
