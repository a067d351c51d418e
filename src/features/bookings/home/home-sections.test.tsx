import { screen } from '@testing-library/react-native';

import type { Booking } from '@/core/queries/bookings';
import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

function renderHome(...bookings: Booking[]) {
  const api = createInMemoryApi();
  api.pets.push(buildPet());
  api.bookings.push(...bookings);
  return renderApp({ api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
}

it('opens the booking from the Next visit card', async () => {
  const booking = buildBooking();
  const { user, getPathname } = await renderHome(booking);

  await user.press(screen.getByRole('button', { name: /Tomorrow, 10:30/ }));
  await flushRequests();

  expect(getPathname()).toBe(`/bookings/${booking.id}`);
});

it('suggests finding a vet when no booking is upcoming', async () => {
  await renderHome(buildBooking({ status: 'cancelled' }));

  expect(screen.getByText('No visit booked')).toBeOnTheScreen();
});

it('skips a cached booking that has ended while the phone was offline', async () => {
  const { setOnline, restartApp } = await renderHome(
    buildBooking({ status: 'accepted', startsAt: '2027-01-13T10:30:00.000Z' }),
    buildBooking({ status: 'accepted', startsAt: '2027-01-15T09:00:00.000Z' }),
  );
  await setOnline(false);
  jest.setSystemTime(new Date('2027-01-14T09:00:00Z'));

  await restartApp();

  expect(screen.getByText('Tomorrow, 09:00')).toBeOnTheScreen();
});

it('opens the review form with the tapped rating', async () => {
  const { user } = await renderHome(
    buildBooking({ status: 'completed', permissions: buildPermissions({ canReview: true }) }),
  );

  await user.press(screen.getByRole('radio', { name: '4 stars' }));
  await flushRequests();

  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
});
