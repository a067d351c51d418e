import { screen } from '@testing-library/react-native';

import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildOwnerAccount, createInMemoryApi, pressButton, renderApp } from '@dev/testing';

function renderReviewForm(search = '', overrides = {}) {
  const api = createInMemoryApi();
  const booking = buildBooking({
    status: 'completed',
    permissions: buildPermissions({ canReview: true }),
    ...overrides,
  });
  api.bookings.push(booking);
  const url = `/bookings/${booking.id}/review${search}`;
  return renderApp({ url, api, account: buildOwnerAccount() });
}

it('posts the stars and the comment', async () => {
  const { api, user } = await renderReviewForm();
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
  await user.paste(screen.getByLabelText('Comment (optional)'), 'Very gentle.');

  await pressButton('Post review');

  expect(api.reviews.items).toMatchObject([{ stars: 4, comment: 'Very gentle.' }]);
});

it('preselects the stars of the link', async () => {
  await renderReviewForm('?stars=3');

  expect(screen.getByRole('radio', { name: '3 stars' })).toBeChecked();
});

it.each(['', '?stars=9', '?stars=many'])('asks for stars when opened with "%s"', async (search) => {
  await renderReviewForm(search);

  await pressButton('Post review');

  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

it('keeps the comment when posting fails offline', async () => {
  const { user, setOnline } = await renderReviewForm('?stars=5');
  await user.paste(screen.getByLabelText('Comment (optional)'), 'Very gentle.');
  await setOnline(false);

  await pressButton('Post review');

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Very gentle.')).toBeOnTheScreen();
});

it('succeeds with one review when retried after a lost response', async () => {
  const { api } = await renderReviewForm('?stars=5');
  api.setCondition('lostResponse');
  await pressButton('Post review');
  api.setCondition('online');

  await pressButton('Post review');

  expect(screen.getByText('Thanks for your review')).toBeOnTheScreen();
  expect(api.reviews.items).toHaveLength(1);
});

it('shows the given rating instead of the form for a rated booking', async () => {
  await renderReviewForm('', { reviewStars: 4, permissions: buildPermissions() });

  expect(screen.getByText('You rated this visit 4 out of 5')).toBeOnTheScreen();
});
