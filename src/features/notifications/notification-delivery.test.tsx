import { screen } from '@testing-library/react-native';

import type { ScheduledNotification } from '@/core/queries/notifications';
import { buildNotification, buildScheduledNotification } from '@dev/in-memory-api/routes/notifications';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import {
  buildOwnerAccount,
  createFakeDevice,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

async function renderWithReminder({ account = buildOwnerAccount(), device = createFakeDevice() } = {}) {
  const api = createInMemoryApi();
  const reminder = buildReminder({ dueAt: '2027-01-13T08:00:00.000Z' });
  api.reminders.push(reminder);
  const app = await renderApp({
    url: `/reminders/${reminder.id}/edit`,
    api,
    account,
    device,
    now: '2027-01-12T19:00:00Z',
  });
  return { ...app, reminder, notifications: device.notifications };
}

function buildPushMessage({ id, kind, subjectId, title, body }: Omit<ScheduledNotification, 'fireAt'>) {
  return { title, body, data: { id, kind, subjectId } };
}

describe('the local schedule', () => {
  it('holds only the new time after a reminder is moved', async () => {
    const { notifications, user } = await renderWithReminder();

    await user.press(screen.getByRole('button', { name: 'Time, 08:00' }));
    await user.paste(screen.getByLabelText('Selected time'), '10:00');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await flushRequests();

    expect([...notifications.scheduled.values()]).toMatchObject([
      { title: 'Flea treatment', fireAt: new Date('2027-01-13T10:00:00Z') },
    ]);
  });

  it('is kept on an offline start', async () => {
    const { notifications, restartApp, setOnline } = await renderWithReminder();

    await setOnline(false);
    await restartApp();

    expect(notifications.scheduled.size).toBe(1);
  });

  it('is set again when a refetch returns the same schedule', async () => {
    const { notifications, setOnline } = await renderWithReminder();
    notifications.scheduled.clear();

    await setOnline(false);
    await setOnline(true);

    expect(notifications.scheduled.size).toBe(1);
  });

  it('is emptied when the account turns push notifications off', async () => {
    const account = buildOwnerAccount();
    const { emitRealtimeEvent, notifications } = await renderWithReminder({ account });

    account.pushEnabled = false;
    await emitRealtimeEvent('account:updated');

    expect(notifications.scheduled.size).toBe(0);
  });

  it('is filled once the permission is granted', async () => {
    const device = createFakeDevice({ notifications: 'undetermined' });
    const { notifications, user } = await renderWithReminder({ device });

    await user.press(screen.getByRole('button', { name: 'Turn on notifications' }));
    await flushRequests();

    expect(notifications.scheduled.size).toBe(1);
  });
});

describe('a push message', () => {
  it('is presented once, also when it is repeated after a restart', async () => {
    const { device, emitRealtimeEvent, restartApp } = await renderApp({ account: buildOwnerAccount() });
    const message = buildPushMessage(buildNotification());

    await emitRealtimeEvent('push:message', message);
    await restartApp();
    await emitRealtimeEvent('push:message', message);

    expect(device.notifications.presented).toMatchObject([message]);
  });

  it('is dropped when the phone has shown the scheduled notification', async () => {
    const { emitRealtimeEvent, notifications, reminder } = await renderWithReminder();
    notifications.scheduled.clear();

    await emitRealtimeEvent('push:message', buildPushMessage(buildScheduledNotification(reminder)));

    expect(notifications.presented).toEqual([]);
  });

  it('is presented when its kind is unknown', async () => {
    const { device, emitRealtimeEvent } = await renderApp({ account: buildOwnerAccount() });
    const message = buildPushMessage(buildNotification());

    await emitRealtimeEvent('push:message', { ...message, data: { ...message.data, kind: 'future_kind' } });

    expect(device.notifications.presented).toHaveLength(1);
  });
});

it('registers the same device token after a restart', async () => {
  const { api, restartApp } = await renderApp({ account: buildOwnerAccount() });

  await restartApp();

  expect(api.notifications.deviceTokens.size).toBe(1);
});
