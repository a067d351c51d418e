import { screen } from '@testing-library/react-native';

import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import {
  buildOwnerAccount,
  createFakeDevice,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

const NOW = '2027-06-15T11:00:00Z';

async function renderFilledForm(device = createFakeDevice()) {
  const app = await renderApp({ url: '/reminders/new', account: buildOwnerAccount(), device, now: NOW });
  await app.user.paste(screen.getByLabelText('Title'), 'Ear drops');

  async function saveForm() {
    await app.user.press(screen.getByRole('button', { name: 'Save' }));
    await flushRequests();
  }

  return { ...app, saveForm };
}

it("saves the local date and time in the phone's zone", async () => {
  const { api, saveForm, user } = await renderFilledForm();
  await user.press(screen.getByRole('button', { name: 'Repeat, Once' }));
  await user.press(screen.getByRole('radio', { name: 'Monthly' }));

  await saveForm();

  expect(api.reminders).toMatchObject([
    { title: 'Ear drops', dueAt: '2027-06-16T08:00:00.000Z', repeat: 'monthly', timeZone: 'Europe/London' },
  ]);
});

it.each([
  ['2027-06-14', 'Choose today or a later date.'],
  ['2027-06-15', 'That time has passed. Choose a later one.'],
])('refuses 09:00 on %s', async (date, expectedMessage) => {
  const { saveForm, user } = await renderFilledForm();
  await user.press(screen.getByRole('button', { name: /^Date/ }));
  await user.paste(screen.getByLabelText('Selected date'), date);

  await saveForm();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the title when saving fails offline', async () => {
  const { saveForm, setOnline } = await renderFilledForm();
  await setOnline(false);

  await saveForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ear drops');
});

it('stores one reminder when a save is repeated after a lost response', async () => {
  const { api, saveForm } = await renderFilledForm();
  api.setCondition('lostResponse');
  await saveForm();
  api.setCondition('online');

  await saveForm();

  expect(api.reminders).toHaveLength(1);
});

it('requests the notification permission after the first save', async () => {
  const { device, saveForm } = await renderFilledForm(createFakeDevice({ notifications: 'undetermined' }));

  await saveForm();

  expect(device.permissions.requestPermission).toHaveBeenCalledWith('notifications');
});

it('renames an overdue reminder without moving it', async () => {
  const api = createInMemoryApi();
  const reminder = buildReminder({
    occurrenceAt: '2027-05-31T08:00:00.000Z',
    dueAt: '2027-06-30T08:00:00.000Z',
  });
  api.reminders.push(reminder);
  const { user } = await renderApp({
    url: `/reminders/${reminder.id}/edit`,
    api,
    account: buildOwnerAccount(),
    now: NOW,
  });

  await user.paste(screen.getByLabelText('Title'), 'Worming');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await flushRequests();

  expect(reminder).toMatchObject({ title: 'Worming', dueAt: '2027-06-30T08:00:00.000Z' });
});
