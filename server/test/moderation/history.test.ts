import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/platform/paging.js';
import { createTestModerator } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { hidePost, listDecisions, rejectVet, restorePost, setUpReportedPost } from '../support/moderation.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet, createVerifiedVet } from '../support/vets.js';

const server = await useTestServer();

async function setUpHiddenArticle() {
  const post = await setUpReportedPost(server, 'article');
  await getSuccessBody(hidePost(post.moderator, post.target, 'abuse'));
  return post;
}

describe('GET /moderation/decisions', () => {
  it('says who hid which post and why', async () => {
    const { moderator, target } = await setUpHiddenArticle();

    const [decision] = await listDecisions(moderator);

    expect(decision).toMatchObject({
      action: 'hide',
      moderatorName: 'Morgan Ellis',
      hideReason: 'abuse',
      post: { id: target.targetId },
    });
  });

  it('offers Restore only on the decision that currently hides a post', async () => {
    const { moderator, target } = await setUpHiddenArticle();
    await restorePost(moderator, target);

    await hidePost(moderator, target);

    expect(await listDecisions(moderator)).toMatchObject([
      { action: 'hide', canRestore: true },
      { action: 'restore', canRestore: false },
      { action: 'hide', canRestore: false },
      { action: 'verify', canRestore: false },
    ]);
  });

  it('keeps the decision about a deleted article without its content', async () => {
    const { author, moderator, target } = await setUpHiddenArticle();
    await getSuccessBody(author.delete(`/articles/${target.targetId}`));

    const [decision] = await listDecisions(moderator);

    expect(decision).toMatchObject({ action: 'hide', postType: 'article', post: null, canRestore: false });
  });

  it("keeps the decision about a deleted vet without the vet or the reason's text", async () => {
    const vet = await createPendingVet(server);
    const moderator = await createTestModerator(server);
    await rejectVet(moderator, vet.id, { reason: 'The licence is not in the name Okafor.' });

    await getSuccessBody(vet.delete('/me'));

    expect(await listDecisions(moderator)).toMatchObject([
      { action: 'reject', vet: null, rejectionReason: null },
    ]);
  });

  it("keeps a deleted moderator's decision as Former user", async () => {
    const { moderator } = await setUpHiddenArticle();
    await getSuccessBody(moderator.delete('/me'));

    const [decision] = await listDecisions(await createTestModerator(server));

    expect(decision).toMatchObject({ action: 'hide', moderatorName: 'Former user' });
  });

  it('continues after the cursor', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createVerifiedVet(server)));
    const moderator = await createTestModerator(server);
    const { nextCursor } = await getSuccessBody(moderator.get('/moderation/decisions'));

    const response = await moderator.get(`/moderation/decisions?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ action: 'verify' }], nextCursor: null });
  });
});
