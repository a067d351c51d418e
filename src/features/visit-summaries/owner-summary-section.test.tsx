import { screen } from '@testing-library/react-native';

import type { VisitSummary } from '@/core/queries/visit-summaries';
import { buildBooking } from '@dev/in-memory-api/routes/bookings';
import { buildVisitSummary } from '@dev/in-memory-api/routes/visit-summaries';
import {
  buildOwnerAccount,
  createFakeDevice,
  createInMemoryApi,
  flushRequests,
  renderApp,
} from '@dev/testing';

function renderBookingWithSummary(fields: Partial<VisitSummary>) {
  const api = createInMemoryApi();
  const booking = buildBooking({ status: 'completed' });
  api.bookings.push(booking);
  api.visitSummaries.push(buildVisitSummary({ ...fields, bookingId: booking.id }));
  return renderApp({
    url: `/bookings/${booking.id}`,
    api,
    device: createFakeDevice({ notifications: 'undetermined' }),
    account: buildOwnerAccount(),
    now: '2027-01-14T09:00:00Z',
  });
}

it('marks the summary as added after one tap', async () => {
  const { user } = await renderBookingWithSummary({ weightKg: 12.4 });

  await user.press(screen.getByRole('button', { name: 'Add to health record' }));
  await flushRequests();

  expect(screen.getByText('In the record')).toBeOnTheScreen();
});

it('requests the notification permission after adding a vaccination with a due date', async () => {
  const { user, device } = await renderBookingWithSummary({
    vaccinations: [{ name: 'Rabies', nextDueOn: '2028-01-13', batchNo: null }],
  });

  await user.press(screen.getByRole('button', { name: 'Add to health record' }));
  await flushRequests();

  expect(device.permissions.requestPermission).toHaveBeenCalledWith('notifications');
});

it('keeps the button when adding fails', async () => {
  const { user, api } = await renderBookingWithSummary({ weightKg: 12.4 });
  api.setCondition('lostResponse');

  await user.press(screen.getByRole('button', { name: 'Add to health record' }));
  await flushRequests();

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to health record' })).toBeEnabled();
});

it('offers nothing to add when the summary has only a note', async () => {
  await renderBookingWithSummary({ note: 'All is well.' });

  expect(screen.getByText('All is well.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to health record' })).not.toBeOnTheScreen();
});

it('shows the summary after a restart without a connection', async () => {
  const { setOnline, restartApp, getPathname } = await renderBookingWithSummary({ note: 'All is well.' });
  await setOnline(false);

  await restartApp(getPathname());

  expect(screen.getByText('All is well.')).toBeOnTheScreen();
});
