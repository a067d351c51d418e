import { goOffline } from '../support';
import { captureScreen, captureState, getDemoId, signInAsNewOwner, signInAsOwner } from './support';

const REMINDER_URL = `/reminders/${getDemoId('miso-rabies-reminder')}`;
const DOSE_LOG_URL = `/doses/${getDemoId('biscuit-meloxicam')}`;

captureScreen('reminders', { signIn: signInAsOwner, url: '/reminders' });
captureState('reminders-empty', { signIn: signInAsNewOwner, url: '/reminders' });
captureState('reminders-permission-denied', {
  signIn: signInAsOwner,
  url: '/reminders',
  permissions: { notifications: 'blocked' },
});
captureState('time-zone-question', {
  signIn: signInAsOwner,
  url: '/reminders',
  timeZone: 'America/New_York',
});

captureScreen('reminder', { signIn: signInAsOwner, url: REMINDER_URL });
captureState('delete-reminder', {
  signIn: signInAsOwner,
  url: REMINDER_URL,
  preparePage: (page) => page.getByRole('button', { name: 'Delete reminder' }).click(),
});
captureScreen('edit-reminder', { signIn: signInAsOwner, url: `${REMINDER_URL}/edit` });

captureScreen('add-reminder', { signIn: signInAsOwner, url: '/reminders/new', states: ['content', 'small'] });
captureState('add-reminder-validation', {
  signIn: signInAsOwner,
  url: '/reminders/new',
  permissions: { notifications: 'undetermined' },
  preparePage: (page) => page.getByRole('button', { name: 'Save' }).click(),
});

captureScreen('dose-log', { signIn: signInAsOwner, url: DOSE_LOG_URL });
captureState('dose-log-missed', {
  signIn: ({ actors }) => actors.signInAs('alexandria@tailwell.test'),
  url: `/doses/${getDemoId('bartholomew-amoxicillin')}`,
});
captureState('dose-sheet', {
  signIn: signInAsOwner,
  url: DOSE_LOG_URL,
  preparePage: (page) => page.getByRole('button', { name: 'Yesterday, 20:00 Given' }).click(),
});
captureState('todays-doses-outdated', {
  signIn: signInAsOwner,
  url: '/',
  preparePage: async (page, { server }) => {
    await page.getByRole('heading', { name: "Today's doses" }).waitFor();
    await goOffline(page);
    await server.advanceClock({ days: 1 });
    await page.clock.fastForward('05:00');
    await page.getByRole('button', { name: /Open the dose log/ }).waitFor();
  },
});
