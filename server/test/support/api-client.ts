export type ApiClient = ReturnType<typeof createApiClient>;

/** A Buffer body is sent as image/jpeg, and any other body as JSON. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    const isImage = Buffer.isBuffer(body);
    if (body !== undefined) {
      headers.set('content-type', isImage ? 'image/jpeg' : 'application/json');
    }
    const response = await fetch(baseUrl + path, {
      method,
      headers,
      body: isImage ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    baseUrl,
    token,
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** For arranging data: returns the response's body, and fails the test if the request was refused. */
export async function getSuccessBody(request: ReturnType<ApiClient['get']>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Returns a client with the same session that sends its requests to `baseUrl`. */
export function redirectClient<Client extends ApiClient>(client: Client, baseUrl: string): Client {
  return { ...client, ...createApiClient(baseUrl, client.token) };
}
