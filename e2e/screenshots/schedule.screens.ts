import type { Page } from '@playwright/test';

import { pickDate, pickTime } from '../support';
import { captureScreen, captureState, pressButton, signInAsPendingVet, signInAsVet } from './support';

function pickToday(page: Page) {
  return pickDate(page.getByRole('button', { name: /^First day/ }), '2027-04-05');
}

captureScreen('schedule', { signIn: signInAsVet, url: '/schedule', isScrollable: true });
captureState('schedule-pending', { signIn: signInAsPendingVet, url: '/schedule' });
captureState('schedule-empty', { signIn: ({ actors }) => actors.createVerifiedVet(), url: '/schedule' });
captureState('schedule-day-off', {
  signIn: signInAsVet,
  url: '/schedule',
  preparePage: (page) => page.getByRole('radio', { name: 'Mon 26' }).click(),
});

captureScreen('requests', { signIn: signInAsVet, url: '/requests' });
captureState('requests-empty', { signIn: signInAsPendingVet, url: '/requests' });
captureState('requests-decline', {
  signIn: signInAsVet,
  url: '/schedule',
  preparePage: (page) => pressButton(page, 'Decline'),
});

captureScreen('past-visits', { signIn: signInAsVet, url: '/past-visits' });
captureState('past-visits-empty', { signIn: signInAsPendingVet, url: '/past-visits' });

captureScreen('hours', { signIn: signInAsVet, url: '/hours' });
captureState('hours-empty', { signIn: signInAsPendingVet, url: '/hours' });
captureState('hours-conflicts', {
  signIn: signInAsVet,
  url: '/hours',
  preparePage: (page) => page.getByRole('switch', { name: 'Open on Thursday' }).click(),
});
captureScreen('hours-day', {
  signIn: signInAsVet,
  url: '/hours',
  states: ['content', 'small'],
  preparePage: (page) => pressButton(page, /^Monday/),
});
captureState('hours-day-validation', {
  signIn: signInAsVet,
  url: '/hours',
  preparePage: async (page) => {
    await pressButton(page, /^Monday/);
    await pickTime(page.getByRole('button', { name: 'Start time, 13:30' }), '12:00');
    await pressButton(page, 'Copy to other days');
    await page.getByRole('checkbox', { name: 'Wed' }).click();
  },
});

captureScreen('time-off', { signIn: signInAsVet, url: '/time-off' });
captureState('time-off-empty', { signIn: signInAsPendingVet, url: '/time-off' });
captureScreen('add-time-off', {
  signIn: signInAsVet,
  url: '/time-off/new',
  states: ['content', 'small'],
  isScrollable: true,
  preparePage: pickToday,
});
captureState('add-time-off-message', {
  signIn: signInAsVet,
  url: '/time-off/new',
  preparePage: async (page) => {
    await pickToday(page);
    await pressButton(page, 'Continue');
  },
});
captureState('add-time-off-validation', {
  signIn: signInAsVet,
  url: '/time-off/new',
  preparePage: async (page) => {
    await page.getByRole('radio', { name: 'Part of a day' }).click();
    await pressButton(page, 'Save');
  },
});
