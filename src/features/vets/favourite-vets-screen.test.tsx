import { screen } from '@testing-library/react-native';

import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

function renderFavouriteVets(vet) {
  const api = createInMemoryApi();
  api.vets.push(vet);
  return renderApp({ url: '/my-vets', api, account: buildOwnerAccount() });
}

it('offers Book again for a vet with a completed booking', async () => {
  await renderFavouriteVets(buildVet({ lastBookingAt: '2026-11-03T10:00:00Z' }));

  expect(screen.getByText('3 Nov 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book again with Dr Amara Okafor' })).toBeOnTheScreen();
});

it('shows the empty state after the only saved vet is removed', async () => {
  const { user } = await renderFavouriteVets(buildVet({ isSaved: true }));

  await user.press(screen.getByRole('button', { name: /^Remove Dr Amara Okafor/ }));

  expect(await screen.findByText('No vets yet')).toBeOnTheScreen();
});

it('restores a removed vet on Undo', async () => {
  const { user } = await renderFavouriteVets(buildVet({ isSaved: true }));
  await user.press(screen.getByRole('button', { name: /^Remove Dr Amara Okafor/ }));
  await flushRequests();

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Dr Amara Okafor')).toBeOnTheScreen();
});
