import { act, screen } from '@testing-library/react-native';

import { buildVet } from '@dev/in-memory-api/routes/vets';
import {
  buildOwnerAccount,
  createFakeDevice,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function renderSearch(device, account = buildOwnerAccount()) {
  const api = createInMemoryApi();
  api.vets.push(buildVet());
  return renderApp({ url: '/vets', api, account, device });
}

function getOriginButton() {
  return screen.getByRole('button', { name: /^Search area/ });
}

it("lists vets from the account's city without a permission prompt", async () => {
  const { device } = await renderSearch(createFakeDevice({ location: 'undetermined' }));

  expect(screen.getByText('Dr Amara Okafor')).toBeOnTheScreen();
  expect(device.permissions.requestPermission).not.toHaveBeenCalled();
});

it('searches from the device position once the permission is granted', async () => {
  const { user } = await renderSearch(createFakeDevice({ location: 'undetermined' }));

  await user.press(screen.getByRole('button', { name: 'Use my location' }));
  await flushRequests();

  expect(getOriginButton()).toHaveTextContent('Near you');
});

it('asks for a city when the prompt is refused', async () => {
  const { user, device } = await renderSearch(createFakeDevice({ location: 'undetermined' }));
  device.permissions.statuses.location = 'denied';

  await user.press(screen.getByRole('button', { name: 'Use my location' }));
  await flushRequests();

  expect(screen.getByLabelText('Town or city')).toBeOnTheScreen();
});

it('offers a city while the permission is denied', async () => {
  await renderSearch(createFakeDevice({ location: 'denied' }));

  expect(screen.getByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
});

it('links to the system settings while the permission is blocked', async () => {
  const { user, device } = await renderSearch(createFakeDevice({ location: 'blocked' }));

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

it("falls back to the account's city when no position arrives", async () => {
  const device = createFakeDevice();
  device.location.getCurrentPosition.mockResolvedValue(null);

  await renderSearch(device);

  expect(getOriginButton()).toHaveTextContent(/^Bristol/);
});

it('keeps the name field mounted, and so the keyboard open, when the position arrives', async () => {
  const device = createFakeDevice();
  let resolvePosition;
  device.location.getCurrentPosition.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  await renderSearch(device);
  const nameField = screen.getByLabelText('Vet or clinic name');

  await act(async () => resolvePosition({ lat: 51.45, lng: -2.59 }));
  await screen.findByText('Dr Amara Okafor');

  expect(nameField).toBeOnTheScreen();
});

it('asks where to search without a position or an account city', async () => {
  await renderSearch(
    createFakeDevice({ location: 'denied' }),
    buildOwnerAccount({ city: null, cityLocation: null }),
  );

  expect(screen.getByText('Where should we look?')).toBeOnTheScreen();
});

it('keeps a chosen city after a restart, although the permission is granted', async () => {
  const { user, restartApp } = await renderSearch(createFakeDevice());
  await user.press(getOriginButton());
  await user.paste(screen.getByLabelText('Town or city'), 'wells');
  await user.press(await screen.findByRole('button', { name: /^Wells/ }));

  await restartApp('/vets');

  expect(getOriginButton()).toHaveTextContent(/^Wells/);
});
