import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import {
  getBooking,
  setUpAcceptedBooking,
  setUpRequestedBooking,
  transitionBooking,
} from '../support/bookings.js';
import { addTestPhoto } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

function listPermissionNames({ permissions }: { permissions: Record<string, boolean> }) {
  return Object.keys(permissions).filter((name) => permissions[name]);
}

describe('GET /bookings/{id}', () => {
  it('returns 404 to an unrelated account', async () => {
    const { booking } = await setUpRequestedBooking(server);
    const otherOwner = await createTestOwner(server);

    expect((await otherOwner.get(`/bookings/${booking.id}`)).status).toBe(404);
  });

  it("gives the vet only the pet's name, species and allergy flag", async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server, { allergies: 'penicillin' });
    await addTestPhoto(owner, owner.pet.id);

    expect((await getBooking(vet, booking.id)).pet).toEqual({
      name: 'Biscuit',
      species: 'dog',
      hasAllergies: true,
    });
  });

  it('hides the allergy flag from the vet after a cancellation', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server, { allergies: 'penicillin' });
    await transitionBooking(owner, booking.id, 'cancelled');

    expect((await getBooking(vet, booking.id)).pet.hasAllergies).toBe(false);
  });
});

describe("a vet's booking lists", () => {
  it.each(['/bookings', '/bookings/requests', '/bookings/agenda?date=2027-04-06'])(
    "carry only the pet's name, species and allergy flag in %s",
    async (path) => {
      const { vet, owner } = await setUpRequestedBooking(server, { allergies: 'penicillin' });
      await addTestPhoto(owner, owner.pet.id);

      const response = await vet.get(path);

      expect(response.body.items[0].pet).toEqual({ name: 'Biscuit', species: 'dog', hasAllergies: true });
    },
  );
});

describe('permissions', () => {
  it.each([
    { viewer: 'owner', expected: ['canCancel', 'canReschedule'] },
    { viewer: 'vet', expected: ['canAccept', 'canDecline'] },
  ] as const)('of a request are $expected for the $viewer', async ({ viewer, expected }) => {
    const { booking, ...accounts } = await setUpRequestedBooking(server);

    expect(listPermissionNames(await getBooking(accounts[viewer], booking.id))).toEqual(expected);
  });

  it.each([
    { viewer: 'owner', time: '06:00', expected: ['canCancel', 'canReschedule'] },
    { viewer: 'owner', time: '06:01', expected: [] },
    { viewer: 'vet', time: '06:00', expected: ['canCancel'] },
    { viewer: 'vet', time: '08:00', expected: ['canClose'] },
  ] as const)(
    'of an accepted 08:00Z booking are $expected for the $viewer at $time',
    async ({ viewer, time, expected }) => {
      const { booking, ...accounts } = await setUpAcceptedBooking(server);
      server.clock.setTime(`2027-04-06T${time}Z`);

      expect(listPermissionNames(await getBooking(accounts[viewer], booking.id))).toEqual(expected);
    },
  );

  it('of a completed booking let the owner review it', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime(booking.endsAt);
    await transitionBooking(vet, booking.id, 'completed');

    expect(listPermissionNames(await getBooking(owner, booking.id))).toEqual(['canReview']);
  });
});

describe('recordAccessEndsAt', () => {
  it('is the expiry of a request', async () => {
    const { booking } = await setUpRequestedBooking(server);

    expect(booking.recordAccessEndsAt).toBe('2027-04-06T06:00:00.000Z');
  });

  it('is 7 days after the end of an accepted booking', async () => {
    const { booking } = await setUpAcceptedBooking(server);

    expect(booking.recordAccessEndsAt).toBe('2027-04-13T08:30:00.000Z');
  });

  it.each([
    { status: 'completed', now: '2027-04-07T12:00:00Z', expected: '2027-04-14T12:00:00.000Z' },
    { status: 'completed', now: '2027-04-13T08:30:00Z', expected: null },
    { status: 'no_show', now: '2027-04-07T12:00:00Z', expected: null },
  ])('is $expected after $status is set at $now', async ({ status, now, expected }) => {
    const { vet, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime(now);

    const response = await transitionBooking(vet, booking.id, status);

    expect(response.body.recordAccessEndsAt).toBe(expected);
  });
});
