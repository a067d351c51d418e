import { createApiClient } from './client';
import { OfflineError } from './errors';
import { REQUEST_TIMEOUT_MS } from './transport';

function createClient(fetch, options = {}) {
  return createApiClient({
    apiUrl: 'https://api.test',
    fetch,
    getToken: () => 'token-a',
    onUnauthorized: jest.fn(),
    ...options,
  });
}

async function respondUnauthenticated() {
  return new Response(JSON.stringify({ code: 'unauthenticated', message: 'Unknown token' }), { status: 401 });
}

function waitForAbort(request) {
  return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
}

afterEach(() => jest.useRealTimers());

it('sends the session token as a bearer header', async () => {
  const fetch = jest.fn().mockResolvedValue(new Response('{}'));

  await createClient(fetch).GET('/me');

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token-a');
});

it('rejects with OfflineError when the timeout elapses', async () => {
  jest.useFakeTimers();
  const outcome = createClient(waitForAbort)
    .GET('/me')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(OfflineError);
});

it('rejects with OfflineError when a JSON body is truncated', async () => {
  const headers = { 'Content-Type': 'application/json; charset=utf-8' };
  const client = createClient(async () => new Response('{"name":"Ma', { headers }));

  await expect(client.GET('/me')).rejects.toBeInstanceOf(OfflineError);
});

it.each([
  ['an HTML body', '<h1>Bad Gateway</h1>'],
  ['an unknown code', '{"code":"added_later","message":""}'],
])('reports an error response with %s as internal_error', async (_description, body) => {
  const client = createClient(async () => new Response(body, { status: 502 }));

  await expect(client.GET('/me')).rejects.toMatchObject({ status: 502, body: { code: 'internal_error' } });
});

it("ignores a 401 for a previous session's token", async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce('token-a').mockReturnValue('token-b');
  const client = createClient(respondUnauthenticated, { getToken, onUnauthorized });

  await expect(client.GET('/me')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
