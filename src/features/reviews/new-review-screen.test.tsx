import { screen } from '@testing-library/react-native';

import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

async function openReviewForm(search = '', overrides = {}) {
  const api = createInMemoryApi();
  const booking = buildBooking({
    status: 'completed',
    permissions: buildPermissions({ canReview: true }),
    ...overrides,
  });
  api.bookings.push(booking);
  const url = `/bookings/${booking.id}/review${search}`;
  return { ...(await renderApp({ url, api, account: buildOwnerAccount() })), api };
}

async function submitReview(user) {
  await user.press(screen.getByRole('button', { name: 'Post review' }));
  await flushRequests();
}

it('posts the stars and the comment', async () => {
  const { api, user } = await openReviewForm();
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
  await user.paste(screen.getByLabelText('Comment (optional)'), 'Very gentle.');

  await submitReview(user);

  expect(api.reviews.items).toMatchObject([{ stars: 4, comment: 'Very gentle.' }]);
});

it('preselects the stars of the link', async () => {
  await openReviewForm('?stars=3');

  expect(screen.getByRole('radio', { name: '3 stars' })).toBeChecked();
});

it.each(['', '?stars=9', '?stars=many'])('asks for stars when opened with "%s"', async (search) => {
  const { user } = await openReviewForm(search);

  await submitReview(user);

  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

it('keeps the comment when posting fails offline', async () => {
  const { user, setOnline } = await openReviewForm('?stars=5');
  await user.paste(screen.getByLabelText('Comment (optional)'), 'Very gentle.');
  await setOnline(false);

  await submitReview(user);

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Very gentle.')).toBeOnTheScreen();
});

it('succeeds with one review when retried after a lost response', async () => {
  const { api, user } = await openReviewForm('?stars=5');
  api.setCondition('lostResponse');
  await submitReview(user);
  api.setCondition('online');

  await submitReview(user);

  expect(screen.getByText('Thanks for your review')).toBeOnTheScreen();
  expect(api.reviews.items).toHaveLength(1);
});

it('shows the given rating instead of the form for a rated booking', async () => {
  await openReviewForm('', { reviewStars: 4, permissions: buildPermissions() });

  expect(screen.getByText('You rated this visit 4 out of 5')).toBeOnTheScreen();
});
