import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedDemoData } from '../../dev/demo-data/seed-demo-data.js';
import { TEST_LOGINS } from '../../dev/test-logins.js';
import { signInAs } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
afterAll(() => server.stopServer());

async function getBodyAs(email: string, path: string) {
  const client = await signInAs(server, email);
  return getSuccessBody(client.get(path));
}

describe.each([
  ['before midnight on a Tuesday', '2027-01-12T23:55Z'],
  ['on a Saturday afternoon', '2027-01-16T14:30Z'],
  ['after midnight on the Sunday when DST starts', '2027-03-28T00:05Z'],
  ['during a visit on the Friday before DST ends', '2027-10-29T10:45+01:00'],
])('demo data seeded %s', (_description, startTime) => {
  // Seeding takes seconds, so the tests share the data and only read it.
  beforeAll(async () => {
    await server.resetState();
    server.clock.setTime(startTime);
    await seedDemoData(server.app);
  });

  it('gives the vet a working day with 4 bookings', async () => {
    const { days } = await getBodyAs(TEST_LOGINS.vet, '/me/schedule');

    expect(days[0]).toMatchObject({ isClosed: false, bookingCount: 4 });
  });

  it('gives the vet 3 requests and 1 unclosed booking', async () => {
    const schedule = await getBodyAs(TEST_LOGINS.vet, '/me/schedule');

    expect(schedule).toMatchObject({ requestCount: 3, unclosedCount: 1 });
  });

  it("has no booking outside the vet's hours", async () => {
    const { items } = await getBodyAs(TEST_LOGINS.vet, '/me/schedule/conflicts');

    expect(items).toEqual([]);
  });

  it('gives the owner an accepted booking and a request', async () => {
    const { items } = await getBodyAs(TEST_LOGINS.owner, '/bookings?period=upcoming');

    expect(items).toMatchObject([{ status: 'accepted' }, { status: 'requested' }]);
  });

  it("dates the owner's latest notification in the past", async () => {
    const { items } = await getBodyAs(TEST_LOGINS.owner, '/notifications');

    expect(Date.parse(items[0].createdAt)).toBeLessThan(Date.parse(startTime));
  });
});
