import { screen, type userEvent } from '@testing-library/react-native';

import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildQuestion } from '@dev/in-memory-api/routes/questions';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

async function renderFilledForm(api = createInMemoryApi()) {
  const app = await renderApp({
    url: '/consult',
    api,
    account: buildOwnerAccount(),
    now: '2027-01-12T09:00:00Z',
  });
  await app.user.press(screen.getByRole('button', { name: 'Ask' }));
  await app.user.paste(screen.getByLabelText('Your question'), 'Is grass safe?');
  await app.user.paste(screen.getByLabelText('Details'), 'He grazes on every walk.');
  await app.user.press(screen.getByRole('radio', { name: 'Nutrition' }));
  return { ...app, api };
}

async function postQuestion(user: ReturnType<typeof userEvent.setup>) {
  await user.press(screen.getByRole('button', { name: 'Post question' }));
  await flushRequests();
}

it('shows a posted question in My questions', async () => {
  const { user } = await renderFilledForm();

  await postQuestion(user);

  expect(await screen.findByText('Is grass safe?')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'My questions' })).toBeChecked();
});

it('sends the only pet and the uploaded photo', async () => {
  const api = createInMemoryApi();
  const pet = buildPet();
  api.pets.push(pet);
  const { user } = await renderFilledForm(api);
  await user.press(screen.getByRole('button', { name: 'Add photos (optional)' }));
  await user.press(screen.getByRole('menuitem', { name: 'Take a photo' }));
  await flushRequests();

  await postQuestion(user);

  expect(api.questions).toMatchObject([{ petId: pet.id, photoPaths: [expect.any(String)] }]);
});

it('refuses a title over the limit and counts the excess', async () => {
  const { api, user } = await renderFilledForm();
  await user.paste(screen.getByLabelText('Your question'), 'x'.repeat(123));

  await postQuestion(user);

  expect(screen.getByText('123/120 · 3 too many')).toBeOnTheScreen();
  expect(api.questions).toEqual([]);
});

it('announces a missing category, whose field can be out of view', async () => {
  const { user } = await renderApp({ url: '/questions/new', account: buildOwnerAccount() });
  await user.paste(screen.getByLabelText('Your question'), 'Is grass safe?');
  await user.paste(screen.getByLabelText('Details'), 'He grazes on every walk.');

  await postQuestion(user);

  expect(screen.getByText('Check the highlighted fields.')).toBeOnTheScreen();
});

it('shows the first whole minute at which the next question is allowed', async () => {
  const { api, user } = await renderFilledForm();
  const createdAt = '2027-01-12T07:15:30.000Z';
  api.questions.push(...Array.from({ length: 5 }, () => buildQuestion({ isOwn: true, createdAt })));

  await postQuestion(user);

  expect(screen.getByText(/you can post it from Wed 13 Jan, 07:16/)).toBeOnTheScreen();
});

it('keeps the input when posting fails offline', async () => {
  const { user, setOnline } = await renderFilledForm();
  await setOnline(false);

  await postQuestion(user);

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('He grazes on every walk.');
});

describe('after a lost response and a restart', () => {
  async function restoreSubmittedDraft() {
    const app = await renderFilledForm();
    app.api.setCondition('lostResponse');
    await postQuestion(app.user);
    app.api.setCondition('online');
    await app.restartApp('/questions/new');
    return app;
  }

  it('does not post the draft twice', async () => {
    const { api, user } = await restoreSubmittedDraft();

    await postQuestion(user);

    expect(screen.getByText('Question posted')).toBeOnTheScreen();
    expect(api.questions).toHaveLength(1);
  });

  it('reports that the earlier version was posted instead of the edited draft', async () => {
    const { user } = await restoreSubmittedDraft();
    await user.paste(screen.getByLabelText('Your question'), 'Is clover safe?');

    await postQuestion(user);

    expect(screen.getByText(/Your earlier version went through/)).toBeOnTheScreen();
  });

  it('posts the edited draft as a new question on the second attempt', async () => {
    const { api, user } = await restoreSubmittedDraft();
    await user.paste(screen.getByLabelText('Your question'), 'Is clover safe?');
    await postQuestion(user);

    await postQuestion(user);

    expect(api.questions).toMatchObject([{ title: 'Is grass safe?' }, { title: 'Is clover safe?' }]);
  });
});

describe('the draft', () => {
  it('is restored after a restart', async () => {
    const { restartApp } = await renderFilledForm();

    await restartApp('/questions/new');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is grass safe?');
    expect(screen.getByRole('radio', { name: 'Nutrition' })).toBeChecked();
  });

  it('is cleared after posting', async () => {
    const { user, restartApp } = await renderFilledForm();
    await postQuestion(user);

    await restartApp('/questions/new');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('can be discarded after a restart', async () => {
    const { user, restartApp } = await renderFilledForm();
    await restartApp('/questions/new');

    await user.press(screen.getByRole('button', { name: 'Discard draft' }));
    await user.press(screen.getByRole('button', { name: 'Discard' }));

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Nutrition' })).not.toBeChecked();
  });
});
