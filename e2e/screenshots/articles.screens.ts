import { hidePost } from '../support/moderation';
import { captureScreen, captureState, getDemoId } from './support';

const ARTICLE_URL = `/articles/${getDemoId('article-changing-food')}`;

captureScreen('articles', { actor: 'owner', url: '/articles' });
captureState('articles-search', {
  actor: 'owner',
  url: '/articles',
  preparePage: async (page) => {
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('painkill');
    await page.getByRole('button', { name: 'Changing food' }).waitFor({ state: 'hidden' });
  },
});
captureState('articles-no-matches', {
  actor: 'owner',
  url: '/articles',
  preparePage: async (page) => {
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('axolotl');
    await page.getByRole('button', { name: 'Changing food' }).waitFor({ state: 'hidden' });
  },
});
captureScreen('reader', { actor: 'owner', url: ARTICLE_URL, isScrollable: true });
captureScreen('articles-by-vet', { actor: 'owner', url: `/vets/${getDemoId('amara')}/articles` });

captureScreen('own-articles', { actor: 'vet', url: '/articles' });
captureState('own-articles-empty', { actor: 'pendingVet', url: '/articles' });
captureScreen('editor', {
  actor: 'vet',
  url: `/articles/${getDemoId('article-fireworks')}/edit`,
});
captureState('editor-preview', {
  actor: 'vet',
  url: `${ARTICLE_URL}/edit`,
  preparePage: (page) => page.getByRole('button', { name: 'Preview' }).click(),
});
captureState('editor-validation', {
  actor: 'pendingVet',
  url: '/articles/new',
  preparePage: (page) => page.getByRole('button', { name: 'Save draft' }).click(),
});
captureState('own-article-menu', {
  actor: 'vet',
  url: ARTICLE_URL,
  preparePage: (page) => page.getByRole('button', { name: 'Options for' }).click(),
});
captureState('reader-hidden', {
  url: ARTICLE_URL,
  actor: async ({ actors }) => {
    await hidePost(actors, { targetType: 'article', targetId: getDemoId('article-changing-food') });
    return actors.signInAs('vet@tailwell.test');
  },
});
