import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildAnswer, buildQuestion } from '@dev/in-memory-api/routes/questions';
import {
  buildOwnerAccount,
  buildVetAccount,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function renderList(url: string, account = buildOwnerAccount()) {
  const api = createInMemoryApi();
  api.questions.push(
    buildQuestion({ title: 'How much hay?', category: 'nutrition', answers: [buildAnswer()] }),
    buildQuestion({ title: 'Itchy paws', category: 'grooming', answers: [buildAnswer()] }),
    buildQuestion({ title: 'Howling at night', category: 'behaviour' }),
  );
  return renderApp({ url, api, account });
}

it('filters the feed by category', async () => {
  const { user } = await renderList('/consult');

  await user.press(screen.getByRole('radio', { name: 'Grooming' }));
  await flushRequests();

  expect(screen.getByText('Itchy paws')).toBeOnTheScreen();
  expect(screen.queryByText('How much hay?')).toBeNull();
});

it('searches the feed', async () => {
  const { user } = await renderList('/consult');

  await user.paste(screen.getByLabelText('Search answers'), ' hay ');
  await waitForElementToBeRemoved(() => screen.getByText('Itchy paws'));

  expect(screen.getByText('How much hay?')).toBeOnTheScreen();
});

it('clears a filter without matches from the empty state', async () => {
  const { user } = await renderList('/consult');
  await user.press(screen.getByRole('radio', { name: 'First aid' }));

  await user.press(await screen.findByRole('button', { name: 'Show all questions' }));

  expect(await screen.findByText('Itchy paws')).toBeOnTheScreen();
});

it('starts a vet on the open questions', async () => {
  await renderList('/questions', buildVetAccount());

  expect(screen.getByText('Howling at night')).toBeOnTheScreen();
  expect(screen.queryByText('Itchy paws')).toBeNull();
});

it('lists a new question when the vet returns to the tab', async () => {
  const { api, user } = await renderList('/questions', buildVetAccount());
  await user.press(screen.getByRole('tab', { name: 'Articles' }));
  api.questions.push(buildQuestion({ title: 'Sneezing kitten' }));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await user.press(screen.getByRole('tab', { name: 'Questions' }));

  expect(await screen.findByText('Sneezing kitten')).toBeOnTheScreen();
});
