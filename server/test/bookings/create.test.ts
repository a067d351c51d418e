import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBookableVet } from '../support/availability.js';
import {
  createRequestedBooking,
  listBookingNotifications,
  requestBooking,
  setUpParties,
  transitionBooking,
  TUESDAY_10_AM,
  TUESDAY_11_AM,
} from '../support/bookings.js';
import { createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';
import { changeVetProfile } from '../support/vets.js';

const server = await useTestServer();

describe('POST /bookings', () => {
  it('creates a request for the slot that expires in 24 hours', async () => {
    const { vet, owner } = await setUpParties(server);

    const response = await requestBooking(owner, vet, TUESDAY_10_AM, { reason: ' Limping ' });

    expect(response).toMatchObject({
      status: 201,
      body: {
        status: 'requested',
        startsAt: TUESDAY_10_AM,
        endsAt: '2027-04-06T08:30:00.000Z',
        expiresAt: '2027-04-06T06:00:00.000Z',
        timeZone: 'Europe/Berlin',
        reason: 'Limping',
        vet: { id: vet.id, clinicName: 'Elm Street Vets' },
        petId: owner.pet.id,
        pet: { name: 'Biscuit' },
      },
    });
  });

  it('accepts the booking at once when the vet has enabled auto-accept', async () => {
    const vet = await createBookableVet(server);
    await vet.put('/me/vet-profile/auto-accept', { isEnabled: true });

    const response = await requestBooking(await createOwnerWithPet(server), vet);

    expect(response.body).toMatchObject({ status: 'accepted', acceptedAt: '2027-04-05T06:00:00.000Z' });
  });

  it('stores markup, SQL, emoji and Arabic in the reason as text', async () => {
    const vet = await createBookableVet(server);
    const reason = "<b>'; -- 100% 🐶 مرحبا";

    const response = await requestBooking(await createOwnerWithPet(server), vet, TUESDAY_10_AM, { reason });

    expect(response.body.reason).toBe(reason);
  });

  it.each([
    { field: 'reason', value: 'x'.repeat(301) },
    { field: 'startsAt', value: '6 April' },
    { field: 'petId', value: 'biscuit' },
  ])('returns 400 naming an invalid $field', async ({ field, value }) => {
    const { vet, owner } = await setUpParties(server);

    const response = await requestBooking(owner, vet, TUESDAY_10_AM, { [field]: value });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: expect.any(String) } } });
  });

  it("returns 404 for another owner's pet", async () => {
    const { vet, owner } = await setUpParties(server);
    const otherOwner = await createOwnerWithPet(server);

    const response = await requestBooking(owner, vet, TUESDAY_10_AM, { petId: otherOwner.pet.id });

    expect(response.status).toBe(404);
  });

  it('returns 404 for a vet whose profile is pending again', async () => {
    const vet = await createBookableVet(server);
    await changeVetProfile(vet, { licenceNo: 'RCVS 1' });

    const response = await requestBooking(await createOwnerWithPet(server), vet);

    expect(response.status).toBe(404);
  });

  it('returns 403 to a vet', async () => {
    const vet = await createBookableVet(server);

    const response = await vet.post('/bookings', {
      vetId: vet.id,
      petId: randomUUID(),
      startsAt: TUESDAY_10_AM,
    });

    expect(response.status).toBe(403);
  });
});

describe('POST /bookings with a stored id', () => {
  it('returns the stored booking instead of slot_taken', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createRequestedBooking(owner, vet);

    const response = await requestBooking(owner, vet, TUESDAY_10_AM, { id: booking.id });

    expect(response).toMatchObject({ status: 201, body: booking });
  });

  it('returns the cancelled booking instead of booking its free slot again', async () => {
    const { vet, owner } = await setUpParties(server);
    const { id } = await createRequestedBooking(owner, vet);
    await transitionBooking(owner, id, 'cancelled');

    const response = await requestBooking(owner, vet, TUESDAY_10_AM, { id });

    expect(response).toMatchObject({ status: 201, body: { id, status: 'cancelled' } });
  });

  it('notifies the vet once when both requests are concurrent', async () => {
    const { vet, owner } = await setUpParties(server);
    const id = randomUUID();

    await Promise.all([
      createRequestedBooking(owner, vet, TUESDAY_10_AM, { id }),
      createRequestedBooking(owner, vet, TUESDAY_10_AM, { id }),
    ]);

    expect(await listBookingNotifications(vet)).toHaveLength(1);
  });

  it('returns 409 id_conflict to another owner', async () => {
    const vet = await createBookableVet(server);
    const { id } = await createRequestedBooking(await createOwnerWithPet(server), vet);

    const response = await requestBooking(await createOwnerWithPet(server), vet, TUESDAY_11_AM, { id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });
});
