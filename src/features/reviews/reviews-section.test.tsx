import { screen } from '@testing-library/react-native';

import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildReview } from '@dev/in-memory-api/routes/reviews';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

function renderVet(api, vet = buildVet()) {
  api.vets.push(vet);
  return renderApp({ url: `/vets/${vet.id}`, api, account: buildOwnerAccount() });
}

it('shows the empty state for a vet without reviews', async () => {
  await renderVet(createInMemoryApi());

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

it("shows each star value's share of the reviews", async () => {
  const api = createInMemoryApi();
  const distribution = [
    { stars: 5, count: 3 },
    { stars: 4, count: 1 },
  ];
  api.reviews.rating = { ratingAvg: 4.8, ratingCount: 4, distribution };
  api.reviews.items.push(buildReview());

  await renderVet(api);

  expect(await screen.findByRole('progressbar', { name: '5 stars: 3 reviews' })).toHaveAccessibilityValue({
    now: 75,
  });
});

it('opens the review form of an unrated booking', async () => {
  const api = createInMemoryApi();
  const vet = buildVet();
  const booking = buildBooking({ vetId: vet.id, permissions: buildPermissions({ canReview: true }) });
  api.bookings.push(booking);
  const { user, getPathname } = await renderVet(api, vet);

  await user.press(await screen.findByRole('button', { name: 'Rate your visit' }));
  await flushRequests();

  expect(getPathname()).toBe(`/bookings/${booking.id}/review`);
});
