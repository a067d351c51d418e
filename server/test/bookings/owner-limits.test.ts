import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/platform/clock.js';
import { createBookableVet, createDailyRules, setAvailability } from '../support/availability.js';
import {
  createAcceptedBooking,
  requestBooking,
  rescheduleBooking,
  setUpAcceptedBooking,
  setUpParties,
  setUpRequestedBooking,
  transitionBooking,
  TUESDAY_10_AM,
  TUESDAY_11_AM,
  TUESDAY_2_PM,
  TUESDAY_3_PM,
} from '../support/bookings.js';
import { createTestPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

async function setUpOwnerAtLimit() {
  const { vet, owner, booking } = await setUpAcceptedBooking(server);
  await createAcceptedBooking(owner, vet, TUESDAY_11_AM);
  await createAcceptedBooking(owner, vet, TUESDAY_2_PM);
  return { vet, owner, firstBooking: booking };
}

describe('the limit of 3 active bookings', () => {
  it('returns 409 booking_limit_reached for a fourth', async () => {
    const { vet, owner } = await setUpOwnerAtLimit();

    const response = await requestBooking(owner, vet, TUESDAY_3_PM);

    expect(response).toMatchObject({ status: 409, body: { code: 'booking_limit_reached' } });
  });

  it('does not count a cancelled booking', async () => {
    const { vet, owner, firstBooking } = await setUpOwnerAtLimit();
    await transitionBooking(owner, firstBooking.id, 'cancelled');

    expect((await requestBooking(owner, vet, TUESDAY_3_PM)).status).toBe(201);
  });

  it('does not count an expired request', async () => {
    const { vet, owner } = await setUpRequestedBooking(server);
    await createAcceptedBooking(owner, vet, TUESDAY_11_AM);
    await createAcceptedBooking(owner, vet, TUESDAY_2_PM);
    server.clock.advanceTime(DAY_MS);

    expect((await requestBooking(owner, vet, TUESDAY_3_PM)).status).toBe(201);
  });

  it('does not refuse a repeated request', async () => {
    const { vet, owner, firstBooking } = await setUpOwnerAtLimit();

    expect((await requestBooking(owner, vet, TUESDAY_10_AM, { id: firstBooking.id })).status).toBe(201);
  });

  it('does not refuse a reschedule', async () => {
    const { owner, firstBooking } = await setUpOwnerAtLimit();

    expect((await rescheduleBooking(owner, firstBooking.id, TUESDAY_3_PM)).status).toBe(201);
  });

  it.each([
    { now: '2027-04-13T08:29:59Z', expectedStatus: 409 },
    { now: '2027-04-13T08:30:00Z', expectedStatus: 201 },
  ])('counts an unclosed booking for 7 days: $expectedStatus at $now', async ({ now, expectedStatus }) => {
    const { vet, owner } = await setUpOwnerAtLimit();
    server.clock.setTime(now);

    expect((await requestBooking(owner, vet, '2027-04-14T08:00:00Z')).status).toBe(expectedStatus);
  });

  it('admits 3 of 10 concurrent requests', async () => {
    const { vet, owner } = await setUpParties(server);
    const slotStarts = Array.from({ length: 10 }, (_, index) => `2027-04-${10 + index}T08:00:00Z`);

    const responses = await Promise.all(slotStarts.map((startsAt) => requestBooking(owner, vet, startsAt)));

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
    expect(responses.filter(({ body }) => body.code === 'booking_limit_reached')).toHaveLength(7);
  });
});

describe('overlapping bookings with two vets', () => {
  it('returns 409 pet_already_booked for the same pet', async () => {
    const { owner } = await setUpRequestedBooking(server);
    const otherVet = await createBookableVet(server);
    await setAvailability(otherVet, createDailyRules({ slotMinutes: 20 }));

    const response = await requestBooking(owner, otherVet, '2027-04-06T08:20:00Z');

    expect(response).toMatchObject({ status: 409, body: { code: 'pet_already_booked' } });
  });

  it("succeeds for the owner's other pet", async () => {
    const { owner } = await setUpRequestedBooking(server);
    const otherVet = await createBookableVet(server);
    const otherPet = await createTestPet(owner, { name: 'Miso' });

    const response = await requestBooking(owner, otherVet, TUESDAY_10_AM, { petId: otherPet.id });

    expect(response.status).toBe(201);
  });
});
