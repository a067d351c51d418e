import { screen } from '@testing-library/react-native';

import { buildReview } from '@dev/in-memory-api/routes/reviews';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

const MENU_BUTTON = { name: 'Options for this review' };

async function renderReview(overrides = {}) {
  const api = createInMemoryApi();
  api.reviews.items.push(buildReview({ authorName: 'Daniel', comment: 'Visit my shop', ...overrides }));
  const url = `/vets/${buildVet().id}/reviews`;
  return { ...(await renderApp({ url, api, account: buildOwnerAccount() })), api };
}

async function selectMenuItem(user, name) {
  await user.press(screen.getByRole('button', MENU_BUTTON));
  await user.press(screen.getByRole('menuitem', { name }));
  await flushRequests();
}

async function reportAsSpam(user) {
  await selectMenuItem(user, 'Report review');
  await user.press(screen.getByRole('radio', { name: 'Spam' }));
  await user.press(screen.getByRole('button', { name: 'Send report' }));
  await flushRequests();
}

it('sends a report with the chosen reason', async () => {
  const { api, user } = await renderReview();

  await reportAsSpam(user);

  expect(api.moderation.reports).toMatchObject([{ reason: 'spam' }]);
});

it('keeps the chosen reason when the report fails offline', async () => {
  const { user, setOnline } = await renderReview();
  await setOnline(false);

  await reportAsSpam(user);

  expect(screen.getByText(/Your changes stay here/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
});

it('removes the post when its author is blocked', async () => {
  const { user } = await renderReview();

  await selectMenuItem(user, 'Block Daniel');

  expect(screen.queryByText('Visit my shop')).not.toBeOnTheScreen();
});

it('shows the post again when the block is undone', async () => {
  const { user } = await renderReview();
  await selectMenuItem(user, 'Block Daniel');

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Visit my shop')).toBeOnTheScreen();
});

it('offers only Report for the post of a deleted account', async () => {
  const { user } = await renderReview({ authorName: 'Former user', isAuthorDeleted: true });

  await user.press(screen.getByRole('button', MENU_BUTTON));

  expect(screen.getByRole('menuitem')).toHaveAccessibleName('Report review');
});

it("is absent from the viewer's own post", async () => {
  await renderReview({ isOwn: true });

  expect(screen.getByText('Visit my shop')).toBeOnTheScreen();
  expect(screen.queryByRole('button', MENU_BUTTON)).not.toBeOnTheScreen();
});
