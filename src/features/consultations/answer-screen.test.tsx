import { screen } from '@testing-library/react-native';

import { buildQuestion } from '@dev/in-memory-api/routes/questions';
import { buildVetAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

const ANSWER_TEXT = 'Bring a urine sample.';

async function renderFilledForm() {
  const api = createInMemoryApi();
  const question = buildQuestion();
  api.questions.push(question);
  const app = await renderApp({ url: `/questions/${question.id}`, api, account: buildVetAccount() });
  await app.user.press(screen.getByRole('button', { name: 'Answer' }));
  await app.user.paste(screen.getByLabelText('Your answer'), ANSWER_TEXT);
  return { ...app, question };
}

it('shows a posted answer under its question', async () => {
  const { user } = await renderFilledForm();

  await user.press(screen.getByRole('button', { name: 'Post answer' }));

  expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  const { restartApp, question } = await renderFilledForm();

  await restartApp(`/questions/${question.id}/answer`);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ANSWER_TEXT);
});

it('posts one answer when the draft is retried after a lost response and a restart', async () => {
  const { api, user, restartApp, question } = await renderFilledForm();
  api.setCondition('lostResponse');
  await user.press(screen.getByRole('button', { name: 'Post answer' }));
  await flushRequests();
  api.setCondition('online');
  await restartApp(`/questions/${question.id}/answer`);

  await user.press(screen.getByRole('button', { name: 'Post answer' }));
  await flushRequests();

  expect(screen.getByText('Answer posted')).toBeOnTheScreen();
  expect(question.answers).toHaveLength(1);
});

it('keeps the text when the question was closed in the meantime', async () => {
  const { user, question } = await renderFilledForm();
  question.status = 'closed';

  await user.press(screen.getByRole('button', { name: 'Post answer' }));

  expect(await screen.findByText(/The owner has closed this question/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ANSWER_TEXT);
});
