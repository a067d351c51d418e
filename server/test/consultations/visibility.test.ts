import { describe, expect, it } from 'vitest';
import { createTestModerator } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import {
  createTestAnswer,
  getQuestion,
  listQuestionIds,
  postAnswer,
  setHelpfulAnswer,
  setUpAnsweredQuestion,
} from '../support/consultations.js';
import { hideTestPost, restorePost } from '../support/moderation.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

async function setUpHiddenQuestion() {
  const records = await setUpAnsweredQuestion(server);
  await hideTestPost(server, 'question', records.question.id);
  return records;
}

describe('a hidden answer', () => {
  it('reopens the question and clears the helpful mark when it was the only one', async () => {
    const { owner, question, answer } = await setUpAnsweredQuestion(server);
    await getSuccessBody(setHelpfulAnswer(owner, question.id, answer.id));

    await hideTestPost(server, 'answer', answer.id);

    expect(await getQuestion(owner, question.id)).toMatchObject({
      status: 'open',
      helpfulAnswerId: null,
      answers: [],
    });
  });

  it('leaves a closed question closed', async () => {
    const { owner, question, answer } = await setUpAnsweredQuestion(server);
    await owner.post(`/questions/${question.id}/close`);

    await hideTestPost(server, 'answer', answer.id);

    expect(await getQuestion(owner, question.id)).toMatchObject({ status: 'closed' });
  });

  it('is not searchable', async () => {
    const { owner, vet, question } = await setUpAnsweredQuestion(server);
    const answer = await createTestAnswer(vet, question.id, { body: 'Buy my balm.' });

    await hideTestPost(server, 'answer', answer.id);

    expect(await listQuestionIds(owner, '/questions?search=balm')).toEqual([]);
  });

  it('stays visible to its author', async () => {
    const { vet, question, answer } = await setUpAnsweredQuestion(server);

    await hideTestPost(server, 'answer', answer.id);

    expect(await getQuestion(vet, question.id)).toMatchObject({ answers: [{ id: answer.id, hidden: true }] });
  });

  it('returns the question to the feed when it is restored', async () => {
    const { owner, question, answer } = await setUpAnsweredQuestion(server);
    await hideTestPost(server, 'answer', answer.id);

    await restorePost(await createTestModerator(server), { targetType: 'answer', targetId: answer.id });

    expect((await owner.get('/questions')).body.items).toMatchObject([
      { id: question.id, status: 'answered' },
    ]);
  });
});

describe('a hidden question', () => {
  it('is absent from the feed', async () => {
    const { owner } = await setUpHiddenQuestion();

    expect(await listQuestionIds(owner)).toEqual([]);
  });

  it('returns 404 to a vet', async () => {
    const { vet, question } = await setUpHiddenQuestion();

    expect(await vet.get(`/questions/${question.id}`)).toMatchObject({ status: 404 });
  });

  it('refuses answers', async () => {
    const { vet, question } = await setUpHiddenQuestion();

    expect(await postAnswer(vet, question.id)).toMatchObject({ status: 404 });
  });

  it('stays visible to its asker', async () => {
    const { owner, question } = await setUpHiddenQuestion();

    expect(await getQuestion(owner, question.id)).toMatchObject({ hidden: true });
  });
});
