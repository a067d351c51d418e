import { afterAll, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { createBookableVet } from '../support/availability.js';
import { requestBooking, setUpRequestedBooking, transitionBooking } from '../support/bookings.js';
import {
  lockTable,
  terminateConnections,
  waitForBlockedQueries,
  waitForListeners,
} from '../support/database-activity.js';
import { getImageStatus, uploadTestImage } from '../support/images.js';
import { createOwnerWithPet } from '../support/pets.js';
import { insertDailyReminders, REMINDER_DUE_AT, runJobsAt } from '../support/reminders.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/use-test-server.js';
import { startSecondServer } from './second-server.js';

const server = await useTestServer();
const secondServer = await startSecondServer(server);
const { databaseUrl } = server.config;
afterAll(() => secondServer.killProcess());

it('gives a slot to one of two owners who request it through different servers', async () => {
  const vet = await createBookableVet(server);
  const owners = [
    await createOwnerWithPet(server),
    secondServer.redirectClient(await createOwnerWithPet(server)),
  ];
  const { releaseLock } = await lockTable(databaseUrl, 'bookings');

  const requests = owners.map((owner) => requestBooking(owner, vet));
  await waitForBlockedQueries(databaseUrl, 2);
  await releaseLock();

  const responses = await Promise.all(requests);
  expect(responses.toSorted((first, second) => first.status - second.status)).toMatchObject([
    { status: 201 },
    { status: 409, body: { code: 'slot_taken' } },
  ]);
});

it('sends each reminder once when both servers run the jobs', async () => {
  const owner = await createTestOwner(server);
  await insertDailyReminders(server, owner.id, 2000);
  const { releaseLock } = await lockTable(databaseUrl, 'reminders');

  const jobRuns = [runJobsAt(server, REMINDER_DUE_AT), secondServer.runJobsAt(REMINDER_DUE_AT)];
  await waitForBlockedQueries(databaseUrl, 2);
  await releaseLock();
  await Promise.all(jobRuns);

  const pushedData = [...server.pushSender.messages.map(({ data }) => data), ...secondServer.pushedData];
  const reminderIds = pushedData
    .filter(({ kind }) => kind === 'reminder_due')
    .map(({ subjectId }) => subjectId);
  expect(reminderIds).toHaveLength(2000);
  expect(new Set(reminderIds).size).toBe(2000);
});

it('delivers an event to a socket on the other server', async () => {
  const { owner, vet, booking } = await setUpRequestedBooking(server);
  const event = waitForEvent(await connectSocket(secondServer.redirectClient(owner)), 'booking:updated');

  await transitionBooking(vet, booking.id, 'accepted');

  expect(await event).toEqual({ bookingId: booking.id });
});

it("closes a socket's transport after a database outage, so that its client reconnects", async () => {
  const owner = await createTestOwner(server);
  const disconnection = waitForEvent(await connectSocket(secondServer.redirectClient(owner)), 'disconnect');

  await terminateConnections(databaseUrl);
  await waitForListeners(databaseUrl, 2);

  expect(await disconnection).toBe('transport close');
});

it('delivers an event to a socket on the other server after a database outage', async () => {
  const { owner, vet, booking } = await setUpRequestedBooking(server);
  await terminateConnections(databaseUrl);
  await waitForListeners(databaseUrl, 2);
  const event = waitForEvent(await connectSocket(secondServer.redirectClient(owner)), 'notification:new');

  await transitionBooking(vet, booking.id, 'accepted');

  expect(await event).toEqual({});
});

it('closes a socket on the other server on sign-out', async () => {
  const owner = await createTestOwner(server);
  const disconnection = waitForEvent(await connectSocket(secondServer.redirectClient(owner)), 'disconnect');

  await owner.post('/auth/sign-out');

  expect(await disconnection).toBe('io server disconnect');
});

it('refuses a token that was signed out on the other server', async () => {
  const owner = await createTestOwner(server);

  await secondServer.redirectClient(owner).post('/auth/sign-out');

  expect(await owner.get('/me')).toMatchObject({ status: 401 });
});

it('serves an image that was uploaded to the other server', async () => {
  const owner = await createTestOwner(server);

  const path = await uploadTestImage(secondServer.redirectClient(owner), 'pet');

  expect(await getImageStatus(owner, path)).toBe(200);
});
