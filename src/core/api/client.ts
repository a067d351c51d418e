import createClient, { type Client } from 'openapi-fetch';

import { isErrorResponse } from './error-messages';
import { ApiError } from './errors';
import type { paths } from './schema';
import { sendWithTimeout } from './transport';

/** Every call rejects with ApiError or OfflineError unless the status is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  getToken: () => string | null;
  onUnauthorized: () => Promise<void>;
}

export function createApiClient({ apiUrl, fetch, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => sendWithTimeout(request, (timedRequest) => fetch(timedRequest)),
  });

  client.use({
    onRequest({ request }) {
      const token = getToken();
      if (token !== null && !request.headers.has('Authorization')) {
        request.headers.set('Authorization', formatAuthorization(token));
      }
    },
    async onResponse({ request, response }) {
      if (response.ok) return;
      // A late 401 for a previous session's token must not end the current session.
      if (response.status === 401 && hasToken(request, getToken())) await onUnauthorized();
      throw await readApiError(response);
    },
  });

  return client;
}

/** Resolves to the response body of a call. Await a call that returns 204 directly. */
export async function readData<Data>(call: Promise<{ data?: Data; response: Response }>): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`HTTP ${response.status} response has no body`);
  return data;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

function hasToken(request: Request, token: string | null): boolean {
  return token !== null && request.headers.get('Authorization') === formatAuthorization(token);
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy answers with HTML, and a newer server may send a code that this build does not know.
  const body: unknown = await response.json().catch(() => null);
  if (isErrorResponse(body)) return new ApiError(response.status, body);
  return new ApiError(response.status, { code: 'internal_error', message: 'Unrecognized error response' });
}
