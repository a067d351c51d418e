import { screen } from '@testing-library/react-native';

import { buildNotification } from '@dev/in-memory-api/routes/notifications';
import {
  buildOwnerAccount,
  buildVetAccount,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

import { NotificationBell } from './notification-bell';

async function renderWithUnreadNotification(url: string) {
  const api = createInMemoryApi();
  const notification = buildNotification({ kind: 'reminder_due', subjectId: 'reminder-1', title: 'Worming' });
  api.notifications.inbox.push(notification);
  const app = await renderApp({ url, api, account: buildOwnerAccount() });
  await flushRequests();
  return { ...app, notification };
}

it('marks notifications read and still shows which were new', async () => {
  const { notification } = await renderWithUnreadNotification('/notifications');

  expect(notification.isRead).toBe(true);
  expect(screen.getByRole('button', { name: /^New · Worming/ })).toBeOnTheScreen();
});

it("opens a notification's subject", async () => {
  const { getPathname, user } = await renderWithUnreadNotification('/notifications');

  await user.press(screen.getByRole('button', { name: /Worming/ }));
  await flushRequests();

  expect(getPathname()).toBe('/reminders/reminder-1');
});

it.each([
  ['/reminders/reminder-1', true],
  ['/reminders/reminder-2', false],
])('viewing %s sets isRead of the notification about reminder-1 to %s', async (url, isRead) => {
  const { notification } = await renderWithUnreadNotification(url);

  expect(notification.isRead).toBe(isRead);
});

it('marks a verification notification read when the vet views their profile', async () => {
  const api = createInMemoryApi();
  const account = buildVetAccount();
  const notification = buildNotification({ kind: 'vet_verified', subjectId: account.id });
  api.notifications.inbox.push(notification);

  await renderApp({ url: '/profile', api, account });
  await flushRequests();

  expect(notification.isRead).toBe(true);
});

it('marks the bell when a notification arrives', async () => {
  const { api, emitRealtimeEvent } = await renderApp({
    url: '/bell',
    routes: { '(account)/bell': NotificationBell },
    account: buildOwnerAccount(),
  });

  api.notifications.inbox.push(buildNotification());
  await emitRealtimeEvent('notification:new');

  expect(screen.getByRole('button', { name: 'Notifications, unread' })).toBeOnTheScreen();
});
