import { expect, it } from 'vitest';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer({ settings: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '127.0.0.1' } });

function requestHealthAs(clientAddress: string) {
  return fetch(`${server.url}/health`, { headers: { 'x-forwarded-for': clientAddress } });
}

it('returns 429 rate_limited past the limit', async () => {
  await requestHealthAs('127.0.0.2');

  const response = await requestHealthAs('127.0.0.2');

  expect([response.status, await response.json()]).toMatchObject([429, { code: 'rate_limited' }]);
});

it('counts each client behind a trusted proxy separately', async () => {
  await requestHealthAs('127.0.0.3');

  const response = await requestHealthAs('127.0.0.4');

  expect(response.status).toBe(200);
});
