import type { Page } from '@playwright/test';

import { goOffline, pickDate, pickPhotos } from '../support';
import { captureScreen, captureState, getDemoId, pressButton, signInAsOwner } from './support';

const BISCUIT_URL = `/pets/${getDemoId('biscuit')}`;
const MISO_URL = `/pets/${getDemoId('miso')}`;
const SHELDON_URL = `/pets/${getDemoId('sheldon')}`;

async function openDeleteSheet(page: Page) {
  await pressButton(page, 'More options');
  await page.getByRole('menuitem', { name: 'Delete pet' }).click();
}

captureScreen('pet', { signIn: signInAsOwner, url: BISCUIT_URL, isScrollable: true });
captureState('pet-without-photos', { signIn: signInAsOwner, url: MISO_URL });
captureScreen('pet-without-records', {
  signIn: ({ actors }) => actors.signInAs('oliver@tailwell.test'),
  url: SHELDON_URL,
  permissions: { photos: 'blocked' },
  states: ['full'],
});
captureScreen('pet-long-names', {
  signIn: ({ actors }) => actors.signInAs('alexandria@tailwell.test'),
  url: `/pets/${getDemoId('bartholomew')}`,
  states: ['full'],
});
captureScreen('pet-vaccinations', {
  signIn: signInAsOwner,
  url: BISCUIT_URL,
  states: ['small'],
  preparePage: (page) => page.getByRole('button', { name: /^Book Leptospirosis/ }).scrollIntoViewIfNeeded(),
});
captureState('pet-menu', {
  signIn: signInAsOwner,
  url: MISO_URL,
  preparePage: (page) => pressButton(page, 'More options'),
});
captureState('pet-not-found', { signIn: signInAsOwner, url: SHELDON_URL });
captureState('pet-delete', { signIn: signInAsOwner, url: MISO_URL, preparePage: openDeleteSheet });
captureState('pet-delete-refused', {
  signIn: signInAsOwner,
  url: BISCUIT_URL,
  preparePage: async (page) => {
    await openDeleteSheet(page);
    await pressButton(page, 'Delete pet');
    await page.getByRole('button', { name: 'Open my bookings' }).waitFor();
  },
});

captureScreen('add-pet', { signIn: signInAsOwner, url: '/pets/new', states: ['content', 'small', 'full'] });
captureScreen('edit-pet', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/edit`,
  states: ['content', 'loading', 'error', 'small'],
});
captureState('edit-pet-validation', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/edit`,
  preparePage: async (page) => {
    await pickDate(page.getByRole('button', { name: /^Birth date/ }), '2027-04-06');
    await pressButton(page, 'Save');
  },
});
captureState('edit-pet-offline', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/edit`,
  preparePage: async (page) => {
    await page.getByRole('textbox', { name: 'Name' }).waitFor();
    await goOffline(page);
    await pressButton(page, 'Save');
  },
});

captureState('photo-viewer', {
  signIn: signInAsOwner,
  url: BISCUIT_URL,
  preparePage: (page) => pressButton(page, 'Photo 2'),
});
captureState('photo-source', {
  signIn: signInAsOwner,
  url: MISO_URL,
  preparePage: (page) => pressButton(page, 'Add photo'),
});
captureState('photo-upload-offline', {
  signIn: signInAsOwner,
  url: MISO_URL,
  preparePage: async (page) => {
    await pressButton(page, 'Add photo');
    await goOffline(page);
    await pickPhotos(page.getByRole('menuitem', { name: 'Choose from library' }), 2);
    await page.getByRole('button', { name: 'Retry upload' }).waitFor();
  },
});

captureState('vaccination', {
  signIn: signInAsOwner,
  url: BISCUIT_URL,
  preparePage: (page) => pressButton(page, /^Leptospirosis Due/),
});
captureScreen('vaccination-book', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/book/${getDemoId('biscuit-leptospirosis')}`,
});
captureScreen('add-vaccination', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/vaccinations/new?name=Rabies`,
  states: ['content', 'small'],
  preparePage: (page) => page.getByRole('radio', { name: '1 year' }).click(),
});
captureState('add-vaccination-validation', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/vaccinations/new`,
  preparePage: (page) => pressButton(page, 'Save'),
});
captureScreen('edit-vaccination', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/vaccinations/${getDemoId('biscuit-leptospirosis')}`,
});

captureState('prescription', {
  signIn: signInAsOwner,
  url: BISCUIT_URL,
  preparePage: (page) => pressButton(page, /^Meloxicam.*Day 3/),
});
captureScreen('add-prescription', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/prescriptions/new`,
  states: ['content', 'small'],
});
captureState('add-prescription-validation', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/prescriptions/new`,
  preparePage: (page) => pressButton(page, 'Save'),
});
captureScreen('edit-prescription', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/prescriptions/${getDemoId('biscuit-meloxicam')}`,
  states: ['loading', 'error', 'offline', 'full'],
});

captureScreen('weights', { signIn: signInAsOwner, url: `${BISCUIT_URL}/weights` });
captureState('weights-empty', {
  signIn: ({ actors }) => actors.signInAs('oliver@tailwell.test'),
  url: `${SHELDON_URL}/weights`,
  preparePage: async (page) => {
    await pressButton(page, /^Delete the weight/);
    await pressButton(page, 'Delete weight');
    await page.getByText('No weights yet').waitFor();
  },
});
captureScreen('add-weight', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/weights/new`,
  states: ['content', 'offline', 'small'],
});
captureState('add-weight-validation', {
  signIn: signInAsOwner,
  url: `${BISCUIT_URL}/weights/new`,
  preparePage: (page) => pressButton(page, 'Save'),
});
