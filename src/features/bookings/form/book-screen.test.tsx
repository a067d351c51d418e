import { screen } from '@testing-library/react-native';

import { buildBooking } from '@dev/in-memory-api/routes/bookings';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { takeSlot } from '@dev/in-memory-api/routes/slots';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, pressButton, renderApp } from '@dev/testing';

const STARTS_AT = '2027-01-13T10:30:00.000Z';
const SUBMIT_LABEL = 'Request Wed 13 Jan, 10:30';

async function renderBookScreen({
  api = createInMemoryApi(),
  vet = buildVet(),
  pets = [buildPet()],
  query = `startsAt=${STARTS_AT}`,
  now = '2027-01-12T09:00:00Z',
} = {}) {
  api.vets.push(vet);
  api.pets.push(...pets);
  return renderApp({ url: `/book/${vet.id}?${query}`, api, account: buildOwnerAccount(), now });
}

async function submitPetForm(user, name: string) {
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(screen.getByRole('radio', { name: 'Cat' }));
  await pressButton('Save');
}

it("shows the vet's fee note", async () => {
  await renderBookScreen({ vet: buildVet({ feeNote: 'Visit from £42' }) });

  expect(screen.getByText('Visit from £42')).toBeOnTheScreen();
});

describe('choosing a pet', () => {
  it('preselects the only pet', async () => {
    await renderBookScreen();

    expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
  });

  it('asks an owner of several pets to choose one', async () => {
    await renderBookScreen({ pets: [buildPet(), buildPet({ name: 'Miso' })] });

    expect(screen.getByRole('button', { name: 'Choose a pet' })).toBeDisabled();
  });

  it('preselects the pet of the petId parameter', async () => {
    const miso = buildPet({ name: 'Miso' });

    await renderBookScreen({ pets: [buildPet(), miso], query: `petId=${miso.id}` });

    expect(screen.getByRole('radio', { name: 'Miso' })).toBeChecked();
  });

  it('selects a pet that is added from the form', async () => {
    const { user } = await renderBookScreen();

    await pressButton('Add pet');
    await submitPetForm(user, 'Miso');

    expect(screen.getByRole('radio', { name: 'Miso' })).toBeChecked();
  });

  it('keeps the slot while the owner adds a first pet', async () => {
    const { user } = await renderBookScreen({ pets: [] });

    await pressButton('Add your pet to continue');
    await submitPetForm(user, 'Miso');

    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeEnabled();
  });
});

describe('choosing a slot', () => {
  it('preselects the first day with a free slot', async () => {
    await renderBookScreen({ query: '' });

    expect(screen.getByRole('radio', { name: 'Wed 13, 2 free' })).toBeChecked();
  });

  it('clears the slot when the day changes', async () => {
    const { user } = await renderBookScreen();

    await user.press(screen.getByRole('radio', { name: 'Fri 15, 1 free' }));

    expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
  });

  it('selects the day that is picked in the calendar', async () => {
    const { user } = await renderBookScreen();

    await pressButton('Calendar');
    await user.paste(screen.getByLabelText('Selected date'), '2027-01-15');

    expect(screen.getByRole('radio', { name: 'Fri 15, 1 free' })).toBeChecked();
  });

  it('links from a full day to the next free day', async () => {
    const { user } = await renderBookScreen();
    await user.press(screen.getByRole('radio', { name: 'Thu 14, Full' }));

    await pressButton('Next free day: Fri 15 Jan');

    expect(screen.getByRole('radio', { name: '09:00' })).toBeOnTheScreen();
  });

  it("shows the clinic's times with a label when the phone's zone differs", async () => {
    const api = createInMemoryApi();
    api.slots.timeZone = 'Europe/Berlin';

    await renderBookScreen({ api });

    expect(screen.getByRole('radio', { name: '11:30' })).toBeChecked();
    expect(screen.getByText('Shown in Berlin time')).toBeOnTheScreen();
  });

  it.each([
    { now: '2027-01-13T08:29:00Z', expectedCount: 0 },
    { now: '2027-01-13T08:31:00Z', expectedCount: 1 },
  ])('shows $expectedCount cancellation warnings at $now for 10:30', async ({ now, expectedCount }) => {
    await renderBookScreen({ now });

    expect(screen.queryAllByText('Starts within 2 hours.')).toHaveLength(expectedCount);
  });

  it('suggests another vet instead of the form when no day has a slot', async () => {
    const api = createInMemoryApi();
    api.slots.days = [{ date: '2027-01-12', isClosed: true, slots: [] }];

    await renderBookScreen({ api, query: '' });

    expect(screen.getByRole('button', { name: 'Find another vet' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reason (optional)')).toBeNull();
  });
});

describe('submitting', () => {
  it('creates the booking and opens it', async () => {
    const pet = buildPet();
    const { api, user } = await renderBookScreen({ pets: [pet] });
    await user.paste(screen.getByLabelText('Reason (optional)'), ' Limping ');

    await pressButton(SUBMIT_LABEL);

    expect(api.bookings).toMatchObject([{ petId: pet.id, startsAt: STARTS_AT, reason: 'Limping' }]);
    expect(screen.getByText('Waiting for the vet')).toBeOnTheScreen();
  });

  it('is labelled Book for a vet with auto-accept', async () => {
    await renderBookScreen({ vet: buildVet({ isAutoAcceptEnabled: true }) });

    expect(screen.getByRole('button', { name: 'Book Wed 13 Jan, 10:30' })).toBeEnabled();
  });

  it('shows "Slot just taken", removes the slot and keeps the reason', async () => {
    const { api, user } = await renderBookScreen();
    await user.paste(screen.getByLabelText('Reason (optional)'), 'Limping');
    takeSlot(api.slots, STARTS_AT);

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText('Slot just taken.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '10:30' })).toBeNull();
    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Limping');
  });

  it('refuses a reason of more than 300 characters', async () => {
    const { user } = await renderBookScreen();
    await user.paste(screen.getByLabelText('Reason (optional)'), 'x'.repeat(301));

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps the selection when the phone is offline', async () => {
    const { setOnline } = await renderBookScreen();
    await setOnline(false);

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeEnabled();
  });

  it('opens the same booking on a retry after a lost response and a refetch of the slots', async () => {
    const { api, emitRealtimeEvent } = await renderBookScreen();
    api.setCondition('lostResponse');
    await pressButton(SUBMIT_LABEL);
    api.setCondition('online');
    await emitRealtimeEvent('booking:updated');

    await pressButton(SUBMIT_LABEL);

    expect(api.bookings).toHaveLength(1);
    expect(screen.getByText('Waiting for the vet')).toBeOnTheScreen();
  });

  it('reschedules the earlier booking when another slot is sent after a lost response', async () => {
    const { api, user } = await renderBookScreen();
    api.setCondition('lostResponse');
    await pressButton(SUBMIT_LABEL);
    api.setCondition('online');
    await user.press(screen.getByRole('radio', { name: '14:00' }));

    await pressButton('Request Wed 13 Jan, 14:00');

    expect(api.bookings).toMatchObject([
      { status: 'cancelled' },
      { status: 'requested', startsAt: '2027-01-13T14:00:00.000Z' },
    ]);
  });
});

describe('a pet with another booking at the same time', () => {
  async function submitOverlappingBooking() {
    const api = createInMemoryApi();
    const pet = buildPet();
    api.bookings.push(buildBooking({ petId: pet.id, startsAt: STARTS_AT }));
    const app = await renderBookScreen({ api, pets: [pet, buildPet({ name: 'Miso' })] });
    await app.user.press(screen.getByRole('radio', { name: 'Biscuit' }));
    await pressButton(SUBMIT_LABEL);
    return app;
  }

  it('is refused with an explanation', async () => {
    await submitOverlappingBooking();

    expect(screen.getByText(/This pet already has a visit/)).toBeOnTheScreen();
  });

  it('is no longer reported once another pet is selected', async () => {
    const { user } = await submitOverlappingBooking();

    await user.press(screen.getByRole('radio', { name: 'Miso' }));

    expect(screen.queryByText(/This pet already has a visit/)).toBeNull();
  });
});

describe('the limit of 3 bookings', () => {
  it('is explained when the screen opens', async () => {
    const api = createInMemoryApi();
    api.bookings.push(buildBooking(), buildBooking(), buildBooking());

    await renderBookScreen({ api });

    expect(screen.getByText('You already have 3 open bookings.')).toBeOnTheScreen();
  });

  it('is explained when the server refuses the request', async () => {
    const { api } = await renderBookScreen();
    api.bookings.push(buildBooking(), buildBooking(), buildBooking());

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText('You already have 3 open bookings.')).toBeOnTheScreen();
  });
});
