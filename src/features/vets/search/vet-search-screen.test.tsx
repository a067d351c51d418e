import { act, screen } from '@testing-library/react-native';

import { buildSlot } from '@dev/in-memory-api/routes/slots';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

function renderSearch(vets) {
  const api = createInMemoryApi();
  api.vets.push(...vets);
  return renderApp({ url: '/vets', api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
}

it('widens the radius from the empty state', async () => {
  const { user } = await renderSearch([buildVet({ distanceKm: 18 })]);

  await user.press(screen.getByRole('button', { name: 'Search within 25 km' }));

  expect(await screen.findByText('Dr Amara Okafor')).toBeOnTheScreen();
});

it('lists only vets of the chosen specialty', async () => {
  const { user } = await renderSearch([
    buildVet(),
    buildVet({ name: 'Dr Priya Nair', specialty: 'exotics' }),
  ]);

  await user.press(screen.getByRole('button', { name: 'Specialty' }));
  await user.press(screen.getByRole('radio', { name: 'Exotics' }));
  await flushRequests();

  expect(screen.getByText(/^Dr /)).toHaveTextContent('Dr Priya Nair');
});

it('clears a name that matches no vet', async () => {
  const { user } = await renderSearch([buildVet()]);
  await user.paste(screen.getByLabelText('Vet or clinic name'), 'Dolittle');

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Dr Amara Okafor')).toBeOnTheScreen();
});

it('names the day of a slot that is later than the first day', async () => {
  await renderSearch([
    buildVet({ nextSlots: [buildSlot('2027-01-12T16:30:00Z'), buildSlot('2027-01-13T09:00:00Z')] }),
  ]);

  expect(screen.getByRole('button', { name: /^Book Wed 13 Jan/ })).toHaveTextContent('Wed 13 09:00');
});

it("labels slot times when the clinic's zone differs from the phone's", async () => {
  await renderSearch([
    buildVet({ timeZone: 'America/New_York', nextSlots: [buildSlot('2027-01-12T14:00:00Z')] }),
  ]);

  expect(screen.getByText('09:00')).toBeOnTheScreen();
  expect(screen.getByText('New York time')).toBeOnTheScreen();
});

it('removes a slot that was taken while another tab was open', async () => {
  const vet = buildVet({ nextSlots: [buildSlot('2027-01-12T16:30:00Z')] });
  const { user } = await renderSearch([vet]);
  await user.press(screen.getByRole('tab', { name: 'Home' }));
  vet.nextSlots = [];
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  await user.press(screen.getByRole('tab', { name: 'Vets' }));

  expect(await screen.findByText('No free times in the next 30 days')).toBeOnTheScreen();
});

it('marks a vet with auto-accept as "Instant confirmation"', async () => {
  await renderSearch([buildVet({ isAutoAcceptEnabled: true })]);

  expect(screen.getByText('Instant confirmation')).toBeOnTheScreen();
});

it('shows the card of the pressed map marker', async () => {
  const { user } = await renderSearch([buildVet(), buildVet({ name: 'Dr Priya Nair' })]);
  await user.press(screen.getByRole('button', { name: 'Map' }));

  await user.press(screen.getByRole('button', { name: /^Show Dr Priya Nair/ }));

  expect(screen.getByText(/^Dr /)).toHaveTextContent('Dr Priya Nair');
});

it('shows the card of a vet whose marker is covered by the selected one', async () => {
  const { user } = await renderSearch([buildVet(), buildVet({ name: 'Dr Priya Nair' })]);
  await user.press(screen.getByRole('button', { name: 'Map' }));

  await user.press(screen.getByRole('button', { name: 'Next vet here' }));

  expect(screen.getByText(/^Dr /)).toHaveTextContent('Dr Priya Nair');
});
