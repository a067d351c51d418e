import { screen } from '@testing-library/react-native';

import { buildBooking } from '@dev/in-memory-api/routes/bookings';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildReview } from '@dev/in-memory-api/routes/reviews';
import { buildVetProfile } from '@dev/in-memory-api/routes/vet-profiles';
import {
  buildOwnerAccount,
  buildVetAccount,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function renderProfile(account, api = createInMemoryApi()) {
  return renderApp({ url: '/profile', api, account, now: '2027-01-12T09:00:00Z' });
}

it("counts an owner's upcoming bookings and due reminders", async () => {
  const api = createInMemoryApi();
  api.bookings.push(buildBooking());
  api.reminders.push(buildReminder(), buildReminder(), buildReminder({ dueAt: '2027-02-01T09:00:00.000Z' }));

  await renderProfile(buildOwnerAccount(), api);

  expect(screen.getByText('1 upcoming')).toBeOnTheScreen();
  expect(screen.getByText('2 due')).toBeOnTheScreen();
});

it("shows a verified vet's own reviews", async () => {
  const api = createInMemoryApi();
  api.reviews.items.push(buildReview({ comment: 'Gentle and thorough.' }));

  await renderProfile(buildVetAccount(), api);

  expect(screen.getByText('Gentle and thorough.')).toBeOnTheScreen();
});

it("keeps a vet's reviews while the profile is verified again", async () => {
  const api = createInMemoryApi();
  const account = buildVetAccount({ vetStatus: 'pending' });
  api.vetProfiles.push(buildVetProfile(account, { ratingAvg: 5, ratingCount: 1 }));
  api.reviews.items.push(buildReview({ comment: 'Gentle and thorough.' }));

  await renderProfile(account, api);

  expect(await screen.findByText('Gentle and thorough.')).toBeOnTheScreen();
});

it("shows a pending vet's status", async () => {
  await renderProfile(buildVetAccount({ vetStatus: 'pending' }));

  expect(screen.getByRole('heading', { name: "We're checking your licence" })).toBeOnTheScreen();
});

it('opens Welcome after a confirmed sign-out', async () => {
  const { user, getPathname } = await renderProfile(buildVetAccount());
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  const confirmButton = screen.getByRole('button', { name: 'Sign out' });

  await user.press(confirmButton);
  await flushRequests();

  expect(getPathname()).toBe('/welcome');
});
