import { screen } from '@testing-library/react-native';

import type { Reminder } from '@/core/queries/reminders';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

async function renderWithReminder(fields: Partial<Reminder> = {}) {
  const api = createInMemoryApi();
  const reminder = buildReminder({ title: 'Worming', dueAt: '2027-01-10T09:00:00.000Z', ...fields });
  api.reminders.push(reminder);
  const app = await renderApp({
    url: '/reminders',
    api,
    account: buildOwnerAccount(),
    now: '2027-01-12T08:00:00Z',
  });
  return { ...app, reminder };
}

it('counts overdue days by the calendar', async () => {
  await renderWithReminder();

  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});

it.each([
  ['2027-01-12T23:59:00.000Z', 'Due'],
  ['2027-01-13T00:00:00.000Z', 'Upcoming'],
])('lists a reminder at %s under %s', async (dueAt, sectionTitle) => {
  await renderWithReminder({ dueAt });

  expect(screen.getByRole('heading', { name: sectionTitle })).toBeOnTheScreen();
});

it('completes a reminder from its checkbox', async () => {
  const { user } = await renderWithReminder();

  await user.press(screen.getByRole('checkbox', { name: 'Worming done' }));
  await flushRequests();

  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

it('reopens a completed reminder on Undo', async () => {
  const { reminder, user } = await renderWithReminder();
  await user.press(screen.getByRole('checkbox', { name: 'Worming done' }));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));
  await flushRequests();

  expect(reminder.status).toBe('active');
});

it('reopens a done reminder from its screen', async () => {
  const { reminder, user } = await renderWithReminder({ status: 'done' });
  await user.press(screen.getByRole('button', { name: /Worming/ }));

  await user.press(screen.getByRole('button', { name: 'Mark as not done' }));
  await flushRequests();

  expect(reminder.status).toBe('active');
});

it('leaves a reminder unchecked when completing it fails offline', async () => {
  const { setOnline, user } = await renderWithReminder();
  await setOnline(false);

  await user.press(screen.getByRole('checkbox', { name: 'Worming done' }));
  await flushRequests();

  expect(screen.getByText(/You're offline. Check your connection/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Worming done' })).not.toBeChecked();
});

it('lists cached reminders after an offline start', async () => {
  const { restartApp, setOnline } = await renderWithReminder();

  await setOnline(false);
  await restartApp('/reminders');

  expect(screen.getByText('Worming')).toBeOnTheScreen();
});

it('deletes a reminder after a confirmation', async () => {
  const { user } = await renderWithReminder();
  await user.press(screen.getByRole('button', { name: /Worming/ }));

  await user.press(screen.getByRole('button', { name: 'Delete reminder' }));
  await user.press(screen.getByRole('button', { name: 'Delete reminder' }));
  await flushRequests();

  expect(screen.getByRole('heading', { name: 'No reminders yet' })).toBeOnTheScreen();
});
