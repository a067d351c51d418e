import type { Page } from '@playwright/test';

import { captureScreen, captureState, getDemoId } from './support';

const REVIEW_LIST = { actor: 'owner', url: `/vets/${getDemoId('amara')}/reviews` } as const;
const REVIEW_FORM_URL = `/bookings/${getDemoId('biscuit-completed')}/review`;

function openPostMenu(page: Page) {
  return page.getByRole('button', { name: 'Options for this review' }).first().click();
}

async function selectMenuItem(page: Page, name: string) {
  await openPostMenu(page);
  await page.getByRole('menuitem', { name }).click();
}

captureScreen('reviews', REVIEW_LIST);
captureState('reviews-empty', { actor: 'owner', url: `/vets/${getDemoId('priya')}/reviews` });
captureState('reviews-section', {
  actor: 'owner',
  url: `/vets/${getDemoId('amara')}`,
  preparePage: (page) => page.getByRole('button', { name: 'Rate your visit' }).scrollIntoViewIfNeeded(),
});

captureScreen('rate', {
  actor: 'owner',
  url: `${REVIEW_FORM_URL}?stars=5`,
});
captureState('rate-validation', {
  actor: 'owner',
  url: REVIEW_FORM_URL,
  preparePage: (page) => page.getByRole('button', { name: 'Post review' }).click(),
});
captureState('rate-already-rated', {
  actor: 'owner',
  url: `/bookings/${getDemoId('clover-completed')}/review`,
});

captureState('post-menu', { ...REVIEW_LIST, preparePage: openPostMenu });
captureScreen('report-sheet', {
  ...REVIEW_LIST,
  states: ['content', 'small'],
  preparePage: (page) => selectMenuItem(page, 'Report review'),
});
captureState('block-toast', { ...REVIEW_LIST, preparePage: (page) => selectMenuItem(page, 'Block') });

captureScreen('blocks', {
  url: '/settings/blocks',
  actor: async ({ actors }) => {
    const owner = await actors.createOwner();
    await owner.api.POST('/me/blocks', {
      body: { targetType: 'review', targetId: getDemoId('review-tomas-rufus') },
    });
    await owner.api.POST('/me/blocks', {
      body: { targetType: 'article', targetId: getDemoId('article-raw-feeding') },
    });
    return owner;
  },
});
captureState('blocks-empty', { actor: 'owner', url: '/settings/blocks' });
