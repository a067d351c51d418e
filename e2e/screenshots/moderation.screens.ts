import type { Page } from '@playwright/test';

import { readData } from '../support';
import { captureScreen, captureState, getDemoId, signInAsModerator } from './support';

const MODERATION_TAB = { signIn: signInAsModerator, url: '/moderation' };
const PENDING_VET = { signIn: signInAsModerator, url: `/moderation/vets/${getDemoId('sam')}` };
const VERIFIED_VET = { signIn: signInAsModerator, url: `/moderation/vets/${getDemoId('gareth')}` };
const VET_SEARCH = { signIn: signInAsModerator, url: '/moderation/vets' };

function openReports(page: Page) {
  return page.getByRole('radio', { name: 'Reports' }).click();
}

function openHistory(page: Page) {
  return page.getByRole('radio', { name: 'History' }).click();
}

function searchForUnknownVet(page: Page) {
  return page.getByRole('searchbox').fill('Quigley');
}

captureScreen('pending-vets', MODERATION_TAB);
captureScreen('reports', { ...MODERATION_TAB, preparePage: openReports, isScrollable: true });
captureScreen('history', { ...MODERATION_TAB, preparePage: openHistory, isScrollable: true });
captureState('pending-vets-empty', {
  url: '/moderation',
  signIn: async ({ actors }) => {
    const moderator = await actors.createModerator();
    await moderator.api.POST('/moderation/vets/{id}/verify', { params: { path: { id: getDemoId('sam') } } });
    await moderator.api.POST('/moderation/vets/{id}/verify', {
      params: { path: { id: getDemoId('ingrid') } },
    });
    return moderator;
  },
});
captureState('reports-empty', {
  url: '/moderation',
  preparePage: openReports,
  signIn: async ({ actors }) => {
    const moderator = await actors.createModerator();
    const { items } = await readData(moderator.api.GET('/moderation/reported-posts'));
    await Promise.all(
      items.map(({ post }) =>
        moderator.api.POST('/moderation/posts/{targetType}/{targetId}/dismiss', {
          params: { path: { targetType: post.type, targetId: post.id } },
        }),
      ),
    );
    return moderator;
  },
});
captureState('hide-sheet', {
  ...MODERATION_TAB,
  preparePage: async (page) => {
    await openReports(page);
    await page.getByRole('button', { name: 'Hide' }).first().click();
  },
});

captureScreen('submission', { ...PENDING_VET, isScrollable: true });
captureState('submission-verified', VERIFIED_VET);
captureState('submission-rejected', {
  signIn: signInAsModerator,
  url: `/moderation/vets/${getDemoId('victor')}`,
});
captureState('reject-sheet', {
  ...PENDING_VET,
  preparePage: (page) => page.getByRole('button', { name: 'Reject' }).click(),
});
captureState('revoke-sheet', {
  ...VERIFIED_VET,
  preparePage: (page) => page.getByRole('button', { name: 'Revoke verification' }).click(),
});

captureState('vet-search-prompt', VET_SEARCH);
captureState('vet-search-results', {
  ...VET_SEARCH,
  preparePage: async (page) => {
    await page.getByRole('searchbox').fill('vets');
    await page.getByRole('button', { name: 'Dr Amara Okafor' }).waitFor();
  },
});
captureState('vet-search-no-matches', { ...VET_SEARCH, preparePage: searchForUnknownVet });
captureScreen('vet-search', {
  ...VET_SEARCH,
  states: ['loading', 'error'],
  preparePage: searchForUnknownVet,
});
