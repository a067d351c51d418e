import { fireEvent, screen } from '@testing-library/react-native';

import { buildArticle, buildVetSummary } from '@dev/in-memory-api/routes/articles';
import { buildVetAccount, createInMemoryApi, flushRequests, pressButton, renderApp } from '@dev/testing';

async function renderFilledEditor({ body = 'Brush first\nThen rinse.', account = buildVetAccount() } = {}) {
  const api = createInMemoryApi();
  const app = await renderApp({ url: '/articles/new', api, account });
  await app.user.paste(screen.getByLabelText('Title'), 'Bath time');
  await app.user.press(screen.getByRole('radio', { name: 'Grooming' }));
  await app.user.paste(screen.getByLabelText('Text'), body);
  return app;
}

it('publishes an article with its cover', async () => {
  const { api, user } = await renderFilledEditor();
  await pressButton('Add cover (optional)');
  await user.press(screen.getByRole('menuitem', { name: 'Take a photo' }));
  await flushRequests();

  await pressButton('Publish');

  expect(api.articles).toMatchObject([
    { title: 'Bath time', status: 'published', coverPath: expect.any(String) },
  ]);
});

it('saves a draft without text', async () => {
  const { api } = await renderFilledEditor({ body: '' });

  await pressButton('Save draft');

  expect(api.articles).toMatchObject([{ status: 'draft', body: '' }]);
});

it('refuses to publish without text', async () => {
  await renderFilledEditor({ body: ' ' });

  await pressButton('Publish');

  expect(screen.getByText('Write some text before you publish.')).toBeOnTheScreen();
});

it('tells a pending vet why there is no Publish button', async () => {
  await renderFilledEditor({ account: buildVetAccount({ vetStatus: 'pending' }) });

  expect(screen.getByText(/publish once your licence is verified/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

it('turns the line at the cursor into a heading', async () => {
  await renderFilledEditor();
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });

  await pressButton('Heading');

  expect(screen.getByLabelText('Text')).toHaveProp('value', '# Brush first\nThen rinse.');
});

it('previews headings without their markers', async () => {
  await renderFilledEditor({ body: '# Brush first' });

  await pressButton('Preview');

  expect(screen.getByRole('heading', { name: 'Brush first' })).toBeOnTheScreen();
});

it('restores unsaved input after a restart', async () => {
  const { restartApp } = await renderFilledEditor();

  await restartApp('/articles/new');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bath time');
});

describe('after a lost response and a restart', () => {
  async function restoreSubmittedDraft() {
    const app = await renderFilledEditor();
    app.api.setCondition('lostResponse');
    await pressButton('Save draft');
    app.api.setCondition('online');
    await app.restartApp('/articles/new');
    return app;
  }

  it('says that the article is already saved', async () => {
    await restoreSubmittedDraft();

    expect(await screen.findByText(/This article was saved after all/)).toBeOnTheScreen();
  });

  it('updates the saved article instead of creating another', async () => {
    const { api } = await restoreSubmittedDraft();

    await pressButton('Publish');

    expect(api.articles).toMatchObject([{ title: 'Bath time', status: 'published' }]);
  });
});

it('does not restore discarded input', async () => {
  const { restartApp } = await renderFilledEditor();
  await pressButton('Close');
  await pressButton('Discard');

  await restartApp('/articles/new');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('shows the edited title of a published article in the reader', async () => {
  const api = createInMemoryApi();
  const account = buildVetAccount();
  const article = buildArticle({ vet: buildVetSummary({ id: account.id }) });
  api.articles.push(article);
  const { user } = await renderApp({ url: `/articles/${article.id}`, api, account });
  await user.press(screen.getByRole('button', { name: `Options for ${article.title}` }));
  await user.press(screen.getByRole('menuitem', { name: 'Edit' }));

  await user.paste(screen.getByLabelText('Title'), 'A better title');
  await user.press(screen.getByRole('button', { name: 'Publish changes' }));

  expect(await screen.findByRole('heading', { name: 'A better title' })).toBeOnTheScreen();
});
