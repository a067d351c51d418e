import { screen } from '@testing-library/react-native';

import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, buildVetAccount, createInMemoryApi, renderApp } from '@dev/testing';

function renderVet(vet, account = buildOwnerAccount()) {
  const api = createInMemoryApi();
  api.vets.push(vet);
  return renderApp({ url: `/vets/${vet.id}`, api, account });
}

it('shows "New" for a vet without reviews', async () => {
  await renderVet(buildVet());

  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('calls the clinic phone', async () => {
  const { user, device } = await renderVet(buildVet({ clinicPhone: '0117 496 0142' }));

  await user.press(screen.getByRole('button', { name: 'Call' }));

  expect(device.links.callPhoneNumber).toHaveBeenCalledWith('0117 496 0142');
});

it('opens directions to the pin', async () => {
  const { user, device } = await renderVet(buildVet({ lat: 51.46, lng: -2.6 }));

  await user.press(screen.getByRole('button', { name: 'Directions' }));

  expect(device.links.openDirections).toHaveBeenCalledWith({ lat: 51.46, lng: -2.6 });
});

it('reports a save that fails offline', async () => {
  const { user, setOnline } = await renderVet(buildVet());
  await setOnline(false);

  await user.press(screen.getByRole('button', { name: 'Save Dr Amara Okafor' }));

  expect(await screen.findByText(/You're offline. Check your connection/)).toBeOnTheScreen();
});

it('offers neither Book nor Save to a vet', async () => {
  await renderVet(buildVet(), buildVetAccount());

  expect(screen.getByRole('heading', { name: 'Dr Amara Okafor' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Book|Save)/ })).not.toBeOnTheScreen();
});

it('explains why an unverified vet has no Book button', async () => {
  await renderVet(buildVet({ isVerified: false }));

  expect(screen.getByText(/takes no new bookings/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
});

it('links from an unavailable vet to the search', async () => {
  const { user } = await renderApp({ url: `/vets/${buildVet().id}`, account: buildOwnerAccount() });

  await user.press(screen.getByRole('button', { name: 'Find another vet' }));

  expect(await screen.findByRole('heading', { name: 'Find a vet' })).toBeOnTheScreen();
});
