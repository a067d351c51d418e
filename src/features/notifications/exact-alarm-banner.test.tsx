import { screen } from '@testing-library/react-native';

import { buildOwnerAccount, createFakeDevice, renderApp } from '@dev/testing';

async function pressOpenSettings() {
  const device = createFakeDevice();
  device.notifications.requiresExactAlarmPermission = () => true;
  const app = await renderApp({ url: '/reminders', account: buildOwnerAccount(), device });
  await app.user.press(screen.getByRole('button', { name: 'Open settings' }));
  return app;
}

it("opens the system's settings", async () => {
  const { device } = await pressOpenSettings();

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

it('stays hidden after the settings were opened, also after a restart', async () => {
  const { restartApp } = await pressOpenSettings();

  await restartApp('/reminders');

  expect(screen.queryByText(/Alarms & reminders/)).not.toBeOnTheScreen();
});
