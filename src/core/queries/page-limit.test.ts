import { InfiniteQueryObserver } from '@tanstack/react-query';

import { MAX_RETAINED_PAGE_COUNT } from './page-limit';
import { createQueryClient } from './query-client';

const LOADED_PAGE_COUNT = 10;
const LIST_QUERY = {
  queryKey: ['articles'],
  queryFn: ({ pageParam }) => pageParam,
  initialPageParam: 1,
  getNextPageParam: (pageNumber) => pageNumber + 1,
};

async function loadLongList() {
  const queryClient = createQueryClient();
  await queryClient.prefetchInfiniteQuery({ ...LIST_QUERY, pages: LOADED_PAGE_COUNT });
  return {
    subscribeToList: () => new InfiniteQueryObserver(queryClient, LIST_QUERY).subscribe(jest.fn()),
    getPages: () => queryClient.getQueryData(LIST_QUERY.queryKey).pages,
  };
}

jest.useFakeTimers();

it('drops the later pages when the last observer unsubscribes', async () => {
  const { subscribeToList, getPages } = await loadLongList();
  const unsubscribe = subscribeToList();

  unsubscribe();

  expect(getPages()).toHaveLength(MAX_RETAINED_PAGE_COUNT);
});

it('keeps every page while another observer remains', async () => {
  const { subscribeToList, getPages } = await loadLongList();
  subscribeToList();
  const unsubscribe = subscribeToList();

  unsubscribe();

  expect(getPages()).toHaveLength(LOADED_PAGE_COUNT);
});
