import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBookableVet, listSlotStarts } from '../support/availability.js';
import {
  createAcceptedBooking,
  createRequestedBooking,
  getBooking,
  requestBooking,
  setUpParties,
  TUESDAY_10_AM,
  TUESDAY_2_PM,
} from '../support/bookings.js';
import { listNotifications } from '../support/notifications.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();
const TUESDAY = '2027-04-06';
const PERIOD = { startDate: TUESDAY, start: '00:00', endDate: TUESDAY, end: '24:00' };
const REASON = 'I am unwell';
const AFTER_CANCELLATION_CUTOFF = '2027-04-06T08:30+02:00';

describe('GET /me/schedule/affected-bookings', () => {
  const getPath = (period: Record<string, string>) =>
    `/me/schedule/affected-bookings?${new URLSearchParams(period).toString()}`;

  it('lists only the bookings that overlap the period', async () => {
    const { vet, owner } = await setUpParties(server);
    await createAcceptedBooking(owner, vet, TUESDAY_10_AM);
    const afternoonBooking = await createAcceptedBooking(owner, vet, TUESDAY_2_PM);

    const { body } = await vet.get(getPath({ ...PERIOD, start: '10:30', end: '14:10' }));

    expect(body).toMatchObject({ bookingsToEnd: [{ id: afternoonBooking.id }], bookingsToKeep: [] });
  });

  it("lists an accepted booking within 2 hours separately, with the owner's phone", async () => {
    const { vet, owner } = await setUpParties(server);
    await owner.patch('/me', { phone: '07700 900123' });
    await createAcceptedBooking(owner, vet, TUESDAY_10_AM);
    server.clock.setTime(AFTER_CANCELLATION_CUTOFF);

    const { body } = await vet.get(getPath(PERIOD));

    expect(body).toMatchObject({ bookingsToEnd: [], bookingsToKeep: [{ owner: { phone: '07700 900123' } }] });
  });

  it('omits a booking that has ended', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createAcceptedBooking(owner, vet, TUESDAY_10_AM);

    server.clock.setTime(booking.endsAt);

    expect((await vet.get(getPath(PERIOD))).body).toEqual({ bookingsToEnd: [], bookingsToKeep: [] });
  });
});

describe('POST /me/blocked-periods', () => {
  it('removes the slots in a part of a day', async () => {
    const vet = await createBookableVet(server);

    await vet.post('/me/blocked-periods', { ...PERIOD, start: '09:30', end: '16:30' });

    expect(await listSlotStarts(vet, TUESDAY)).toEqual([
      '2027-04-06T07:00:00.000Z',
      '2027-04-06T14:30:00.000Z',
    ]);
  });

  it('removes the slots on the last day of a date range', async () => {
    const vet = await createBookableVet(server);

    await vet.post('/me/blocked-periods', { ...PERIOD, endDate: '2027-04-08' });

    expect(await listSlotStarts(vet, '2027-04-08')).toEqual([]);
  });

  it('cancels an accepted booking with the reason', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createAcceptedBooking(owner, vet, TUESDAY_10_AM);

    await vet.post('/me/blocked-periods', { ...PERIOD, bookingIds: [booking.id], reason: REASON });

    expect(await getBooking(owner, booking.id)).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'vet',
      cancellationReason: REASON,
    });
  });

  it('declines a request with the reason', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createRequestedBooking(owner, vet, TUESDAY_10_AM);

    await vet.post('/me/blocked-periods', { ...PERIOD, bookingIds: [booking.id], reason: REASON });

    expect(await getBooking(owner, booking.id)).toMatchObject({ status: 'declined', declineReason: REASON });
  });

  it('sends the reason to the owner', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createAcceptedBooking(owner, vet, TUESDAY_10_AM);

    await vet.post('/me/blocked-periods', { ...PERIOD, bookingIds: [booking.id], reason: REASON });

    expect(await listNotifications(owner)).toMatchObject([
      { kind: 'booking_cancelled', subjectId: booking.id, body: expect.stringContaining(REASON) },
    ]);
  });

  it('keeps an accepted booking within 2 hours', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createAcceptedBooking(owner, vet, TUESDAY_10_AM);
    server.clock.setTime(AFTER_CANCELLATION_CUTOFF);

    const response = await vet.post('/me/blocked-periods', {
      ...PERIOD,
      bookingIds: [booking.id],
      reason: REASON,
    });

    expect(response.status).toBe(201);
    expect(await getBooking(owner, booking.id)).toMatchObject({ status: 'accepted' });
  });

  it('returns 409 and stores nothing when bookingIds lacks an affected booking', async () => {
    const { vet, owner } = await setUpParties(server);
    await createRequestedBooking(owner, vet, TUESDAY_10_AM);

    const response = await vet.post('/me/blocked-periods', { ...PERIOD, reason: REASON });

    expect(response).toMatchObject({ status: 409, body: { code: 'affected_bookings_changed' } });
    expect((await vet.get('/me/blocked-periods')).body.items).toEqual([]);
  });

  it('returns 400 when it would end a booking without a reason', async () => {
    const { vet, owner } = await setUpParties(server);
    const booking = await createRequestedBooking(owner, vet, TUESDAY_10_AM);

    const response = await vet.post('/me/blocked-periods', { ...PERIOD, bookingIds: [booking.id] });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { reason: expect.any(String) } } });
  });

  it('admits either the period or a concurrent booking in it', async () => {
    const { vet, owner } = await setUpParties(server);

    const responses = await Promise.all([
      vet.post('/me/blocked-periods', PERIOD),
      requestBooking(owner, vet, TUESDAY_10_AM),
    ]);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([201, 409]));
  });

  it('returns the stored period when the request is repeated with its id', async () => {
    const vet = await createBookableVet(server);
    const request = { ...PERIOD, id: randomUUID() };
    await vet.post('/me/blocked-periods', request);

    expect(await vet.post('/me/blocked-periods', request)).toMatchObject({ status: 201, body: request });
  });

  it("returns 409 id_conflict for the id of another vet's period", async () => {
    const [vet, otherVet] = [await createBookableVet(server), await createBookableVet(server)];
    const request = { ...PERIOD, id: randomUUID() };
    await vet.post('/me/blocked-periods', request);

    expect(await otherVet.post('/me/blocked-periods', request)).toMatchObject({
      status: 409,
      body: { code: 'id_conflict' },
    });
  });

  it.each([
    [{ startDate: '2027-04-04' }, 'startDate'],
    [{ endDate: '2027-04-05' }, 'endDate'],
    [{ start: '13:00', end: '13:00' }, 'end'],
  ])('returns 400 for %o', async (fields, expectedField) => {
    const vet = await createBookableVet(server);

    const response = await vet.post('/me/blocked-periods', { ...PERIOD, ...fields });

    expect(response).toMatchObject({
      status: 400,
      body: { fieldErrors: { [expectedField]: expect.any(String) } },
    });
  });
});
