import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureState,
  getDemoId,
  signInAsModerator,
  signInAsOwner,
  signInAsPendingVet,
} from './support';

const SEARCH = { signIn: signInAsOwner, url: '/vets' };

async function chooseWells(page: Page) {
  await page.getByRole('button', { name: /^Search area/ }).click();
  await page.getByRole('searchbox', { name: 'Town or city' }).fill('Wells, England');
  await page.getByRole('button', { name: /^Wells, England/ }).click();
}

function showMap(page: Page) {
  return page.getByRole('button', { name: 'Map', exact: true }).click();
}

captureScreen('search', SEARCH);
captureScreen('map', { ...SEARCH, states: ['content', 'small'], preparePage: showMap });
captureState('search-empty', { ...SEARCH, preparePage: chooseWells });
captureState('map-empty', {
  ...SEARCH,
  preparePage: async (page) => {
    await chooseWells(page);
    await showMap(page);
  },
});
captureState('search-sort', {
  ...SEARCH,
  preparePage: (page) => page.getByRole('button', { name: 'Nearest first' }).click(),
});
captureState('search-specialty', {
  ...SEARCH,
  preparePage: (page) => page.getByRole('button', { name: 'Specialty' }).click(),
});
captureState('search-area', {
  ...SEARCH,
  preparePage: (page) => page.getByRole('button', { name: /^Search area/ }).click(),
});
captureState('search-end-of-day', {
  ...SEARCH,
  preparePage: async (page, { server }) => {
    await server.setTime('2027-04-05T14:20:00Z');
    await page.reload();
  },
});
captureState('location-undetermined', { ...SEARCH, permissions: { location: 'undetermined' } });
captureState('location-denied', { ...SEARCH, permissions: { location: 'denied' } });
captureState('location-blocked', { ...SEARCH, permissions: { location: 'blocked' } });
captureState('location-unavailable', { ...SEARCH, position: null });

captureScreen('vet', { signIn: signInAsOwner, url: `/vets/${getDemoId('amara')}`, isScrollable: true });
captureState('vet-new', { signIn: signInAsOwner, url: `/vets/${getDemoId('andre')}` });
captureState('vet-long-names', { signIn: signInAsOwner, url: `/vets/${getDemoId('maximilian')}` });
captureState('vet-unavailable', { signIn: signInAsOwner, url: `/vets/${getDemoId('victor')}` });
captureState('vet-own-pending', { signIn: signInAsPendingVet, url: `/vets/${getDemoId('sam')}` });

captureScreen('my-vets', { signIn: signInAsOwner, url: '/my-vets' });
captureState('my-vets-empty', { signIn: signInAsModerator, url: '/my-vets' });
