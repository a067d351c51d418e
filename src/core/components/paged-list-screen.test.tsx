import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ApiError, OfflineError } from '@/core/api';
import { queryKeys } from '@/core/queries/query-keys';
import { usePagedQuery } from '@/core/queries/use-paged-query';
import { buildOwnerAccount, pressButton, renderApp } from '@dev/testing';

import { PagedListScreen } from './paged-list-screen';

const FIRST_PAGE = { items: ['Miso'], nextCursor: 'after-miso' };
const LAST_PAGE = { items: ['Biscuit'], nextCursor: null };

function renderList(fetchPage, queryOptions = {}) {
  function ExampleList() {
    const query = usePagedQuery({ queryKey: [...queryKeys.bookings, 'example'], fetchPage, ...queryOptions });
    return (
      <PagedListScreen
        query={query}
        renderItem={(name) => <Text>{name}</Text>}
        getItemKey={(name) => name}
        empty={<Text>Nothing here</Text>}
      />
    );
  }
  return renderApp({ url: '/list', account: buildOwnerAccount(), routes: { '(account)/list': ExampleList } });
}

it('shows the empty state for an empty page', async () => {
  await renderList(async () => ({ items: [], nextCursor: null }));

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

it('requests the next page with the cursor when the end is in view', async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(LAST_PAGE);

  await renderList(fetchPage);

  expect(await screen.findByText('Biscuit')).toBeOnTheScreen();
  expect(fetchPage).toHaveBeenLastCalledWith('after-miso');
});

it('requests the next page when the end comes into view during a refetch', async () => {
  let resolveRefetch;
  const refetchResponse = new Promise((resolve) => (resolveRefetch = resolve));
  const fetchPage = jest.fn().mockReturnValueOnce(refetchResponse).mockResolvedValue(LAST_PAGE);
  await renderList(fetchPage, {
    initialData: { pages: [FIRST_PAGE], pageParams: [null] },
    initialDataUpdatedAt: 1,
  });

  await act(async () => resolveRefetch(FIRST_PAGE));

  expect(await screen.findByText('Biscuit')).toBeOnTheScreen();
});

it('repeats a failed request for the next page on "Load more"', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockRejectedValueOnce(new OfflineError())
    .mockResolvedValue(LAST_PAGE);
  await renderList(fetchPage);

  await pressButton('Load more');

  expect(screen.getByText('Biscuit')).toBeOnTheScreen();
});

it('loads the items on Retry after a failure', async () => {
  const { user } = await renderList(
    jest.fn().mockRejectedValueOnce(new OfflineError()).mockResolvedValue(LAST_PAGE),
  );

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Biscuit')).toBeOnTheScreen();
});

it('keeps the items under a banner when a refetch fails offline', async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(LAST_PAGE).mockRejectedValue(new OfflineError());
  const { emitRealtimeEvent } = await renderList(fetchPage);

  await emitRealtimeEvent('booking:updated');

  expect(screen.getByText("You're offline. Last updated just now.")).toBeOnTheScreen();
  expect(screen.getByText('Biscuit')).toBeOnTheScreen();
});

it('replaces the items when a refetch returns 404', async () => {
  const notFoundError = new ApiError(404, { code: 'not_found', message: 'Pet was not found' });
  const fetchPage = jest.fn().mockResolvedValueOnce(LAST_PAGE).mockRejectedValue(notFoundError);
  const { emitRealtimeEvent } = await renderList(fetchPage);

  await emitRealtimeEvent('booking:updated');

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
