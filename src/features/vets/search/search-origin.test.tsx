import { screen } from '@testing-library/react-native';

import { buildVet } from '@dev/in-memory-api/routes/vets';
import {
  buildOwnerAccount,
  createFakeDevice,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function openSearch(device, account = buildOwnerAccount()) {
  const api = createInMemoryApi();
  api.vets.push(buildVet());
  return renderApp({ url: '/vets', api, account, device });
}

function getOriginButton() {
  return screen.getByRole('button', { name: /^Search area/ });
}

it("lists vets from the account's city without a permission prompt", async () => {
  const { device } = await openSearch(createFakeDevice({ location: 'undetermined' }));

  expect(screen.getByText('Dr Amara Okafor')).toBeOnTheScreen();
  expect(device.permissions.requestPermission).not.toHaveBeenCalled();
});

it('searches from the device position once the permission is granted', async () => {
  const { user } = await openSearch(createFakeDevice({ location: 'undetermined' }));

  await user.press(screen.getByRole('button', { name: 'Use my location' }));
  await flushRequests();

  expect(getOriginButton()).toHaveTextContent('Near you');
});

it('asks for a city when the prompt is refused', async () => {
  const { user, device } = await openSearch(createFakeDevice({ location: 'undetermined' }));
  device.permissions.statuses.location = 'denied';

  await user.press(screen.getByRole('button', { name: 'Use my location' }));
  await flushRequests();

  expect(screen.getByLabelText('Town or city')).toBeOnTheScreen();
});

it('offers a city while the permission is denied', async () => {
  await openSearch(createFakeDevice({ location: 'denied' }));

  expect(screen.getByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
});

it('links to the system settings while the permission is blocked', async () => {
  const { user, device } = await openSearch(createFakeDevice({ location: 'blocked' }));

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

it("falls back to the account's city when no position arrives", async () => {
  const device = createFakeDevice();
  device.location.getCurrentPosition.mockResolvedValue(null);

  await openSearch(device);

  expect(getOriginButton()).toHaveTextContent(/^Bristol/);
});

it('asks where to search without a position or an account city', async () => {
  await openSearch(
    createFakeDevice({ location: 'denied' }),
    buildOwnerAccount({ city: null, cityLocation: null }),
  );

  expect(screen.getByText('Where should we look?')).toBeOnTheScreen();
});

it('keeps a chosen city after a restart, although the permission is granted', async () => {
  const { user, restartApp } = await openSearch(createFakeDevice());
  await user.press(getOriginButton());
  await user.paste(screen.getByLabelText('Town or city'), 'wells');
  await user.press(await screen.findByRole('button', { name: /^Wells/ }));

  await restartApp('/vets');

  expect(getOriginButton()).toHaveTextContent(/^Wells/);
});
