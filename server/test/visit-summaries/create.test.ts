import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/platform/clock.js';
import { createTestOwner } from '../support/accounts.js';
import {
  getBooking,
  listBookingNotifications,
  setUpAcceptedBooking,
  setUpEndedBooking,
  transitionBooking,
} from '../support/bookings.js';
import { getPetRecord } from '../support/health-records.js';
import { listNotifications } from '../support/notifications.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/use-test-server.js';
import { createVerifiedVet } from '../support/vets.js';
import {
  getSummary,
  postSummary,
  setUpBookingWithSummary,
  SUMMARY_FIELDS,
} from '../support/visit-summaries.js';

const server = await useTestServer();

describe('POST /bookings/{id}/summary', () => {
  it('completes the booking', async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);

    expect(await getBooking(owner, booking.id)).toMatchObject({ status: 'completed' });
  });

  it('sends the owner one notification', async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);

    expect(await listBookingNotifications(owner)).toMatchObject([
      { kind: 'visit_summary', subjectId: booking.id },
    ]);
  });

  it('does not push the completion', async () => {
    const { owner } = await setUpBookingWithSummary(server);

    await server.runJobs();

    const pushedKinds = server.pushSender.listMessages(owner.id).map(({ data }) => data.kind);
    expect(pushedKinds).toEqual(['booking_accepted', 'visit_summary']);
  });

  it("leaves the pet's record unchanged", async () => {
    const { owner } = await setUpBookingWithSummary(server);

    expect(await getPetRecord(owner, owner.pet.id)).toMatchObject({
      weights: [],
      vaccinations: [],
      prescriptions: [],
    });
  });

  it('returns the stored summary to a concurrent repeat', async () => {
    const { vet, booking } = await setUpEndedBooking(server);

    const responses = await Promise.all([postSummary(vet, booking.id), postSummary(vet, booking.id)]);

    const expectedResponse = { status: 201, body: SUMMARY_FIELDS };
    expect(responses).toMatchObject([expectedResponse, expectedResponse]);
  });

  it('stores no summary when the booking has not started', async () => {
    const { vet, booking } = await setUpAcceptedBooking(server);

    const response = await postSummary(vet, booking.id);

    expect(response).toMatchObject({ status: 409, body: { code: 'booking_not_started' } });
    expect(await getSummary(vet, booking.id)).toBeNull();
  });

  it.each([
    ['note', { note: '  ' }],
    ['weightKg', { weightKg: -1 }],
    ['nextDueOn', { vaccinations: [{ name: 'Rabies', nextDueOn: '2027-04-06' }] }],
    ['endOn', { prescriptions: [{ ...SUMMARY_FIELDS.prescriptions[0], endOn: '2027-04-05' }] }],
    ['vaccinations', { vaccinations: Array.from({ length: 11 }, () => ({ name: 'Rabies' })) }],
  ])('leaves the booking accepted when %s is invalid', async (fieldName, body) => {
    const { vet, booking } = await setUpEndedBooking(server);

    const response = await postSummary(vet, booking.id, body);

    expect(response.body.fieldErrors).toHaveProperty(fieldName);
    expect(await getBooking(vet, booking.id)).toMatchObject({ status: 'accepted' });
  });

  it('returns 409 record_access_ended 7 days after the visit', async () => {
    const { vet, booking } = await setUpEndedBooking(server);
    server.clock.advanceTime(7 * DAY_MS);

    const response = await postSummary(vet, booking.id);

    expect(response).toMatchObject({ status: 409, body: { code: 'record_access_ended' } });
  });

  it('returns 404 to another vet', async () => {
    const { booking } = await setUpEndedBooking(server);

    const response = await postSummary(await createVerifiedVet(server), booking.id);

    expect(response.status).toBe(404);
  });
});

describe('POST /bookings/{id}/summary, 2 days after a completion without a summary', () => {
  async function setUpEarlierCompletion() {
    const scenario = await setUpEndedBooking(server);
    await transitionBooking(scenario.vet, scenario.booking.id, 'completed');
    server.clock.advanceTime(2 * DAY_MS);
    return scenario;
  }

  it('dates the summary on the day of the visit', async () => {
    const { vet, booking } = await setUpEarlierCompletion();

    const response = await postSummary(vet, booking.id);

    expect(response).toMatchObject({ status: 201, body: { visitedOn: '2027-04-06' } });
  });

  it('emits booking:updated to the owner', async () => {
    const { vet, owner, booking } = await setUpEarlierCompletion();
    const event = waitForEvent(await connectSocket(owner), 'booking:updated');

    await postSummary(vet, booking.id);

    expect(await event).toEqual({ bookingId: booking.id });
  });

  it("keeps the booking's earlier notifications", async () => {
    const { vet, owner, booking } = await setUpEarlierCompletion();

    await postSummary(vet, booking.id);

    expect(await listNotifications(owner)).toMatchObject([
      { kind: 'visit_summary' },
      { kind: 'booking_completed' },
    ]);
  });
});

describe('GET /bookings/{id}/summary', () => {
  it('returns the summary to the owner', async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);

    expect(await getSummary(owner, booking.id)).toMatchObject({ ...SUMMARY_FIELDS, appliedAt: null });
  });

  it('returns no summary after the pet is deleted', async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server);

    await owner.delete(`/pets/${owner.pet.id}`);

    expect(await getSummary(vet, booking.id)).toBeNull();
  });

  it('returns 404 to another owner', async () => {
    const { booking } = await setUpBookingWithSummary(server);
    const otherOwner = await createTestOwner(server);

    const response = await otherOwner.get(`/bookings/${booking.id}/summary`);

    expect(response.status).toBe(404);
  });
});
