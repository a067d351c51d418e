import {
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  type QueryMeta,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** Undefined disables the query, while one of its parameters is unknown. */
  fetchPage: ((cursor: string | undefined) => Promise<Page<Item>>) | undefined;
  meta?: QueryMeta;
  enabled?: boolean;
  initialData?: InfiniteData<Page<Item>, string | null>;
  initialDataUpdatedAt?: number;
  placeholderData?: typeof keepPreviousData;
}

export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...options,
    queryFn: fetchPage ? ({ pageParam }) => fetchPage(pageParam ?? undefined) : skipToken,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
