import type { ReactElement, ReactNode } from 'react';

import { isUnavailableError } from '@/core/api';
import type { PagedQuery } from '@/core/queries/use-paged-query';
import { CardSkeleton, ListScreen, type ListScreenProps } from '@/ui';

import { LoadMoreButton } from './load-more-button';
import { OfflineBanner } from './offline-banner';
import { QueryView } from './query-view';

type PagedListScreenProps<Item> = Omit<ListScreenProps<Item>, 'items' | 'onEndReached' | 'isLoadingMore'> & {
  query: PagedQuery<Item>;
  skeleton?: ReactNode;
};

/** A ListScreen with paging, pull-to-refresh and the loading, error and offline states of `query`. */
export function PagedListScreen<Item>({
  query,
  skeleton = <CardSkeleton />,
  banner,
  empty,
  listFooter,
  ...listProps
}: PagedListScreenProps<Item>): ReactElement {
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    // The list reports its end only once, so the request waits for a running refetch instead of being dropped.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ListScreen
      onRefresh={query.refetch}
      {...listProps}
      banner={
        <>
          <OfflineBanner query={query} />
          {banner}
        </>
      }
      items={query.data === undefined || isUnavailableError(query.error) ? [] : query.data}
      empty={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      listFooter={
        <>
          {query.isFetchNextPageError && !query.isFetching && (
            <LoadMoreButton query={query} label="Load more" />
          )}
          {listFooter}
        </>
      }
      onEndReached={loadNextPage}
      isLoadingMore={query.isFetchingNextPage}
    />
  );
}
