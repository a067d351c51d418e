import { describe, expect, it } from 'vitest';
import {
  listBookingNotifications,
  setUpAcceptedBooking,
  setUpRequestedBooking,
  transitionBooking,
} from '../support/bookings.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

describe('booking notifications', () => {
  it("tell the vet about a request, in the clinic's zone", async () => {
    const { vet, booking } = await setUpRequestedBooking(server);

    expect(await listBookingNotifications(vet)).toMatchObject([
      {
        kind: 'booking_requested',
        subjectId: booking.id,
        body: 'Maya Rossi would like to bring Biscuit on Tue 6 Apr, 10:00.',
      },
    ]);
  });

  it('tell the owner that the vet accepted', async () => {
    const { owner } = await setUpAcceptedBooking(server);

    expect(await listBookingNotifications(owner)).toMatchObject([
      { kind: 'booking_accepted', body: 'Dr Amara Okafor will see Biscuit on Tue 6 Apr, 10:00.' },
    ]);
  });

  it('tell the owner why the vet declined', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);

    await transitionBooking(vet, booking.id, 'declined', 'In surgery');

    expect(await listBookingNotifications(owner)).toMatchObject([
      { kind: 'booking_declined', body: expect.stringContaining('“In surgery”') },
    ]);
  });

  it("replace the vet's request notification when the owner cancels", async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);

    await transitionBooking(owner, booking.id, 'cancelled');

    expect(await listBookingNotifications(vet)).toMatchObject([
      { kind: 'booking_cancelled', body: "Maya Rossi cancelled Biscuit's visit on Tue 6 Apr, 10:00." },
    ]);
  });

  it.each([
    { status: 'cancelled', now: '2027-04-05T07:00:00Z', kind: 'booking_cancelled' },
    { status: 'completed', now: '2027-04-06T08:30:00Z', kind: 'booking_completed' },
    { status: 'no_show', now: '2027-04-06T08:30:00Z', kind: 'booking_no_show' },
  ])('tell the owner that the vet set $status', async ({ status, now, kind }) => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime(now);

    await transitionBooking(vet, booking.id, status);

    expect(await listBookingNotifications(owner)).toMatchObject([{ kind }]);
  });

  it('are not sent again when a transition is repeated', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    const expectedNotifications = await listBookingNotifications(owner);

    await transitionBooking(vet, booking.id, 'accepted');

    expect(await listBookingNotifications(owner)).toEqual(expectedNotifications);
  });
});

it.each(['owner', 'vet'] as const)(
  'emits booking:updated to the %s after a transition',
  async (recipient) => {
    const { booking, ...accounts } = await setUpRequestedBooking(server);
    const event = waitForEvent(await connectSocket(accounts[recipient]), 'booking:updated');

    await transitionBooking(accounts.vet, booking.id, 'accepted');

    expect(await event).toEqual({ bookingId: booking.id });
  },
);
