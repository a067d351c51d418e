import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/platform/clock.js';
import { createTestOwner, signInAs } from '../support/accounts.js';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();
const UNAUTHENTICATED = { status: 401, body: { code: 'unauthenticated' } };

it.each([undefined, 'unknown-token'])('returns 401 for the token %s', async (token) => {
  expect(await createApiClient(server.url, token).get('/me')).toMatchObject(UNAUTHENTICATED);
});

it('returns 403 account_required before setup', async () => {
  const client = await signInAs(server);

  expect(await client.get('/me')).toMatchObject({ status: 403, body: { code: 'account_required' } });
});

it('expires a session after 90 days without use', async () => {
  const owner = await createTestOwner(server);
  server.clock.advanceTime(90 * DAY_MS);

  expect(await owner.get('/me')).toMatchObject(UNAUTHENTICATED);
});

it('extends a session on each use', async () => {
  const owner = await createTestOwner(server);
  server.clock.advanceTime(89 * DAY_MS);
  await owner.get('/me');
  server.clock.advanceTime(89 * DAY_MS);

  expect(await owner.get('/me')).toMatchObject({ status: 200 });
});

it('revokes the session on sign-out', async () => {
  const owner = await createTestOwner(server);

  await owner.post('/auth/sign-out');

  expect(await owner.get('/me')).toMatchObject(UNAUTHENTICATED);
});

it("keeps the account's other sessions on sign-out", async () => {
  const owner = await createTestOwner(server);
  const secondDevice = await signInAs(server, owner.email);

  await owner.post('/auth/sign-out');

  expect(await secondDevice.get('/me')).toMatchObject({ status: 200 });
});

it('purges expired sessions', async () => {
  await createTestOwner(server);
  server.clock.advanceTime(90 * DAY_MS);

  await server.runJobs();

  expect(await server.database.query('SELECT id FROM sessions')).toEqual([]);
});
