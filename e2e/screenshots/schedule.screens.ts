import type { Page } from '@playwright/test';

import { pickDate, pickTime, readData } from '../support';
import {
  captureScreen,
  captureState,
  type Fixtures,
  pressButton,
  signInAsPendingVet,
  signInAsVet,
} from './support';

function pickToday(page: Page) {
  return pickDate(page.getByRole('button', { name: /^First day/ }), '2027-04-05');
}

async function signInWithThursdayClosed(fixtures: Fixtures) {
  const vet = await signInAsVet(fixtures);
  const { rules } = await readData(vet.api.GET('/me/availability'));
  await vet.api.PUT('/me/availability', { body: { rules: rules.filter(({ weekday }) => weekday !== 4) } });
  return vet;
}

captureScreen('schedule', { signIn: signInAsVet, url: '/schedule', isScrollable: true });
captureState('schedule-pending', { signIn: signInAsPendingVet, url: '/schedule' });
captureState('schedule-empty', { signIn: ({ actors }) => actors.createVerifiedVet(), url: '/schedule' });
captureState('schedule-day-off', {
  signIn: signInAsVet,
  url: '/schedule',
  preparePage: (page) => page.getByRole('radio', { name: 'Mon 26' }).click(),
});
captureState('schedule-mid-morning', {
  signIn: signInAsVet,
  url: '/schedule',
  timeZone: 'Europe/Berlin',
  preparePage: async (page, { server }) => {
    await server.advanceClock({ hours: 2, minutes: 40 });
    await page.reload();
    await page.getByText('Now', { exact: true }).waitFor();
  },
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

captureScreen('conflicts', { signIn: signInWithThursdayClosed, url: '/conflicts' });
captureState('conflicts-empty', { signIn: signInAsVet, url: '/conflicts' });

captureScreen('time-off', { signIn: signInAsVet, url: '/time-off' });
captureState('time-off-empty', { signIn: signInAsPendingVet, url: '/time-off' });
captureState('time-off-remove', {
  signIn: signInWithThursdayClosed,
  url: '/time-off',
  preparePage: (page) => pressButton(page, /^Remove 24 Apr/),
});
captureState('add-time-off-empty', {
  signIn: signInAsVet,
  url: '/time-off/new',
  preparePage: (page) => pickDate(page.getByRole('button', { name: /^First day/ }), '2027-04-15'),
});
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
