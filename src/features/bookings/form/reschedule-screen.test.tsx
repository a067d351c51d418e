import { screen } from '@testing-library/react-native';

import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { takeSlot } from '@dev/in-memory-api/routes/slots';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

const SUBMIT_LABEL = 'Move to Wed 13 Jan, 14:00';

async function renderWithSelectedSlot() {
  const api = createInMemoryApi();
  const vet = buildVet();
  const permissions = buildPermissions({ canCancel: true, canReschedule: true });
  const booking = buildBooking({ vetId: vet.id, startsAt: '2027-01-13T09:00:00.000Z', permissions });
  api.vets.push(vet);
  api.bookings.push(booking);
  const url = `/bookings/${booking.id}`;
  const app = await renderApp({ url, api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
  await app.user.press(screen.getByRole('button', { name: 'Reschedule' }));
  await app.user.press(await screen.findByRole('radio', { name: '14:00' }));
  return app;
}

it('opens the replacement booking, marked as moved', async () => {
  const { user } = await renderWithSelectedSlot();

  await user.press(screen.getByRole('button', { name: SUBMIT_LABEL }));
  await flushRequests();

  expect(screen.getByText('Moved from Wed 13 Jan, 09:00')).toBeOnTheScreen();
});

it('shows "Slot just taken" beside the unchanged current time', async () => {
  const { api, user } = await renderWithSelectedSlot();
  takeSlot(api.slots, '2027-01-13T14:00:00.000Z');

  await user.press(screen.getByRole('button', { name: SUBMIT_LABEL }));
  await flushRequests();

  expect(screen.getByText('Slot just taken.')).toBeOnTheScreen();
  expect(screen.getByText('Wed 13 Jan, 09:00')).toBeOnTheScreen();
});
