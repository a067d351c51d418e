import { afterEach, beforeEach, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { createBookableVet } from '../support/availability.js';
import { createRequestedBooking, getBooking, listBookingNotifications } from '../support/bookings.js';
import { lockTable, waitForBlockedQueries, waitForTransactionsToEnd } from '../support/database-activity.js';
import { createOwnerWithPet } from '../support/pets.js';
import { insertDailyReminders, REMINDER_DUE_AT, runJobsAt } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';
import { startSecondServer } from './second-server.js';

const REMINDER_COUNT = 600;
const LEASE_END_TIME = '2027-04-06T06:01:00Z';

const server = await useTestServer();
const { databaseUrl } = server.config;
let secondServer: Awaited<ReturnType<typeof startSecondServer>>;

async function countUnlockedReminders() {
  const rows = await server.database.query('SELECT FROM reminders FOR UPDATE SKIP LOCKED');
  return rows.length;
}

beforeEach(async () => {
  secondServer = await startSecondServer(server);
});
afterEach(() => secondServer.killProcess());

it('sends every reminder of a batch that a killed server had not committed', async () => {
  const owner = await createTestOwner(server);
  await insertDailyReminders(server, owner.id, REMINDER_COUNT);
  const { releaseLock } = await lockTable(databaseUrl, 'notifications');
  void secondServer.runJobsAt(REMINDER_DUE_AT);
  await waitForBlockedQueries(databaseUrl, 1);
  expect(await countUnlockedReminders()).toBeLessThan(REMINDER_COUNT);

  await secondServer.killProcess();
  await releaseLock();
  await waitForTransactionsToEnd(databaseUrl);
  await runJobsAt(server, REMINDER_DUE_AT);

  expect(server.pushSender.messages).toHaveLength(REMINDER_COUNT);
});

it('repeats the unconfirmed messages of a killed server under the same ids', async () => {
  const owner = await createTestOwner(server);
  await insertDailyReminders(server, owner.id, REMINDER_COUNT);
  await secondServer.runJobsUntilFirstPush(REMINDER_DUE_AT);

  await secondServer.killProcess();
  await runJobsAt(server, LEASE_END_TIME);

  const pushedData = server.pushSender.messages.map(({ data }) => data);
  expect(pushedData).toHaveLength(REMINDER_COUNT);
  expect(pushedData).toEqual(expect.arrayContaining(secondServer.pushedData));
});

it('keeps a booking that a server acknowledged just before it was killed, with its notification', async () => {
  const vet = await createBookableVet(server);
  const owner = await createOwnerWithPet(server);
  const booking = await createRequestedBooking(secondServer.redirectClient(owner), vet);

  await secondServer.killProcess();

  expect(await getBooking(owner, booking.id)).toEqual(booking);
  expect(await listBookingNotifications(vet)).toMatchObject([{ kind: 'booking_requested' }]);
});
