import { screen } from '@testing-library/react-native';

import type { Booking } from '@/core/queries/bookings';
import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

async function renderBooking(overrides: Partial<Booking> = {}) {
  const api = createInMemoryApi();
  const vet = buildVet();
  const pet = buildPet();
  const booking = buildBooking({ vetId: vet.id, petId: pet.id, ...overrides });
  api.vets.push(vet);
  api.pets.push(buildPet({ name: 'Miso' }), pet);
  api.bookings.push(booking);
  const url = `/bookings/${booking.id}`;
  const app = await renderApp({ url, api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
  return { ...app, booking };
}

it("shows the deadline for the vet's answer", async () => {
  await renderBooking({ expiresAt: '2027-01-13T08:12:00.000Z' });

  expect(screen.getByText('by tomorrow, 08:12')).toBeOnTheScreen();
});

it("shows the clinic's time with a label when the phone's zone differs", async () => {
  await renderBooking({ timeZone: 'America/New_York' });

  expect(screen.getByText('Wed 13 Jan, 05:30')).toBeOnTheScreen();
  expect(screen.getByText('New York time')).toBeOnTheScreen();
});

it('shows the new status after booking:updated', async () => {
  const { booking, emitRealtimeEvent } = await renderBooking();
  booking.status = 'accepted';

  await emitRealtimeEvent('booking:updated');

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

it.each<[Partial<Booking>, string]>([
  [{ status: 'declined', declineReason: 'In surgery' }, 'The vet declined this request. “In surgery”'],
  [{ status: 'declined', declineReason: 'expired', isExpired: true }, "The vet didn't reply in time."],
  [{ status: 'cancelled', cancelledBy: 'owner' }, 'You cancelled this booking.'],
  [
    { status: 'cancelled', cancelledBy: 'vet', cancellationReason: 'Ill' },
    'The vet cancelled this booking. “Ill”',
  ],
  [{ status: 'cancelled', cancelledBy: 'moderator' }, 'Tailwell cancelled this booking.'],
  [{ status: 'cancelled', rescheduledToStartsAt: '2027-01-15T09:00:00.000Z' }, 'You moved this visit.'],
  [{ status: 'no_show' }, 'The vet marked this visit as missed.'],
  [{ status: 'completed', vet: null, vetId: null }, 'Former user'],
])('describes %o as "%s"', async (overrides, expectedText) => {
  await renderBooking(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('prefills the form with the pet, reason and a replacement slot after an expiry', async () => {
  const { user } = await renderBooking({ status: 'declined', isExpired: true, reason: 'Ears & paws, 100%' });

  await user.press(screen.getByRole('button', { name: 'Wed 13 Jan, 14:00' }));
  await flushRequests();

  expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '14:00' })).toBeChecked();
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Ears & paws, 100%');
});

it('opens directions to the clinic', async () => {
  const { user, device } = await renderBooking();

  await user.press(screen.getByRole('button', { name: /Directions/ }));

  expect(device.links.openDirections).toHaveBeenCalledWith({ lat: 51.46, lng: -2.6 });
});

it('reports that the calendar could not be opened', async () => {
  const { user, device } = await renderBooking();
  device.calendar.addEvent.mockRejectedValue(new Error('Calendar permission denied'));

  await user.press(screen.getByRole('button', { name: 'Add to calendar' }));

  expect(await screen.findByText(/We couldn't open your calendar/)).toBeOnTheScreen();
});

describe('cancelling', () => {
  async function renderCancelSheet() {
    const app = await renderBooking({ permissions: buildPermissions({ canCancel: true }) });
    await app.user.press(screen.getByRole('button', { name: 'Cancel booking' }));
    await app.user.press(screen.getByRole('button', { name: 'Feeling better' }));
    return app;
  }

  it('sends the chosen reason', async () => {
    const { user, booking } = await renderCancelSheet();

    await user.press(screen.getByRole('button', { name: 'Cancel booking' }));
    await flushRequests();

    expect(booking).toMatchObject({ status: 'cancelled', cancellationReason: 'Feeling better' });
  });

  it('keeps the reason when the phone is offline', async () => {
    const { user, setOnline } = await renderCancelSheet();
    await setOnline(false);

    await user.press(screen.getByRole('button', { name: 'Cancel booking' }));

    expect(await screen.findByText(/Your changes stay here/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Feeling better');
  });

  it('is replaced by an explanation after the cutoff', async () => {
    await renderBooking({ status: 'accepted', permissions: buildPermissions({ canCancel: false }) });

    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
    expect(screen.getByText(/can't be cancelled or moved in the app/)).toBeOnTheScreen();
  });

  it('offers a call to the clinic after the cutoff', async () => {
    const { user, device } = await renderBooking({ status: 'accepted' });

    await user.press(screen.getByRole('button', { name: 'Call the clinic' }));

    expect(device.links.callPhoneNumber).toHaveBeenCalledWith('0117 496 0142');
  });
});
