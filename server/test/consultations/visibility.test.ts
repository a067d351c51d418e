import { describe, expect, it } from 'vitest';
import { ConsultationVisibilityService } from '../../src/modules/consultations/consultation-visibility.service.js';
import {
  createTestAnswer,
  getQuestion,
  listQuestionIds,
  postAnswer,
  setUpAnsweredQuestion,
} from '../support/consultations.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();
const visibility = server.app.get(ConsultationVisibilityService);

function setAnswerHidden(answerId: string, isHidden: boolean) {
  return server.database.runInTransaction((transaction) =>
    visibility.setAnswerHidden(transaction, answerId, isHidden),
  );
}

async function setUpHiddenQuestion() {
  const records = await setUpAnsweredQuestion(server);
  await server.database.runInTransaction((transaction) =>
    visibility.setQuestionHidden(transaction, records.question.id, true),
  );
  return records;
}

describe('a hidden answer', () => {
  it('reopens the question and clears the helpful mark when it was the only one', async () => {
    const { owner, question, answer } = await setUpAnsweredQuestion(server);
    await owner.put(`/questions/${question.id}/helpful-answer`, { answerId: answer.id });

    await setAnswerHidden(answer.id, true);

    expect(await getQuestion(owner, question.id)).toMatchObject({
      status: 'open',
      helpfulAnswerId: null,
      answers: [],
    });
  });

  it('leaves a closed question closed', async () => {
    const { owner, question, answer } = await setUpAnsweredQuestion(server);
    await owner.post(`/questions/${question.id}/close`);

    await setAnswerHidden(answer.id, true);

    expect(await getQuestion(owner, question.id)).toMatchObject({ status: 'closed' });
  });

  it('is not searchable', async () => {
    const { owner, vet, question } = await setUpAnsweredQuestion(server);
    const answer = await createTestAnswer(vet, question.id, { body: 'Buy my balm.' });

    await setAnswerHidden(answer.id, true);

    expect(await listQuestionIds(owner, '/questions?search=balm')).toEqual([]);
  });

  it('stays visible to its author', async () => {
    const { vet, question, answer } = await setUpAnsweredQuestion(server);

    await setAnswerHidden(answer.id, true);

    expect(await getQuestion(vet, question.id)).toMatchObject({ answers: [{ id: answer.id, hidden: true }] });
  });

  it('returns the question to the feed when it is restored', async () => {
    const { owner, question, answer } = await setUpAnsweredQuestion(server);
    await setAnswerHidden(answer.id, true);

    await setAnswerHidden(answer.id, false);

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
