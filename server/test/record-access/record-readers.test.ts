import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import {
  createAcceptedBooking,
  rescheduleBooking,
  setUpAcceptedBooking,
  setUpRequestedBooking,
  TUESDAY_2_PM,
} from '../support/bookings.js';
import type { OwnerWithPet } from '../support/pets.js';
import { openPetRecord } from '../support/record-access.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

async function listReaders(owner: OwnerWithPet) {
  const { items } = await getSuccessBody(owner.get(`/pets/${owner.pet.id}/record-readers`));
  return items;
}

describe('GET /pets/{id}/record-readers', () => {
  it('lists the booked vet with the end of the access window', async () => {
    const { vet, owner } = await setUpAcceptedBooking(server);

    expect(await listReaders(owner)).toMatchObject([
      { vet: { id: vet.id }, accessEndsAt: '2027-04-13T08:30:00.000Z', lastOpenedAt: null },
    ]);
  });

  it('reports the latest time that the vet opened the record', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    await openPetRecord(vet, booking.id);
    server.clock.setTime('2027-04-06T07:45:00Z');

    await openPetRecord(vet, booking.id);

    expect(await listReaders(owner)).toMatchObject([{ lastOpenedAt: '2027-04-06T07:45:00.000Z' }]);
  });

  it('keeps lastOpenedAt when the booking is rescheduled', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    await openPetRecord(vet, booking.id);

    const { body: replacement } = await rescheduleBooking(owner, booking.id, TUESDAY_2_PM);

    expect(await listReaders(owner)).toMatchObject([
      { bookingId: replacement.id, lastOpenedAt: server.clock.now().toISOString() },
    ]);
  });

  it('lists a vet with two bookings once, with the later window', async () => {
    const { vet, owner } = await setUpAcceptedBooking(server);

    await createAcceptedBooking(owner, vet, TUESDAY_2_PM);

    expect(await listReaders(owner)).toMatchObject([{ accessEndsAt: '2027-04-13T12:30:00.000Z' }]);
  });

  it('omits a vet whose access has ended', async () => {
    const { owner, booking } = await setUpRequestedBooking(server);

    server.clock.setTime(booking.expiresAt);

    expect(await listReaders(owner)).toEqual([]);
  });

  it('returns 404 to another owner', async () => {
    const { owner } = await setUpAcceptedBooking(server);
    const otherOwner = await createTestOwner(server);

    expect(await otherOwner.get(`/pets/${owner.pet.id}/record-readers`)).toMatchObject({ status: 404 });
  });
});
