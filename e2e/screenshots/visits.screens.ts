import type { Page } from '@playwright/test';

import { captureScreen, captureState, getDemoId, pressButton, signInAsOwner, signInAsVet } from './support';

const CONFIRMED_URL = `/visits/${getDemoId('biscuit-confirmed')}`;
const UNCLOSED_URL = `/visits/${getDemoId('rufus-unclosed')}`;
const COMPLETED_BOOKING_ID = getDemoId('biscuit-completed');

async function fillVaccination(page: Page) {
  await pressButton(page, 'Add a vaccination');
  await page.getByRole('radio', { name: 'Leptospirosis' }).click();
  await page.getByRole('radio', { name: '1 year' }).click();
}

captureScreen('visit', { signIn: signInAsVet, url: CONFIRMED_URL, isScrollable: true });
captureState('visit-requested', { signIn: signInAsVet, url: `/visits/${getDemoId('miso-requested')}` });
captureScreen('visit-to-close', { signIn: signInAsVet, url: UNCLOSED_URL, states: ['content', 'small'] });
captureState('visit-no-show', {
  signIn: signInAsVet,
  url: UNCLOSED_URL,
  preparePage: (page) => pressButton(page, 'No-show'),
});
captureState('visit-starting-soon', {
  signIn: signInAsVet,
  url: CONFIRMED_URL,
  preparePage: async (page, { server }) => {
    await server.advanceClock({ days: 1, hours: 1 });
    await page.reload();
    await page.getByText('Starts within 2 hours.').waitFor();
  },
});
captureState('visit-completed', { signIn: signInAsVet, url: `/visits/${COMPLETED_BOOKING_ID}` });
captureState('visit-without-summary', {
  signIn: signInAsVet,
  url: '/past-visits',
  preparePage: (page) => page.getByRole('button', { name: /^Pepper/ }).click(),
});
captureState('visit-missed', {
  signIn: signInAsVet,
  url: '/past-visits',
  preparePage: (page) => page.getByRole('button', { name: /No-show/ }).click(),
});
captureState('visit-record-closed', {
  signIn: signInAsVet,
  url: UNCLOSED_URL,
  preparePage: async (page, { server }) => {
    await server.advanceClock({ days: 8 });
    await page.reload();
    await page.getByText('The health record is closed').waitFor();
  },
});

captureScreen('completion', {
  signIn: signInAsVet,
  url: `${UNCLOSED_URL}/complete`,
  states: ['content', 'small'],
  preparePage: async (page) => {
    await fillVaccination(page);
    await pressButton(page, 'Add to summary');
  },
});
captureScreen('completion-form', {
  signIn: signInAsVet,
  url: `${UNCLOSED_URL}/complete`,
  states: ['loading', 'error', 'offline'],
});
captureState('completion-vaccination', {
  signIn: signInAsVet,
  url: `${UNCLOSED_URL}/complete`,
  preparePage: fillVaccination,
});
captureState('completion-prescription', {
  signIn: signInAsVet,
  url: `${CONFIRMED_URL}/complete`,
  preparePage: (page) => pressButton(page, 'Add a prescription'),
});

captureScreen('owner-summary', {
  signIn: signInAsOwner,
  url: `/bookings/${COMPLETED_BOOKING_ID}`,
  states: ['content', 'small'],
});
captureState('owner-summary-applied', {
  signIn: signInAsOwner,
  url: `/bookings/${COMPLETED_BOOKING_ID}`,
  preparePage: async (page) => {
    await pressButton(page, 'Add to health record');
    await page.getByText('In the record').waitFor();
  },
});
captureState('record-readers', {
  signIn: signInAsOwner,
  url: `/pets/${getDemoId('biscuit')}`,
  preparePage: (page) => page.getByRole('button', { name: /Last opened/ }).scrollIntoViewIfNeeded(),
});
