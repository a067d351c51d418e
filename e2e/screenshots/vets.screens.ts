import type { Page } from '@playwright/test';

import { getPositionAtDistance } from '../support';
import {
  captureScreen,
  captureState,
  getDemoId,
  pressButton,
  signInAsModerator,
  signInAsOwner,
  signInAsPendingVet,
} from './support';

const SEARCH = { signIn: signInAsOwner, url: '/vets' };

async function chooseWells(page: Page) {
  await pressButton(page, /^Search area/);
  await page.getByRole('searchbox', { name: 'Town or city' }).fill('Wells, England');
  await pressButton(page, /^Wells, England/);
}

function showMap(page: Page) {
  return pressButton(page, 'Map');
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
captureState('map-shared-clinic', {
  ...SEARCH,
  signIn: async ({ actors }) => {
    await actors.createVerifiedVet({ name: 'Dr Owen Price', ...getPositionAtDistance(0.6) });
    await actors.createVerifiedVet({ name: 'Dr Lucy Tran', ...getPositionAtDistance(0.6) });
    return actors.createOwner();
  },
  preparePage: showMap,
});
captureState('search-no-match', {
  ...SEARCH,
  preparePage: async (page) => {
    await page.getByRole('searchbox', { name: 'Vet or clinic name' }).fill('Dolittle');
    await page.getByRole('button', { name: 'Clear filters' }).waitFor();
  },
});
captureState('search-no-origin', {
  ...SEARCH,
  signIn: ({ actors }) => actors.createOwner({ city: 'Little Whinging' }),
  permissions: { location: 'denied' },
});
captureState('search-sort', {
  ...SEARCH,
  preparePage: (page) => pressButton(page, 'Nearest first'),
});
captureState('search-specialty', {
  ...SEARCH,
  preparePage: (page) => pressButton(page, 'Specialty'),
});
captureState('search-area', {
  ...SEARCH,
  preparePage: (page) => pressButton(page, /^Search area/),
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
