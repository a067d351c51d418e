import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import { z } from 'zod';

/** A refetch requests every cached page in turn, so a list without observers keeps only this many. */
export const MAX_RETAINED_PAGE_COUNT = 3;

const longListSchema = z.object({
  pages: z.array(z.unknown()).min(MAX_RETAINED_PAGE_COUNT + 1),
  pageParams: z.array(z.unknown()),
});

/** Returns the first `MAX_RETAINED_PAGE_COUNT` pages of a longer list, and any other query data unchanged. */
export function limitPages(data: unknown): unknown {
  const { data: longList } = longListSchema.safeParse(data);
  if (longList === undefined) return data;
  return {
    pages: longList.pages.slice(0, MAX_RETAINED_PAGE_COUNT),
    pageParams: longList.pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
  };
}

/** A listener for the query cache. It limits a list's pages when the last screen that shows it unmounts. */
export function limitUnobservedPages({ type, query }: QueryCacheNotifyEvent): void {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const data = limitPages(query.state.data);
  if (data !== query.state.data) query.setState({ data });
}
