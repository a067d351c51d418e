import { RouteError } from './route-error';
import { createErrorResponse, createRouter } from './router';
import { registerRoutes, type ResourceState } from './routes';
import { identifyCaller } from './routes/auth';

const LATENCY_MS = 1;

/** With `lostResponse` the request takes effect, but the app receives no response. */
type NetworkCondition = 'online' | 'offline' | 'serverError' | 'lostResponse';

export interface InMemoryApi extends ResourceState {
  fetch: (request: Request) => Promise<Response>;
  /** Each name has the form `GET /pets/{id}`. */
  listRouteNames: () => string[];
  setCondition: (condition: NetworkCondition) => void;
}

/** A stand-in for the server, with its routes and error codes. Tests arrange and inspect its state directly. */
export function createInMemoryApi(): InMemoryApi {
  const { router, handleRequest, listRouteNames } = createRouter();
  const state = registerRoutes(router);
  let condition: NetworkCondition = 'online';

  return {
    ...state,
    listRouteNames,
    setCondition(nextCondition) {
      condition = nextCondition;
    },
    async fetch(request) {
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      if (condition === 'offline') throw new TypeError('Network request failed');
      if (condition === 'serverError') return createErrorResponse(new RouteError(500, 'internal_error'));

      const response = await handleRequest(request, identifyCaller(request, state.auth, state.accounts));
      if (condition === 'lostResponse') throw new TypeError('Network connection was lost');
      return response;
    },
  };
}
