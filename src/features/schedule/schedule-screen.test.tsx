import { act, screen } from '@testing-library/react-native';

import { buildBooking, buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildVetAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

const TODAY = { date: '2027-01-12', bookingCount: 0, isClosed: false };
const TOMORROW = { ...TODAY, date: '2027-01-13' };
const RULES = [{ weekday: 2, start: '09:00', end: '17:00', slotMinutes: 30 }];

function buildRequest(permissions = { canAccept: true, canDecline: true }) {
  return buildBooking({ permissions: buildPermissions(permissions) });
}

function renderSchedule({ bookings = [], days = [TODAY, TOMORROW], rules = RULES } = {}) {
  const api = createInMemoryApi();
  api.bookings.push(...bookings);
  api.availability.rules = rules;
  api.schedule.days = days;
  return renderApp({ url: '/schedule', api, account: buildVetAccount(), now: '2027-01-12T10:40:00Z' });
}

it('prompts for hours when the vet has none', async () => {
  await renderSchedule({ rules: [] });

  expect(screen.getByRole('button', { name: 'Set hours' })).toBeOnTheScreen();
});

describe('requests', () => {
  it('shows their count on the tab', async () => {
    await renderSchedule({ bookings: [buildRequest(), buildRequest()] });

    expect(screen.getByLabelText('Schedule, 2 waiting')).toBeOnTheScreen();
  });

  it('shows a new request after booking:updated', async () => {
    const { api, emitRealtimeEvent } = await renderSchedule();
    api.bookings.push(buildRequest());

    await emitRealtimeEvent('booking:updated');

    expect(screen.getByText('Biscuit · Tomorrow, 10:30')).toBeOnTheScreen();
  });

  it('accepts a request with one press', async () => {
    const request = buildRequest();
    const { user } = await renderSchedule({ bookings: [request] });

    await user.press(screen.getByRole('button', { name: 'Accept' }));
    await flushRequests();

    expect(request.status).toBe('accepted');
  });

  it('declines a request with a reason', async () => {
    const request = buildRequest();
    const { user } = await renderSchedule({ bookings: [request] });

    await user.press(screen.getByRole('button', { name: 'Decline' }));
    await user.paste(screen.getByLabelText('Reason'), 'In surgery all morning');
    await user.press(screen.getByRole('button', { name: 'Decline request' }));
    await flushRequests();

    expect(request).toMatchObject({ status: 'declined', declineReason: 'In surgery all morning' });
  });

  it('reports a failure to accept', async () => {
    const { user, api } = await renderSchedule({ bookings: [buildRequest()] });
    api.setCondition('offline');

    await user.press(screen.getByRole('button', { name: 'Accept' }));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  it('disables Accept without the permission', async () => {
    await renderSchedule({ bookings: [buildRequest({ canAccept: false, canDecline: true })] });

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it('enables Accept after account:updated reports the verification', async () => {
    const request = buildRequest({ canAccept: false, canDecline: true });
    const { emitRealtimeEvent } = await renderSchedule({ bookings: [request] });
    request.permissions.canAccept = true;

    await emitRealtimeEvent('account:updated');

    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  });
});

describe('agenda', () => {
  it('lists the bookings of the selected day', async () => {
    const { user } = await renderSchedule({
      bookings: [buildBooking({ status: 'accepted', startsAt: '2027-01-13T10:30:00.000Z' })],
      days: [TODAY, { ...TOMORROW, bookingCount: 1 }],
    });

    await user.press(screen.getByRole('radio', { name: 'Wed 13, 1 visit' }));

    expect(await screen.findByText('Biscuit')).toBeOnTheScreen();
  });

  it.each([
    ['10:00', 'To close'],
    ['10:30', 'Now'],
  ])('at 10:40, marks an accepted booking for %s with "%s"', async (time, expectedBadge) => {
    await renderSchedule({
      bookings: [buildBooking({ status: 'accepted', startsAt: `2027-01-12T${time}:00.000Z` })],
      days: [{ ...TODAY, bookingCount: 1 }],
    });

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });
});

describe('unclosed bookings', () => {
  function buildUnclosedBooking(startsAt) {
    return buildBooking({ status: 'accepted', startsAt, permissions: buildPermissions({ canClose: true }) });
  }

  it('lists a past booking that is still accepted', async () => {
    await renderSchedule({ bookings: [buildUnclosedBooking('2027-01-11T15:00:00.000Z')] });

    expect(screen.getByText(/Yesterday, 15:00/)).toBeOnTheScreen();
  });

  it('adds a booking that ends while the screen is open', async () => {
    const { api } = await renderSchedule({ bookings: [buildUnclosedBooking('2027-01-11T15:00:00.000Z')] });
    api.bookings.push(buildUnclosedBooking('2027-01-12T10:10:00.000Z'));

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushRequests();

    expect(screen.getByText(/Today, 10:10/)).toBeOnTheScreen();
  });
});
