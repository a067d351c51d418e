import { screen } from '@testing-library/react-native';

import { buildOwnerAccount, createFakeDevice, flushRequests, renderApp } from '@dev/testing';

async function renderSettings(device = createFakeDevice()) {
  const account = buildOwnerAccount({ phone: '07700 900123' });
  const app = await renderApp({ url: '/settings', account, device, now: '2027-01-12T09:00:00Z' });

  async function pressControl(role, name) {
    await app.user.press(screen.getByRole(role, { name }));
    await flushRequests();
  }

  return { ...app, account, pressControl };
}

describe('own details', () => {
  it('saves a new name and a cleared phone number', async () => {
    const { account, user, pressControl } = await renderSettings();
    await pressControl('button', /Your details/);
    await user.paste(screen.getByLabelText('Name'), ' Maya Bianchi ');
    await user.clear(screen.getByLabelText('Phone (optional)'));

    await pressControl('button', 'Save');

    expect(account).toMatchObject({ name: 'Maya Bianchi', phone: null });
    expect(screen.getByText('Maya Bianchi')).toBeOnTheScreen();
  });

  it('keeps the input when saving fails offline', async () => {
    const { user, setOnline, pressControl } = await renderSettings();
    await pressControl('button', /Your details/);
    await user.paste(screen.getByLabelText('Name'), 'Maya Bianchi');
    await setOnline(false);

    await pressControl('button', 'Save');

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Bianchi');
  });
});

describe('notifications', () => {
  it.each([
    ['Phone alerts', { pushEnabled: false, emailEnabled: true }],
    ['Email updates', { pushEnabled: true, emailEnabled: false }],
  ])('turns off only %s', async (label, expectedPreferences) => {
    const { account, pressControl } = await renderSettings();

    await pressControl('switch', label);

    expect(account).toMatchObject(expectedPreferences);
  });

  it('restores the switch when the update fails', async () => {
    const { api, pressControl } = await renderSettings();
    api.setCondition('serverError');

    await pressControl('switch', 'Phone alerts');

    expect(screen.getByRole('switch', { name: 'Phone alerts' })).toBeChecked();
    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is blocked', async () => {
    const { device, pressControl } = await renderSettings(createFakeDevice({ notifications: 'blocked' }));

    await pressControl('button', 'Open settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('export', () => {
  it('shares the zip file, downloaded with the bearer header', async () => {
    const { device, pressControl } = await renderSettings();

    await pressControl('button', /Export my data/);

    expect(device.sharing.shareRemoteFile).toHaveBeenCalledWith({
      url: 'https://api.test/me/export',
      headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
      fileName: 'tailwell-data-2027-01-12.zip',
      mimeType: 'application/zip',
    });
  });

  it('reports that the phone is offline', async () => {
    const { setOnline, pressControl } = await renderSettings();
    await setOnline(false);

    await pressControl('button', /Export my data/);

    expect(screen.getByText("You're offline. Check your connection and try again.")).toBeOnTheScreen();
  });
});
