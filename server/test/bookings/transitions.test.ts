import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import {
  getBooking,
  setUpAcceptedBooking,
  setUpRequestedBooking,
  transitionBooking,
  TUESDAY_10_AM,
} from '../support/bookings.js';
import { useTestServer } from '../support/use-test-server.js';
import { changeVetProfile, createVerifiedVet } from '../support/vets.js';

const server = await useTestServer();

describe('POST /bookings/{id}/transition', () => {
  it('stores when the vet accepted', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);
    server.clock.setTime('2027-04-05T07:15:00Z');

    await transitionBooking(vet, booking.id, 'accepted');

    expect(await getBooking(owner, booking.id)).toMatchObject({
      status: 'accepted',
      acceptedAt: '2027-04-05T07:15:00.000Z',
    });
  });

  it('stores why the vet declined', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);

    await transitionBooking(vet, booking.id, 'declined', 'In surgery');

    expect(await getBooking(owner, booking.id)).toMatchObject({
      status: 'declined',
      declineReason: 'In surgery',
    });
  });

  it('returns 400 for a decline with a blank reason', async () => {
    const { vet, booking } = await setUpRequestedBooking(server);

    const response = await transitionBooking(vet, booking.id, 'declined', '  ');

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { reason: expect.any(String) } } });
  });

  it.each(['owner', 'vet'] as const)('stores that the %s cancelled, and why', async (actor) => {
    const { booking, ...accounts } = await setUpAcceptedBooking(server);

    await transitionBooking(accounts[actor], booking.id, 'cancelled', 'Unwell');

    expect(await getBooking(accounts.owner, booking.id)).toMatchObject({
      status: 'cancelled',
      cancelledBy: actor,
      cancellationReason: 'Unwell',
    });
  });

  it('returns 409 cancellation_cutoff_passed within 2 hours of an accepted booking', async () => {
    const { owner, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime('2027-04-06T06:00:01Z');

    const response = await transitionBooking(owner, booking.id, 'cancelled');

    expect(response).toMatchObject({ status: 409, body: { code: 'cancellation_cutoff_passed' } });
  });

  it('stores when the vet completed the booking', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime(TUESDAY_10_AM);

    await transitionBooking(vet, booking.id, 'completed');

    expect(await getBooking(owner, booking.id)).toMatchObject({
      status: 'completed',
      completedAt: TUESDAY_10_AM,
    });
  });

  it('returns 403 vet_not_verified when a pending vet accepts', async () => {
    const { vet, booking } = await setUpRequestedBooking(server);
    await changeVetProfile(vet, { licenceNo: 'RCVS 1' });

    const response = await transitionBooking(vet, booking.id, 'accepted');

    expect(response).toMatchObject({ status: 403, body: { code: 'vet_not_verified' } });
  });

  it.each([
    { role: 'owner', createAccount: createTestOwner },
    { role: 'vet', createAccount: createVerifiedVet },
  ])('returns 404 to an unrelated $role', async ({ createAccount }) => {
    const { booking } = await setUpAcceptedBooking(server);

    const response = await transitionBooking(await createAccount(server), booking.id, 'cancelled');

    expect(response.status).toBe(404);
  });

  it('returns the unchanged booking when a transition is repeated', async () => {
    const { vet, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime('2027-04-05T06:01:00Z');

    const response = await transitionBooking(vet, booking.id, 'accepted');

    expect(response).toMatchObject({ status: 200, body: booking });
  });

  it('applies only one of two concurrent, conflicting transitions', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);

    const responses = await Promise.all([
      transitionBooking(vet, booking.id, 'declined', 'In surgery'),
      transitionBooking(owner, booking.id, 'cancelled'),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 409]));
  });
});
