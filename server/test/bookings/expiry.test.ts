import { describe, expect, it } from 'vitest';
import { createBookableVet } from '../support/availability.js';
import {
  createRequestedBooking,
  getBooking,
  listBookingNotifications,
  requestBooking,
  setUpAcceptedBooking,
  setUpParties,
  setUpRequestedBooking,
  transitionBooking,
  TUESDAY_10_AM,
} from '../support/bookings.js';
import { createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

/** 24 hours after TEST_START_TIME. */
const EXPIRY_TIME = '2027-04-06T06:00:00.000Z';

const server = await useTestServer();

async function setUpExpiredRequest() {
  const scenario = await setUpRequestedBooking(server);
  server.clock.setTime(EXPIRY_TIME);
  return scenario;
}

describe('an unanswered request, before the job runs', () => {
  it('is still requested a second before 24 hours have passed', async () => {
    const { owner, booking } = await setUpRequestedBooking(server);
    server.clock.setTime('2027-04-06T05:59:59Z');

    expect((await getBooking(owner, booking.id)).status).toBe('requested');
  });

  it('is declined as expired after 24 hours', async () => {
    const { owner, booking } = await setUpExpiredRequest();

    expect(await getBooking(owner, booking.id)).toMatchObject({
      status: 'declined',
      declineReason: 'expired',
      isExpired: true,
    });
  });

  it('expires at its start when that is within 24 hours', async () => {
    const { vet, owner } = await setUpParties(server);

    const booking = await createRequestedBooking(owner, vet, '2027-04-05T12:00:00.000Z');

    expect(booking.expiresAt).toBe('2027-04-05T12:00:00.000Z');
  });

  it('cannot be accepted once expired', async () => {
    const { vet, booking } = await setUpExpiredRequest();

    const response = await transitionBooking(vet, booking.id, 'accepted');

    expect(response).toMatchObject({ status: 409, body: { code: 'booking_expired' } });
  });

  it('releases its slot to another owner once expired', async () => {
    const { vet } = await setUpExpiredRequest();

    expect((await requestBooking(await createOwnerWithPet(server), vet, TUESDAY_10_AM)).status).toBe(201);
  });

  it('releases its pet to another vet once expired', async () => {
    const { owner } = await setUpExpiredRequest();

    expect((await requestBooking(owner, await createBookableVet(server), TUESDAY_10_AM)).status).toBe(201);
  });
});

describe('the expiry job', () => {
  it('notifies the owner once across concurrent runs', async () => {
    const { owner } = await setUpExpiredRequest();

    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(await listBookingNotifications(owner)).toMatchObject([
      { kind: 'booking_declined', title: "The vet didn't reply in time" },
    ]);
  });

  it('stores the state that reads already returned', async () => {
    const { owner, booking } = await setUpRequestedBooking(server);
    server.clock.setTime('2027-04-07T00:00:00Z');
    const expectedBooking = await getBooking(owner, booking.id);

    await server.runJobs();

    expect(await getBooking(owner, booking.id)).toEqual(expectedBooking);
  });

  it('leaves an accepted booking unchanged', async () => {
    const { owner, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime(EXPIRY_TIME);

    await server.runJobs();

    expect((await getBooking(owner, booking.id)).status).toBe('accepted');
  });
});

it('does not report a decline with the typed reason "expired" as an expiry', async () => {
  const { vet, booking } = await setUpRequestedBooking(server);

  const response = await transitionBooking(vet, booking.id, 'declined', 'expired');

  expect(response.body.isExpired).toBe(false);
});
