import { describe, expect, it } from 'vitest';
import { MAX_QUEUE_COUNT } from '../../src/modules/moderation/moderation.schemas.js';
import { PAGE_SIZE } from '../../src/platform/paging.js';
import { createTestModerator, createTestOwner, grantModerator } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { createTestArticle } from '../support/articles.js';
import { setUpOpenQuestion } from '../support/consultations.js';
import {
  hidePost,
  listReportedPosts,
  POST_TYPES,
  reportPost,
  revokeVet,
  setUpPost,
  setUpReportedPost,
} from '../support/moderation.js';
import { setUpReview } from '../support/reviews.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet, createVerifiedVet } from '../support/vets.js';

const server = await useTestServer();

describe('POST /reports', () => {
  it.each(POST_TYPES)('queues the reported %s with its content', async (postType) => {
    const { moderator, target } = await setUpReportedPost(server, postType);

    expect(await listReportedPosts(moderator)).toMatchObject([
      { reportCount: 1, post: { type: postType, id: target.targetId, body: expect.any(String) } },
    ]);
  });

  it('stores one report per account and target', async () => {
    const { moderator, reporter, target } = await setUpReportedPost(server, 'article');

    await getSuccessBody(reportPost(reporter, target, 'abuse'));

    expect(await listReportedPosts(moderator)).toMatchObject([
      { reasonCounts: [{ reason: 'spam', count: 1 }] },
    ]);
  });

  it("returns 403 for the caller's own post", async () => {
    const { author, target } = await setUpPost(server, 'article');

    const response = await reportPost(author, target);

    expect(response.status).toBe(403);
  });

  it("returns 404 for another owner's open question", async () => {
    const { question } = await setUpOpenQuestion(server);
    const owner = await createTestOwner(server);

    const response = await reportPost(owner, { targetType: 'question', targetId: question.id });

    expect(response.status).toBe(404);
  });

  it('returns 404 for a draft article', async () => {
    const draft = await createTestArticle(await createVerifiedVet(server), { status: 'draft' });
    const owner = await createTestOwner(server);

    const response = await reportPost(owner, { targetType: 'article', targetId: draft.id });

    expect(response.status).toBe(404);
  });

  it('returns 404 for a hidden review', async () => {
    const { moderator, target } = await setUpReportedPost(server, 'review');
    await getSuccessBody(hidePost(moderator, target));

    const response = await reportPost(await createTestOwner(server), target);

    expect(response.status).toBe(404);
  });

  it('returns 404 for a review of a revoked vet', async () => {
    const { vet, review } = await setUpReview(server);
    const owner = await createTestOwner(server);
    await getSuccessBody(revokeVet(await createTestModerator(server), vet.id));

    const response = await reportPost(owner, { targetType: 'review', targetId: review.id });

    expect(response.status).toBe(404);
  });
});

describe('GET /moderation/reported-posts', () => {
  it('groups the reports of a post, with the most frequent reason first', async () => {
    const { moderator, target } = await setUpReportedPost(server, 'article');
    await reportPost(await createTestOwner(server), target, 'unsafe_advice');
    await reportPost(await createTestOwner(server), target, 'unsafe_advice');

    expect(await listReportedPosts(moderator)).toMatchObject([
      {
        reportCount: 3,
        reasonCounts: [
          { reason: 'unsafe_advice', count: 2 },
          { reason: 'spam', count: 1 },
        ],
      },
    ]);
  });

  it('lists the earliest reported post first', async () => {
    await setUpReportedPost(server, 'question');
    server.clock.setTime('2027-04-05T07:00:00Z');
    const { moderator } = await setUpReportedPost(server, 'article');

    expect(await listReportedPosts(moderator)).toMatchObject([
      { post: { type: 'question' } },
      { post: { type: 'article' } },
    ]);
  });

  it('continues after the cursor', async () => {
    const { author, moderator, reporter } = await setUpReportedPost(server, 'article');
    const articles = await Promise.all(Array.from({ length: PAGE_SIZE }, () => createTestArticle(author)));
    await Promise.all(
      articles.map(({ id }) => reportPost(reporter, { targetType: 'article', targetId: id })),
    );
    const { nextCursor } = await getSuccessBody(moderator.get('/moderation/reported-posts'));

    const response = await moderator.get(`/moderation/reported-posts?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ reportCount: 1 }], nextCursor: null });
  });

  it("leaves out the moderator's own post", async () => {
    const { author } = await setUpReportedPost(server, 'article');
    await grantModerator(server, author);

    expect(await listReportedPosts(author)).toEqual([]);
  });

  it('keeps a report after its reporter and the author delete their accounts', async () => {
    const { author, moderator, reporter } = await setUpReportedPost(server, 'question');

    await getSuccessBody(reporter.delete('/me'));
    await getSuccessBody(author.delete('/me'));

    expect(await listReportedPosts(moderator)).toMatchObject([
      { reportCount: 1, post: { authorName: 'Former user' } },
    ]);
  });

  it('leaves out an unpublished article', async () => {
    const { author, moderator, target } = await setUpReportedPost(server, 'article');

    await getSuccessBody(author.patch(`/articles/${target.targetId}`, { status: 'draft' }));

    expect(await listReportedPosts(moderator)).toEqual([]);
  });

  it('lists a reported article again when it is republished', async () => {
    const { author, moderator, target } = await setUpReportedPost(server, 'article');
    await getSuccessBody(author.patch(`/articles/${target.targetId}`, { status: 'draft' }));

    await getSuccessBody(author.patch(`/articles/${target.targetId}`, { status: 'published' }));

    expect(await listReportedPosts(moderator)).toHaveLength(1);
  });
});

describe('GET /moderation/queues', () => {
  it('stops counting at MAX_QUEUE_COUNT', async () => {
    const { author, moderator, reporter } = await setUpReportedPost(server, 'article');
    const articles = await Promise.all(
      Array.from({ length: MAX_QUEUE_COUNT }, () => createTestArticle(author)),
    );
    await Promise.all(
      articles.map(({ id }) => reportPost(reporter, { targetType: 'article', targetId: id })),
    );

    const response = await moderator.get('/moderation/queues');

    expect(response.body.reportedPosts.count).toBe(MAX_QUEUE_COUNT);
  });

  it('gives the size and the oldest item of each queue', async () => {
    const { moderator } = await setUpReportedPost(server, 'article');
    server.clock.setTime('2027-04-05T07:00:00Z');
    await createPendingVet(server);

    const response = await moderator.get('/moderation/queues');

    expect(response.body).toEqual({
      reportedPosts: { count: 1, oldestItemAt: '2027-04-05T06:00:00.000Z' },
      pendingVets: { count: 1, oldestItemAt: '2027-04-05T07:00:00.000Z' },
    });
  });
});
