import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import {
  createBookableVet,
  createDailyRules,
  listSlotStarts,
  setAvailability,
} from '../support/availability.js';
import {
  createAcceptedBooking,
  createRequestedBooking,
  transitionBooking,
  TUESDAY_10_AM,
} from '../support/bookings.js';
import { createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet } from '../support/vets.js';

const server = await useTestServer();
const TUESDAY = '2027-04-06';

describe('GET /vets/{id}/slots', () => {
  it('starts with today in the zone of the clinic', async () => {
    const vet = await createBookableVet(server, { timeZone: 'America/Los_Angeles' });
    const owner = await createTestOwner(server);
    await setAvailability(vet, createDailyRules({ end: '09:30' }));

    const { body } = await owner.get(`/vets/${vet.id}/slots`);

    expect(body.days.slice(0, 2)).toEqual([
      { date: '2027-04-04', isClosed: true, slots: [] },
      {
        date: '2027-04-05',
        isClosed: false,
        slots: [{ startsAt: '2027-04-05T16:00:00.000Z', endsAt: '2027-04-05T16:30:00.000Z' }],
      },
    ]);
  });

  it('omits a requested slot', async () => {
    const vet = await createBookableVet(server);

    await createRequestedBooking(await createOwnerWithPet(server), vet, TUESDAY_10_AM);

    expect(await listSlotStarts(vet, TUESDAY)).not.toContain(TUESDAY_10_AM);
  });

  it('offers the slot of a cancelled booking', async () => {
    const vet = await createBookableVet(server);
    const booking = await createAcceptedBooking(await createOwnerWithPet(server), vet, TUESDAY_10_AM);

    await transitionBooking(vet, booking.id, 'cancelled');

    expect(await listSlotStarts(vet, TUESDAY)).toContain(TUESDAY_10_AM);
  });

  it('offers the slot of an expired request before the expiry job runs', async () => {
    const vet = await createBookableVet(server);
    const booking = await createRequestedBooking(await createOwnerWithPet(server), vet, TUESDAY_10_AM);

    server.clock.setTime(booking.expiresAt);

    expect(await listSlotStarts(vet, TUESDAY)).toContain(TUESDAY_10_AM);
  });

  it('omits the slots that overlap a booking after the slot length changes', async () => {
    const vet = await createBookableVet(server);
    await createAcceptedBooking(await createOwnerWithPet(server), vet, TUESDAY_10_AM);

    await setAvailability(vet, createDailyRules({ start: '09:40', end: '11:00', slotMinutes: 20 }));

    expect(await listSlotStarts(vet, TUESDAY)).toEqual([
      '2027-04-06T07:40:00.000Z',
      '2027-04-06T08:40:00.000Z',
    ]);
  });

  it('returns 404 for a pending vet', async () => {
    const vet = await createPendingVet(server);
    const owner = await createTestOwner(server);

    expect(await owner.get(`/vets/${vet.id}/slots`)).toMatchObject({ status: 404 });
  });
});
