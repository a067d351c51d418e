import { describe, expect, it } from 'vitest';
import type { PostType } from '../../src/modules/posts/posts.schemas.js';
import { createTestOwner } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import {
  createTestAnswer,
  listQuestionIds,
  setHelpfulAnswer,
  setUpAnsweredQuestion,
} from '../support/consultations.js';
import { isPostListed, POST_TYPES, setUpPost } from '../support/moderation.js';
import { useTestServer } from '../support/use-test-server.js';
import { createVerifiedVet } from '../support/vets.js';

const server = await useTestServer();

async function setUpBlock(postType: PostType) {
  const post = await setUpPost(server, postType);
  const blocker = await createTestOwner(server);
  return { post, blocker, block: await getSuccessBody(blocker.post('/me/blocks', post.target)) };
}

describe('POST /me/blocks', () => {
  it.each(POST_TYPES)("removes the author's %s for the blocker only", async (postType) => {
    const { post, blocker } = await setUpBlock(postType);

    expect(await isPostListed(blocker, post)).toBe(false);
    expect(await isPostListed(await createTestOwner(server), post)).toBe(true);
  });

  it.each(POST_TYPES)('returns the stored block when repeated for the same %s', async (postType) => {
    const { post, blocker, block } = await setUpBlock(postType);

    const response = await blocker.post('/me/blocks', post.target);

    expect(response).toMatchObject({ status: 201, body: block });
  });

  it("returns 403 for the caller's own post", async () => {
    const { author, target } = await setUpPost(server, 'question');

    const response = await author.post('/me/blocks', target);

    expect(response.status).toBe(403);
  });

  it('returns 404 when the author has deleted their account', async () => {
    const { author, target } = await setUpPost(server, 'question');
    const owner = await createTestOwner(server);
    await getSuccessBody(author.delete('/me'));

    const response = await owner.post('/me/blocks', target);

    expect(response.status).toBe(404);
  });
});

describe('a question that only a blocked vet answered', () => {
  async function setUpBlockedAnswer() {
    const records = await setUpAnsweredQuestion(server, { title: 'Hay', category: 'nutrition' });
    await getSuccessBody(
      records.owner.post('/me/blocks', { targetType: 'answer', targetId: records.answer.id }),
    );
    return records;
  }

  it.each(['/questions', '/questions?search=hay', '/questions?search=hay&category=nutrition'])(
    'is absent from %s for the blocker',
    async (path) => {
      const { owner } = await setUpBlockedAnswer();

      expect(await listQuestionIds(owner, path)).toEqual([]);
    },
  );

  it("stays in another account's feed", async () => {
    const { question } = await setUpBlockedAnswer();

    expect(await listQuestionIds(await createTestOwner(server))).toEqual([question.id]);
  });

  it("stays in its asker's own list", async () => {
    const { owner, question } = await setUpBlockedAnswer();

    expect(await listQuestionIds(owner, '/me/questions')).toEqual([question.id]);
  });

  it("returns to the blocker's feed with the answer of another vet", async () => {
    const { owner, question } = await setUpBlockedAnswer();

    await createTestAnswer(await createVerifiedVet(server), question.id, { body: 'Go today.' });

    const { body } = await owner.get('/questions');
    expect(body.items).toMatchObject([{ answerCount: 1, topAnswer: { excerpt: 'Go today.' } }]);
  });
});

it("does not quote a blocked vet's answer in a search for one of its words", async () => {
  const { owner, question } = await setUpAnsweredQuestion(server);
  const answer = await createTestAnswer(await createVerifiedVet(server), question.id, {
    body: 'Buy my balm.',
  });
  await getSuccessBody(setHelpfulAnswer(owner, question.id, answer.id));
  await getSuccessBody(owner.post('/me/blocks', { targetType: 'answer', targetId: answer.id }));

  const page = await getSuccessBody(owner.get('/questions?search=balm'));

  expect(JSON.stringify(page)).not.toContain('balm');
});

describe('GET /me/blocks', () => {
  it.each([
    ['question', 'Maya'],
    ['article', 'Dr Amara Okafor'],
  ] as const)('identifies the author of the %s only as "%s"', async (postType, expectedName) => {
    const { blocker, block } = await setUpBlock(postType);

    const response = await blocker.get('/me/blocks');

    expect(response.body.items).toEqual([{ id: block.id, name: expectedName, createdAt: block.createdAt }]);
  });
});

describe('DELETE /me/blocks/{id}', () => {
  it("shows the author's posts again", async () => {
    const { post, blocker, block } = await setUpBlock('article');

    await blocker.delete(`/me/blocks/${block.id}`);

    expect(await isPostListed(blocker, post)).toBe(true);
  });

  it("leaves another account's block unchanged", async () => {
    const { post, blocker, block } = await setUpBlock('article');

    await post.author.delete(`/me/blocks/${block.id}`);

    expect(await isPostListed(blocker, post)).toBe(false);
  });
});
