import { fireEvent, screen } from '@testing-library/react-native';

import { BRISTOL } from '@dev/in-memory-api/routes/cities';
import {
  buildVetAccount,
  createFakeDevice,
  DEVICE_POSITION,
  flushRequests,
  pressButton,
  renderApp,
} from '@dev/testing';

function openSetup(device = createFakeDevice()) {
  return renderApp({ url: '/setup/vet', email: 'priya@example.com', device });
}

async function openLocationStep(device) {
  const app = await openSetup(device);
  const { user } = app;
  await user.paste(screen.getByLabelText('Name'), 'Dr Priya Nair');
  await pressButton(/^Specialty/);
  await user.press(screen.getByRole('radio', { name: 'Exotics' }));
  await user.paste(screen.getByLabelText('Bio'), 'Tortoises and lizards.');
  await pressButton('Continue');
  await user.paste(screen.getByLabelText('Licence number'), 'VR 1');
  await pressButton('Add licence photo');
  await user.press(screen.getByRole('menuitem', { name: 'Choose from library' }));
  await flushRequests();
  await pressButton('Continue');
  await user.paste(screen.getByLabelText('Clinic name'), 'Redland Animal Care');
  await pressButton('Continue');
  return app;
}

async function enterMatchingAddress(user) {
  await user.paste(screen.getByLabelText('Clinic address'), '82 Chandos Lane, Bristol');
  return screen.findByLabelText('Clinic position');
}

it('submits the profile with the geocoded pin and its zone', async () => {
  const { api, user, getPathname } = await openLocationStep();
  await enterMatchingAddress(user);

  await pressButton('Send for review');

  expect(api.vetProfiles).toMatchObject([
    {
      name: 'Dr Priya Nair',
      status: 'pending',
      licencePhotoPath: api.uploads[0].path,
      lat: BRISTOL.lat,
      timeZone: BRISTOL.timeZone,
    },
  ]);
  expect(getPathname()).toBe('/schedule');
});

it('submits the position of a moved pin', async () => {
  const { api, user } = await openLocationStep();
  fireEvent(await enterMatchingAddress(user), 'positionChange', { lat: 51.47, lng: -2.61 });

  await pressButton('Send for review');

  expect(api.vetProfiles).toMatchObject([{ lat: 51.47, lng: -2.61 }]);
});

it('removes the pin of an earlier match when the address no longer matches', async () => {
  const { user } = await openLocationStep();
  await enterMatchingAddress(user);

  await user.paste(screen.getByLabelText('Clinic address'), 'The Old Barn');

  expect(await screen.findByText(/We can't place this address yet/)).toBeOnTheScreen();
});

it('reports a failed lookup of the address', async () => {
  const { api, user } = await openLocationStep();
  api.setCondition('serverError');

  await user.paste(screen.getByLabelText('Clinic address'), '82 Chandos Lane, Bristol');

  expect(await screen.findByText(/We couldn't look up this address/)).toBeOnTheScreen();
});

it('uses the device position for an address without a match', async () => {
  const { api, user } = await openLocationStep();
  await user.paste(screen.getByLabelText('Clinic address'), 'The Old Barn');
  await pressButton('Use my location');

  await pressButton('Send for review');

  expect(api.vetProfiles).toMatchObject([DEVICE_POSITION]);
});

it('links to the system settings while the location permission is blocked', async () => {
  await openLocationStep(createFakeDevice({ location: 'blocked' }));

  await pressButton('Use my location');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('submits the kept input on a retry after an offline failure', async () => {
  const { api, user, setOnline } = await openLocationStep();
  await enterMatchingAddress(user);
  await setOnline(false);
  await pressButton('Send for review');
  await setOnline(true);

  await pressButton('Send for review');

  expect(api.vetProfiles).toMatchObject([{ clinicName: 'Redland Animal Care' }]);
});

it('returns to the previous step on Back', async () => {
  await openLocationStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Clinic name')).toHaveDisplayValue('Redland Animal Care');
});

it('names each missing field of the current step', async () => {
  await openSetup();

  await pressButton('Continue');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your specialty.')).toBeOnTheScreen();
});

it('restores the input after a restart', async () => {
  const { user, restartApp } = await renderApp({ account: buildVetAccount({ vetStatus: null }) });
  await user.paste(screen.getByLabelText('Bio'), 'Tortoises and lizards.');

  await restartApp();

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Tortoises and lizards.');
});

it('deletes an account whose setup is unfinished', async () => {
  const { api, user } = await renderApp({ account: buildVetAccount({ vetStatus: null }) });

  await pressButton('More options');
  await user.press(screen.getByRole('menuitem', { name: 'Delete account' }));
  await pressButton('Delete permanently');

  expect(api.accounts).toEqual([]);
});
