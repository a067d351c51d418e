import { describe, expect, it } from 'vitest';
import { MAX_ANSWER_COUNT } from '../../src/modules/consultations/answers.service.js';
import { createTestOwner } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import {
  createTestAnswer,
  createTestQuestion,
  getQuestion,
  postAnswer,
  setHelpfulAnswer,
  setUpAnsweredQuestion,
  setUpOpenQuestion,
} from '../support/consultations.js';
import { listNotifications } from '../support/notifications.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet } from '../support/vets.js';

const server = await useTestServer();

describe('POST /questions/{id}/answers', () => {
  it('sets the question to answered', async () => {
    const { owner, vet, question } = await setUpOpenQuestion(server);

    await createTestAnswer(vet, question.id, { body: 'See a vet.' });

    expect(await getQuestion(owner, question.id)).toMatchObject({
      status: 'answered',
      answers: [{ body: 'See a vet.', vet: { id: vet.id } }],
    });
  });

  it('notifies the asker', async () => {
    const { owner, question } = await setUpAnsweredQuestion(server);

    expect(await listNotifications(owner)).toMatchObject([{ kind: 'answer_new', subjectId: question.id }]);
  });

  it('does not notify an asker who has blocked the vet', async () => {
    const { vet, answer } = await setUpAnsweredQuestion(server);
    const blocker = await createTestOwner(server);
    await blocker.post('/me/blocks', { targetType: 'answer', targetId: answer.id });
    const question = await createTestQuestion(blocker);

    await createTestAnswer(vet, question.id);

    expect(await listNotifications(blocker)).toEqual([]);
  });

  it('emits answer:new to the asker', async () => {
    const { owner, vet, question } = await setUpOpenQuestion(server);
    const event = waitForEvent(await connectSocket(owner), 'answer:new');

    await createTestAnswer(vet, question.id);

    expect(await event).toEqual({ questionId: question.id });
  });

  it('returns the stored answer for a repeated id', async () => {
    const { vet, question, answer } = await setUpAnsweredQuestion(server);

    expect(await postAnswer(vet, question.id, { id: answer.id })).toMatchObject({
      status: 201,
      body: answer,
    });
  });

  it('returns 403 vet_not_verified to a pending vet', async () => {
    const { question } = await setUpOpenQuestion(server);

    const response = await postAnswer(await createPendingVet(server), question.id);

    expect(response).toMatchObject({ status: 403, body: { code: 'vet_not_verified' } });
  });

  it('returns 400 for a body of 3,001 characters', async () => {
    const { vet, question } = await setUpOpenQuestion(server);

    expect(await postAnswer(vet, question.id, { body: 'x'.repeat(3001) })).toMatchObject({ status: 400 });
  });

  it('accepts a body that is one word of 3,000 characters', async () => {
    const { vet, question } = await setUpOpenQuestion(server);

    expect(await postAnswer(vet, question.id, { body: 'я'.repeat(3000) })).toMatchObject({ status: 201 });
  });

  it('returns 409 answer_limit_reached after MAX_ANSWER_COUNT answers', async () => {
    const { vet, question } = await setUpOpenQuestion(server);
    await Promise.all(Array.from({ length: MAX_ANSWER_COUNT }, () => createTestAnswer(vet, question.id)));

    const response = await postAnswer(vet, question.id);

    expect(response).toMatchObject({ status: 409, body: { code: 'answer_limit_reached' } });
  });
});

describe('POST /questions/{id}/close', () => {
  it('makes the question refuse answers', async () => {
    const { owner, vet, question } = await setUpOpenQuestion(server);

    await owner.post(`/questions/${question.id}/close`);

    expect(await postAnswer(vet, question.id)).toMatchObject({
      status: 409,
      body: { code: 'question_closed' },
    });
  });

  it('leaves the question readable', async () => {
    const { owner, question } = await setUpAnsweredQuestion(server);

    await owner.post(`/questions/${question.id}/close`);

    expect(await getQuestion(await createTestOwner(server), question.id)).toMatchObject({ status: 'closed' });
  });

  it('emits question:updated to a vet who answered', async () => {
    const { owner, vet, question } = await setUpAnsweredQuestion(server);
    const event = waitForEvent(await connectSocket(vet), 'question:updated');

    await owner.post(`/questions/${question.id}/close`);

    expect(await event).toEqual({ questionId: question.id });
  });

  it('returns 404 to another owner', async () => {
    const { question } = await setUpAnsweredQuestion(server);
    const otherOwner = await createTestOwner(server);

    expect(await otherOwner.post(`/questions/${question.id}/close`)).toMatchObject({ status: 404 });
  });
});

describe('PUT /questions/{id}/helpful-answer', () => {
  it('marks the answer', async () => {
    const { owner, vet, question, answer } = await setUpAnsweredQuestion(server);

    await setHelpfulAnswer(owner, question.id, answer.id);

    expect(await getQuestion(vet, question.id)).toMatchObject({ helpfulAnswerId: answer.id });
  });

  it('removes the mark for a null answerId', async () => {
    const { owner, question, answer } = await setUpAnsweredQuestion(server);
    await getSuccessBody(setHelpfulAnswer(owner, question.id, answer.id));

    const response = await setHelpfulAnswer(owner, question.id, null);

    expect(response.body.helpfulAnswerId).toBeNull();
  });

  it('returns 404 for an answer to another question', async () => {
    const { owner, answer } = await setUpAnsweredQuestion(server);
    const otherQuestion = await createTestQuestion(owner);

    const response = await setHelpfulAnswer(owner, otherQuestion.id, answer.id);

    expect(response.status).toBe(404);
  });

  it('returns 404 to another owner', async () => {
    const { question, answer } = await setUpAnsweredQuestion(server);
    const otherOwner = await createTestOwner(server);

    const response = await setHelpfulAnswer(otherOwner, question.id, answer.id);

    expect(response.status).toBe(404);
  });
});
