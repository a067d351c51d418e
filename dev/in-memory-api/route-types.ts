import type { Account } from '@/core/api';
import type { paths } from '@/core/api/schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWithMethod<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : void;

type PathParameters<Operation> = Operation extends { parameters: { path: infer Path } } ? Path : unknown;

type QueryParameters<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? { [Name in keyof Query]: string }
  : never;

type RequestBody<Operation> = Operation extends { requestBody?: infer Body } ? JsonContent<Body> : never;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

/** Reading a property authenticates the request, so a handler that reads neither is a public route. */
export interface Caller {
  /** Responds with 401 unless the bearer token is valid. */
  readonly session: { token: string; email: string };
  /** Also responds with 403 `account_required` before setup. */
  readonly account: Account;
}

interface RouteRequest<Operation> extends Caller {
  params: PathParameters<Operation>;
  /** The values as sent: numbers and booleans are strings. */
  query: QueryParameters<Operation>;
  body: RequestBody<Operation>;
}

/** Accepts only the routes of server/openapi.json, with their request and response types. */
export type Router = {
  [M in Method]: <Path extends PathWithMethod<M>>(
    path: Path,
    handler: (request: RouteRequest<paths[Path][M]>) => ResponseBody<paths[Path][M]>,
  ) => void;
};
