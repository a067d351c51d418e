import { afterEach, describe, expect, it } from 'vitest';
import { getDatabaseName, runAsAdmin } from '../../dev/database-admin.js';
import { createTestOwner } from '../support/accounts.js';
import { createBookableVet } from '../support/availability.js';
import { requestBooking } from '../support/bookings.js';
import {
  lockTable,
  POLL_OPTIONS,
  terminateConnections,
  waitForBlockedQueries,
  waitForListeners,
} from '../support/database-activity.js';
import { createOwnerWithPet } from '../support/pets.js';
import { createTestReminder, REMINDER_DUE_AT, runJobsAt } from '../support/reminders.js';
import { openSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/use-test-server.js';

const SERVICE_UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };

const server = await useTestServer({ logLevels: [] });
const { databaseUrl } = server.config;

async function setConnectionsAllowed(isAllowed: boolean) {
  await runAsAdmin((admin) =>
    admin.query(`ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`),
  );
}

async function startOutage() {
  await setConnectionsAllowed(false);
  await terminateConnections(databaseUrl);
}

function endOutage() {
  return setConnectionsAllowed(true);
}

afterEach(async () => {
  await endOutage();
  await waitForListeners(databaseUrl, 1);
});

it('returns the connection of a dropped listener to the pool', async () => {
  const { pool } = server.database;
  await waitForListeners(databaseUrl, 1);

  await terminateConnections(databaseUrl);
  await waitForListeners(databaseUrl, 1);

  await expect.poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS).toBe(1);
});

it('returns 503 for a transaction that loses its connection, and accepts the retry', async () => {
  const vet = await createBookableVet(server);
  const owner = await createOwnerWithPet(server);
  const { releaseLock } = await lockTable(databaseUrl, 'bookings');
  const interruptedRequest = requestBooking(owner, vet);
  await waitForBlockedQueries(databaseUrl, 1);

  await terminateConnections(databaseUrl);
  await releaseLock();

  expect(await interruptedRequest).toMatchObject(SERVICE_UNAVAILABLE);
  expect(await requestBooking(owner, vet)).toMatchObject({ status: 201 });
});

describe('during an outage', () => {
  it.each(['/health', '/pets'])('returns 503 service_unavailable for %s', async (path) => {
    const owner = await createTestOwner(server);

    await startOutage();

    expect(await owner.get(path)).toMatchObject(SERVICE_UNAVAILABLE);
  });

  it('refuses a socket with service_unavailable', async () => {
    const owner = await createTestOwner(server);

    await startOutage();

    expect(await waitForEvent(openSocket(owner), 'connect_error')).toMatchObject({
      message: 'service_unavailable',
    });
  });
});

describe('after an outage', () => {
  it('serves a write that was acknowledged before it', async () => {
    const owner = await createOwnerWithPet(server);

    await startOutage();
    await endOutage();

    expect(await owner.get('/pets')).toMatchObject({ status: 200, body: { items: [owner.pet] } });
  });

  it('sends a reminder that became due during it', async () => {
    const reminder = await createTestReminder(await createTestOwner(server));
    await startOutage();
    await runJobsAt(server, REMINDER_DUE_AT);

    await endOutage();
    await server.runJobs();

    expect(server.pushSender.messages).toMatchObject([{ data: { subjectId: reminder.id } }]);
  });
});
