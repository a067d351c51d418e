import { screen } from '@testing-library/react-native';

import { buildPost, buildReportedPost } from '@dev/in-memory-api/routes/moderation';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

async function openReportQueue(post = buildPost()) {
  const api = createInMemoryApi();
  api.moderation.reportedPosts.push(buildReportedPost({ post }));
  const app = await renderApp({ url: '/moderation', api, account: buildOwnerAccount({ isModerator: true }) });
  await pressControl(app.user, 'radio', 'Reports · 1');
  return { ...app, api, post };
}

async function pressControl(user, role, name) {
  await user.press(screen.getByRole(role, { name }));
  await flushRequests();
}

async function hideReview(user) {
  await pressControl(user, 'button', 'Hide');
  await pressControl(user, 'button', 'Hide review');
}

it("shows a reported article's headings without their markers", async () => {
  await openReportQueue(buildPost({ type: 'article', body: '# Build a den\nUse blankets.' }));

  expect(screen.getByText('Build a den Use blankets.')).toBeOnTheScreen();
});

it('hides a post with the most reported reason by default', async () => {
  const { api, user } = await openReportQueue();

  await hideReview(user);

  expect(api.moderation.decisions).toMatchObject([{ action: 'hide', hideReason: 'spam' }]);
});

it('restores a hidden post with Undo', async () => {
  const { post, user } = await openReportQueue();
  await hideReview(user);

  await pressControl(user, 'button', 'Undo');

  expect(post.isHidden).toBe(false);
});

it('reports that Undo failed after the moderator has left the queue', async () => {
  const { user, setOnline } = await openReportQueue();
  await hideReview(user);
  await pressControl(user, 'radio', 'History');
  await setOnline(false);

  await pressControl(user, 'button', 'Undo');

  expect(screen.getByText(/You're offline. Check your connection/)).toBeOnTheScreen();
});

it('restores a hidden post from History', async () => {
  const { post, user } = await openReportQueue();
  await hideReview(user);

  await pressControl(user, 'radio', 'History');
  await pressControl(user, 'button', 'Restore');

  expect(post.isHidden).toBe(false);
});

it('removes a kept post from the queue', async () => {
  const { user } = await openReportQueue();

  await pressControl(user, 'button', 'Keep');

  expect(screen.getByText('No open reports')).toBeOnTheScreen();
});

it('reports that Keep failed offline', async () => {
  const { user, setOnline } = await openReportQueue();
  await setOnline(false);

  await pressControl(user, 'button', 'Keep');

  expect(screen.getByText(/You're offline. Check your connection/)).toBeOnTheScreen();
});

it('expands a long post to its full text', async () => {
  const { post, user } = await openReportQueue(buildPost({ type: 'article', body: 'x'.repeat(600) }));

  await pressControl(user, 'button', 'Read in full');

  expect(screen.getByText(post.body)).not.toHaveProp('numberOfLines', 4);
});
