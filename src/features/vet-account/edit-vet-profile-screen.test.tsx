import { screen } from '@testing-library/react-native';

import { buildVetProfile } from '@dev/in-memory-api/routes/vet-profiles';
import { buildVetAccount, createInMemoryApi, flushRequests, pressButton, renderApp } from '@dev/testing';

function openEditor(profileFields = {}) {
  const account = buildVetAccount({ vetStatus: profileFields.status ?? 'verified' });
  const api = createInMemoryApi();
  api.vetProfiles.push(buildVetProfile(account, profileFields));
  return renderApp({ url: '/vet-profile/edit', api, account });
}

it('saves a clinic change without a warning', async () => {
  const { api, user } = await openEditor();
  await user.paste(screen.getByLabelText('Clinic name'), 'Oak Road Vets');

  await pressButton('Save');

  expect(api.vetProfiles).toMatchObject([{ clinicName: 'Oak Road Vets', status: 'verified' }]);
});

it.each(['Name', 'Licence number'])('warns before saving a changed %s', async (label) => {
  const { api, user } = await openEditor();
  await user.paste(screen.getByLabelText(label), 'Changed');

  await pressButton('Save');

  expect(screen.getByText("We'll need to verify you again")).toBeOnTheScreen();
  expect(api.vetProfiles).toMatchObject([{ status: 'verified' }]);
});

it('returns to pending once the warning is confirmed', async () => {
  const { api, user } = await openEditor();
  await user.paste(screen.getByLabelText('Name'), 'Dr Amara Lind');
  await pressButton('Save');

  await pressButton('Send for review');

  expect(api.vetProfiles).toMatchObject([{ name: 'Dr Amara Lind', status: 'pending' }]);
});

it('resubmits a rejected profile', async () => {
  const { api, user } = await openEditor({ status: 'rejected', rejectionReason: 'The number is wrong.' });
  await user.paste(screen.getByLabelText('Licence number'), 'VR 2');

  await pressButton('Send for review');

  expect(api.vetProfiles).toMatchObject([{ licenceNo: 'VR 2', status: 'pending' }]);
});

it('uploads a replacement licence photo', async () => {
  const { api, user } = await openEditor({ status: 'pending' });
  await pressButton('Replace licence photo');
  await user.press(screen.getByRole('menuitem', { name: 'Choose from library' }));
  await flushRequests();

  await pressButton('Save');

  expect(api.vetProfiles).toMatchObject([{ licencePhotoPath: api.uploads[0].path }]);
});

it('keeps a placed pin when the address is edited', async () => {
  const { api, user } = await openEditor({ lat: 51.47, lng: -2.61 });
  await user.paste(screen.getByLabelText('Clinic address'), '16 Elm Street, Bristol');
  await screen.findByRole('button', { name: /^Move it to Bristol/ });

  await pressButton('Save');

  expect(api.vetProfiles).toMatchObject([{ address: '16 Elm Street, Bristol', lat: 51.47, lng: -2.61 }]);
});

it('moves the pin to the new address on request', async () => {
  const { api, user } = await openEditor();
  await user.paste(screen.getByLabelText('Clinic address'), '1 High Street, Wells');
  await pressButton(/^Move it to Wells/);

  await pressButton('Save');

  expect(api.vetProfiles).toMatchObject([{ lat: 51.2079, lng: -2.649 }]);
});
