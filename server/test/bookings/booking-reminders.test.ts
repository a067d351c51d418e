import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../support/api-client.js';
import {
  setUpAcceptedBooking,
  setUpRequestedBooking,
  transitionBooking,
  TUESDAY_10_AM,
} from '../support/bookings.js';
import { listNotifications } from '../support/notifications.js';
import { listScheduledNotifications, runJobsAt } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';

const ONE_DAY_BEFORE = '2027-04-05T08:00:00.000Z';
const THREE_HOURS_BEFORE = '2027-04-06T05:00:00.000Z';

const server = await useTestServer();

async function listBookingReminders(owner: ApiClient) {
  const notifications: { kind: string }[] = await listNotifications(owner);
  return notifications.filter(({ kind }) => kind === 'booking_reminder');
}

describe('the visit reminder job', () => {
  it('reminds the owner 24 hours and 3 hours before an accepted booking', async () => {
    const { owner } = await setUpAcceptedBooking(server);

    await runJobsAt(server, ONE_DAY_BEFORE);
    await runJobsAt(server, THREE_HOURS_BEFORE);

    expect(await listBookingReminders(owner)).toMatchObject([
      { createdAt: THREE_HOURS_BEFORE, body: 'Tue 6 Apr, 10:00 with Dr Amara Okafor.' },
      { createdAt: ONE_DAY_BEFORE, title: "Biscuit's visit is coming up" },
    ]);
  });

  it.each([
    { firstRunAt: '2027-04-05T07:59:59Z', expectedCount: 0 },
    { firstRunAt: '2027-04-06T07:00:00Z', expectedCount: 1 },
    { firstRunAt: TUESDAY_10_AM, expectedCount: 0 },
  ])('sends $expectedCount when its first run is at $firstRunAt', async ({ firstRunAt, expectedCount }) => {
    const { owner } = await setUpAcceptedBooking(server);

    await runJobsAt(server, firstRunAt);

    expect(await listBookingReminders(owner)).toHaveLength(expectedCount);
  });

  it('skips a reminder time that had passed when the vet accepted', async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server);
    server.clock.setTime('2027-04-05T09:00:00Z');
    await transitionBooking(vet, booking.id, 'accepted');

    await server.runJobs();

    expect(await listBookingReminders(owner)).toEqual([]);
  });

  it('sends nothing for a cancelled booking', async () => {
    const { owner, booking } = await setUpAcceptedBooking(server);
    await transitionBooking(owner, booking.id, 'cancelled');

    await runJobsAt(server, ONE_DAY_BEFORE);

    expect(await listBookingReminders(owner)).toEqual([]);
  });

  it('uses the id that the phone has scheduled', async () => {
    const { owner } = await setUpAcceptedBooking(server);
    const [{ id }] = await listScheduledNotifications(owner);

    await runJobsAt(server, '2027-04-05T08:00:40Z');

    expect(await listBookingReminders(owner)).toMatchObject([{ id }]);
  });
});

describe('GET /notifications/schedule', () => {
  it('lists both reminders of an accepted booking', async () => {
    const { owner } = await setUpAcceptedBooking(server);

    expect(await listScheduledNotifications(owner)).toMatchObject([
      { kind: 'booking_reminder', fireAt: ONE_DAY_BEFORE },
      { kind: 'booking_reminder', fireAt: THREE_HOURS_BEFORE },
    ]);
  });

  it('lists nothing for a request', async () => {
    const { owner } = await setUpRequestedBooking(server);

    expect(await listScheduledNotifications(owner)).toEqual([]);
  });

  it('lists nothing for a cancelled booking', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    await transitionBooking(vet, booking.id, 'cancelled');

    expect(await listScheduledNotifications(owner)).toEqual([]);
  });

  it('lists nothing for the vet', async () => {
    const { vet } = await setUpAcceptedBooking(server);

    expect(await listScheduledNotifications(vet)).toEqual([]);
  });
});
