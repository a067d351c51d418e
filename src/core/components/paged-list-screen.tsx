import type { ReactElement, ReactNode } from 'react';

import { isUnavailableError } from '@/core/api';
import type { PagedQuery } from '@/core/queries/use-paged-query';
import { CardSkeleton, ListScreen, type ListScreenProps } from '@/ui';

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
  ...listProps
}: PagedListScreenProps<Item>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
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
      onEndReached={loadNextPage}
      isLoadingMore={query.isFetchingNextPage}
    />
  );
}
