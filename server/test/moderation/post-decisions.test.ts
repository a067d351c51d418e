import { describe, expect, it } from 'vitest';
import { createTestModerator, createTestOwner, grantModerator } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import {
  dismissReports,
  hidePost,
  isPostListed,
  listDecisions,
  listReportedPosts,
  POST_TYPES,
  reportPost,
  restorePost,
  setUpReportedPost,
} from '../support/moderation.js';
import { listNotifications } from '../support/notifications.js';
import { getRating, setUpReview } from '../support/reviews.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

describe('POST /moderation/posts/{targetType}/{targetId}/hide', () => {
  it.each(POST_TYPES)('removes the %s for other accounts', async (postType) => {
    const post = await setUpReportedPost(server, postType);

    await hidePost(post.moderator, post.target);

    expect(await isPostListed(post.reporter, post)).toBe(false);
  });

  it('recomputes the rating without the review', async () => {
    const { vet } = await setUpReview(server, { stars: 5 });
    const { review } = await setUpReview(server, { stars: 1 }, vet);

    await hidePost(await createTestModerator(server), { targetType: 'review', targetId: review.id });

    expect(await getRating(vet)).toEqual({ ratingAvg: 5, ratingCount: 1 });
  });

  it('tells the author why', async () => {
    const { author, moderator, target } = await setUpReportedPost(server, 'article');

    await hidePost(moderator, target, 'unsafe_advice');

    expect(await listNotifications(author)).toContainEqual(
      expect.objectContaining({
        kind: 'article_hidden',
        subjectId: target.targetId,
        body: 'A moderator hid “Changing food safely” because its advice could harm an animal.',
      }),
    );
  });

  it('records one decision for concurrent requests', async () => {
    const { moderator, target } = await setUpReportedPost(server, 'article');

    await Promise.all([hidePost(moderator, target), hidePost(moderator, target)]);

    expect(await listDecisions(moderator)).toMatchObject([{ action: 'hide' }, { action: 'verify' }]);
  });

  it("returns 403 for a review of the moderator's own profile", async () => {
    const { vet, review } = await setUpReview(server);
    await grantModerator(server, vet);

    const response = await hidePost(vet, { targetType: 'review', targetId: review.id });

    expect(response.status).toBe(403);
  });
});

describe('POST /moderation/posts/{targetType}/{targetId}/restore', () => {
  it.each(POST_TYPES)('shows the %s again', async (postType) => {
    const post = await setUpReportedPost(server, postType);
    await getSuccessBody(hidePost(post.moderator, post.target));

    await restorePost(post.moderator, post.target);

    expect(await isPostListed(post.reporter, post)).toBe(true);
  });

  it('counts the review in the rating again', async () => {
    const { vet, review } = await setUpReview(server, { stars: 2 });
    const moderator = await createTestModerator(server);
    await getSuccessBody(hidePost(moderator, { targetType: 'review', targetId: review.id }));

    await restorePost(moderator, { targetType: 'review', targetId: review.id });

    expect(await getRating(vet)).toEqual({ ratingAvg: 2, ratingCount: 1 });
  });

  it('tells the author', async () => {
    const { author, moderator, target } = await setUpReportedPost(server, 'answer');
    await hidePost(moderator, target);

    await restorePost(moderator, target);

    expect(await listNotifications(author)).toContainEqual(
      expect.objectContaining({ kind: 'answer_restored' }),
    );
  });

  it('leaves the reports resolved', async () => {
    const { moderator, target } = await setUpReportedPost(server, 'article');
    await hidePost(moderator, target);

    await getSuccessBody(restorePost(moderator, target));

    expect(await listReportedPosts(moderator)).toEqual([]);
  });

  it("returns 403 for the moderator's own post", async () => {
    const { author, moderator, target } = await setUpReportedPost(server, 'article');
    await hidePost(moderator, target);
    await grantModerator(server, author);

    const response = await restorePost(author, target);

    expect(response.status).toBe(403);
  });
});

describe('POST /moderation/posts/{targetType}/{targetId}/dismiss', () => {
  it('resolves the reports and leaves the post visible', async () => {
    const post = await setUpReportedPost(server, 'article');

    await dismissReports(post.moderator, post.target);

    expect(await listReportedPosts(post.moderator)).toEqual([]);
    expect(await isPostListed(post.reporter, post)).toBe(true);
  });

  it('records one decision when the request is repeated', async () => {
    const { moderator, target } = await setUpReportedPost(server, 'article');

    await getSuccessBody(dismissReports(moderator, target));
    await getSuccessBody(dismissReports(moderator, target));

    expect(await listDecisions(moderator)).toMatchObject([{ action: 'dismiss' }, { action: 'verify' }]);
  });

  it("queues the post again after another account's report", async () => {
    const { moderator, target } = await setUpReportedPost(server, 'article');
    await dismissReports(moderator, target);

    await reportPost(await createTestOwner(server), target);

    expect(await listReportedPosts(moderator)).toMatchObject([{ reportCount: 1 }]);
  });

  it('returns 409 decision_conflict when another moderator has hidden the post', async () => {
    const { moderator, target } = await setUpReportedPost(server, 'article');
    await hidePost(await createTestModerator(server), target);

    const response = await dismissReports(moderator, target);

    expect(response).toMatchObject({ status: 409, body: { code: 'decision_conflict' } });
  });
});
