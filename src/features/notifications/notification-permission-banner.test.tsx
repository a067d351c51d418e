import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/core/device/types/permissions';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import {
  buildOwnerAccount,
  createFakeDevice,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function renderReminders(status: PermissionStatus, account = buildOwnerAccount()) {
  const api = createInMemoryApi();
  api.reminders.push(buildReminder({ title: 'Worming' }));
  return renderApp({ url: '/reminders', api, account, device: createFakeDevice({ notifications: status }) });
}

it('shows no banner when the permission is granted', async () => {
  await renderReminders('granted');

  expect(screen.queryByText(/Get an alert/)).not.toBeOnTheScreen();
});

it('explains the permission without requesting it when it is undetermined', async () => {
  const { device } = await renderReminders('undetermined');

  expect(screen.getByText('Get an alert when a reminder is due.')).toBeOnTheScreen();
  expect(device.permissions.requestPermission).not.toHaveBeenCalled();
});

it.each(['denied', 'blocked'] as const)(
  'lists reminders under a banner when the permission is %s',
  async (status) => {
    await renderReminders(status);

    expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
    expect(screen.getByText('Worming')).toBeOnTheScreen();
  },
);

it('requests a denied permission again', async () => {
  const { device, user } = await renderReminders('denied');

  await user.press(screen.getByRole('button', { name: 'Turn on notifications' }));
  await flushRequests();

  expect(device.permissions.requestPermission).toHaveBeenCalledWith('notifications');
});

it("opens the system's settings for a blocked permission", async () => {
  const { device, user } = await renderReminders('blocked');

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

it('shows the banner when the account has turned push notifications off', async () => {
  await renderReminders('granted', buildOwnerAccount({ pushEnabled: false }));

  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
});
