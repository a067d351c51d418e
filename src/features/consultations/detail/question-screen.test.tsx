import { screen } from '@testing-library/react-native';

import { buildVetSummary } from '@dev/in-memory-api/routes/articles';
import { buildAnswer, buildQuestion } from '@dev/in-memory-api/routes/questions';
import {
  buildOwnerAccount,
  buildVetAccount,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function renderQuestion(question: ReturnType<typeof buildQuestion>, account = buildOwnerAccount()) {
  const api = createInMemoryApi();
  api.questions.push(question);
  return renderApp({ url: `/questions/${question.id}`, api, account });
}

it('shows an answer that arrives while the question is on screen', async () => {
  const question = buildQuestion({ isOwn: true });
  const { emitRealtimeEvent } = await renderQuestion(question);
  question.answers.push(buildAnswer({ body: 'Go today.' }));

  await emitRealtimeEvent('answer:new', { questionId: question.id });

  expect(await screen.findByText('Go today.')).toBeOnTheScreen();
});

it('lets the asker mark an answer as helpful', async () => {
  const { user } = await renderQuestion(buildQuestion({ isOwn: true, answers: [buildAnswer()] }));

  await user.press(screen.getByRole('button', { name: 'Mark as helpful' }));

  expect(await screen.findByText('Helpful')).toBeOnTheScreen();
});

it('lets the asker remove the helpful mark', async () => {
  const answer = buildAnswer();
  const { user } = await renderQuestion(
    buildQuestion({ isOwn: true, answers: [answer], helpfulAnswerId: answer.id }),
  );

  await user.press(screen.getByRole('button', { name: 'Helpful, remove mark' }));

  expect(await screen.findByRole('button', { name: 'Mark as helpful' })).toBeOnTheScreen();
});

it('closes the question after confirmation', async () => {
  const { user } = await renderQuestion(buildQuestion({ isOwn: true }));

  await user.press(screen.getByRole('button', { name: 'Close this question' }));
  await user.press(screen.getByRole('button', { name: 'Close question' }));

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

it("offers none of the asker's actions to another owner", async () => {
  await renderQuestion(buildQuestion({ answers: [buildAnswer()] }));

  expect(screen.getByText('1 answer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /helpful|Close this question/ })).toBeNull();
});

it("opens the booking form of an answer's vet", async () => {
  const vet = buildVetSummary({ name: 'Dr Priya Nair' });
  const { user, getPathname } = await renderQuestion(buildQuestion({ answers: [buildAnswer({ vet })] }));

  await user.press(screen.getByRole('button', { name: 'Book Dr Nair' }));
  await flushRequests();

  expect(getPathname()).toBe(`/book/${vet.id}`);
});

it('shows a deleted vet as "Former user", without Book', async () => {
  await renderQuestion(buildQuestion({ answers: [buildAnswer({ vet: null })] }));

  expect(screen.getByText('Former user')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Book/ })).toBeNull();
});

it.each(['pending', 'rejected'] as const)(
  'tells a %s vet why there is no Answer button',
  async (vetStatus) => {
    await renderQuestion(buildQuestion(), buildVetAccount({ vetStatus }));

    expect(screen.getByText(/Only verified vets can answer/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Answer' })).toBeNull();
  },
);

it('tells the asker that a moderator has hidden the question', async () => {
  await renderQuestion(buildQuestion({ isOwn: true, hidden: true }));

  expect(screen.getByText(/Hidden by a moderator/)).toBeOnTheScreen();
});

it('explains an answered question whose answers are all from blocked vets', async () => {
  await renderQuestion(buildQuestion({ isOwn: true, status: 'answered', answers: [] }));

  expect(screen.getByText("They are all from vets that you've blocked.")).toBeOnTheScreen();
});
