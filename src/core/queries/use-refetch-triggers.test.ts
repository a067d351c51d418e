import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildOwnerAccount, createFakeDevice, flushRequests, renderApp } from '@dev/testing';

const BACKGROUND_DURATION_MS = 20_000;

function renderOwnerApp(options = {}) {
  // The mock never removes a listener, so its calls would include those of earlier tests.
  jest.mocked(AppState.addEventListener).mockClear();
  setDeviceTimeZone('Europe/London');
  return renderApp({ account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z', ...options });
}

function setDeviceTimeZone(timeZone) {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getCalendars')
    .mockReturnValue([{ timeZone, uses24hourClock: true }]);
}

async function emitAppState(appState) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener(appState)));
  await flushRequests();
}

describe.each([
  {
    trigger: 'the foreground',
    suspendApp: async () => {
      await emitAppState('background');
      jest.setSystemTime(Date.now() + BACKGROUND_DURATION_MS);
    },
    resumeApp: () => emitAppState('active'),
  },
  {
    trigger: 'the network',
    suspendApp: (app) => app.setOnline(false),
    resumeApp: (app) => app.setOnline(true),
  },
])('a return to $trigger', ({ suspendApp, resumeApp }) => {
  it('refetches the visible data', async () => {
    const app = await renderOwnerApp();
    await suspendApp(app);
    app.api.pets.push(buildPet({ name: 'Miso' }));

    await resumeApp(app);

    expect(screen.getByRole('button', { name: 'Miso' })).toBeOnTheScreen();
  });

  it('reconnects the socket', async () => {
    const app = await renderOwnerApp();
    await suspendApp(app);
    jest.spyOn(app.socket, 'connect');

    await resumeApp(app);

    expect(app.socket.connect).toHaveBeenCalledTimes(1);
  });

  it('reads the permissions again', async () => {
    const device = createFakeDevice({ notifications: 'granted' });
    const app = await renderOwnerApp({ url: '/settings', device });
    await suspendApp(app);
    device.permissions.statuses.notifications = 'blocked';

    await resumeApp(app);

    expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
  });

  it("updates the account's time zone", async () => {
    const app = await renderOwnerApp();
    await suspendApp(app);
    setDeviceTimeZone('Asia/Tokyo');

    await resumeApp(app);

    expect(app.api.accounts).toMatchObject([{ timeZone: 'Asia/Tokyo' }]);
  });

  it('reschedules the local notifications', async () => {
    const app = await renderOwnerApp();
    await suspendApp(app);
    app.api.reminders.push(buildReminder({ title: 'Worming' }));

    await resumeApp(app);

    expect([...app.device.notifications.scheduled.values()]).toMatchObject([{ title: 'Worming' }]);
  });
});
