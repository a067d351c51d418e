import { expect, it } from 'vitest';
import { signInAs } from '../support/accounts.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

it('reports health without a token', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('sends the request id in a header', async () => {
  const response = await server.anonymous.get('/health');

  expect(response.headers.get('x-request-id')).toMatch(/^[0-9a-f-]{36}$/);
});

it('returns 404 not_found for an unknown route', async () => {
  expect(await server.anonymous.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it.each([
  ['application/json', '{"email":', 'validation_failed'],
  ['application/xml', '<email/>', 'unsupported_media_type'],
])('answers the %s body %s with %s', async (contentType, body, code) => {
  const headers = { 'content-type': contentType };

  const response = await fetch(`${server.url}/auth/code`, { method: 'POST', headers, body });

  expect(await response.json()).toMatchObject({ code });
});

it('accepts a JSON content type on a request without a body', async () => {
  const { token } = await signInAs(server);

  const response = await fetch(`${server.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });

  expect(response.status).toBe(204);
});
