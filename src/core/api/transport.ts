import { OfflineError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A transport that reports progress calls `restartTimeout`, so that only a stalled transfer times out. */
type Transport = (request: Request, restartTimeout: () => void) => Promise<Response>;

/** Sends `request` and buffers the response body. Throws OfflineError on a network failure or a timeout. */
export async function sendWithTimeout(request: Request, transport: Transport): Promise<Response> {
  const controller = new AbortController();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    const response = await transport(new Request(request, { signal: controller.signal }), restartTimeout);
    const body = await response.text();
    assertCompleteBody(response, body);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (cause) {
    throw new OfflineError(`${request.method} ${request.url} received no complete response`, { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}

/** On Android, expo/fetch resolves `text()` with the bytes received so far when the connection drops. */
function assertCompleteBody({ headers, status }: Response, body: string): void {
  const hasJsonBody = status !== 204 && headers.get('Content-Type')?.startsWith('application/json');
  if (hasJsonBody) JSON.parse(body);
}
