import { goOffline, readData, test } from '../support';
import {
  captureScreen,
  captureState,
  getDemoId,
  signInAsNewOwner,
  signInAsOwner,
  type Fixtures,
} from './support';

const REMINDER_URL = `/reminders/${getDemoId('miso-rabies-reminder')}`;
const DOSE_LOG_URL = `/doses/${getDemoId('biscuit-meloxicam')}`;
const NEW_COURSE_ID = getDemoId('new-course');

async function createOwnerWithCourse({ actors }: Fixtures, endOn: string | null) {
  const owner = await actors.createOwnerWithPet();
  const course = {
    drug: 'Apoquel',
    dose: '1 tablet',
    frequency: 'Twice a day',
    doseTimes: ['08:00', '20:00'],
  };
  await readData(
    owner.api.POST('/pets/{id}/prescriptions', {
      params: { path: { id: owner.pet.id } },
      body: { ...course, id: NEW_COURSE_ID, startOn: '2027-03-01', endOn },
    }),
  );
  return owner;
}

captureScreen('reminders', { signIn: signInAsOwner, url: '/reminders' });
captureState('reminders-empty', { signIn: signInAsNewOwner, url: '/reminders' });
captureState('reminders-permission-denied', {
  signIn: signInAsOwner,
  url: '/reminders',
  permissions: { notifications: 'blocked' },
});
captureState('reminders-done', {
  signIn: signInAsOwner,
  url: '/reminders',
  preparePage: (page) => page.getByRole('checkbox', { name: 'Nail trim done' }).click(),
});
captureState('time-zone-question', {
  signIn: signInAsOwner,
  url: '/reminders',
  timeZone: 'America/New_York',
});

captureScreen('reminder', { signIn: signInAsOwner, url: REMINDER_URL });
captureState('reminder-done', {
  signIn: signInAsOwner,
  url: '/reminders',
  preparePage: async (page) => {
    await page.getByRole('button', { name: /Nail trim/ }).click();
    await page.getByRole('button', { name: 'Mark as done' }).click();
  },
});
captureState('reminder-not-found', { signIn: signInAsNewOwner, url: REMINDER_URL });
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
captureState('add-reminder-repeat', {
  signIn: signInAsOwner,
  url: '/reminders/new',
  preparePage: (page) => page.getByRole('button', { name: /^Repeat/ }).click(),
});

captureScreen('dose-log', { signIn: signInAsOwner, url: DOSE_LOG_URL });
captureState('dose-log-missed', {
  signIn: ({ actors }) => actors.signInAs('alexandria@tailwell.test'),
  url: `/doses/${getDemoId('bartholomew-amoxicillin')}`,
});
captureState('dose-log-permission-denied', {
  signIn: (fixtures) => createOwnerWithCourse(fixtures, null),
  url: `/doses/${NEW_COURSE_ID}`,
  permissions: { notifications: 'blocked' },
});
captureState('dose-log-empty', {
  signIn: (fixtures) => createOwnerWithCourse(fixtures, '2027-03-10'),
  url: `/doses/${NEW_COURSE_ID}`,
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
    await page.getByTestId('system-banner').waitFor({ state: 'hidden' });
  },
});

test.describe('on Android', () => {
  test.use({ userAgent: 'Android' });

  captureState('reminders-exact-alarms', { signIn: signInAsOwner, url: '/reminders' });
  captureState('settings-exact-alarms', { signIn: signInAsOwner, url: '/settings' });
});
