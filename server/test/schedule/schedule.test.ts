import { describe, expect, it } from 'vitest';
import { createBookableVet, createDailyRules, setAvailability } from '../support/availability.js';
import {
  createAcceptedBooking,
  createCompletedBooking,
  createRequestedBooking,
  setUpParties,
  TUESDAY_10_AM,
  TUESDAY_2_PM,
} from '../support/bookings.js';
import { createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet } from '../support/vets.js';

const server = await useTestServer();

describe('GET /me/schedule', () => {
  it('reports that a new vet has no rules', async () => {
    const vet = await createPendingVet(server);

    expect((await vet.get('/me/schedule')).body).toMatchObject({ hasRules: false, requestCount: 0 });
  });

  it('counts a booking on its date in the zone of the clinic', async () => {
    const vet = await createBookableVet(server, { timeZone: 'Pacific/Auckland' });
    await createAcceptedBooking(await createOwnerWithPet(server), vet, '2027-04-05T21:00:00Z');

    const { body } = await vet.get('/me/schedule');

    expect(body.days.slice(0, 2)).toMatchObject([
      { date: '2027-04-05', bookingCount: 0 },
      { date: '2027-04-06', bookingCount: 1 },
    ]);
  });

  it('counts a booking that was completed today', async () => {
    const { vet, owner } = await setUpParties(server);

    await createCompletedBooking(server, owner, vet);

    expect((await vet.get('/me/schedule')).body.days[0].bookingCount).toBe(1);
  });

  it('counts only unanswered bookings as requests', async () => {
    const { vet, owner } = await setUpParties(server);
    await createRequestedBooking(owner, vet, TUESDAY_10_AM);
    await createAcceptedBooking(owner, vet, TUESDAY_2_PM);

    expect((await vet.get('/me/schedule')).body.requestCount).toBe(1);
  });

  it('does not count an expired request', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createRequestedBooking(owner, vet);

    server.clock.setTime(booking.expiresAt);

    expect((await vet.get('/me/schedule')).body.requestCount).toBe(0);
  });

  it('counts an accepted booking as unclosed once it has ended', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createAcceptedBooking(owner, vet, TUESDAY_10_AM);
    await createAcceptedBooking(owner, vet, TUESDAY_2_PM);

    server.clock.setTime(booking.endsAt);

    expect((await vet.get('/me/schedule')).body.unclosedCount).toBe(1);
  });

  it('marks a blocked date as closed', async () => {
    const vet = await createBookableVet(server);

    await vet.put('/me/blocked-dates/2027-04-06');

    expect((await vet.get('/me/schedule')).body.days[1].isClosed).toBe(true);
  });

  it('does not mark today as closed after the last slot', async () => {
    const vet = await createBookableVet(server);

    server.clock.setTime('2027-04-05T20:00+02:00');

    expect((await vet.get('/me/schedule')).body.days[0].isClosed).toBe(false);
  });
});

describe('GET /me/schedule/conflicts', () => {
  it('lists a booking outside the new hours, which stays accepted', async () => {
    const { vet, owner } = await setUpParties(server);
    await createAcceptedBooking(owner, vet, TUESDAY_10_AM);
    const afternoonBooking = await createAcceptedBooking(owner, vet, TUESDAY_2_PM);

    await setAvailability(vet, createDailyRules({ end: '14:15' }));

    expect((await vet.get('/me/schedule/conflicts')).body.items).toMatchObject([
      { id: afternoonBooking.id, status: 'accepted' },
    ]);
  });

  it('lists a request on a blocked date, which stays requested', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createRequestedBooking(owner, vet, TUESDAY_10_AM);

    await vet.put('/me/blocked-dates/2027-04-06');

    expect((await vet.get('/me/schedule/conflicts')).body.items).toMatchObject([
      { id: booking.id, status: 'requested' },
    ]);
  });

  it('omits a booking that spans two adjacent ranges', async () => {
    const { vet, owner } = await setUpParties(server);
    await createAcceptedBooking(owner, vet, TUESDAY_10_AM);

    await setAvailability(vet, [
      ...createDailyRules({ end: '10:15' }),
      ...createDailyRules({ start: '10:15' }),
    ]);

    expect((await vet.get('/me/schedule/conflicts')).body.items).toEqual([]);
  });

  it('lists nothing when only the slot length changes', async () => {
    const { vet, owner } = await setUpParties(server);
    await createAcceptedBooking(owner, vet);

    await setAvailability(vet, createDailyRules({ slotMinutes: 20 }));

    expect((await vet.get('/me/schedule/conflicts')).body.items).toEqual([]);
  });
});
