import { screen } from '@testing-library/react-native';

import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildVetAccount, createInMemoryApi, flushRequests, pressButton, renderApp } from '@dev/testing';

const NOW = '2027-01-12T09:00:00Z';
const WEDNESDAY = '2027-01-13';
const WHOLE_WEDNESDAY = { startDate: WEDNESDAY, start: '00:00', endDate: WEDNESDAY, end: '24:00' };

function buildAcceptedBooking() {
  return buildBooking({ status: 'accepted', permissions: buildPermissions({ canCancel: true }) });
}

async function renderForm(affectedBookings = {}) {
  const api = createInMemoryApi();
  Object.assign(api.schedule.affectedBookings, affectedBookings);
  const app = await renderApp({ url: '/time-off/new', api, account: buildVetAccount(), now: NOW });

  async function pickDate(fieldName, date) {
    await pressButton(fieldName);
    await app.user.paste(screen.getByLabelText('Selected date'), date);
    await flushRequests();
  }

  return { ...app, pickDate };
}

it('saves a range of whole days', async () => {
  const { api, pickDate } = await renderForm();

  await pickDate(/^First day/, WEDNESDAY);
  await pickDate(/^Last day/, '2027-01-15');
  await pressButton('Save');

  expect(api.schedule.blockedPeriods).toMatchObject([{ ...WHOLE_WEDNESDAY, endDate: '2027-01-15' }]);
});

it('saves a part of a day', async () => {
  const { api, user, pickDate } = await renderForm();

  await user.press(screen.getByRole('radio', { name: 'Part of a day' }));
  await pickDate(/^Date/, WEDNESDAY);
  await pressButton('Save');

  expect(api.schedule.blockedPeriods).toMatchObject([{ ...WHOLE_WEDNESDAY, start: '13:00', end: '17:00' }]);
});

it('refuses a last day before the first', async () => {
  const { pickDate } = await renderForm();

  await pickDate(/^Last day/, WEDNESDAY);
  await pickDate(/^First day/, '2027-01-15');
  await pressButton('Save');

  expect(screen.getByText("The last day can't be before the first.")).toBeOnTheScreen();
});

it("clears the last day's error when the first day moves before it", async () => {
  const { pickDate } = await renderForm();
  await pickDate(/^Last day/, WEDNESDAY);
  await pickDate(/^First day/, '2027-01-15');
  await pressButton('Save');

  await pickDate(/^First day/, '2027-01-12');

  expect(screen.queryByText("The last day can't be before the first.")).not.toBeOnTheScreen();
});

it('cancels the affected bookings with the message', async () => {
  const booking = buildAcceptedBooking();
  const { user, pickDate } = await renderForm({ bookingsToEnd: [booking] });
  await pickDate(/^First day/, WEDNESDAY);

  await pressButton('Continue');
  await user.paste(screen.getByLabelText('Message to owners'), 'I am unwell');
  await pressButton('Cancel 1 booking and save');

  expect(booking).toMatchObject({ status: 'cancelled', cancellationReason: 'I am unwell' });
});

it('calls the owner of a booking that can no longer be cancelled', async () => {
  const { device, pickDate } = await renderForm({
    bookingsToKeep: [buildBooking({ status: 'accepted' })],
  });
  await pickDate(/^First day/, WEDNESDAY);

  await pressButton('Call Maya Rossi');

  expect(device.links.callPhoneNumber).toHaveBeenCalledWith('07700 900123');
});

it('shows a booking that was made after the list loaded', async () => {
  const { api, pickDate } = await renderForm();
  await pickDate(/^First day/, WEDNESDAY);
  api.schedule.affectedBookings.bookingsToEnd.push(buildAcceptedBooking());

  await pressButton('Save');

  expect(screen.getByText('1 booking to cancel')).toBeOnTheScreen();
});

it('returns to the list when a booking was made while the vet wrote the message', async () => {
  const { api, pickDate } = await renderForm({ bookingsToEnd: [buildAcceptedBooking()] });
  await pickDate(/^First day/, WEDNESDAY);
  await pressButton('Continue');
  api.schedule.affectedBookings.bookingsToEnd.push(buildAcceptedBooking());

  await pressButton('Cancel 1 booking and save');

  expect(screen.queryByLabelText('Message to owners')).not.toBeOnTheScreen();
  expect(screen.getByText('2 bookings to cancel')).toBeOnTheScreen();
});

it('stores the dates that were changed after a lost response', async () => {
  const { api, pickDate } = await renderForm();
  await pickDate(/^First day/, WEDNESDAY);
  api.setCondition('lostResponse');
  await pressButton('Save');
  api.setCondition('online');

  await pickDate(/^Last day/, '2027-01-15');
  await pressButton('Save');

  expect(api.schedule.blockedPeriods).toMatchObject([{ endDate: '2027-01-15' }]);
});

it('stores one period when Save is repeated after a lost response', async () => {
  const { api, pickDate } = await renderForm();
  await pickDate(/^First day/, WEDNESDAY);
  api.setCondition('lostResponse');
  await pressButton('Save');
  api.setCondition('online');

  await pressButton('Save');

  expect(api.schedule.blockedPeriods).toHaveLength(1);
});

it('removes a period after confirmation', async () => {
  const api = createInMemoryApi();
  api.schedule.blockedPeriods.push({ id: 'period-1', ...WHOLE_WEDNESDAY });
  await renderApp({ url: '/time-off', api, account: buildVetAccount(), now: NOW });

  await pressButton('Remove Wed 13 Jan · All day');
  await pressButton('Remove time off');

  expect(screen.getByText('No time off planned')).toBeOnTheScreen();
});
