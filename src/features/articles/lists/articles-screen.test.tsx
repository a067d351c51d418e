import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildArticle, buildVetSummary } from '@dev/in-memory-api/routes/articles';
import {
  buildOwnerAccount,
  buildVetAccount,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

describe('for an owner', () => {
  function renderArticles() {
    const api = createInMemoryApi();
    api.articles.push(
      buildArticle({ title: 'Changing food' }),
      buildArticle({
        title: 'Bath time',
        category: 'grooming',
        body: '# Brush first\nWater tightens tangles.',
      }),
    );
    return renderApp({ url: '/articles', api, account: buildOwnerAccount() });
  }

  it('searches the articles', async () => {
    const { user } = await renderArticles();

    await user.press(screen.getByRole('button', { name: 'Search' }));
    await user.paste(screen.getByLabelText('Search articles'), 'tangles');
    await waitForElementToBeRemoved(() => screen.getByText('Changing food'));

    expect(screen.getByText('Bath time')).toBeOnTheScreen();
  });

  it('filters the cached articles by a category that was never loaded, offline', async () => {
    const { user, setOnline } = await renderArticles();
    await setOnline(false);

    await user.press(screen.getByRole('radio', { name: 'Grooming' }));
    await flushRequests();

    expect(screen.getByRole('button', { name: 'Bath time' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Changing food' })).toBeNull();
  });

  it('searches the cached articles offline', async () => {
    const { user, setOnline } = await renderArticles();
    await setOnline(false);

    await user.press(screen.getByRole('button', { name: 'Search' }));
    await user.paste(screen.getByLabelText('Search articles'), 'tangles');
    await waitForElementToBeRemoved(() => screen.getByText('Changing food'));

    expect(screen.getByText('Bath time')).toBeOnTheScreen();
  });

  it('opens a listed article after an offline restart', async () => {
    const { user, setOnline, restartApp } = await renderArticles();
    await setOnline(false);
    await restartApp('/articles');

    await user.press(screen.getByRole('button', { name: 'Bath time' }));
    await flushRequests();

    expect(screen.getByRole('heading', { name: 'Brush first' })).toBeOnTheScreen();
  });
});

describe('for the author', () => {
  async function openArticleMenu(status: 'published' | 'hidden') {
    const api = createInMemoryApi();
    const account = buildVetAccount();
    const article = buildArticle({ status, vet: buildVetSummary({ id: account.id }) });
    api.articles.push(article);
    const { user } = await renderApp({ url: '/articles', api, account });
    await user.press(screen.getByRole('button', { name: `Options for ${article.title}` }));
    return { article, user };
  }

  it('lists an unpublished article as a draft', async () => {
    const { user } = await openArticleMenu('published');

    await user.press(screen.getByRole('menuitem', { name: 'Unpublish' }));

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  it('publishes the article again on Undo', async () => {
    const { article, user } = await openArticleMenu('published');
    await user.press(screen.getByRole('menuitem', { name: 'Unpublish' }));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));
    await flushRequests();

    expect(article.status).toBe('published');
  });

  it('deletes the article after confirmation', async () => {
    const { user } = await openArticleMenu('published');

    await user.press(screen.getByRole('menuitem', { name: 'Delete' }));
    await user.press(screen.getByRole('button', { name: 'Delete article' }));

    expect(await screen.findByText('Write your first article')).toBeOnTheScreen();
  });

  it('says that owners cannot see a published article while the licence is unverified', async () => {
    const api = createInMemoryApi();
    const account = buildVetAccount({ vetStatus: 'pending' });
    api.articles.push(buildArticle({ vet: buildVetSummary({ id: account.id }) }));

    await renderApp({ url: '/articles', api, account });

    expect(screen.getByText(/Owners can't see your articles/)).toBeOnTheScreen();
  });

  it('offers only Delete for a hidden article', async () => {
    await openArticleMenu('hidden');

    expect(screen.getByRole('menuitem')).toHaveAccessibleName('Delete');
  });
});
