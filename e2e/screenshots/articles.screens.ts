import type { Page } from '@playwright/test';

import { goOffline } from '../support';
import { hidePost } from '../support/moderation';
import {
  captureScreen,
  captureState,
  getDemoId,
  signInAsOwner,
  signInAsPendingVet,
  signInAsVet,
} from './support';

const ARTICLES_TAB = { signIn: signInAsOwner, url: '/articles' };
const ARTICLE_URL = `/articles/${getDemoId('article-changing-food')}`;

async function searchArticles(page: Page, searchText: string) {
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('button', { name: 'Changing food' }).waitFor({ state: 'hidden' });
}

async function searchCachedArticles(page: Page, searchText: string) {
  await page.getByRole('button', { name: 'Changing food' }).waitFor();
  await goOffline(page);
  await searchArticles(page, searchText);
}

captureScreen('articles', ARTICLES_TAB);
captureState('articles-search', { ...ARTICLES_TAB, preparePage: (page) => searchArticles(page, 'painkill') });
captureState('articles-no-matches', {
  ...ARTICLES_TAB,
  preparePage: (page) => searchArticles(page, 'axolotl'),
});
captureState('articles-search-offline', {
  ...ARTICLES_TAB,
  preparePage: (page) => searchCachedArticles(page, 'painkill'),
});
captureState('articles-no-matches-offline', {
  ...ARTICLES_TAB,
  preparePage: (page) => searchCachedArticles(page, 'axolotl'),
});
captureScreen('reader', { signIn: signInAsOwner, url: ARTICLE_URL, isScrollable: true });
captureScreen('articles-by-vet', { signIn: signInAsOwner, url: `/vets/${getDemoId('amara')}/articles` });

captureScreen('own-articles', { signIn: signInAsVet, url: '/articles' });
captureState('own-articles-empty', { signIn: signInAsPendingVet, url: '/articles' });
captureState('own-articles-unverified', {
  url: '/articles',
  signIn: async (fixtures) => {
    const moderator = await fixtures.actors.createModerator();
    await moderator.api.POST('/moderation/vets/{id}/revoke', {
      params: { path: { id: getDemoId('amara') } },
      body: { reason: 'The licence has expired.' },
    });
    return signInAsVet(fixtures);
  },
});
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
  signIn: async (fixtures) => {
    await hidePost(fixtures.actors, { targetType: 'article', targetId: getDemoId('article-changing-food') });
    return signInAsVet(fixtures);
  },
});
