import type { Page } from '@playwright/test';

import { captureScreen, captureState, getDemoId, pressButton, signInAsOwner } from './support';

const REVIEW_LIST = { signIn: signInAsOwner, url: `/vets/${getDemoId('amara')}/reviews` };
const REVIEW_FORM_URL = `/bookings/${getDemoId('biscuit-completed')}/review`;

function openPostMenu(page: Page) {
  return page.getByRole('button', { name: 'Options for this review' }).first().click();
}

async function selectMenuItem(page: Page, name: string) {
  await openPostMenu(page);
  await page.getByRole('menuitem', { name }).click();
}

captureScreen('reviews', REVIEW_LIST);
captureState('reviews-empty', { signIn: signInAsOwner, url: `/vets/${getDemoId('priya')}/reviews` });
captureState('reviews-section', {
  signIn: signInAsOwner,
  url: `/vets/${getDemoId('amara')}`,
  preparePage: (page) =>
    page.getByRole('button', { name: 'See all reviews' }).evaluate((button) => button.scrollIntoView()),
});

captureScreen('rate', {
  signIn: signInAsOwner,
  url: `${REVIEW_FORM_URL}?stars=5`,
});
captureState('rate-validation', {
  signIn: signInAsOwner,
  url: REVIEW_FORM_URL,
  preparePage: (page) => pressButton(page, 'Post review'),
});
captureState('rate-already-rated', {
  signIn: signInAsOwner,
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
  signIn: async ({ actors }) => {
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
captureState('blocks-empty', { signIn: signInAsOwner, url: '/settings/blocks' });
