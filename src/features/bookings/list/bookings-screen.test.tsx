import { screen } from '@testing-library/react-native';

import type { Booking } from '@/core/queries/bookings';
import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

function renderBookings(...bookings: Booking[]) {
  const api = createInMemoryApi();
  api.bookings.push(...bookings);
  return renderApp({ url: '/bookings', api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
}

it('lists only upcoming bookings at first', async () => {
  await renderBookings(
    buildBooking({ reason: 'Limping' }),
    buildBooking({ reason: 'Booster', status: 'completed' }),
  );

  expect(screen.getByText('Biscuit · Limping')).toBeOnTheScreen();
  expect(screen.queryByText('Biscuit · Booster')).toBeNull();
});

it('offers Rate only for the past booking that has no review', async () => {
  const { user } = await renderBookings(
    buildBooking({ status: 'completed', permissions: buildPermissions({ canReview: true }) }),
    buildBooking({ status: 'completed', reviewStars: 5 }),
  );

  await user.press(screen.getByRole('radio', { name: 'Past' }));
  await flushRequests();

  expect(screen.getAllByRole('button', { name: 'Rate' })).toHaveLength(1);
});

it('opens a listed booking while offline', async () => {
  const { user, setOnline } = await renderBookings(buildBooking());
  await setOnline(false);

  await user.press(screen.getByRole('button', { name: /Tomorrow, 10:30/ }));
  await flushRequests();

  expect(screen.getByText('14 Elm Street, Bristol')).toBeOnTheScreen();
});

it('links to the vet search when there is no booking', async () => {
  const { user, getPathname } = await renderBookings();

  await user.press(screen.getByRole('button', { name: 'Find a vet' }));
  await flushRequests();

  expect(getPathname()).toBe('/vets');
});
