import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/platform/clock.js';
import { createTestOwner } from '../support/accounts.js';
import { type ApiClient, getSuccessBody } from '../support/api-client.js';
import { createBookableVet } from '../support/availability.js';
import {
  createAcceptedBooking,
  createCompletedBooking,
  createRequestedBooking,
  setUpAcceptedBooking,
  setUpRequestedBooking,
  transitionBooking,
  TUESDAY_10_AM,
  TUESDAY_11_AM,
  TUESDAY_2_PM,
} from '../support/bookings.js';
import { createOwnerWithPet } from '../support/pets.js';
import { setUpCompletedBooking, setUpReview } from '../support/reviews.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

async function listIds(client: ApiClient, path: string) {
  const { items }: { items: { id: string }[] } = await getSuccessBody(client.get(path));
  return items.map(({ id }) => id);
}

describe('GET /bookings', () => {
  it('lists upcoming bookings, soonest first', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);
    const earlierBooking = await createAcceptedBooking(owner, vet, '2027-04-05T12:00:00Z');

    expect(await listIds(owner, '/bookings')).toEqual([earlierBooking.id, booking.id]);
  });

  it('omits the bookings of other owners', async () => {
    await setUpRequestedBooking(server);

    expect(await listIds(await createTestOwner(server), '/bookings')).toEqual([]);
  });

  it.each([
    { now: '2027-04-06T08:29:59Z', period: 'upcoming' },
    { now: '2027-04-06T08:30:00Z', period: 'past' },
  ])('lists an accepted booking that ends at 08:30Z as $period at $now', async ({ now, period }) => {
    const { owner, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime(now);

    expect(await listIds(owner, `/bookings?period=${period}`)).toEqual([booking.id]);
  });

  it("lists an owner's cancelled and expired bookings as past, latest first", async () => {
    const { vet, owner, booking: expiredBooking } = await setUpRequestedBooking(server);
    const cancelledBooking = await createRequestedBooking(owner, vet, TUESDAY_2_PM);
    await transitionBooking(owner, cancelledBooking.id, 'cancelled');
    server.clock.advanceTime(DAY_MS);

    expect(await listIds(owner, '/bookings?period=past')).toEqual([cancelledBooking.id, expiredBooking.id]);
  });

  it("omits expired requests from a vet's past bookings", async () => {
    const { vet, owner } = await setUpRequestedBooking(server);
    const completedBooking = await createCompletedBooking(server, owner, vet);
    server.clock.advanceTime(DAY_MS);

    expect(await listIds(vet, '/bookings?period=past')).toEqual([completedBooking.id]);
  });
});

describe('GET /bookings/requests', () => {
  it('lists the request that expires soonest first', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);
    server.clock.setTime('2027-04-05T06:30:00Z');
    const newerRequest = await createRequestedBooking(owner, vet, '2027-04-06T07:00:00Z');

    expect(await listIds(vet, '/bookings/requests')).toEqual([booking.id, newerRequest.id]);
  });

  it('omits an expired request', async () => {
    const { vet } = await setUpRequestedBooking(server);
    server.clock.advanceTime(DAY_MS);

    expect(await listIds(vet, '/bookings/requests')).toEqual([]);
  });
});

describe('GET /bookings/agenda', () => {
  it('omits cancelled bookings', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    const request = await createRequestedBooking(owner, vet, TUESDAY_11_AM);
    const cancelledBooking = await createRequestedBooking(owner, vet, TUESDAY_2_PM);
    await transitionBooking(owner, cancelledBooking.id, 'cancelled');

    expect(await listIds(vet, '/bookings/agenda?date=2027-04-06')).toEqual([booking.id, request.id]);
  });

  it("reads the date in the clinic's zone", async () => {
    const vet = await createBookableVet(server, { timeZone: 'Pacific/Auckland' });
    const booking = await createRequestedBooking(
      await createOwnerWithPet(server),
      vet,
      '2027-04-06T22:00:00Z',
    );

    expect(await listIds(vet, '/bookings/agenda?date=2027-04-07')).toEqual([booking.id]);
  });
});

it('GET /bookings/unclosed lists only the accepted bookings that have ended', async () => {
  const { vet, owner, booking } = await setUpAcceptedBooking(server);
  await createAcceptedBooking(owner, vet, TUESDAY_11_AM);
  server.clock.setTime(TUESDAY_11_AM);

  expect(await listIds(vet, '/bookings/unclosed')).toEqual([booking.id]);
});

describe('GET /bookings/unreviewed', () => {
  it.each([
    { dayCount: 13, expectedCount: 1 },
    { dayCount: 14, expectedCount: 0 },
  ])('lists $expectedCount bookings $dayCount days after completion', async ({ dayCount, expectedCount }) => {
    const { owner } = await setUpCompletedBooking(server);
    server.clock.advanceTime(dayCount * DAY_MS);

    expect(await listIds(owner, '/bookings/unreviewed')).toHaveLength(expectedCount);
  });

  it('omits a reviewed booking', async () => {
    const { owner } = await setUpReview(server);

    expect(await listIds(owner, '/bookings/unreviewed')).toEqual([]);
  });
});

it.each([
  { path: '/bookings?period=upcoming&', now: TUESDAY_10_AM, expectedDate: '2027-04-30' },
  { path: '/bookings?period=past&', now: '2027-05-01', expectedDate: '2027-04-10' },
  { path: '/bookings/unclosed?', now: '2027-05-01', expectedDate: '2027-04-30' },
])('the second page of $path holds the last of 21 bookings', async ({ path, now, expectedDate }) => {
  const vet = await createBookableVet(server);
  await Promise.all(
    Array.from({ length: 21 }, async (_, index) =>
      createAcceptedBooking(await createOwnerWithPet(server), vet, `2027-04-${10 + index}T08:00:00Z`),
    ),
  );
  server.clock.setTime(now);
  const firstPage = await getSuccessBody(vet.get(path));

  const response = await vet.get(`${path}cursor=${firstPage.nextCursor}`);

  expect(response.body).toMatchObject({
    items: [{ startsAt: `${expectedDate}T08:00:00.000Z` }],
    nextCursor: null,
  });
});
