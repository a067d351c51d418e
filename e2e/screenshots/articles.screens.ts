import { hidePost } from '../support/moderation';
import {
  captureScreen,
  captureState,
  getDemoId,
  signInAsOwner,
  signInAsPendingVet,
  signInAsVet,
} from './support';

const ARTICLE_URL = `/articles/${getDemoId('article-changing-food')}`;

captureScreen('articles', { signIn: signInAsOwner, url: '/articles' });
captureState('articles-search', {
  signIn: signInAsOwner,
  url: '/articles',
  preparePage: async (page) => {
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('painkill');
    await page.getByRole('button', { name: 'Changing food' }).waitFor({ state: 'hidden' });
  },
});
captureState('articles-no-matches', {
  signIn: signInAsOwner,
  url: '/articles',
  preparePage: async (page) => {
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('axolotl');
    await page.getByRole('button', { name: 'Changing food' }).waitFor({ state: 'hidden' });
  },
});
captureScreen('reader', { signIn: signInAsOwner, url: ARTICLE_URL, isScrollable: true });
captureScreen('articles-by-vet', { signIn: signInAsOwner, url: `/vets/${getDemoId('amara')}/articles` });

captureScreen('own-articles', { signIn: signInAsVet, url: '/articles' });
captureState('own-articles-empty', { signIn: signInAsPendingVet, url: '/articles' });
captureScreen('editor', {
  signIn: signInAsVet,
  url: `/articles/${getDemoId('article-fireworks')}/edit`,
});
captureState('editor-preview', {
  signIn: signInAsVet,
  url: `${ARTICLE_URL}/edit`,
  preparePage: (page) => page.getByRole('button', { name: 'Preview' }).click(),
});
captureState('editor-validation', {
  signIn: signInAsPendingVet,
  url: '/articles/new',
  preparePage: (page) => page.getByRole('button', { name: 'Save draft' }).click(),
});
captureState('own-article-menu', {
  signIn: signInAsVet,
  url: ARTICLE_URL,
  preparePage: (page) => page.getByRole('button', { name: 'Options for' }).click(),
});
captureState('reader-hidden', {
  url: ARTICLE_URL,
  signIn: async ({ actors }) => {
    await hidePost(actors, { targetType: 'article', targetId: getDemoId('article-changing-food') });
    return actors.signInAs('vet@tailwell.test');
  },
});
