import { RouteError } from './route-error';
import type { Caller, Method, Router } from './route-types';

const PUBLIC_PATHS = ['/auth/code', '/auth/verify'];

type RouteHandler = (request: never) => unknown;

interface Route {
  method: string;
  path: string;
  pattern: RegExp;
  handler: RouteHandler;
}

/** Routes match in registration order, so register `/questions/open` before `/questions/{id}`. */
export function createRouter(): {
  router: Router;
  handleRequest: (request: Request, caller: Caller) => Promise<Response>;
  listRouteNames: () => string[];
} {
  const routes: Route[] = [];

  function createRegistrar(method: Method): (path: string, handler: RouteHandler) => void {
    return (path, handler) => {
      const pattern = new RegExp(`^${path.replaceAll(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
      routes.push({ method: method.toUpperCase(), path, pattern, handler });
    };
  }

  async function callHandler(request: Request, caller: Caller): Promise<unknown> {
    const { pathname, searchParams } = new URL(request.url);
    const route = routes.find(({ method, pattern }) => method === request.method && pattern.test(pathname));
    if (route === undefined) throw new RouteError(404, 'not_found');
    if (!caller.isAuthenticated && !PUBLIC_PATHS.includes(pathname))
      throw new RouteError(401, 'unauthenticated');

    const bodyText = await request.text();
    const routeRequest = Object.assign(caller, {
      params: route.pattern.exec(pathname)?.groups,
      query: Object.fromEntries(searchParams),
      body: bodyText === '' ? undefined : JSON.parse(bodyText),
    });
    // Router checked the handler's type at registration; the typed client checked the request's.
    return Reflect.apply(route.handler, undefined, [routeRequest]);
  }

  async function handleRequest(request: Request, caller: Caller): Promise<Response> {
    try {
      const body = await callHandler(request, caller);
      return body === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(body));
    } catch (error) {
      if (error instanceof RouteError) return createErrorResponse(error);
      console.error(`The handler of ${request.method} ${request.url} threw`, error);
      return createErrorResponse(new RouteError(500, 'internal_error'));
    }
  }

  function listRouteNames(): string[] {
    return routes.map(({ method, path }) => `${method} ${path}`);
  }

  const router: Router = {
    get: createRegistrar('get'),
    post: createRegistrar('post'),
    put: createRegistrar('put'),
    patch: createRegistrar('patch'),
    delete: createRegistrar('delete'),
  };
  return { router, handleRequest, listRouteNames };
}

export function createErrorResponse({ status, code, message, details }: RouteError): Response {
  return new Response(JSON.stringify({ code, message, ...details }), { status });
}
