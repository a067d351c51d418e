import { screen } from '@testing-library/react-native';

import { buildBooking } from '@dev/in-memory-api/routes/bookings';
import {
  buildOwnerAccount,
  buildVetAccount,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function renderDeletionScreen(account, bookings = []) {
  const api = createInMemoryApi();
  api.bookings.push(...bookings);
  return renderApp({ url: '/settings/delete-account', api, account, now: '2027-01-12T09:00:00Z' });
}

async function requestDeletion(user, confirmationLabel = 'Delete permanently') {
  await user.press(screen.getByRole('button', { name: 'Delete my account' }));
  await user.press(screen.getByRole('button', { name: confirmationLabel }));
  await flushRequests();
}

it.each([
  ['an owner with an accepted booking', buildOwnerAccount(), 'accepted'],
  ['a vet with a requested booking', buildVetAccount(), 'requested'],
])('deletes the account of %s', async (_description, account, status) => {
  const { api, user } = await renderDeletionScreen(account, [buildBooking({ status })]);

  await requestDeletion(user);

  expect(api.accounts).toEqual([]);
  expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
});

it('keeps the account when the confirmation is cancelled', async () => {
  const { api, user } = await renderDeletionScreen(buildOwnerAccount());

  await requestDeletion(user, 'Keep my account');

  expect(api.accounts).toHaveLength(1);
});

it('keeps the session when the deletion fails offline', async () => {
  const { user, setOnline, getPathname } = await renderDeletionScreen(buildOwnerAccount());
  await setOnline(false);

  await requestDeletion(user);

  expect(screen.getByText("You're offline. Check your connection and try again.")).toBeOnTheScreen();
  expect(getPathname()).toBe('/settings/delete-account');
});

it('reports the deletion on a retry after the first response was lost', async () => {
  const { api, user } = await renderDeletionScreen(buildOwnerAccount());
  api.setCondition('lostResponse');
  await requestDeletion(user);
  api.setCondition('online');

  await requestDeletion(user);

  expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
  expect(screen.queryByText(/session has ended|You're offline/)).not.toBeOnTheScreen();
});

it('reports the deletion at the next start after its response was lost', async () => {
  const { api, user, restartApp } = await renderDeletionScreen(buildOwnerAccount());
  api.setCondition('lostResponse');
  await requestDeletion(user);
  api.setCondition('online');

  await restartApp();

  expect(screen.getByText('Your account is deleted.')).toBeOnTheScreen();
});

it("disables the deletion and lists a vet's future accepted bookings", async () => {
  await renderDeletionScreen(buildVetAccount(), [buildBooking({ status: 'accepted' })]);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Biscuit/ })).toBeOnTheScreen();
});

it('lists a booking that was accepted after the screen loaded when the server refuses', async () => {
  const { api, user } = await renderDeletionScreen(buildVetAccount());
  api.bookings.push(buildBooking({ status: 'accepted' }));

  await requestDeletion(user);

  expect(screen.getByRole('button', { name: /Biscuit/ })).toBeOnTheScreen();
});
