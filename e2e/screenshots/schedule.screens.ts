import type { Page } from '@playwright/test';

import { pickDate, pickTime } from '../support';
import { captureScreen, captureState, pressButton } from './support';

function pickToday(page: Page) {
  return pickDate(page.getByRole('button', { name: /^First day/ }), '2027-04-05');
}

captureScreen('schedule', { actor: 'vet', url: '/schedule', isScrollable: true });
captureState('schedule-pending', { actor: 'pendingVet', url: '/schedule' });
captureState('schedule-empty', { actor: ({ actors }) => actors.createVerifiedVet(), url: '/schedule' });
captureState('schedule-day-off', {
  actor: 'vet',
  url: '/schedule',
  preparePage: (page) => page.getByRole('radio', { name: 'Mon 26' }).click(),
});

captureScreen('requests', { actor: 'vet', url: '/requests' });
captureState('requests-empty', { actor: 'pendingVet', url: '/requests' });
captureState('requests-decline', {
  actor: 'vet',
  url: '/schedule',
  preparePage: (page) => pressButton(page, 'Decline'),
});

captureScreen('past-visits', { actor: 'vet', url: '/past-visits' });
captureState('past-visits-empty', { actor: 'pendingVet', url: '/past-visits' });

captureScreen('hours', { actor: 'vet', url: '/hours' });
captureState('hours-empty', { actor: 'pendingVet', url: '/hours' });
captureState('hours-conflicts', {
  actor: 'vet',
  url: '/hours',
  preparePage: (page) => page.getByRole('switch', { name: 'Open on Thursday' }).click(),
});
captureScreen('hours-day', {
  actor: 'vet',
  url: '/hours',
  states: ['content', 'small'],
  preparePage: (page) => pressButton(page, /^Monday/),
});
captureState('hours-day-validation', {
  actor: 'vet',
  url: '/hours',
  preparePage: async (page) => {
    await pressButton(page, /^Monday/);
    await pickTime(page.getByRole('button', { name: 'Start time, 13:30' }), '12:00');
    await pressButton(page, 'Copy to other days');
    await page.getByRole('checkbox', { name: 'Wed' }).click();
  },
});

captureScreen('time-off', { actor: 'vet', url: '/time-off' });
captureState('time-off-empty', { actor: 'pendingVet', url: '/time-off' });
captureScreen('add-time-off', {
  actor: 'vet',
  url: '/time-off/new',
  states: ['content', 'small'],
  isScrollable: true,
  preparePage: pickToday,
});
captureState('add-time-off-message', {
  actor: 'vet',
  url: '/time-off/new',
  preparePage: async (page) => {
    await pickToday(page);
    await pressButton(page, 'Continue');
  },
});
captureState('add-time-off-validation', {
  actor: 'vet',
  url: '/time-off/new',
  preparePage: async (page) => {
    await page.getByRole('radio', { name: 'Part of a day' }).click();
    await pressButton(page, 'Save');
  },
});
