import { goOffline } from '../support';
import { captureScreen, captureState, getDemoId } from './support';

const REMINDER_URL = `/reminders/${getDemoId('miso-rabies-reminder')}`;
const DOSE_LOG_URL = `/doses/${getDemoId('biscuit-meloxicam')}`;

captureScreen('reminders', { actor: 'owner', url: '/reminders' });
captureState('reminders-empty', { actor: ({ actors }) => actors.createOwner(), url: '/reminders' });
captureState('reminders-permission-denied', {
  actor: 'owner',
  url: '/reminders',
  permissions: { notifications: 'blocked' },
});
captureState('time-zone-question', { actor: 'owner', url: '/reminders', timeZone: 'America/New_York' });

captureScreen('reminder', { actor: 'owner', url: REMINDER_URL });
captureState('delete-reminder', {
  actor: 'owner',
  url: REMINDER_URL,
  preparePage: (page) => page.getByRole('button', { name: 'Delete reminder' }).click(),
});
captureScreen('edit-reminder', { actor: 'owner', url: `${REMINDER_URL}/edit` });

captureScreen('add-reminder', { actor: 'owner', url: '/reminders/new', states: ['content', 'small'] });
captureState('add-reminder-validation', {
  actor: 'owner',
  url: '/reminders/new',
  permissions: { notifications: 'undetermined' },
  preparePage: (page) => page.getByRole('button', { name: 'Save' }).click(),
});

captureScreen('dose-log', { actor: 'owner', url: DOSE_LOG_URL });
captureState('dose-log-missed', {
  actor: ({ actors }) => actors.signInAs('alexandria@tailwell.test'),
  url: `/doses/${getDemoId('bartholomew-amoxicillin')}`,
});
captureState('dose-sheet', {
  actor: 'owner',
  url: DOSE_LOG_URL,
  preparePage: (page) => page.getByRole('button', { name: 'Yesterday, 20:00 Given' }).click(),
});
captureState('todays-doses-outdated', {
  actor: 'owner',
  url: '/',
  preparePage: async (page, { server }) => {
    await page.getByRole('heading', { name: "Today's doses" }).waitFor();
    await goOffline(page);
    await server.advanceClock({ days: 1 });
    await page.clock.fastForward('05:00');
    await page.getByRole('button', { name: /Open the dose log/ }).waitFor();
  },
});
